import { SegmentedMessage } from 'sms-segments-calculator';

import { MINUTE_MS } from '../../src/domain/time';
import type { NativeSmsRequest, NativeSmsResult, SmsSender } from '../../src/interfaces/SmsSender';
import { createPendingPromise, type FakeEnvironment } from './FakeEnvironment';
import type { FakePhoneSystem } from './FakePhoneSystem';
import type { SmsAttempt } from './phoneEvent';

/** `no_result` sends the text and never answers. */
export type NativeSmsMode = 'ok' | 'error' | 'no_result';

export interface FakeSim {
  id: number;
  /** Every text through this SIM fails for this reason. */
  failure?: 'no_service' | 'radio_error';
}

export class FakeSmsSender implements SmsSender {
  hasService = true;
  responseDelayMs = 200;
  /** From `sent` to the delivery report; null for a network that returns none. */
  deliveryReportDelayMs: number | null = null;
  readonly attempts: SmsAttempt[] = [];
  private sims: FakeSim[] = [{ id: 1 }];
  private defaultMode: NativeSmsMode = 'ok';
  private readonly modeByNumber = new Map<string, NativeSmsMode>();
  private readonly partCountByText = new Map<string, number>();

  constructor(
    private readonly environment: FakeEnvironment,
    private readonly system: FakePhoneSystem,
  ) {}

  isPermitted(): boolean {
    return this.system.isGranted('sms');
  }

  listSimIds(): number[] {
    return this.sims.map(({ id }) => id);
  }

  async sendText(request: NativeSmsRequest): Promise<NativeSmsResult> {
    const result = this.getResult(request);
    this.recordAttempt(request, result);
    if (result === null) return createPendingPromise();
    await this.environment.delayResponse(this.responseDelayMs);
    if (result.status === 'sent' && this.deliveryReportDelayMs !== null) {
      this.environment.responseClock.startTimer(this.deliveryReportDelayMs, request.onDelivered);
    }
    return result;
  }

  /** Sets the mode for the number `to`, or else for every number. */
  setMode(mode: NativeSmsMode, to?: string): void {
    if (to !== undefined) {
      this.modeByNumber.set(to, mode);
      return;
    }
    this.defaultMode = mode;
    this.modeByNumber.clear();
  }

  /** The first SIM is the preferred one. */
  setSims(sims: FakeSim[]): void {
    this.sims = sims;
    if (this.environment.platform === 'android') this.system.status.simCount = sims.length;
  }

  countParts(text: string): number {
    const partCount = this.partCountByText.get(text) ?? new SegmentedMessage(text).segmentsCount;
    this.partCountByText.set(text, partCount);
    return partCount;
  }

  /** Parts submitted in the 60 s that end at `endMs`. Android's limit counts failed ones too. */
  countRecentParts(endMs: number): number {
    return this.attempts
      .filter(({ atMs }) => atMs > endMs - MINUTE_MS && atMs <= endMs)
      .reduce((partCount, { text }) => partCount + this.countParts(text), 0);
  }

  /** The most parts submitted in any 60 s. */
  getPeakPartCount(): number {
    return this.attempts.reduce((peak, { atMs }) => Math.max(peak, this.countRecentParts(atMs)), 0);
  }

  private getResult({ to, simId }: NativeSmsRequest): NativeSmsResult | null {
    if (!this.isPermitted()) {
      return { status: 'failed', reason: 'radio_error', error: 'SEND_SMS is not granted' };
    }
    const sim = simId === null ? this.sims[0] : this.sims.find(({ id }) => id === simId);
    if (!this.hasService || !sim || sim.failure === 'no_service') {
      return { status: 'failed', reason: 'no_service', error: 'RESULT_ERROR_NO_SERVICE' };
    }
    const mode = this.modeByNumber.get(to) ?? this.defaultMode;
    if (mode === 'error' || sim.failure === 'radio_error') {
      return { status: 'failed', reason: 'radio_error', error: 'RESULT_ERROR_GENERIC_FAILURE' };
    }
    return mode === 'no_result' ? null : { status: 'sent' };
  }

  private recordAttempt(request: NativeSmsRequest, result: NativeSmsResult | null): void {
    const attempt: SmsAttempt = {
      atMs: this.environment.clock.getElapsedMs(),
      channel: 'native_sms',
      to: request.to,
      text: request.text,
      accepted: result?.status !== 'failed',
      result: result?.status ?? null,
      simId: request.simId,
      incidentId: null,
    };
    this.attempts.push(attempt);
    this.environment.events.emitValue({ type: 'sms_submitted', attempt });
  }
}
