import { getCountries } from 'libphonenumber-js/max';
import { z } from 'zod';

import type { GatewayCapabilities } from '../../src/domain/gatewayCapabilities';
import { getPhoneCountry, isShortNumber } from '../../src/domain/phoneNumber';
import { Emitter } from './Emitter';

/**
 * `error` answers HTTP 500. `timeout` carries out the request and never answers. `queued` holds
 * texts until the mode is `ok`.
 */
export const GATEWAY_MODES = ['ok', 'error', 'timeout', 'queued'] as const;

export type GatewayMode = (typeof GATEWAY_MODES)[number];

const smsRequestSchema = z.object({
  incidentId: z.string().min(1),
  to: z.string().min(1),
  text: z.string().min(1),
});

type SmsRequest = z.infer<typeof smsRequestSchema>;

export interface GatewayRequest {
  /** Upper case. */
  method: string;
  path: string;
  authorization: string | undefined;
  body: unknown;
}

export interface GatewayResponse {
  status: number;
  body?:
    | { status: 'sent' | 'queued' | 'failed'; error: string | null }
    | { code: string; message: string }
    | GatewayCapabilities;
}

export interface GatewayMessage extends SmsRequest {
  token: string;
  status: 'queued' | 'sent';
  /** The request that created the row; idempotent repeats create none. */
  request: GatewayRequest;
}

export function createErrorResponse(
  status: number,
  code: string,
  message: string,
): GatewayResponse {
  return { status, body: { code, message } };
}

export function parseSmsRequest({ method, path, body }: GatewayRequest): SmsRequest | undefined {
  return method === 'POST' && path === '/sms' ? smsRequestSchema.safeParse(body).data : undefined;
}

/** The server's routes in memory, with no transport. */
export class GatewayBackend {
  capabilities: GatewayCapabilities = { allowedCountries: getCountries(), shortNumbers: [] };
  /** Numbers that the mail server refuses permanently. */
  readonly rejectedNumbers = new Set<string>();
  /** The rows that the server holds now. */
  messages: GatewayMessage[] = [];
  /** Emits each text as it goes on the network. */
  readonly sentMessages = new Emitter<GatewayMessage>();
  private mode: GatewayMode = 'ok';

  setMode(mode: GatewayMode): void {
    this.mode = mode;
    if (mode !== 'ok') return;
    for (const message of this.messages) {
      if (message.status === 'queued') this.sendMessage(message);
    }
  }

  /** Returns null when the server never answers. */
  handleRequest(request: GatewayRequest): GatewayResponse | null {
    if (this.mode === 'error') {
      return createErrorResponse(500, 'internal_server_error', 'gateway mode is "error"');
    }
    const response = this.routeRequest(request);
    return this.mode === 'timeout' ? null : response;
  }

  private routeRequest(request: GatewayRequest): GatewayResponse {
    const token = request.authorization?.match(/^Bearer (\S+)$/)?.[1];
    if (!token) return createErrorResponse(401, 'invalid_token', 'bearer token is missing');

    const route = `${request.method} ${request.path}`;
    if (route === 'POST /sms') return this.submitMessage(token, request);
    if (route === 'GET /me') return { status: 200, body: this.capabilities };
    if (route === 'DELETE /me') return this.deleteMessages((message) => message.token === token);
    const encodedIncidentId = route.match(/^DELETE \/incidents\/([^/]+)$/)?.[1];
    if (!encodedIncidentId) return createErrorResponse(404, 'not_found', `no route for ${route}`);
    return this.deleteMessages(
      (message) =>
        message.token === token && encodeURIComponent(message.incidentId) === encodedIncidentId,
    );
  }

  private submitMessage(token: string, request: GatewayRequest): GatewayResponse {
    const sms = parseSmsRequest(request);
    if (!sms) {
      return createErrorResponse(422, 'invalid_request', 'incidentId, to and text are required');
    }
    const refusal = this.findRefusal(sms.to);
    if (refusal) return refusal;

    let message = this.findMessage(token, sms);
    if (!message) {
      message = { ...sms, token, request, status: 'queued' };
      this.messages.push(message);
      if (this.mode !== 'queued') this.sendMessage(message);
    }
    return { status: 200, body: { status: message.status, error: null } };
  }

  private findRefusal(to: string): GatewayResponse | null {
    if (this.rejectedNumbers.has(to)) {
      return { status: 200, body: { status: 'failed', error: 'recipient_rejected' } };
    }
    if (isShortNumber(to)) {
      if (this.capabilities.shortNumbers.includes(to)) return null;
      return { status: 200, body: { status: 'failed', error: 'emergency_number_unsupported' } };
    }
    const country = getPhoneCountry(to);
    if (!country) return createErrorResponse(422, 'invalid_recipient', 'to must be valid E.164');
    if (this.capabilities.allowedCountries.includes(country)) return null;
    return createErrorResponse(403, 'recipient_not_allowed', `country ${country} is not allowed`);
  }

  private findMessage(token: string, sms: SmsRequest): GatewayMessage | undefined {
    return this.messages.find(
      (message) =>
        message.token === token &&
        message.incidentId === sms.incidentId &&
        message.to === sms.to &&
        message.text === sms.text,
    );
  }

  private sendMessage(message: GatewayMessage): void {
    message.status = 'sent';
    this.sentMessages.emitValue(message);
  }

  private deleteMessages(isMatch: (message: GatewayMessage) => boolean): GatewayResponse {
    this.messages = this.messages.filter((message) => !isMatch(message));
    return { status: 204 };
  }
}
