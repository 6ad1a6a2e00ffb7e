import type { IncidentRecord } from '../../domain/incident';
import type { LocationFix } from '../../domain/location';
import { getLocationChanges, getLocationIntervalMs } from '../../domain/locationTracking';
import { SECOND_MS, type Timestamp } from '../../domain/time';
import type { Unsubscribe } from '../../interfaces/Unsubscribe';
import type { RuntimeContext } from '../RuntimeContext';
import { runDetached } from '../support/async';
import { Reconciler } from '../support/Reconciler';
import { AddressLookup } from './AddressLookup';
import { FixTimeConverter } from './FixTimeConverter';

/** Locates the phone for every incident that needs a position. */
export class LocationResolver {
  private readonly addresses: AddressLookup;
  private readonly timeConverter: FixTimeConverter;
  private trackedIds: string[] = [];
  private lastRequestAt: Timestamp = 0;
  private stopBackgroundUpdates: Unsubscribe | null = null;

  constructor(private readonly context: RuntimeContext) {
    new Reconciler(context, 'locate incidents', (now) => this.trackIncidents(now));
    this.addresses = new AddressLookup(context, () => context.incidents.notifySubscribers());
    this.timeConverter = new FixTimeConverter(context.clock);
  }

  private trackIncidents(now: Timestamp): Timestamp[] {
    const incidents = this.listTrackedIncidents(now);
    const hasNewIncident = incidents.some(({ id }) => !this.trackedIds.includes(id));
    this.trackedIds = incidents.map(({ id }) => id);
    if (incidents.length === 0) {
      this.stopTracking();
      return [];
    }
    if (hasNewIncident) this.startTracking();

    // A request may never settle, so the next one does not wait for it.
    const intervalMs = Math.min(
      ...incidents.map((incident) => getLocationIntervalMs(incident, now) ?? Infinity),
    );
    if (hasNewIncident || now >= this.lastRequestAt + intervalMs) this.requestFix(now);
    this.addAddresses(now);
    return [this.lastRequestAt + intervalMs];
  }

  private startTracking(): void {
    const { adapters, appStore, clock } = this.context;
    const { recentMovingFix, recentFix } = appStore.getState();
    this.applyEarlierFix(recentMovingFix);
    this.applyEarlierFix(recentFix);
    runDetached(this.context, 'read last known location', async () => {
      const fix = await adapters.location.getLastKnownFix();
      this.applyEarlierFix(fix && { ...fix, timestamp: clock.convertWallTime(fix.timestamp) });
    });
    this.stopBackgroundUpdates ??= adapters.location.startBackgroundUpdates((fix) =>
      this.applyFix(this.timeConverter.convertFix(fix)),
    );
  }

  private stopTracking(): void {
    this.stopBackgroundUpdates?.();
    this.stopBackgroundUpdates = null;
    this.addresses.clearCache();
  }

  private requestFix(now: Timestamp): void {
    const { adapters } = this.context;
    this.lastRequestAt = now;
    runDetached(this.context, 'request location', async () =>
      this.applyFix(this.timeConverter.convertFix(await adapters.location.getCurrentFix('high'))),
    );
  }

  /** A cached fix from the future predates a change of the clock, so its age is unknown. */
  private applyEarlierFix(fix: LocationFix | null): void {
    if (fix !== null && fix.timestamp <= this.context.clock.getTime() + SECOND_MS) {
      this.applyFix(fix);
    }
  }

  private applyFix(fix: LocationFix): void {
    const now = this.context.clock.getTime();
    const addressedFix = { ...fix, address: this.addresses.findCachedAddress(fix) };
    for (const incident of this.listTrackedIncidents(now)) {
      this.context.incidents.updateIncident(
        incident.id,
        getLocationChanges(incident, addressedFix, now),
      );
    }
  }

  private addAddresses(now: Timestamp): void {
    for (const { latestFix } of this.listTrackedIncidents(now)) {
      if (latestFix === null || latestFix.address !== null) continue;
      if (this.addresses.findCachedAddress(latestFix)) this.applyFix(latestFix);
      else this.addresses.requestAddress(latestFix);
    }
  }

  private listTrackedIncidents(now: Timestamp): IncidentRecord[] {
    return this.context.incidents
      .listIncidents()
      .filter((incident) => getLocationIntervalMs(incident, now) !== null);
  }
}
