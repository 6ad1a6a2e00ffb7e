import axios from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

export interface SinkMessage {
  id: string;
  to: string;
  text: string;
  receivedAt: number;
}

/** The HTTP side of dev/smtp_sink.py. */
export class SinkClient {
  readonly messagesUrl: string;

  constructor(sinkUrl: string) {
    this.messagesUrl = `${sinkUrl}/messages`;
  }

  async listMessages(): Promise<SinkMessage[]> {
    const response = await axios.get<SinkMessage[]>(this.messagesUrl, {
      timeout: REQUEST_TIMEOUT_MS,
    });
    return response.data;
  }

  async clearMessages(): Promise<void> {
    await axios.delete(this.messagesUrl, { timeout: REQUEST_TIMEOUT_MS });
  }
}
