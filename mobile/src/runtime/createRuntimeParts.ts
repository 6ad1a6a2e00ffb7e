import { AlarmController } from './alert/AlarmController';
import { AlertStopper } from './alert/AlertStopper';
import { CrashCountdown } from './alert/CrashCountdown';
import { EarlyIncidentMerger } from './alert/EarlyIncidentMerger';
import { IncidentLifecycle } from './alert/IncidentLifecycle';
import { IncidentResumer } from './alert/IncidentResumer';
import { OutcomeAnnouncer } from './alert/OutcomeAnnouncer';
import { TestAlert } from './alert/TestAlert';
import { CallLocationNotifier } from './calls/CallLocationNotifier';
import { CallPlacer } from './calls/CallPlacer';
import { EmergencyCaller } from './calls/EmergencyCaller';
import { SosHandler } from './calls/SosHandler';
import { DeliveryQueue } from './delivery/DeliveryQueue';
import { FollowUpScheduler } from './delivery/FollowUpScheduler';
import { LiveStatusListener } from './delivery/LiveStatusListener';
import { ManualSendPrompter } from './delivery/ManualSendPrompter';
import { BackgroundCoordinator } from './device/BackgroundCoordinator';
import { DeviceConnection } from './device/DeviceConnection';
import { DevicePairing } from './device/DevicePairing';
import { persistDeviceStatus } from './device/deviceRecord';
import { DisconnectNotifier } from './device/DisconnectNotifier';
import { PacketHandler } from './device/PacketHandler';
import { LocationResolver } from './location/LocationResolver';
import { RecentFixTracker } from './location/RecentFixTracker';
import { DataEraser } from './persistence/DataEraser';
import { IncidentWriter } from './persistence/IncidentWriter';
import { InstallToken } from './persistence/InstallToken';
import { ServerEraser } from './persistence/ServerEraser';
import { StorageLoader } from './persistence/StorageLoader';
import { ProblemFixer } from './readiness/ProblemFixer';
import { ReadinessMonitor } from './readiness/ReadinessMonitor';
import { IncidentHistory } from './records/IncidentHistory';
import type { RuntimeContext } from './RuntimeContext';

export interface RuntimeParts {
  background: BackgroundCoordinator;
  callPlacer: CallPlacer;
  countdown: CrashCountdown;
  dataEraser: DataEraser;
  emergencyCaller: EmergencyCaller;
  history: IncidentHistory;
  loader: StorageLoader;
  pairing: DevicePairing;
  problemFixer: ProblemFixer;
  prompter: ManualSendPrompter;
  queue: DeliveryQueue;
  readiness: ReadinessMonitor;
  sosHandler: SosHandler;
  stopper: AlertStopper;
  testAlert: TestAlert;
}

export function createRuntimeParts(context: RuntimeContext): RuntimeParts {
  const token = new InstallToken(context);
  const serverEraser = new ServerEraser(context, token);
  const stopper = new AlertStopper(context, serverEraser);
  const readiness = new ReadinessMonitor(context, token);

  // These react to each change of an incident, in this order: the process is kept alive first, the
  // queue sees no expired or long-suspended incident, and texts go out before anything is written.
  const background = new BackgroundCoordinator(context, readiness);
  const countdown = new CrashCountdown(context, stopper);
  const testAlert = new TestAlert(context, countdown, readiness);
  const resumer = new IncidentResumer(context, countdown, stopper, testAlert);
  new IncidentLifecycle(context);
  new LocationResolver(context);
  const queue = new DeliveryQueue(context, token);
  new AlarmController(context);
  const announcer = new OutcomeAnnouncer(context);
  const prompter = new ManualSendPrompter(context);
  new FollowUpScheduler(context);
  new LiveStatusListener(context, token);
  new CallLocationNotifier(context);
  const writer = new IncidentWriter(context);

  const callPlacer = new CallPlacer(context);
  const sosHandler = new SosHandler(context, callPlacer);
  const packetHandler = new PacketHandler(context, countdown, sosHandler, testAlert);
  const connection = new DeviceConnection(context, packetHandler);
  new DisconnectNotifier(context);
  new RecentFixTracker(context);
  persistDeviceStatus(context);

  const merger = new EarlyIncidentMerger(context, stopper, sosHandler);
  const dataEraser = new DataEraser(context, token, serverEraser);
  const loader = new StorageLoader(context, token, serverEraser, dataEraser, (stored) => {
    const earlyIncidents = context.incidents.listIncidents();
    writer.markSaved(stored.incidents);
    announcer.markAnnounced(stored.incidents);
    const storedJournal = resumer.resumeOpenIncidents(stored);
    for (const incident of earlyIncidents) merger.mergeIncident(incident, storedJournal);
  });

  return {
    background,
    callPlacer,
    countdown,
    dataEraser,
    emergencyCaller: new EmergencyCaller(context, callPlacer, countdown, testAlert),
    history: new IncidentHistory(context, stopper, serverEraser),
    loader,
    pairing: new DevicePairing(context, connection),
    problemFixer: new ProblemFixer(context, readiness, background),
    prompter,
    queue,
    readiness,
    sosHandler,
    stopper,
    testAlert,
  };
}
