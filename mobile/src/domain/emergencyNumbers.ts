import {
  findEmergencyRegion,
  type EmergencyRegion,
  type EmergencyTextStatus,
} from './emergencyRegions';
import type { RegionInfo } from './phoneStatus';
import type { Profile } from './profile';

export interface EmergencyNumbers {
  callNumber: string;
  smsNumber: string;
  /** The region whose numbers and text service apply. */
  region: string | null;
  /** Whether the local numbers replace the saved ones. */
  isAbroad: boolean;
  /** What is known about texts to `smsNumber` in `region`. */
  textStatus: EmergencyTextStatus;
}

export function getCurrentRegion(regionInfo: RegionInfo): string | null {
  return regionInfo.networkCountry ?? regionInfo.phoneRegion;
}

export function resolveEmergencyNumbers(
  profile: Profile,
  regionInfo: RegionInfo,
): EmergencyNumbers {
  // Only the network shows where the phone is: the region setting does not change with travel.
  const region = regionInfo.networkCountry ?? profile.emergencyRegion ?? regionInfo.phoneRegion;
  const localNumbers = findEmergencyRegion(region);
  const isInOtherRegion = profile.emergencyRegion !== null && region !== profile.emergencyRegion;
  if (isInOtherRegion && localNumbers !== null) {
    // A roaming phone's texts go through its home network, so a local service may not get them.
    const textStatus = localNumbers.textStatus === 'unavailable' ? 'unavailable' : 'unknown';
    return { ...localNumbers, textStatus, region, isAbroad: true };
  }

  const smsNumber = selectSmsNumber(profile, localNumbers);
  return {
    callNumber: profile.emergencyNumber,
    smsNumber,
    region,
    isAbroad: false,
    textStatus: getTextStatus(smsNumber, profile.emergencyNumber, localNumbers),
  };
}

function selectSmsNumber(profile: Profile, localNumbers: EmergencyRegion | null): string {
  if (profile.emergencySmsNumber !== null) return profile.emergencySmsNumber;
  // A driver who replaced the region's call number may not be in that region at all.
  if (profile.emergencyNumber === localNumbers?.callNumber) return localNumbers.smsNumber;
  return profile.emergencyNumber;
}

function getTextStatus(
  smsNumber: string,
  callNumber: string,
  localNumbers: EmergencyRegion | null,
): EmergencyTextStatus {
  if (smsNumber === localNumbers?.smsNumber) return localNumbers.textStatus;
  if (smsNumber === callNumber && localNumbers?.textStatus === 'unavailable') return 'unavailable';
  return 'unknown';
}
