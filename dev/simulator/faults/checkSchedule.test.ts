import { buildPacket } from '../../../mobile/test/builders';
import { checkSchedule } from './checkSchedule';
import { generateSchedule } from './generateSchedule';

const MAX_SEED = 300;

/** Gives each crash packet a new uptime, so that no repeat is recognized. */
function breakDeduplication(adapters) {
  const connect = (request) =>
    adapters.ble.connect({
      ...request,
      onPacket: (bytes) => {
        const isValidCrash = bytes[0] === 1 && bytes.reduce((xor, byte) => xor ^ byte) === 0;
        request.onPacket(
          isValidCrash ? buildPacket({ uptimeMs: adapters.clock.getElapsedMs() }) : bytes,
        );
      },
    });
  return { ...adapters, ble: { connect, observeState: adapters.ble.observeState } };
}

/** Hides the open incidents from each new process. */
function breakResume(adapters) {
  const openDatabase = async () => {
    const client = await adapters.openDatabase();
    const prepareSync = (sql) =>
      client.prepareSync(sql.replace(/"incidents"."phase" in/, '0 and $&'));
    return { ...client, prepareSync };
  };
  return { ...adapters, openDatabase };
}

/** Keeps texts from the gateway. */
function breakFailover(adapters) {
  const request = (config) =>
    config.url === '/sms'
      ? Promise.reject(new Error('blocked'))
      : adapters.httpClient.request(config);
  return { ...adapters, httpClient: { request } };
}

function replaceSendText(adapters, sendText) {
  const { isPermitted, listSimIds } = adapters.smsSender;
  return { ...adapters, smsSender: { isPermitted, listSimIds, sendText } };
}

/** Submits each failed text again later, whatever the driver has done since. */
function breakStop(adapters) {
  return replaceSendText(adapters, async (request) => {
    const result = await adapters.smsSender.sendText(request);
    if (result.status === 'failed') {
      adapters.clock.startTimer(60_000, () => adapters.smsSender.sendText(request));
    }
    return result;
  });
}

function breakResultReporting(adapters) {
  return replaceSendText(adapters, (request) =>
    adapters.smsSender.sendText(request).then(() => ({ status: 'sent' })),
  );
}

/** Adds a part to each text after the app has counted it. */
function breakPartCounting(adapters) {
  return replaceSendText(adapters, (request) =>
    adapters.smsSender.sendText({ ...request, text: request.text + '.'.repeat(160) }),
  );
}

const isLateCrash = ({ atMs, hex }) => atMs > 30_000 && hex?.startsWith('01');
const isKill = ({ type }) => type === 'kill_process';
const isRadioError = ({ type, mode }) => type === 'set_native_sms_mode' && mode === 'error';

/** Runs only the Android schedules that have a relevant event, to save time. */
async function findFailingSchedule(wrapAdapters, violationType, isRelevantEvent) {
  for (let seed = 1; seed <= MAX_SEED; seed += 1) {
    const schedule = generateSchedule(seed);
    if (schedule.platform !== 'android' || !schedule.events.some(isRelevantEvent)) continue;
    const violations = await checkSchedule(schedule, wrapAdapters);
    if (violations.some(({ type }) => type === violationType)) return schedule;
  }
  return null;
}

test.each([
  ['deduplication', 'duplicate_alert', breakDeduplication, isLateCrash],
  ['resume', 'late_alert', breakResume, isKill],
  ['failover', 'late_alert', breakFailover, isRadioError],
  ['stopping', 'forbidden_text', breakStop, isRadioError],
  ['result reporting', 'false_claim', breakResultReporting, isRadioError],
  ['part counting', 'sms_limit', breakPartCounting, isRadioError],
])('reports broken %s as %s', async (_feature, violationType, wrapAdapters, isRelevantEvent) => {
  const schedule = await findFailingSchedule(wrapAdapters, violationType, isRelevantEvent);

  expect(schedule).not.toBeNull();
  expect(await checkSchedule(schedule)).toEqual([]);
});
