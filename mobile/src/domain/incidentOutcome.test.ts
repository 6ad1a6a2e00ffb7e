import { buildIncident } from '../../test/builders';
import { getIncidentOutcome } from './incidentOutcome';

function buildSummary(overrides) {
  return {
    ...buildIncident({ phase: 'idle' }),
    initialMessageCount: 0,
    sentInitialMessageCount: 0,
    hasStartedCall: false,
    ...overrides,
  };
}

const countTexts = (sentInitialMessageCount, initialMessageCount) => ({
  sentInitialMessageCount,
  initialMessageCount,
});

it.each([
  ['a running countdown', 'countdown', { state: 'countdown' }],
  ['a cancelled crash', 'cancelled', { state: 'cancelled' }],
  ['texts before their deadline', 'sending', { state: 'sending', ...countTexts(1, 3) }],
  ['a crash with every text sent', 'sent', { state: 'sent', ...countTexts(3, 3) }],
  ['a crash with some texts sent', 'partial', { state: 'partial', ...countTexts(1, 3) }],
  [
    'texts that are still retried',
    'not_sent_yet',
    { state: 'failed', phase: 'active', ...countTexts(0, 3) },
  ],
  [
    'stopped retries',
    'not_sent',
    { state: 'failed', phase: 'active', stoppedAt: 1, ...countTexts(0, 3) },
  ],
  [
    'a text that may have been sent',
    'unconfirmed',
    { state: 'failed', hasUnconfirmedMessage: true, ...countTexts(0, 3) },
  ],
  ['expired texts', 'not_sent', { state: 'failed', phase: 'archived', ...countTexts(0, 3) }],
  ['an SOS with no contacts', 'not_sent', { type: 'sos', state: 'failed' }],
  [
    'an SOS that only called',
    'call_requested',
    { type: 'sos', state: 'sent', hasStartedCall: true },
  ],
  [
    'an SOS whose call failed',
    'sent_without_call',
    { type: 'sos', state: 'partial', ...countTexts(2, 2) },
  ],
  ['an emergency call', 'dialer_opened', { type: 'manual', hasStartedCall: true }],
  ['an emergency call with no dialer', 'call_not_started', { type: 'manual' }],
  [
    'a test with no failed check',
    'test_passed',
    { type: 'test', testResult: { failedCheckIds: [] } },
  ],
  [
    'a test with a failed check',
    'test_failed',
    { type: 'test', testResult: { failedCheckIds: ['sim'] } },
  ],
  ['a test with no result', 'test_interrupted', { type: 'test' }],
])('reports %s as %s', (_description, expectedOutcome, overrides) => {
  expect(getIncidentOutcome(buildSummary(overrides))).toBe(expectedOutcome);
});
