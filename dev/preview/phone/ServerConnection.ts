import {
  AxiosError,
  create,
  getAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { createStatusSocket } from '../../../mobile/src/api/statusSocket';
import type { Adapters } from '../../../mobile/src/interfaces/Adapters';
import type { FakeConnectivity } from '../../../mobile/test/fakes/FakeConnectivity';

/** The fake phone's data connection to the real server. */
export class ServerConnection {
  private readonly pendingResponses = new Set<Promise<AxiosResponse>>();

  constructor(
    private readonly apiUrl: string,
    private readonly connectivity: FakeConnectivity,
  ) {}

  createAdapters(): Pick<Adapters, 'apiUrl' | 'httpClient' | 'statusSocket'> {
    return {
      apiUrl: this.apiUrl,
      httpClient: create({ adapter: (config) => this.sendRequest(config) }),
      statusSocket: createStatusSocket(this.apiUrl),
    };
  }

  async waitForResponses(): Promise<void> {
    await Promise.allSettled(this.pendingResponses);
  }

  private async sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.connectivity.isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = getAdapter('xhr')(config);
    this.pendingResponses.add(response);
    return response.finally(() => this.pendingResponses.delete(response));
  }
}
