import { getCurrentRegion } from './emergencyNumbers';
import { findEmergencyRegion } from './emergencyRegions';
import type { RegionInfo } from './phoneStatus';
import { MAX_CANCEL_WINDOW_SEC, SYSTEM_LOCALE, type Profile } from './profile';

const DEFAULT_EMERGENCY_NUMBER = '911';

export function createDefaultProfile(regionInfo: RegionInfo): Profile {
  const region = getCurrentRegion(regionInfo);
  return {
    driverName: '',
    vehicleDesc: '',
    plate: '',
    driverPhoneE164: null,
    medicalNote: '',
    sharesMedicalNote: false,
    emergencyNumber: findEmergencyRegion(region)?.callNumber ?? DEFAULT_EMERGENCY_NUMBER,
    emergencySmsNumber: null,
    emergencyRegion: region,
    cancelWindowSec: MAX_CANCEL_WINDOW_SEC,
    locale: SYSTEM_LOCALE,
  };
}
