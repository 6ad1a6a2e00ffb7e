import type { WakeLocks } from '../../../modules/monotonic-clock';
import type { BleTransport } from '../../interfaces/BleTransport';

const PACKET_WAKE_LOCK_MS = 500;
/** Covers service discovery after a link, and the next attempt after a drop. */
const CONNECTION_WAKE_LOCK_MS = 3000;

/** The radio wakes the CPU only to deliver an event. These locks last until it has been handled. */
export function addWakeLocks(transport: BleTransport, wakeLocks: WakeLocks): BleTransport {
  return {
    ...transport,
    connect: (request) =>
      transport.connect({
        ...request,
        onLinked() {
          wakeLocks.acquireWakeLock('connection', CONNECTION_WAKE_LOCK_MS);
          request.onLinked();
        },
        onPacket(bytes) {
          wakeLocks.acquireWakeLock('packet', PACKET_WAKE_LOCK_MS);
          request.onPacket(bytes);
        },
        onClosed(error) {
          wakeLocks.acquireWakeLock('connection', CONNECTION_WAKE_LOCK_MS);
          request.onClosed(error);
        },
      }),
  };
}
