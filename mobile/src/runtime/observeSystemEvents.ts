import type { NotificationAction } from '../interfaces/Notifier';
import { showIncident } from './alert/presentation';
import type { RuntimeParts } from './createRuntimeParts';
import { refreshRegionAndLock, type RuntimeContext } from './RuntimeContext';

/** Waits for a paired device or the grant, because on iOS observing the radio shows the prompt. */
function observeBluetoothWhenPermitted({ adapters, appStore }: RuntimeContext): void {
  const unsubscribe = appStore.subscribe(({ device, phoneStatus }) => {
    if (device === null && phoneStatus?.permissions.bluetooth !== 'granted') return;
    unsubscribe();
    adapters.ble.observeState((bluetoothState) => appStore.setState({ bluetoothState }));
  });
}

export function observeSystemEvents(context: RuntimeContext, parts: RuntimeParts): void {
  const { adapters, appStore } = context;
  observeBluetoothWhenPermitted(context);

  adapters.connectivity.observeOnline((isOnline) => {
    if (isOnline === appStore.getState().isOnline) return;
    appStore.setState({ isOnline });
    if (isOnline) parts.queue.retryNow();
  });

  adapters.phone.observeForeground((isInForeground) => {
    refreshRegionAndLock(context);
    if (!isInForeground) return;
    parts.background.handleForeground();
    parts.readiness.runChecks();
  });

  adapters.background.observeExpiration(() => {
    parts.countdown.dispatchAlert();
    parts.queue.flushMessages();
  });
}

/** A tap can launch the app, so this starts once the profile and the incidents are in memory. */
export function observeNotificationTaps(context: RuntimeContext, parts: RuntimeParts): void {
  context.adapters.background.observeCallAction(() => parts.emergencyCaller.callEmergency());
  context.adapters.notifier.observeActions(({ type, incidentId }: NotificationAction) => {
    if (context.incidents.findIncident(incidentId) === undefined) return;
    showIncident(context, incidentId);
    if (type === 'open_composer') parts.prompter.openNextComposer(incidentId);
    if (type === 'call_sos_contact') parts.sosHandler.callSosContact(incidentId);
  });
}
