import type { Adapters } from '../interfaces/Adapters';
import { dismissIncident, showIncident } from './alert/presentation';
import { createRuntimeParts, type RuntimeParts } from './createRuntimeParts';
import { observeNotificationTaps, observeSystemEvents } from './observeSystemEvents';
import { ContactEditor } from './records/ContactEditor';
import { SettingsEditor } from './records/SettingsEditor';
import type { Runtime } from './Runtime';
import { createRuntimeContext, type RuntimeContext } from './RuntimeContext';

async function startRuntime(context: RuntimeContext, parts: RuntimeParts): Promise<void> {
  observeSystemEvents(context, parts);
  parts.readiness.runChecks();
  await parts.loader.loadStoredData();
  observeNotificationTaps(context, parts);
}

/** Builds the app's logic over `adapters`. It needs no React tree, and is idle until `start`. */
export function createRuntime(adapters: Adapters): Runtime {
  const context = createRuntimeContext(adapters);
  const parts = createRuntimeParts(context);
  const { callPlacer, emergencyCaller, pairing, prompter, queue, stopper, testAlert } = parts;
  let startup: Promise<void> | null = null;

  return {
    platform: adapters.platform,
    i18n: context.i18n,
    services: adapters,
    logger: adapters.logger,
    clock: context.clock,
    appStore: context.appStore,
    incidentStore: context.incidents.store,
    pairingStore: pairing.store,
    start: () => (startup ??= startRuntime(context, parts)),
    countdown: parts.countdown,
    testAlert,
    alerts: {
      retryNow: () => queue.retryNow(),
      startStopHold: (incidentId) => stopper.startStopHold(incidentId),
      releaseStopHold: () => stopper.releaseStopHold(),
      stopRetries: (incidentId) => stopper.stopRetries(incidentId),
      retractAlert: (incidentId) => stopper.retractAlert(incidentId),
      openComposer: (incidentId, messageId) => prompter.openComposer(incidentId, messageId),
      showIncident: (incidentId) => showIncident(context, incidentId),
      dismissIncident: (incidentId) => dismissIncident(context, incidentId),
    },
    calls: {
      callEmergency: () => emergencyCaller.callEmergency(),
      callRecipient: (incidentId, recipient) => callPlacer.callRecipient(incidentId, recipient),
      sendManualAlert: (incidentId, role) => emergencyCaller.sendManualAlert(incidentId, role),
    },
    pairing,
    readiness: parts.problemFixer,
    settings: new SettingsEditor(context),
    contacts: new ContactEditor(context),
    history: parts.history,
    deleteAllData: () => {
      testAlert.cancelScheduledTest();
      pairing.stopPairing();
      return parts.dataEraser.deleteAllData();
    },
  };
}
