import type { SmsChannel } from '../../../mobile/src/domain/delivery';
import { DAY_MS } from '../../../mobile/src/domain/time';
import type { SmsAttempt } from '../../../mobile/test/fakes/phoneEvent';
import type { Scenario } from '../scenario';
import type { ScenarioEvent } from '../scenarioEvent';
import { findFreeInterval, findIntervals, type Interval } from './interval';

export const RESPONSE_DELAY_MS = 200;

/** How soon the app must repeat a failed read or write. */
const STORAGE_RETRY_DELAY_MS = 1000;
/** The app gets no event for a jump of the clock, and must record it within this time. */
const CHECKPOINT_INTERVAL_MS = 10_000;
const WHOLE_RUN: Interval = { startMs: 0, endMs: Infinity };

/** When each part of the phone was failing, according to the scenario alone. */
export class FaultTimeline {
  /** From each kill to the next start. */
  private readonly processOutages: Interval[];
  private readonly storageOutages: Interval[];

  constructor(private readonly scenario: Scenario) {
    this.storageOutages = this.findOutages('set_storage_available');
    this.processOutages = findIntervals(scenario.events, ({ type }) =>
      type === 'kill_process' || type === 'start_process' ? type === 'kill_process' : null,
    );
  }

  /** From each kill until a process can read storage: before that, it knows of no incident. */
  listDowntimes(): Interval[] {
    const downtimes: Interval[] = [];
    for (const { startMs, endMs } of this.processOutages) {
      const previous = downtimes.at(-1);
      const loadedAtMs = this.getStorageAccessMs(endMs);
      if (previous && previous.endMs >= startMs) previous.endMs = loadedAtMs;
      else downtimes.push({ startMs, endMs: loadedAtMs });
    }
    return downtimes;
  }

  /** The latest time up to `atMs` at which storage accepted writes. */
  getLastWritableMs(atMs: number): number {
    const outage = this.storageOutages.find(
      ({ startMs, endMs }) => startMs <= atMs && atMs < endMs + STORAGE_RETRY_DELAY_MS,
    );
    return outage?.startMs ?? atMs;
  }

  /** Whether a change at `changedAtMs` was, by `atMs`, killed before storage could accept it. */
  mayBeLost(changedAtMs: number, atMs: number = Infinity): boolean {
    const killMs = this.processOutages.find(({ startMs }) => startMs >= changedAtMs)?.startMs;
    return killMs !== undefined && killMs <= atMs && killMs < this.getStorageAccessMs(changedAtMs);
  }

  /** Whether the attempt's result reached the process, and storage after that. */
  isResultKnown({ atMs, result }: SmsAttempt): boolean {
    const responseMs = atMs + RESPONSE_DELAY_MS;
    const isKilledInFlight = this.processOutages.some(
      ({ startMs }) => startMs >= atMs && startMs <= responseMs,
    );
    return result !== null && !isKilledInFlight && !this.mayBeLost(responseMs);
  }

  /** The periods in which `channel` refuses texts for the number `to`. */
  listRouteOutages(channel: SmsChannel, to: string): Interval[] {
    return channel === 'native_sms' ? this.listNativeOutages(to) : this.listGatewayOutages(to);
  }

  /** The clock's jumps in a period that a new process cannot distinguish from time passing. */
  private listUnrecordedJumpsMs(startMs: number, endMs: number): number[] {
    const isUnrecorded = (atMs: number): boolean => {
      const recordedAtMs = Math.min(endMs, this.getStorageAccessMs(atMs + CHECKPOINT_INTERVAL_MS));
      return this.listDowntimes().some(
        (downtime) => downtime.endMs >= Math.max(atMs, startMs) && downtime.startMs <= recordedAtMs,
      );
    };
    return this.scenario.events
      .filter((event) => event.type === 'change_clock')
      .filter(({ atMs }) => atMs <= endMs && isUnrecorded(atMs))
      .map(({ offsetMs }) => offsetMs);
  }

  /** The longest that a period can appear to the app. */
  getApparentAgeMs(startMs: number, endMs: number): number {
    return this.listUnrecordedJumpsMs(startMs, endMs).reduce(
      (ageMs, jumpMs) => ageMs + Math.max(0, jumpMs),
      endMs - startMs,
    );
  }

  mayHaveExpired(receivedAtMs: number, atMs: number): boolean {
    return this.getApparentAgeMs(receivedAtMs, atMs) >= DAY_MS;
  }

  private getStorageAccessMs(fromMs: number): number {
    const outages = this.storageOutages
      .filter(({ endMs }) => endMs >= fromMs)
      .map(({ startMs, endMs }) => ({ startMs, endMs: endMs + STORAGE_RETRY_DELAY_MS }));
    return findFreeInterval(outages, fromMs).startMs;
  }

  private listNativeOutages(to: string): Interval[] {
    const { platform, events } = this.scenario;
    if (platform === 'ios') return [WHOLE_RUN];
    return [
      ...this.findOutages('set_cellular_available'),
      ...findIntervals(events, (event) =>
        event.type === 'set_permission' && event.name === 'sms' ? !event.granted : null,
      ),
      ...findIntervals(events, (event) =>
        event.type === 'set_native_sms_mode' && (event.to ?? to) === to
          ? event.mode === 'error'
          : null,
      ),
    ];
  }

  private listGatewayOutages(to: string): Interval[] {
    if (!to.startsWith('+')) return [WHOLE_RUN];
    return [
      ...this.findOutages('set_internet_available'),
      ...findIntervals(this.scenario.events, (event) =>
        event.type === 'set_gateway_mode' ? event.mode === 'error' : null,
      ),
    ];
  }

  private findOutages(type: ScenarioEvent['type']): Interval[] {
    return findIntervals(this.scenario.events, (event) =>
      event.type === type && 'available' in event ? !event.available : null,
    );
  }
}
