import type { Address, Coordinates, LocationFix } from '../../src/domain/location';
import type { LocationProvider } from '../../src/interfaces/LocationProvider';
import type { Unsubscribe } from '../../src/interfaces/Unsubscribe';
import { createPendingPromise, type FakeEnvironment } from './FakeEnvironment';
import type { FakePhoneSystem } from './FakePhoneSystem';

const BACKGROUND_UPDATE_INTERVAL_MS = 2000;

export type Position = Pick<LocationFix, 'lat' | 'lon' | 'accuracyM'> &
  Partial<Pick<LocationFix, 'headingDeg' | 'speedMps' | 'address'>>;

function getAddressKey({ lat, lon }: Coordinates): string {
  return `${lat},${lon}`;
}

export class FakeLocationProvider implements LocationProvider {
  fixDelayMs = 1000;
  geocoderMode: 'ok' | 'error' | 'no_result' = 'ok';
  readonly requestCounts = { high: 0, low: 0 };
  /** Null while there is no signal. */
  private position: Position | null = null;
  private lastKnownFix: LocationFix | null = null;
  private readonly addresses = new Map<string, Address | null>();

  constructor(
    private readonly environment: FakeEnvironment,
    private readonly system: FakePhoneSystem,
  ) {}

  async getCurrentFix(power: 'high' | 'low'): Promise<LocationFix> {
    this.requestCounts[power] += 1;
    this.assertAccess();
    if (this.position === null || this.isInIosBackground()) return createPendingPromise();
    await this.environment.delayResponse(this.fixDelayMs);
    this.assertAccess();
    return this.createFix() ?? createPendingPromise();
  }

  async getLastKnownFix(): Promise<LocationFix | null> {
    return this.hasAccess() ? this.lastKnownFix : null;
  }

  async findAddress(coordinates: Coordinates): Promise<Address | null> {
    if (this.geocoderMode === 'error') throw new Error('geocoder is unavailable');
    if (this.geocoderMode === 'no_result') return createPendingPromise();
    return this.addresses.get(getAddressKey(coordinates)) ?? null;
  }

  startBackgroundUpdates(listener: (fix: LocationFix) => void): Unsubscribe {
    if (this.environment.platform === 'android') return () => undefined;
    const { responseClock } = this.environment;
    const reportFix = (): void => {
      cancelTimer = responseClock.startTimer(BACKGROUND_UPDATE_INTERVAL_MS, reportFix);
      const fix = this.createFix();
      const isPermitted = this.hasAccess() && this.system.isGranted('backgroundLocation');
      if (fix && isPermitted && this.isInIosBackground()) listener(fix);
    };
    let cancelTimer = responseClock.startTimer(this.fixDelayMs, reportFix);
    return this.environment.trackSubscription(() => cancelTimer());
  }

  /** Turns location on. `position` is the last known fix, and the result of later requests. */
  setPosition(position: Position): void {
    this.system.status.isLocationEnabled = true;
    this.position = position;
    this.lastKnownFix = this.createFix();
    this.addresses.set(getAddressKey(position), position.address ?? null);
  }

  /** Requests never settle; the last known fix remains. */
  loseSignal(): void {
    this.position = null;
  }

  /** Requests reject, and there is no last known fix. */
  disableLocation(): void {
    this.system.status.isLocationEnabled = false;
    this.position = null;
    this.lastKnownFix = null;
  }

  private isInIosBackground(): boolean {
    return this.environment.platform === 'ios' && !this.system.isInForeground();
  }

  private hasAccess(): boolean {
    return this.system.status.isLocationEnabled && this.system.isGranted('location');
  }

  private assertAccess(): void {
    if (!this.hasAccess()) throw new Error('location is off or not permitted');
  }

  private createFix(): LocationFix | null {
    if (this.position === null) return null;
    const { lat, lon, accuracyM, headingDeg = null, speedMps = null } = this.position;
    const timestamp = this.environment.clock.getWallTime();
    return { lat, lon, accuracyM, headingDeg, speedMps, timestamp, address: null };
  }
}
