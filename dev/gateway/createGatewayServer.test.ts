import { once } from 'node:events';

import { GatewayBackend } from '../../mobile/test/fakes/GatewayBackend';
import { createGatewayServer } from './createGatewayServer';

const SMS = { incidentId: 'incident-1', to: '+12025550143', text: 'Driver: José Müller' };

let server;

async function startServer({ mode = 'ok', delayMs = 0 } = {}) {
  const backend = new GatewayBackend();
  backend.setMode(mode);
  server = createGatewayServer(backend, delayMs).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const sendRequest = (method, path, options) =>
    fetch(`http://127.0.0.1:${server.address().port}${path}`, {
      method,
      headers: { Authorization: 'Bearer token-1' },
      ...options,
    });
  const postSms = (options) =>
    sendRequest('POST', '/sms', { body: JSON.stringify(SMS), ...options });
  return { backend, sendRequest, postSms };
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test('POST /sms sends the text and answers sent', async () => {
  const { backend, postSms } = await startServer();

  const response = await postSms();

  expect(await response.json()).toEqual({ status: 'sent', error: null });
  expect(backend.messages).toMatchObject([SMS]);
});

test('DELETE /me erases the records and answers 204', async () => {
  const { backend, sendRequest, postSms } = await startServer();
  await postSms();

  const response = await sendRequest('DELETE', '/me');

  expect(response.status).toBe(204);
  expect(backend.messages).toEqual([]);
});

test('answers 400 to a body that is not JSON', async () => {
  const { postSms } = await startServer();

  const response = await postSms({ body: '{' });

  expect(response.status).toBe(400);
  expect(await response.json()).toMatchObject({ code: 'invalid_json' });
});

test('answers 500 with a CORS header in error mode', async () => {
  const { postSms } = await startServer({ mode: 'error' });

  const response = await postSms();

  expect(response.status).toBe(500);
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});

test('does not answer in timeout mode', async () => {
  const { postSms } = await startServer({ mode: 'timeout' });

  const response = postSms({ signal: AbortSignal.timeout(200) });

  await expect(response).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('answers no sooner than delayMs', async () => {
  const { postSms } = await startServer({ delayMs: 300 });
  const startedAtMs = performance.now();

  await postSms();

  expect(performance.now() - startedAtMs).toBeGreaterThan(290);
});

test('allows the Authorization header in a CORS preflight', async () => {
  const { sendRequest } = await startServer({ mode: 'error' });

  const response = await sendRequest('OPTIONS', '/sms', { headers: {} });

  expect(response.status).toBe(204);
  expect(response.headers.get('Access-Control-Allow-Headers')).toContain('Authorization');
});
