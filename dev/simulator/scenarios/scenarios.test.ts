import { JON_NUMBER, MAYA_NUMBER } from '../../../mobile/test/builders';
import { runScenario } from '../runScenario';
import { parseScenario } from '../scenario';
import lateCancel from './late-cancel.json';
import smsFailover from './sms-failover.json';
import sosInTunnel from './sos-in-tunnel.json';

function listSentTexts({ smsAttempts }, prefix) {
  return smsAttempts.filter(({ accepted, text }) => accepted && text.startsWith(prefix));
}

test('sms-failover: the contacts get the alert through the gateway', async () => {
  const result = await runScenario(parseScenario(smsFailover));

  expect(listSentTexts(result, 'Automatic crash alert')).toMatchObject([
    { atMs: 21_200, channel: 'gateway_sms', to: MAYA_NUMBER },
    { atMs: 21_200, channel: 'gateway_sms', to: JON_NUMBER },
  ]);
  expect(result.incidents).toMatchObject([{ state: 'partial' }]);
});

test('late-cancel: nothing is sent', async () => {
  const result = await runScenario(parseScenario(lateCancel));

  expect(result.smsAttempts).toEqual([]);
  expect(result.incidents).toMatchObject([
    { state: 'cancelled', cancelledAt: '2027-03-04T14:32:12.500Z', deliveries: [] },
  ]);
});

test('sos-in-tunnel: an update follows the approximate position', async () => {
  const result = await runScenario(parseScenario(sosInTunnel));

  expect(result.calls).toEqual([{ atMs: 45_000, to: MAYA_NUMBER, mode: 'direct' }]);
  expect(listSentTexts(result, 'SOS')).toMatchObject([
    { atMs: 48_000, text: expect.stringContaining('approx 39.67870,-105.90110 (45 s before)') },
  ]);
  expect(listSentTexts(result, 'Location update')).toMatchObject([
    { text: expect.stringContaining('39.67850,-105.93590') },
  ]);
});
