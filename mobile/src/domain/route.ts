import type { SmsChannel } from './delivery';
import type { GatewayCapabilities, ServerCheck } from './gatewayCapabilities';
import { getPhoneCountry, isShortNumber } from './phoneNumber';
import type { PhoneStatus } from './phoneStatus';

export interface RouteConditions {
  phoneStatus: PhoneStatus | null;
  isOnline: boolean;
  serverCheck: ServerCheck | null;
  gatewayCapabilities: GatewayCapabilities | null;
}

/** A server that has not been asked yet is assumed to text every full number and no short one. */
export function canGatewayReach(number: string, capabilities: GatewayCapabilities | null): boolean {
  if (isShortNumber(number)) return capabilities?.shortNumbers.includes(number) ?? false;
  if (capabilities === null) return true;
  const country = getPhoneCountry(number);
  return country !== null && capabilities.allowedCountries.includes(country);
}

export function hasNativeRoute(phoneStatus: PhoneStatus | null): boolean {
  if (phoneStatus === null || phoneStatus.isAirplaneModeOn) return false;
  return phoneStatus.permissions.sms === 'granted' && phoneStatus.simCount !== 0;
}

/** The channel that the latest checks expect to reach `number`, or null when there is none. */
export function selectRoute(number: string, conditions: RouteConditions): SmsChannel | null {
  if (hasNativeRoute(conditions.phoneStatus)) return 'native_sms';
  if (!conditions.isOnline || conditions.serverCheck?.isReachable === false) return null;
  return canGatewayReach(number, conditions.gatewayCapabilities) ? 'gateway_sms' : null;
}
