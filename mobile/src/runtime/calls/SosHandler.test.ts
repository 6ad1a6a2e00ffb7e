import { buildContactDraft, JON_NUMBER, MAYA_NUMBER } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { CRASH_ALERT, findAttempts, getNumbers, getTimes } from '../../../test/smsQueries';
import { selectPresentedIncident } from '../../domain/incidentQueries';

const SOS_ALERT = /^SOS button pressed/;
const INSURER = buildContactDraft({ name: 'Roadside', phoneE164: '+18005550199', role: 'insurer' });

test('calls the marked contact directly on a locked Android phone', async () => {
  const { phone } = await createTestRuntime();
  phone.lockScreen.setLocked(true);

  phone.device.sendSos();

  expect(phone.dialer.calls).toEqual([{ atMs: 0, to: MAYA_NUMBER, mode: 'direct' }]);
});

test('texts every designated contact, and neither the insurer nor the emergency number', async () => {
  const { phone, advanceTime } = await createTestRuntime({
    contacts: [buildContactDraft(), INSURER],
  });

  phone.device.sendSos();
  await advanceTime(30_000);

  expect(getNumbers(findAttempts(phone, SOS_ALERT))).toEqual([MAYA_NUMBER]);
});

test.each([
  ['the insurer', [buildContactDraft(), INSURER], INSURER.phoneE164],
  [
    'the first contact',
    [buildContactDraft(), buildContactDraft({ phoneE164: JON_NUMBER })],
    MAYA_NUMBER,
  ],
])('calls %s when nobody is marked', async (_, contacts, expectedNumber) => {
  const { phone } = await createTestRuntime({ contacts });

  phone.device.sendSos();

  expect(getNumbers(phone.dialer.calls)).toEqual([expectedNumber]);
});

test('follows the alert with the location link alone', async () => {
  const { phone, advanceTime } = await createTestRuntime();

  phone.device.sendSos();
  await advanceTime(30_000);

  expect(phone.getSentTexts(MAYA_NUMBER)).toEqual([
    expect.stringMatching(SOS_ALERT),
    expect.stringContaining('/l#'),
  ]);
});

test('texts as soon as a fresh fix arrives', async () => {
  const { phone, advanceTime } = await createTestRuntime();
  await advanceTime(10_000);

  phone.device.sendSos();
  await advanceTime(5000);

  expect(getTimes(findAttempts(phone, SOS_ALERT))).toEqual([11_000, 11_000]);
});

test('calls at once and texts at 3 s with location off', async () => {
  const { phone, advanceTime } = await createTestRuntime({
    configurePhone: ({ location }) => location.disableLocation(),
  });

  phone.device.sendSos();
  await advanceTime(30_000);

  expect(getTimes([...phone.dialer.calls, ...phone.smsAttempts])).toEqual([0, 3000, 3000]);
});

test('dials once for a repeated packet, across a restart', async () => {
  const { phone, advanceTime, restartProcess } = await createTestRuntime();
  const packet = phone.device.sendSos();

  phone.device.sendPacket(packet);
  await advanceTime(1000);
  await restartProcess();
  phone.device.sendPacket(packet);

  expect(phone.dialer.calls).toHaveLength(1);
});

test('dials again and sends no new text for a second press within 30 s', async () => {
  const { phone, advanceTime } = await createTestRuntime();
  phone.device.sendSos();
  await advanceTime(29_000);

  phone.device.sendSos();
  await advanceTime(30_000);

  expect(getTimes(phone.dialer.calls)).toEqual([0, 29_000]);
  expect(findAttempts(phone, SOS_ALERT)).toHaveLength(2);
});

test('starts a new incident for a press after 30 s', async () => {
  const { phone, advanceTime, getIncidents } = await createTestRuntime();
  phone.device.sendSos();
  await advanceTime(30_000);

  phone.device.sendSos();

  expect(getIncidents()).toHaveLength(2);
});

test('starts a new incident for a press that follows a retraction', async () => {
  const { runtime, phone, advanceTime, getIncidents, getLatestIncident } =
    await createTestRuntime();
  phone.device.sendSos();
  await advanceTime(5000);
  runtime.alerts.retractAlert(getLatestIncident().id);

  phone.device.sendSos();

  expect(getIncidents()).toHaveLength(2);
});

test('leaves a crash countdown in front, with its deadline', async () => {
  const { phone, advanceTime, getIncidents } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(5000);

  phone.device.sendSos();
  const presentedType = selectPresentedIncident(getIncidents()).type;
  await advanceTime(30_000);

  expect(presentedType).toBe('crash');
  expect(getTimes(findAttempts(phone, CRASH_ALERT, { to: '911' }))).toEqual([20_000]);
});

test("shows the crash's delivery status, not the SOS sheet, when the countdown ends", async () => {
  const { phone, advanceTime, getIncidents } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(5000);

  phone.device.sendSos();
  await advanceTime(30_000);

  expect(selectPresentedIncident(getIncidents()).type).toBe('crash');
});

test('opens the dialer without the call permission', async () => {
  const { phone } = await createTestRuntime();
  phone.system.setPermission('call', 'denied');

  phone.device.sendSos();

  expect(phone.dialer.calls).toMatchObject([{ to: MAYA_NUMBER, mode: 'dialer' }]);
});

test('opens the dialer when the direct call is refused', async () => {
  const { phone, advanceTime } = await createTestRuntime();
  jest.spyOn(phone.dialer, 'placeCall').mockRejectedValue(new Error('SecurityException'));

  phone.device.sendSos();
  await advanceTime(0);

  expect(phone.dialer.calls).toMatchObject([{ mode: 'dialer' }]);
});

describe('on an iPhone in the background', () => {
  async function pressSos() {
    const testRuntime = await createTestRuntime({ platform: 'ios' });
    testRuntime.phone.system.setForeground(false);
    testRuntime.phone.device.sendSos();
    await testRuntime.advanceTime(5000);
    return testRuntime;
  }

  test('claims no call', async () => {
    const { phone, getLatestIncident } = await pressSos();

    expect(phone.dialer.calls).toEqual([]);
    expect(getLatestIncident().state).toBe('partial');
  });

  test('opens the dialer when the notification is tapped', async () => {
    const { phone } = await pressSos();

    phone.notifier.tapNotification('sos-call');

    expect(phone.dialer.calls).toMatchObject([{ to: MAYA_NUMBER, mode: 'dialer' }]);
  });
});

test('fails the incident when there are no contacts', async () => {
  const { phone, advanceTime, getLatestIncident } = await createTestRuntime({ contacts: [] });

  phone.device.sendSos();
  await advanceTime(0);

  expect(getLatestIncident()).toMatchObject({ state: 'failed', deliveries: [] });
});
