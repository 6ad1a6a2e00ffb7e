import { overrideMethods, waitForDelay } from '../../../test/adapterOverrides';
import { JON_NUMBER, MAYA_NUMBER, SAMPLE_POSITION } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { findAttempts, getNumbers } from '../../../test/smsQueries';

const RETRACTION = /says they are OK/;

async function dispatchCrash(options) {
  const testRuntime = await createTestRuntime(options);
  testRuntime.phone.device.sendCrash();
  await testRuntime.advanceTime(28_000);
  return {
    ...testRuntime,
    alerts: testRuntime.runtime.alerts,
    id: testRuntime.getLatestIncident().id,
  };
}

test('submits nothing after a stop hold, even when service returns after a restart', async () => {
  const { phone, alerts, id, advanceTime, restartProcess } = await dispatchCrash({
    configurePhone: (phone) => phone.setAirplaneMode(true),
  });
  alerts.startStopHold(id);
  await advanceTime(2500);
  const attemptCount = phone.smsAttempts.length;

  phone.setAirplaneMode(false);
  await restartProcess();
  await advanceTime(120_000);

  expect(phone.smsAttempts).toHaveLength(attemptCount);
});

test('erases queued texts on the server once the phone is online again, after a restart', async () => {
  const { phone, alerts, id, advanceTime, restartProcess } = await dispatchCrash({
    platform: 'ios',
    configurePhone: ({ gateway }) => gateway.setMode('queued'),
  });
  phone.connectivity.setOnline(false);
  alerts.stopRetries(id);
  await advanceTime(0);
  await restartProcess();

  phone.connectivity.setOnline(true);
  await advanceTime(10_000);

  expect(phone.gateway.messages).toEqual([]);
});

test('records a text that was confirmed after the stop as sent', async () => {
  const { runtime, phone, advanceTime, getLatestIncident } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(20_100);

  runtime.alerts.stopRetries(getLatestIncident().id);
  await advanceTime(1000);

  expect(getLatestIncident().state).toBe('sent');
});

test('retracts once to everyone who was alerted', async () => {
  const { phone, alerts, id, advanceTime } = await dispatchCrash();

  alerts.retractAlert(id);
  alerts.retractAlert(id);
  await advanceTime(60_000);

  expect(getNumbers(findAttempts(phone, RETRACTION))).toEqual(['911', MAYA_NUMBER, JON_NUMBER]);
});

test('sends neither alert nor retraction to a recipient whose every attempt had failed', async () => {
  const { phone, alerts, id, advanceTime } = await dispatchCrash({
    configurePhone: ({ smsSender }) => smsSender.setMode('error', '911'),
  });

  alerts.retractAlert(id);
  phone.smsSender.setMode('ok');
  await advanceTime(60_000);

  expect(phone.getSentTexts('911')).toEqual([]);
});

test('stops the retries on a retraction when nobody was alerted', async () => {
  const { phone, alerts, id, advanceTime } = await dispatchCrash({
    configurePhone: (phone) => phone.setAirplaneMode(true),
  });

  alerts.retractAlert(id);
  phone.setAirplaneMode(false);
  await advanceTime(60_000);

  expect(phone.smsAttempts.filter(({ accepted }) => accepted)).toEqual([]);
});

test('retracts to a recipient whose alert had no result', async () => {
  const { phone, alerts, id, advanceTime } = await dispatchCrash({
    configurePhone: ({ smsSender }) => smsSender.setMode('no_result', '911'),
  });

  alerts.retractAlert(id);
  await advanceTime(1000);

  expect(findAttempts(phone, RETRACTION, { to: '911' })).toHaveLength(1);
});

test('erases the alert that is queued on the server before it submits the retraction', async () => {
  const { phone, alerts, id, advanceTime } = await dispatchCrash({
    platform: 'ios',
    configurePhone: ({ gateway }) => gateway.setMode('queued'),
  });

  alerts.retractAlert(id);
  await advanceTime(1000);
  phone.gateway.setMode('ok');
  await advanceTime(60_000);

  expect(phone.getSentTexts(MAYA_NUMBER)).toEqual([expect.stringMatching(RETRACTION)]);
});

test('sends no location update after a retraction', async () => {
  const { phone, alerts, id, advanceTime } = await dispatchCrash({ position: null });
  alerts.retractAlert(id);

  phone.location.setPosition(SAMPLE_POSITION);
  await advanceTime(120_000);

  expect(findAttempts(phone, /Location update/)).toEqual([]);
});

test('erases a text whose request reached the server after the first deletion', async () => {
  const { runtime, phone, advanceTime, getLatestIncident } = await createTestRuntime({
    platform: 'ios',
    wrapAdapters: (adapters) => ({
      ...adapters,
      httpClient: overrideMethods(adapters.httpClient, {
        request: async (config) => {
          if (config.method === 'POST') await waitForDelay(adapters, 4000);
          return adapters.httpClient.request(config);
        },
      }),
    }),
  });
  phone.gateway.setMode('queued');
  phone.device.sendCrash();
  await advanceTime(22_000);

  runtime.alerts.stopRetries(getLatestIncident().id);
  await advanceTime(10_000);

  expect(phone.smsAttempts).toHaveLength(3);
  expect(phone.gateway.messages).toEqual([]);
});
