import { createTestRuntime, type TestRuntime, type TestRuntimeOptions } from './createTestRuntime';
import type { SmsAttempt } from './fakes/phoneEvent';
import { CRASH_ALERT, findAttempts, getTimes } from './smsQueries';

interface CrashRuntime extends TestRuntime {
  packet: Uint8Array;
  /** The `crash_alert` submissions whose fields equal `fields`. */
  listAlerts: (fields?: Partial<SmsAttempt>) => SmsAttempt[];
  /** The times at which a `crash_alert` was submitted to 911. */
  getDispatchTimes: () => number[];
}

/** Starts the runtime, and sends it a crash packet at 0 ms. */
export async function startCrash(options?: TestRuntimeOptions): Promise<CrashRuntime> {
  const testRuntime = await createTestRuntime(options);
  const { phone } = testRuntime;
  const listAlerts = (fields?: Partial<SmsAttempt>) => findAttempts(phone, CRASH_ALERT, fields);
  return Object.assign(testRuntime, {
    packet: phone.device.sendCrash(),
    listAlerts,
    getDispatchTimes: () => getTimes(listAlerts({ to: '911' })),
  });
}
