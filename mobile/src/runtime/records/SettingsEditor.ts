import { getCurrentRegion } from '../../domain/emergencyNumbers';
import type { LocationFix } from '../../domain/location';
import type { Preferences } from '../../domain/preferences';
import { storedProfileSchema, type ProfileChanges } from '../../domain/profile';
import { countSmsParts } from '../../domain/smsText';
import { formatText } from '../delivery/messageText';
import { requireStorage } from '../persistence/storageAccess';
import type { RuntimeContext } from '../RuntimeContext';
import { selectProfile } from '../selectors';

/** The position in the message preview, which screens label as an example. */
const EXAMPLE_FIX: Omit<LocationFix, 'timestamp'> = {
  lat: 37.4221,
  lon: -122.0841,
  accuracyM: 8,
  headingDeg: null,
  speedMps: null,
  address: { street: '1200 Shoreline Blvd', locality: null },
};

export class SettingsEditor {
  /** Profile writes run one at a time, so that each merges into the result of the previous one. */
  private lastProfileWrite: Promise<void> = Promise.resolve();

  constructor(private readonly context: RuntimeContext) {}

  saveProfile(changes: ProfileChanges): Promise<void> {
    const writeChanges = (): Promise<void> => this.writeProfile(changes);
    this.lastProfileWrite = this.lastProfileWrite.then(writeChanges, writeChanges);
    return this.lastProfileWrite;
  }

  async savePreferences(changes: Partial<Preferences>): Promise<void> {
    const preferences = { ...this.context.appStore.getState().preferences, ...changes };
    requireStorage(this.context).settings.saveSettings({ preferences });
    this.context.appStore.setState({ preferences });
  }

  previewMessage(changes: ProfileChanges): { text: string; partCount: number } {
    const state = this.context.appStore.getState();
    const now = this.context.clock.getTime();
    const incident = {
      appReceivedAt: now,
      deviceEventAt: now,
      latestFix: { ...EXAMPLE_FIX, timestamp: now },
      headingDeg: null,
    };
    const profile = { ...selectProfile(state), ...changes };
    const text = formatText(this.context, incident, 'crash_alert', 'contact', {
      ...state,
      profile,
    });
    return { text, partCount: countSmsParts(text) };
  }

  private async writeProfile(changes: ProfileChanges): Promise<void> {
    const { appStore, secrets } = this.context;
    requireStorage(this.context);
    const state = appStore.getState();
    const profile = storedProfileSchema.parse({ ...selectProfile(state), ...changes });
    // Saving the home number unchanged while abroad must not make it the local number.
    const { emergencyNumber, emergencySmsNumber } = selectProfile(state);
    if (
      profile.emergencyNumber !== emergencyNumber ||
      profile.emergencySmsNumber !== emergencySmsNumber
    ) {
      profile.emergencyRegion = getCurrentRegion(state.regionInfo);
    }
    await secrets.saveSecret('profile', profile);
    // Only "Delete all my data" changes the profile during a write, and it must stay deleted.
    if (appStore.getState().profile === state.profile) appStore.setState({ profile });
  }
}
