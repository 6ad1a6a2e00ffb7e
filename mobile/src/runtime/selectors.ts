import { getDesignatedContacts, toRecipient } from '../domain/contact';
import { createDefaultProfile } from '../domain/defaultProfile';
import { resolveEmergencyNumbers, type EmergencyNumbers } from '../domain/emergencyNumbers';
import { evaluateReadiness, type Readiness } from '../domain/evaluateReadiness';
import { getLanguage, type Language } from '../domain/language';
import { SYSTEM_LOCALE, type Profile } from '../domain/profile';
import type { Recipient, RoutedRecipient } from '../domain/recipient';
import { selectRoute } from '../domain/route';
import type { AppState } from './state';

// Most selectors return a new object, so React code derives them from the state after subscribing.

/** The stored profile, or the region's defaults. */
export function selectProfile(state: AppState): Profile {
  return state.profile ?? createDefaultProfile(state.regionInfo);
}

export function selectIsConnected({ device }: AppState): boolean {
  return device?.state === 'connected';
}

export function selectLanguage({ profile, regionInfo }: AppState): Language {
  const locale = profile?.locale ?? SYSTEM_LOCALE;
  return getLanguage(locale === SYSTEM_LOCALE ? regionInfo.locale : locale);
}

export function selectEmergencyNumbers(state: AppState): EmergencyNumbers {
  return resolveEmergencyNumbers(selectProfile(state), state.regionInfo);
}

function selectEmergencyRecipient(state: AppState): Recipient {
  return { role: 'emergency', number: selectEmergencyNumbers(state).smsNumber, name: null };
}

export function selectContactRecipients(state: AppState): Recipient[] {
  return getDesignatedContacts(state.contacts).map(toRecipient);
}

/** Everyone who is texted after a crash, the emergency number first. */
export function selectCrashRecipients(state: AppState): Recipient[] {
  return [selectEmergencyRecipient(state), ...selectContactRecipients(state)];
}

export function selectRoutedRecipients(state: AppState): RoutedRecipient[] {
  return selectCrashRecipients(state).map((recipient) => ({
    ...recipient,
    route: selectRoute(recipient.number, state),
  }));
}

const readinessByState = new WeakMap<AppState, Readiness>();

/** Cached, because several subscribers select it after every change, heartbeats included. */
export function selectReadiness(state: AppState): Readiness {
  const readiness =
    readinessByState.get(state) ?? evaluateReadiness(state, selectRoutedRecipients(state));
  readinessByState.set(state, readiness);
  return readiness;
}
