import type { ExpoDevMenuItem } from 'expo-dev-client';

import type { Adapters } from '../../mobile/src/interfaces/Adapters';
import type { Simulation } from './createSimulation';

const EVENT_DELAY_MS = 10_000;

function scheduleEvent(
  { background, clock, logger, platform }: Adapters,
  sendEvent: () => void,
): void {
  clock.startTimer(EVENT_DELAY_MS, sendEvent);
  if (platform !== 'ios') return;
  // No real packet will wake the app, so it must not be suspended when the phone is locked.
  background
    .startIncidentTask({ title: '', body: '' })
    .catch((error: unknown) => logger.logFailure('start background task', error));
}

export function createMenuItems({ adapters, device, smsSender }: Simulation): ExpoDevMenuItem[] {
  const actions: Record<string, () => unknown> = {
    'Crash now': () => device.sendCrash(),
    'Crash in 10 s': () => scheduleEvent(adapters, () => device.sendCrash()),
    'SOS now': () => device.sendSos(),
    'SOS in 10 s': () => scheduleEvent(adapters, () => device.sendSos()),
    'Switch device off or on': () => device.setAvailable(!device.isAvailable()),
    'Lose or regain mobile signal': () => (smsSender.hasService = !smsSender.hasService),
  };
  return Object.entries(actions).map(([name, callback]) => ({
    name,
    callback,
    shouldCollapse: true,
  }));
}
