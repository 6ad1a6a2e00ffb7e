import initSqlJs from 'sql.js';

import { MAYA_NUMBER } from '../builders';
import { FakeClock } from './FakeClock';
import { FakePhone } from './FakePhone';

const SMS = { to: MAYA_NUMBER, text: 'Automatic crash alert.', simId: 1, onDelivered: jest.fn() };

async function createPhone(options) {
  const clock = new FakeClock();
  const phone = new FakePhone({ platform: 'android', clock, sqlJs: await initSqlJs(), ...options });
  return { clock, phone, adapters: phone.createAdapters() };
}

function connectDevice({ phone, adapters }, mode) {
  const callbacks = {
    onLinked: jest.fn(),
    onSubscribed: jest.fn(),
    onPacket: jest.fn(),
    onClosed: jest.fn(),
  };
  adapters.ble.connect({ bleId: phone.device.bleId, mode, ...callbacks });
  return callbacks;
}

describe('after killProcess', () => {
  test('no timer, listener or pending result calls the process', async () => {
    const { clock, phone, adapters } = await createPhone();
    const callback = jest.fn();
    adapters.clock.startTimer(100, callback);
    adapters.phone.observeForeground(callback);
    adapters.smsSender.sendText(SMS).then(callback);

    phone.killProcess();
    phone.system.setForeground(false);
    await clock.advanceTime(1000);

    expect(callback).not.toHaveBeenCalled();
    expect([phone.getTimerCount(), phone.getSubscriptionCount()]).toEqual([0, 0]);
  });

  test('calls from the process do not reach the phone', async () => {
    const { clock, phone, adapters } = await createPhone();
    const client = await adapters.openDatabase();

    phone.killProcess();
    adapters.smsSender.sendText(SMS);
    adapters.httpClient.get('/me');
    adapters.secureStore.setItem('key', 'value');
    await clock.advanceTime(1000);

    expect(phone.smsAttempts).toEqual([]);
    expect(phone.gateway.requests).toEqual([]);
    expect(phone.secureStore.exportEntries()).toEqual({});
    expect(() => client.execSync('CREATE TABLE rows (id)')).toThrow('closed');
  });

  test('a scheduled notification still appears', async () => {
    const { clock, phone, adapters } = await createPhone();
    await adapters.notifier.scheduleNotification({ id: 'outcome', title: 'Alert' }, 35_000);

    phone.killProcess();
    await clock.advanceTime(60_000);

    expect(phone.notifier.visible).toMatchObject([{ id: 'outcome', atMs: 35_000 }]);
  });
});

describe('Bluetooth', () => {
  test('a direct connection to a device out of range fails', async () => {
    const context = await createPhone();
    context.phone.device.setAvailable(false);

    const { onClosed } = connectDevice(context, 'direct');
    await context.clock.advanceTime(0);

    expect(onClosed).toHaveBeenCalledTimes(1);
  });

  test('a pending connection waits for the device, then gets a heartbeat every 5 s', async () => {
    const context = await createPhone();
    context.phone.device.setAvailable(false);
    const { onPacket } = connectDevice(context, 'pending');
    await context.clock.advanceTime(60_000);

    context.phone.device.setAvailable(true);
    await context.clock.advanceTime(10_000);

    expect(onPacket).toHaveBeenCalledTimes(3);
  });
});

describe('SMS', () => {
  test('the peak part count includes multipart and failed texts within 60 s', async () => {
    const { clock, phone, adapters } = await createPhone();
    phone.smsSender.hasService = false;

    for (const length of [400, 200, 10]) {
      adapters.smsSender.sendText({ ...SMS, text: 'a'.repeat(length) });
      await clock.advanceTime(30_000);
    }

    expect(phone.smsSender.getPeakPartCount()).toBe(5);
  });

  test('only the attempt that queued a gateway text counts as accepted', async () => {
    const { clock, phone, adapters } = await createPhone();
    const config = { headers: { Authorization: 'Bearer token-1' } };
    phone.gateway.setMode('queued');
    adapters.httpClient.post('/sms', { ...SMS, incidentId: 'incident-1' }, config);
    adapters.httpClient.post('/sms', { ...SMS, incidentId: 'incident-1' }, config);
    await clock.advanceTime(200);

    phone.gateway.setMode('ok');

    expect(phone.smsAttempts.map(({ accepted }) => accepted)).toEqual([true, false]);
  });
});

describe('database export', () => {
  async function createDatabase() {
    const { phone, adapters } = await createPhone();
    const client = await adapters.openDatabase();
    client.execSync('PRAGMA foreign_keys = ON; CREATE TABLE numbers (value)');
    const insertNumber = client.prepareSync('INSERT INTO numbers VALUES (?)');
    insertNumber.executeSync([1]);
    return { database: phone.database, insertNumber };
  }

  test('restores the rows on another phone', async () => {
    const { database } = await createDatabase();

    const { phone } = await createPhone({ databaseBytes: database.exportBytes() });

    expect(phone.database.queryRows('SELECT * FROM numbers')).toEqual([{ value: 1 }]);
  });

  test('keeps prepared statements and pragmas usable', async () => {
    const { database, insertNumber } = await createDatabase();

    database.exportBytes();

    expect(insertNumber.executeSync([2])).toMatchObject({ changes: 1, lastInsertRowId: 2 });
    expect(database.queryRows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });
});
