import { buildPacket, JON_NUMBER, MAYA_NUMBER } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { CRASH_ALERT, findAttempts, getNumbers, getTimes } from '../../../test/smsQueries';
import { startCrash } from '../../../test/startCrash';
import { DAY_MS, HOUR_MS } from '../../domain/time';

test('starts the countdown synchronously with the packet', async () => {
  const { getLatestIncident } = await startCrash();

  expect(getLatestIncident()).toMatchObject({ type: 'crash', state: 'countdown' });
});

test("dispatches at the end of the profile's cancel window", async () => {
  const { advanceTime, getDispatchTimes } = await startCrash({ profile: { cancelWindowSec: 10 } });

  await advanceTime(30_000);

  expect(getDispatchTimes()).toEqual([10_000]);
});

test('alerts for a crash with severity 0', async () => {
  const { phone, advanceTime, getLatestIncident } = await createTestRuntime();

  phone.device.sendPacket(buildPacket({ severity: 0 }));
  await advanceTime(21_000);

  expect(getLatestIncident()).toMatchObject({ severity: 0, state: 'sent' });
});

test("alerts the region's emergency number when there is no profile", async () => {
  const { phone, advanceTime } = await startCrash({ region: 'GB', profile: null, contacts: [] });

  await advanceTime(21_000);

  expect(getNumbers(phone.smsAttempts)).toEqual(['999']);
});

test('texts a number once when it is both the emergency text number and a contact', async () => {
  const { advanceTime, listAlerts } = await startCrash({
    profile: { emergencySmsNumber: JON_NUMBER },
  });

  await advanceTime(21_000);

  expect(getNumbers(listAlerts())).toEqual([JON_NUMBER, MAYA_NUMBER]);
});

test('cannot be dismissed', async () => {
  const { runtime, getLatestIncident } = await startCrash();

  runtime.alerts.dismissIncident(getLatestIncident().id);

  expect(getLatestIncident().isDismissed).toBe(false);
});

describe('cancel hold', () => {
  test('cancels after 2 s', async () => {
    const { runtime, advanceTime, getLatestIncident } = await startCrash();

    runtime.countdown.startCancelHold();
    await advanceTime(60_000);

    expect(getLatestIncident()).toMatchObject({ state: 'cancelled', deliveries: [] });
  });

  test('does not add up separate short holds', async () => {
    const { runtime, advanceTime, getLatestIncident } = await startCrash();

    for (let index = 0; index < 3; index += 1) {
      runtime.countdown.startCancelHold();
      await advanceTime(1999);
      runtime.countdown.releaseCancelHold();
    }

    expect(getLatestIncident().state).toBe('countdown');
  });

  test('may finish after the window ends', async () => {
    const { runtime, phone, advanceTime } = await startCrash();
    await advanceTime(19_900);

    runtime.countdown.startCancelHold();
    await advanceTime(60_000);

    expect(phone.smsAttempts).toEqual([]);
  });

  test('dispatches on an early release after the window, even if a new hold follows', async () => {
    const { runtime, advanceTime, getDispatchTimes } = await startCrash();
    await advanceTime(19_500);
    runtime.countdown.startCancelHold();
    await advanceTime(1500);

    runtime.countdown.releaseCancelHold();
    runtime.countdown.startCancelHold();
    await advanceTime(10_000);

    expect(getDispatchTimes()).toEqual([21_000]);
  });
});

test('dispatches after a 1 s send hold', async () => {
  const { runtime, advanceTime, getDispatchTimes } = await startCrash();
  await advanceTime(5000);

  runtime.countdown.startSendHold();
  await advanceTime(30_000);

  expect(getDispatchTimes()).toEqual([6000]);
});

test('waits 3 s at most for a fix after an early dispatch', async () => {
  const { runtime, advanceTime, getDispatchTimes } = await startCrash({ position: null });

  runtime.countdown.dispatchAlert();
  await advanceTime(30_000);

  expect(getDispatchTimes()).toEqual([3000]);
});

test('dispatches at once, without a fix, when iOS is about to suspend the app', async () => {
  const { phone, advanceTime, getDispatchTimes } = await startCrash({
    platform: 'ios',
    position: null,
  });
  await advanceTime(2000);

  phone.background.expireTask();
  await advanceTime(0);

  expect(getDispatchTimes()).toEqual([2000]);
});

test.each([HOUR_MS, -HOUR_MS, 2 * DAY_MS])(
  'keeps its deadline when the wall clock moves by %i ms',
  async (offsetMs) => {
    const { clock, advanceTime, getDispatchTimes } = await startCrash();
    await advanceTime(5000);

    clock.changeWallTime(offsetMs);
    await advanceTime(25_000);

    expect(getDispatchTimes()).toEqual([20_000]);
  },
);

describe('overlapping events', () => {
  test('a second crash joins the running countdown', async () => {
    const { phone, advanceTime, getDispatchTimes } = await startCrash();
    await advanceTime(8000);

    phone.device.sendCrash();
    await advanceTime(60_000);

    expect(getDispatchTimes()).toEqual([20_000]);
  });

  test("a second crash raises the incident's severity", async () => {
    const { phone, getIncidents } = await startCrash();

    phone.device.sendPacket(buildPacket({ severity: 255, uptimeMs: 600_500 }));

    expect(getIncidents()).toMatchObject([{ severity: 255 }]);
  });

  test('a crash with a new uptime after a cancel starts a new incident', async () => {
    const { runtime, phone, advanceTime, getIncidents } = await startCrash();
    runtime.countdown.cancelAlert();
    await advanceTime(1000);

    phone.device.sendCrash();

    expect(getIncidents().map(({ state }) => state)).toEqual(['cancelled', 'countdown']);
  });

  test('a crash with a new uptime after the dispatch starts a new incident', async () => {
    const { phone, advanceTime, getDispatchTimes } = await startCrash();
    await advanceTime(25_000);

    phone.device.sendCrash();
    await advanceTime(60_000);

    expect(getDispatchTimes()).toEqual([20_000, 45_000]);
  });

  test('a hold that outlasts the window does not cancel a crash that follows the window', async () => {
    const { runtime, phone, advanceTime, getIncidents } = await startCrash();
    await advanceTime(19_500);
    runtime.countdown.startCancelHold();
    await advanceTime(1000);

    phone.device.sendCrash();
    await advanceTime(30_000);

    expect(getIncidents().map(({ state }) => state)).toEqual(['cancelled', 'sent']);
  });

  test('a repeated packet is ignored after a reconnect', async () => {
    const { runtime, phone, packet, advanceTime, getIncidents } = await startCrash();
    runtime.countdown.cancelAlert();
    phone.device.setAvailable(false);
    phone.device.setAvailable(true);
    await advanceTime(1000);

    phone.device.sendPacket(packet);

    expect(phone.device.isSubscribed()).toBe(true);
    expect(getIncidents()).toHaveLength(1);
  });

  test('a repeated packet is ignored after its incident was deleted', async () => {
    const { runtime, phone, packet, getIncidents } = await startCrash();
    runtime.countdown.cancelAlert();
    await runtime.history.deleteAllIncidents();

    phone.device.sendPacket(packet);

    expect(getIncidents()).toEqual([]);
  });

  test('a repeated packet is ignored after the wall clock jumps past the duplicate window', async () => {
    const { runtime, phone, clock, packet, advanceTime } = await startCrash();
    runtime.countdown.cancelAlert();
    clock.changeWallTime(2 * DAY_MS);

    phone.device.sendPacket(packet);
    await advanceTime(30_000);

    expect(phone.smsAttempts).toEqual([]);
  });

  test('a disconnect does not affect the countdown', async () => {
    const { phone, advanceTime, getDispatchTimes } = await startCrash();

    phone.device.setAvailable(false);
    await advanceTime(30_000);

    expect(getDispatchTimes()).toEqual([20_000]);
  });
});

test.each([
  ['alarm', 'startAlarm'],
  ['background', 'startIncidentTask'],
  ['notifier', 'scheduleNotification'],
  ['location', 'startBackgroundUpdates'],
  ['location', 'findAddress'],
  ['lockScreen', 'setAlertVisible'],
  ['system', 'getRegionInfo'],
])('dispatches on time when %s.%s throws', async (adapter, method) => {
  const { phone, advanceTime } = await createTestRuntime();
  jest.spyOn(phone[adapter], method).mockImplementation(() => {
    throw new Error('native failure');
  });

  phone.device.sendCrash();
  await advanceTime(30_000);

  expect(getTimes(findAttempts(phone, CRASH_ALERT))).toEqual([20_000, 20_000, 20_000]);
});
