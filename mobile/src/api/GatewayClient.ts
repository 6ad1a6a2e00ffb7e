import type { AxiosResponse } from 'axios';
import { z } from 'zod';

import type { AttemptResult } from '../domain/delivery';
import { gatewayCapabilitiesSchema, type GatewayCapabilities } from '../domain/gatewayCapabilities';
import type { Adapters } from '../interfaces/Adapters';
import type { components } from './schema.generated';

type Schemas = components['schemas'];

const GATEWAY_TIMEOUT_MS = 8000;

const RECIPIENT_REJECTION_CODES = [
  'emergency_number_unsupported',
  'recipient_rejected',
  'invalid_recipient',
  'recipient_not_allowed',
];

/** A proxy answers with these after it has forwarded the request, so the text may have been sent. */
const PROXY_ERROR_STATUSES = [502, 504];

// Responses are validated because a captive portal also answers with HTTP 200.
const smsStatusSchema = z.object({
  status: z.enum(['queued', 'sent', 'failed'] satisfies Schemas['SmsStatus']['status'][]),
  error: z.string().nullable(),
});
const apiErrorSchema = z.object({ code: z.string() });

function toFailure(code: string, error: string): AttemptResult {
  const reason = RECIPIENT_REJECTION_CODES.includes(code) ? 'recipient_rejected' : 'server_error';
  return { status: 'failed', reason, error };
}

function toAttemptResult({ status: httpStatus, data }: AxiosResponse<unknown>): AttemptResult {
  if (PROXY_ERROR_STATUSES.includes(httpStatus)) {
    return { status: 'failed', reason: 'no_result', error: `HTTP ${httpStatus}` };
  }
  const body = smsStatusSchema.safeParse(data).data;
  if (httpStatus !== 200 || body === undefined) {
    const code = apiErrorSchema.safeParse(data).data?.code ?? 'unexpected_response';
    return toFailure(code, `HTTP ${httpStatus} ${code}`);
  }
  if (body.status !== 'failed') return { status: body.status };
  const code = body.error ?? 'failed';
  return toFailure(code, code);
}

function assertStatus({ status, config }: AxiosResponse<unknown>, expectedStatus: number): void {
  if (status !== expectedStatus) {
    throw new Error(`${config.url} must answer HTTP ${expectedStatus}, got ${status}`);
  }
}

export class GatewayClient {
  private readonly openSmsRequests = new Set<Promise<unknown>>();

  constructor(private readonly adapters: Pick<Adapters, 'apiUrl' | 'httpClient' | 'clock'>) {}

  /** Never rejects: a timeout or network error is the result `no_result`. */
  async sendSms(token: string, request: Schemas['SmsRequest']): Promise<AttemptResult> {
    const response = this.sendRequest(token, 'POST', '/sms', request);
    this.openSmsRequests.add(response);
    try {
      return toAttemptResult(await response);
    } catch (error) {
      return { status: 'failed', reason: 'no_result', error: String(error) };
    } finally {
      this.openSmsRequests.delete(response);
    }
  }

  async getCapabilities(token: string): Promise<GatewayCapabilities> {
    const response = await this.sendRequest(token, 'GET', '/me');
    assertStatus(response, 200);
    return gatewayCapabilitiesSchema.parse(response.data) satisfies Schemas['GatewayCapabilities'];
  }

  deleteInstallation(token: string): Promise<void> {
    return this.deleteRows(token, '/me');
  }

  deleteIncident(token: string, incidentId: string): Promise<void> {
    return this.deleteRows(token, `/incidents/${incidentId}`);
  }

  /** An earlier `POST /sms` can reach the server after the deletion, which is then repeated. */
  private async deleteRows(token: string, url: string): Promise<void> {
    const earlierRequests = [...this.openSmsRequests];
    assertStatus(await this.sendRequest(token, 'DELETE', url), 204);
    if (earlierRequests.length === 0) return;
    await Promise.allSettled(earlierRequests);
    assertStatus(await this.sendRequest(token, 'DELETE', url), 204);
  }

  private async sendRequest(
    token: string,
    method: 'GET' | 'POST' | 'DELETE',
    url: string,
    data?: object,
  ): Promise<AxiosResponse<unknown>> {
    const { apiUrl, httpClient, clock } = this.adapters;
    // On iOS axios's `timeout` limits idle time only, so the clock bounds the whole request.
    const controller = new AbortController();
    const cancelTimer = clock.startTimer(GATEWAY_TIMEOUT_MS, () => controller.abort());
    try {
      return await httpClient.request({
        baseURL: apiUrl,
        url,
        method,
        data,
        headers: { Authorization: `Bearer ${token}` },
        timeout: GATEWAY_TIMEOUT_MS,
        signal: controller.signal,
        validateStatus: null,
      });
    } catch (error) {
      if (!controller.signal.aborted) throw error;
      throw new Error(`${method} ${url} exceeded the timeout of ${GATEWAY_TIMEOUT_MS} ms`);
    } finally {
      cancelTimer();
    }
  }
}
