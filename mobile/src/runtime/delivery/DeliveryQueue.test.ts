import { FIVE_CONTACTS, JON_NUMBER, MAYA_NUMBER } from '../../../test/builders';
import { CRASH_ALERT, getNumbers, getTimes } from '../../../test/smsQueries';
import { startCrash } from '../../../test/startCrash';
import { DAY_MS, MINUTE_MS } from '../../domain/time';

describe('failover on Android', () => {
  test('uses the gateway as soon as native SMS fails', async () => {
    const { phone, advanceTime, listAlerts } = await startCrash();
    phone.smsSender.setMode('error', JON_NUMBER);

    await advanceTime(60_000);

    expect(listAlerts({ to: JON_NUMBER })).toMatchObject([
      { atMs: 20_000, channel: 'native_sms', accepted: false },
      { atMs: 20_200, channel: 'gateway_sms', accepted: true },
    ]);
  });

  test('uses the gateway after 5 s with no native result', async () => {
    const { phone, advanceTime, listAlerts } = await startCrash();
    phone.smsSender.setMode('no_result');

    await advanceTime(120_000);

    expect(getTimes(listAlerts({ to: JON_NUMBER }))).toEqual([20_000, 25_000]);
  });

  test('uses the gateway at once when SMS is not permitted', async () => {
    const { phone, advanceTime, listAlerts } = await startCrash();
    phone.system.setPermission('sms', 'denied');

    await advanceTime(60_000);

    expect(listAlerts({ to: JON_NUMBER })).toMatchObject([
      { atMs: 20_000, channel: 'gateway_sms' },
    ]);
  });

  test.each(['isPermitted', 'sendText'])(
    'uses the gateway at once when %s throws',
    async (method) => {
      const { phone, advanceTime, listAlerts } = await startCrash();
      jest.spyOn(phone.smsSender, method).mockImplementation(() => {
        throw new Error('native failure');
      });

      await advanceTime(60_000);

      expect(listAlerts({ to: JON_NUMBER })).toMatchObject([
        { atMs: 20_000, channel: 'gateway_sms' },
      ]);
    },
  );

  test('uses the default SIM when listSimIds throws', async () => {
    const { phone, advanceTime, listAlerts } = await startCrash();
    jest.spyOn(phone.smsSender, 'listSimIds').mockImplementation(() => {
      throw new Error('native failure');
    });

    await advanceTime(21_000);

    expect(listAlerts({ to: '911' })).toMatchObject([{ simId: null, accepted: true }]);
  });

  test('texts the emergency number once SMS is permitted', async () => {
    const { phone, advanceTime, getLatestIncident } = await startCrash();
    phone.system.setPermission('sms', 'denied');
    await advanceTime(60_000);

    phone.system.setPermission('sms', 'granted');
    await advanceTime(10_200);

    expect(getLatestIncident().state).toBe('sent');
  });

  test('repeats a native send with no result after 30 s, and doubles that delay', async () => {
    const { phone, advanceTime, listAlerts } = await startCrash();
    phone.smsSender.setMode('no_result', '911');

    await advanceTime(240_000);

    expect(getTimes(listAlerts({ to: '911', channel: 'native_sms' }))).toEqual([
      20_000, 50_000, 110_000, 230_000,
    ]);
  });

  test.each(['radio_error', 'no_service'])(
    'sends through the second SIM after %s on the first',
    async (failure) => {
      const { phone, advanceTime, listAlerts } = await startCrash();
      phone.connectivity.setOnline(false);
      phone.smsSender.setSims([{ id: 1, failure }, { id: 2 }]);

      await advanceTime(21_000);

      expect(getNumbers(listAlerts({ accepted: true, simId: 2 }))).toEqual([
        '911',
        MAYA_NUMBER,
        JON_NUMBER,
      ]);
    },
  );
});

describe('retries', () => {
  test('probe with the first message alone while there is no service', async () => {
    const { phone, advanceTime, listAlerts } = await startCrash();
    phone.setAirplaneMode(true);

    await advanceTime(45_000);

    expect(getNumbers(listAlerts())).toEqual(['911', MAYA_NUMBER, JON_NUMBER, '911', '911']);
  });

  test('release the other messages as soon as a probe succeeds', async () => {
    const { phone, advanceTime, listAlerts } = await startCrash();
    phone.setAirplaneMode(true);
    await advanceTime(45_000);

    phone.smsSender.hasService = true;
    await advanceTime(30_000);

    expect(getTimes(listAlerts({ accepted: true }))).toEqual([50_000, 50_200, 50_200]);
  });

  test('release the other messages when a probe has no result for 5 s', async () => {
    const { phone, advanceTime, listAlerts } = await startCrash();
    phone.setAirplaneMode(true);
    await advanceTime(45_000);

    phone.smsSender.hasService = true;
    phone.smsSender.setMode('no_result');
    await advanceTime(20_000);

    expect(getTimes(listAlerts({ accepted: true }))).toEqual([50_000, 55_000, 55_000]);
  });

  test('run at once when the data connection returns', async () => {
    const { phone, advanceTime, listAlerts } = await startCrash({ platform: 'ios' });
    phone.connectivity.setOnline(false);
    await advanceTime(43_000);

    phone.connectivity.setOnline(true);
    await advanceTime(30_000);

    expect(getTimes(listAlerts({ accepted: true }))).toEqual([43_000, 43_000]);
  });

  test('slow to one a minute after 15 minutes', async () => {
    const { phone, advanceTime, listAlerts } = await startCrash();
    phone.setAirplaneMode(true);

    await advanceTime(18 * MINUTE_MS);

    expect(getTimes(listAlerts()).slice(-4)).toEqual([910_000, 920_000, 980_000, 1_040_000]);
  });

  test('end 24 hours after the crash', async () => {
    const { phone, advanceTime, restartProcess, listAlerts } = await startCrash({ contacts: [] });
    phone.setAirplaneMode(true);
    await advanceTime(MINUTE_MS);
    await restartProcess(DAY_MS - 10 * MINUTE_MS);
    await advanceTime(9 * MINUTE_MS);

    phone.setAirplaneMode(false);
    await advanceTime(5 * MINUTE_MS);

    expect(listAlerts().at(-1)).toMatchObject({ atMs: DAY_MS - 40_000, accepted: false });
    expect(phone.database.queryRows('select status from messages')).toEqual([
      { status: 'expired' },
    ]);
  });

  test('stay within 28 native parts a minute, across a restart', async () => {
    const { phone, advanceTime, restartProcess } = await startCrash({ contacts: FIVE_CONTACTS });
    phone.connectivity.setOnline(false);
    phone.smsSender.setMode('error');

    await advanceTime(55_000);
    await restartProcess();
    await advanceTime(5 * MINUTE_MS);

    expect(phone.smsSender.getPeakPartCount()).toBe(28);
  });
});

test('marks a text as delivered on a delivery report', async () => {
  const { phone, advanceTime, getLatestIncident } = await startCrash();
  phone.smsSender.deliveryReportDelayMs = 1000;

  await advanceTime(22_000);

  expect(getLatestIncident().messages[0].status).toBe('delivered');
});

test('accepts a native confirmation that arrives after the failover delay', async () => {
  const { phone, advanceTime, listAlerts } = await startCrash({ contacts: [] });
  phone.smsSender.responseDelayMs = 12_000;

  await advanceTime(120_000);

  expect(listAlerts({ channel: 'native_sms' })).toHaveLength(1);
});

test('does not repeat a native send early because an older attempt fails late', async () => {
  const { phone, advanceTime, listAlerts } = await startCrash({ contacts: [] });
  phone.smsSender.responseDelayMs = 32_000;
  phone.smsSender.setMode('error');
  await advanceTime(21_000);

  phone.smsSender.setMode('ok');
  await advanceTime(120_000);

  expect(getTimes(listAlerts())).toEqual([20_000, 50_000]);
});

test("submits an older incident's alert before a newer incident's follow-ups", async () => {
  const { phone, advanceTime } = await startCrash({ platform: 'ios' });
  await advanceTime(1000);
  phone.device.sendSos();
  await advanceTime(2000);
  phone.connectivity.setOnline(false);
  await advanceTime(40_000);

  phone.connectivity.setOnline(true);
  await advanceTime(0);

  const attempts = phone.smsAttempts.filter(
    ({ atMs, to }) => atMs === 43_000 && to === MAYA_NUMBER,
  );
  expect(attempts).toMatchObject([
    { text: expect.stringMatching(CRASH_ALERT) },
    { text: expect.stringContaining('/l#') },
  ]);
});
