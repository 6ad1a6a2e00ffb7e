import { createTestRuntime } from '../../../test/createTestRuntime';
import { startCrash } from '../../../test/startCrash';
import { MINUTE_MS } from '../../domain/time';
import { selectReadiness } from '../selectors';

async function checkReadiness(options) {
  const { runtime, advanceTime } = await createTestRuntime(options);
  await advanceTime(10_000);
  return selectReadiness(runtime.appStore.getState());
}

const listNotificationIds = (phone) => phone.notifier.history.map(({ id }) => id);

test.each([
  ['protected', 'everything works', {}],
  [
    'protected',
    'Android has SMS but no data',
    { configurePhone: (phone) => phone.connectivity.setOnline(false) },
  ],
  [
    'limited',
    'location is denied',
    { configurePhone: (phone) => phone.system.setPermission('location', 'denied') },
  ],
  ['no_device', 'nothing is paired', { isPaired: false }],
  ['no_contacts', 'only the emergency number would be texted', { contacts: [] }],
  [
    'bluetooth_unavailable',
    'Bluetooth is off',
    { configurePhone: (phone) => phone.ble.setState('off') },
  ],
  [
    'bluetooth_unavailable',
    'Bluetooth is denied',
    { configurePhone: (phone) => phone.system.setPermission('bluetooth', 'denied') },
  ],
  [
    'no_route',
    "an iPhone's server is down",
    { platform: 'ios', configurePhone: (phone) => phone.gateway.setMode('error') },
  ],
  [
    'no_route',
    "an iPhone's server does not text the contacts' country",
    {
      platform: 'ios',
      configurePhone: (phone) => (phone.gateway.capabilities.allowedCountries = ['GB']),
    },
  ],
])('reports %s when %s', async (expectedStatus, _, options) => {
  expect((await checkReadiness(options)).status).toBe(expectedStatus);
});

describe('airplane mode', () => {
  function enableAirplaneMode(phone) {
    phone.system.status.isAirplaneModeOn = true;
    phone.connectivity.setOnline(false);
  }

  test('ends protection as soon as it is turned on', async () => {
    const { runtime, phone, advanceTime } = await createTestRuntime();

    enableAirplaneMode(phone);
    await advanceTime(0);

    expect(selectReadiness(runtime.appStore.getState()).status).toBe('no_route');
  });

  test('posts one notification when the device connects', async () => {
    const { phone, advanceTime } = await createTestRuntime();
    await advanceTime(1000);
    phone.device.setAvailable(false);
    enableAirplaneMode(phone);

    phone.device.setAvailable(true);
    await advanceTime(10_000);

    expect(listNotificationIds(phone)).toEqual(['check-airplaneMode']);
  });

  test('does not prevent native SMS, which Wi-Fi calling may carry', async () => {
    const { phone, advanceTime } = await startCrash({ configurePhone: enableAirplaneMode });

    await advanceTime(21_000);

    expect(phone.getSentTexts('911')).toHaveLength(1);
  });
});

describe('when every text to a contact is failing', () => {
  async function startFailingAlert() {
    const app = await startCrash();
    app.phone.smsSender.hasService = false;
    app.phone.connectivity.setOnline(false);
    await app.advanceTime(35_000);
    return app;
  }

  test('reports no_route', async () => {
    const { runtime } = await startFailingAlert();

    expect(selectReadiness(runtime.appStore.getState()).status).toBe('no_route');
  });

  test('reports protected again once they are sent', async () => {
    const { runtime, phone, advanceTime } = await startFailingAlert();

    phone.smsSender.hasService = true;
    await advanceTime(10_000);

    expect(selectReadiness(runtime.appStore.getState()).status).toBe('protected');
  });
});

test('lists critical problems before warnings', async () => {
  const { problems } = await checkReadiness({
    contacts: [],
    configurePhone: ({ system }) => (system.status.canUseFullScreenAlerts = false),
  });

  expect(problems.map(({ id }) => id)).toEqual(['contacts', 'fullScreenAlerts']);
});

test('neither prompts nor contacts the server on a fresh install', async () => {
  const { phone, advanceTime } = await createTestRuntime({ platform: 'ios', isFreshInstall: true });

  await advanceTime(5 * MINUTE_MS);

  expect([...phone.system.prompts, ...phone.gateway.requests]).toEqual([]);
});

describe('a lost function', () => {
  test('posts one audible notification, across restarts', async () => {
    const { phone, advanceTime, restartProcess } = await createTestRuntime();

    phone.system.setPermission('sms', 'denied');
    await restartProcess();
    await advanceTime(5 * MINUTE_MS);
    await restartProcess();

    expect(phone.notifier.history).toMatchObject([
      { id: 'check-smsPermission', priority: 'audible' },
    ]);
  });

  test.each([
    ['bluetooth', (phone) => phone.ble.setState('off')],
    ['deviceBattery', (phone) => (phone.device.batteryPct = 9)],
    ['smsPermission', (phone) => phone.system.setPermission('sms', 'denied')],
  ])('is reported for %s', async (checkId, breakFunction) => {
    const { phone, advanceTime } = await createTestRuntime();

    breakFunction(phone);
    await advanceTime(2 * MINUTE_MS);

    expect(listNotificationIds(phone)).toEqual([`check-${checkId}`]);
  });

  test('has its notification removed once it is fixed', async () => {
    const { phone, advanceTime } = await createTestRuntime();
    phone.ble.setState('off');

    phone.ble.setState('on');
    await advanceTime(1000);

    expect(phone.notifier.visible).toEqual([]);
  });

  test('is not reported for a gap in data coverage during a drive', async () => {
    const { phone, advanceTime } = await createTestRuntime({ platform: 'ios' });

    phone.connectivity.setOnline(false);
    await advanceTime(3 * MINUTE_MS);

    expect(listNotificationIds(phone)).toEqual([]);
  });

  test('is reported for an iPhone that has no data when the device connects', async () => {
    const { phone } = await createTestRuntime({
      platform: 'ios',
      configurePhone: ({ connectivity }) => connectivity.setOnline(false),
    });

    expect(listNotificationIds(phone)).toEqual(['check-data']);
  });
});

test('opens the system settings for a blocked permission', async () => {
  const { runtime, phone } = await createTestRuntime({
    configurePhone: ({ system }) => system.setPermission('sms', 'blocked'),
  });

  runtime.readiness.fixProblem('smsPermission');

  expect([phone.system.prompts, phone.system.openedSettings]).toEqual([[], ['app']]);
});
