import { JON_NUMBER, MAYA_NUMBER, SAMPLE_POSITION } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { getNumbers, getTimes } from '../../../test/smsQueries';
import { startCrash } from '../../../test/startCrash';

test('logs a refusal and retries every 10 s', async () => {
  const { phone, advanceTime, listAlerts, getLatestIncident } = await startCrash({
    platform: 'ios',
  });
  phone.gateway.setMode('error');

  await advanceTime(45_000);

  expect(getTimes(listAlerts({ to: MAYA_NUMBER }))).toEqual([20_000, 30_000, 40_000]);
  expect(getLatestIncident().deliveries[0].error).toContain('HTTP 500');
});

test('waits for a response that takes just under 8 s', async () => {
  const { phone, advanceTime, getLatestIncident } = await startCrash({ platform: 'ios' });
  phone.gateway.responseDelayMs = 7999;

  await advanceTime(28_000);

  expect(getLatestIncident().deliveries[1].status).toBe('sent');
});

test('marks a request as failed after 8 s', async () => {
  const { phone, advanceTime, getLatestIncident } = await startCrash({ platform: 'ios' });
  phone.gateway.setMode('timeout');

  await advanceTime(28_000);

  expect(getLatestIncident().deliveries[1]).toMatchObject({
    status: 'failed',
    failureReason: 'no_result',
  });
});

test.each(['timeout', 'queued'])(
  'keeps the text fixed after %s, so that the server sends it once',
  async (mode) => {
    const { phone, advanceTime, listAlerts } = await startCrash({ platform: 'ios' });
    phone.gateway.setMode(mode);
    await advanceTime(22_000);

    phone.location.setPosition({ ...SAMPLE_POSITION, lat: 37.4222 });
    phone.gateway.setMode('ok');
    await advanceTime(60_000);

    expect(listAlerts({ to: MAYA_NUMBER }).map(({ accepted }) => accepted)).toEqual([true, false]);
  },
);

test('formats the text again after a definite failure', async () => {
  const { phone, advanceTime, listAlerts } = await startCrash({
    platform: 'ios',
    position: null,
  });
  phone.gateway.setMode('error');
  await advanceTime(22_000);

  phone.location.setPosition(SAMPLE_POSITION);
  phone.gateway.setMode('ok');
  await advanceTime(10_000);

  expect(listAlerts({ accepted: true })[0].text).toContain('37.42210,-122.08410');
});

test('does not retry a rejected recipient', async () => {
  const { advanceTime, listAlerts, getLatestIncident } = await startCrash({ platform: 'ios' });

  await advanceTime(120_000);

  expect(listAlerts({ to: '911' })).toHaveLength(1);
  expect(getLatestIncident().state).toBe('partial');
});

test('reports an accepted mail as sent, never as delivered', async () => {
  const { advanceTime, getLatestIncident } = await startCrash({ platform: 'ios' });

  await advanceTime(21_000);

  expect(getLatestIncident().deliveries.map(({ status }) => status)).toEqual([
    'failed',
    'sent',
    'sent',
  ]);
});

test('skips the gateway on Android for a number that the server does not text', async () => {
  const { phone, advanceTime, listAlerts } = await startCrash();
  phone.smsSender.setMode('error');

  await advanceTime(25_000);

  expect(getNumbers(listAlerts({ channel: 'gateway_sms' }))).toEqual([MAYA_NUMBER, JON_NUMBER]);
});

test('texts through the server on iOS while NetInfo still reports a stale offline state', async () => {
  const observeOnline = (listener) => {
    listener(false);
    return () => undefined;
  };
  const { phone, advanceTime } = await createTestRuntime({
    platform: 'ios',
    wrapAdapters: (adapters) => ({ ...adapters, connectivity: { observeOnline } }),
  });

  phone.device.sendCrash();
  await advanceTime(21_000);

  expect(phone.getSentTexts(MAYA_NUMBER)[0]).toMatch(/^Automatic crash alert/);
});
