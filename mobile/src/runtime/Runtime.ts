import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import type { ContactDraft } from '../domain/contact';
import type { DiscoveredDevice } from '../domain/device';
import type { IncidentRecord, IncidentSummary } from '../domain/incident';
import type { PermissionName, PlatformName, SettingsPage } from '../domain/phoneStatus';
import type { Preferences } from '../domain/preferences';
import type { ProfileChanges } from '../domain/profile';
import type { CheckId } from '../domain/readinessCheck';
import type { Recipient } from '../domain/recipient';
import type { Timestamp } from '../domain/time';
import type { Logger } from '../interfaces/Logger';
import type { ScreenServices } from '../interfaces/ScreenServices';
import type { Unsubscribe } from '../interfaces/Unsubscribe';
import type { AppState, PairingState } from './state';

export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export const CANCEL_HOLD_MS = 2000;
export const SEND_HOLD_MS = 1000;
export const STOP_HOLD_MS = 2000;
export const TEST_ALERT_DELAY_MS = 10_000;

/**
 * What screens and entry points can read and do. Call each method on its object. A method that
 * returns a promise rejects when its write or system call fails; the others never throw.
 */
export interface Runtime {
  platform: PlatformName;
  /** Follows `Profile.locale`. */
  i18n: i18n;
  services: ScreenServices;
  logger: Logger;
  /** The time base of every timestamp in the stores. */
  clock: {
    getTime(): Timestamp;
    startTimer(delayMs: number, callback: () => void): Unsubscribe;
  };

  appStore: ReadonlyStore<AppState>;
  /** The incidents of the last 24 hours, oldest first. */
  incidentStore: ReadonlyStore<{ incidents: IncidentRecord[] }>;
  pairingStore: ReadonlyStore<PairingState>;

  /** Loads stored data, resumes incidents and connects. Resolves after the first load attempt. */
  start(): Promise<void>;

  countdown: {
    startCancelHold(): void;
    releaseCancelHold(): void;
    startSendHold(): void;
    releaseSendHold(): void;
    /** The effect of a completed hold, for accessibility actions. */
    cancelAlert(): void;
    dispatchAlert(): void;
  };

  testAlert: {
    startTest(): void;
    /** Starts the test after `TEST_ALERT_DELAY_MS`. */
    scheduleTest(): void;
    cancelScheduledTest(): void;
  };

  alerts: {
    retryNow(): void;
    startStopHold(incidentId: string): void;
    releaseStopHold(): void;
    stopRetries(incidentId: string): void;
    retractAlert(incidentId: string): void;
    /** Opens the prefilled composer for one unsent message. */
    openComposer(incidentId: string, messageId: string): Promise<void>;
    showIncident(incidentId: string): void;
    dismissIncident(incidentId: string): void;
  };

  calls: {
    /** Opens the dialer, dispatches a running countdown, and presents a `manual` incident. */
    callEmergency(): void;
    /** Calls a contact or the insurer, and records the call in the incident. */
    callRecipient(incidentId: string, recipient: Recipient): void;
    /** Sends `manual_alert` to the emergency number or to every designated contact. */
    sendManualAlert(incidentId: string, role: Recipient['role']): void;
  };

  pairing: {
    startScan(): void;
    /** Ends a scan or an unfinished connection, and returns to `idle`. */
    stopPairing(): void;
    /** Replaces the paired device once the new one is connected. */
    pairDevice(device: DiscoveredDevice): void;
    forgetDevice(): Promise<void>;
  };

  readiness: {
    /** Reads the phone's status and asks the server. */
    runChecks(): void;
    /** Prompts, or opens the system settings when the permission is blocked. */
    requestPermission(name: PermissionName): void;
    openSettings(page: SettingsPage): void;
    /**
     * Opens the prompt or settings page that fixes a check, or else repeats the checks. Screens
     * navigate for `contacts` and for an unpaired `device`.
     */
    fixProblem(checkId: CheckId): void;
  };

  settings: {
    /** Merges into the profile, or into the region's default profile when there is none. */
    saveProfile(changes: ProfileChanges): Promise<void>;
    savePreferences(changes: Partial<Preferences>): Promise<void>;
    /** The `crash_alert` that a contact would get with these changes, at an example location. */
    previewMessage(changes: ProfileChanges): { text: string; partCount: number };
  };

  contacts: {
    /** Adds a contact, or edits the one with `contactId`. `draft` comes from the contact form's schema. */
    saveContact(draft: ContactDraft, contactId?: string): Promise<void>;
    deleteContact(contactId: string): Promise<void>;
    /** Opens the composer with the introduction text. */
    introduceContact(contactId: string): Promise<void>;
  };

  history: {
    /** Newest first. `after` is the last row of the previous page. */
    listIncidents(limit: number, after?: IncidentSummary): Promise<IncidentSummary[]>;
    getIncident(incidentId: string): Promise<IncidentRecord | null>;
    /** Also stops the incident's unsent texts. */
    deleteIncident(incidentId: string): Promise<void>;
    deleteAllIncidents(): Promise<void>;
  };

  /** Takes effect in memory at once. If storage fails it rejects, and the erasure is retried. */
  deleteAllData(): Promise<void>;
}
