import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as waitFor } from 'node:timers/promises';

import {
  createErrorResponse,
  type GatewayBackend,
  type GatewayResponse,
} from '../../mobile/test/fakes/GatewayBackend';

// Any origin may call the stand-in, because it holds no real data and sends nothing.
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, POST, DELETE',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
};

async function forwardRequest(
  backend: GatewayBackend,
  request: IncomingMessage,
): Promise<GatewayResponse | null> {
  const { method = 'GET', url = '/', headers } = request;
  let body: unknown;
  try {
    if (method === 'POST') body = await json(request);
  } catch {
    return createErrorResponse(400, 'invalid_json', 'request body must be valid JSON');
  }
  return backend.handleRequest({ method, path: url, authorization: headers.authorization, body });
}

function writeResponse(response: ServerResponse, { status, body }: GatewayResponse): void {
  if (body) response.setHeader('Content-Type', 'application/json');
  response.writeHead(status, CORS_HEADERS).end(JSON.stringify(body));
}

/** Serves `backend` over HTTP. A request takes effect at once, and is answered after `delayMs`. */
export function createGatewayServer(backend: GatewayBackend, delayMs: number): Server {
  return createServer((request, response) => {
    if (request.method === 'OPTIONS') return writeResponse(response, { status: 204 });
    void forwardRequest(backend, request).then(async (gatewayResponse) => {
      await waitFor(delayMs);
      if (gatewayResponse) writeResponse(response, gatewayResponse);
    });
  });
}
