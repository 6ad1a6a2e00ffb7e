import {
  AxiosError,
  CanceledError,
  create,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { FakeConnectivity } from './FakeConnectivity';
import type { FakeEnvironment } from './FakeEnvironment';
import {
  GatewayBackend,
  parseSmsRequest,
  type GatewayRequest,
  type GatewayResponse,
} from './GatewayBackend';
import type { SmsAttempt } from './phoneEvent';

export const FAKE_API_URL = 'https://api.mileflare.test';

function toGatewayRequest(config: InternalAxiosRequestConfig): GatewayRequest {
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '/',
    authorization: config.headers.get('Authorization')?.toString(),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
  };
}

/** The server behind an axios adapter, so that the app's real gateway client runs. */
export class FakeGateway extends GatewayBackend {
  responseDelayMs = 200;
  /** The requests that reached the server. */
  readonly requests: (GatewayRequest & { atMs: number })[] = [];
  readonly httpClient: AxiosInstance = create({ adapter: (config) => this.sendRequest(config) });
  private readonly attemptByRequest = new WeakMap<GatewayRequest, SmsAttempt>();

  constructor(
    private readonly environment: FakeEnvironment,
    private readonly connectivity: FakeConnectivity,
  ) {
    super();
    this.sentMessages.addListener(({ request }) => {
      const attempt = this.attemptByRequest.get(request);
      if (attempt) attempt.accepted = true;
    });
  }

  private async sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.connectivity.isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const request = { ...toGatewayRequest(config), atMs: this.environment.clock.getElapsedMs() };
    this.requests.push(request);
    const gatewayResponse = this.handleRequest(request);
    this.recordAttempt(request, gatewayResponse);

    const { status, body } = await this.waitForResponse(config, gatewayResponse);
    const data = body ? JSON.stringify(body) : '';
    const response = { status, statusText: '', data, headers: {}, config };
    if (config.validateStatus?.(status) ?? true) return response;
    const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
    throw new AxiosError(`Request failed with status code ${status}`, code, config, null, response);
  }

  private waitForResponse(
    config: InternalAxiosRequestConfig,
    response: GatewayResponse | null,
  ): Promise<GatewayResponse> {
    return new Promise((resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      if (response === null) return;
      void this.environment.delayResponse(this.responseDelayMs).then(() => resolve(response));
    });
  }

  private recordAttempt(request: GatewayRequest, response: GatewayResponse | null): void {
    const sms = parseSmsRequest(request);
    if (!sms) return;
    const status = response?.body && 'status' in response.body ? response.body.status : 'failed';
    const attempt: SmsAttempt = {
      atMs: this.environment.clock.getElapsedMs(),
      channel: 'gateway_sms',
      to: sms.to,
      text: sms.text,
      accepted: this.messages.some((row) => row.request === request && row.status === 'sent'),
      result: response ? status : null,
      simId: null,
      incidentId: sms.incidentId,
    };
    this.attemptByRequest.set(request, attempt);
    this.environment.events.emitValue({ type: 'sms_submitted', attempt });
  }
}
