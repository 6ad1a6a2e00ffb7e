import {
  buildDelivery,
  buildIncident,
  buildMessage,
  buildRecipient,
  JON_NUMBER,
  MAYA_NUMBER,
} from '../../test/builders';
import { DEFAULT_START_TIME } from '../../test/fakes/FakeClock';
import { buildTimeline } from './buildTimeline';
import { INCIDENT_LIFETIME_MS } from './incident';

const getTime = (elapsedSec) => DEFAULT_START_TIME + elapsedSec * 1000;

function buildSentMessage(number, elapsedSec, overrides = {}) {
  return buildMessage({
    recipient: buildRecipient({ number }),
    status: 'sent',
    sentAt: getTime(elapsedSec),
    sentChannel: 'native_sms',
    ...overrides,
  });
}

/** The entries that follow the start of the incident. */
const buildLaterEntries = (overrides) => buildTimeline(buildIncident(overrides)).slice(1);
const listResults = (overrides) =>
  buildLaterEntries(overrides).map(({ subject }) => subject.result);

it('orders milestones by time', () => {
  const entries = buildTimeline(buildIncident({ locatedAt: getTime(9), cancelledAt: getTime(5) }));

  expect(entries.map(({ subject }) => subject.milestone)).toEqual([
    'started',
    'cancelled',
    'located',
  ]);
});

it('groups texts that were sent together', () => {
  const entries = buildLaterEntries({
    messages: [buildSentMessage(MAYA_NUMBER, 20), buildSentMessage(JON_NUMBER, 21)],
  });

  expect(entries).toMatchObject([
    { recipients: [{ number: MAYA_NUMBER }, { number: JON_NUMBER }] },
  ]);
});

it('gives a late text its own entry and time', () => {
  const entries = buildLaterEntries({
    messages: [buildSentMessage(MAYA_NUMBER, 20), buildSentMessage(JON_NUMBER, 600)],
  });

  expect(entries.map(({ at }) => at)).toEqual([getTime(20), getTime(600)]);
});

it('separates follow-ups from the alert', () => {
  const messages = [
    'crash_alert',
    'contact_instructions',
    'location_link',
    'location_update',
    'alert_retraction',
  ].map((kind) => buildSentMessage(MAYA_NUMBER, 20, { kind }));

  const purposes = buildLaterEntries({ messages }).map(({ subject }) => subject.purpose);

  expect(purposes).toEqual(['alert', 'supplement', 'location_update', 'retraction']);
});

it('groups 10,000 failed attempts into one entry', () => {
  const deliveries = Array.from({ length: 10_000 }, (_, index) =>
    buildDelivery({ status: 'failed', failureReason: 'no_service', at: getTime(20 + index) }),
  );

  const entries = buildLaterEntries({ messages: [buildMessage()], deliveries });

  expect(entries.map(({ attempts }) => attempts.length)).toEqual([10_000]);
});

it.each([
  ['no result', { status: 'failed', failureReason: 'no_result' }],
  ['a queued status', { status: 'queued' }],
])('reports an attempt with %s as unconfirmed', (_description, attempt) => {
  expect(listResults({ messages: [buildMessage()], deliveries: [buildDelivery(attempt)] })).toEqual(
    ['unconfirmed'],
  );
});

it('omits the attempt that is in flight', () => {
  const attempt = buildDelivery({ status: 'queued' });
  const message = buildMessage({
    openAttempt: { deliveryId: attempt.id, submittedAt: attempt.at },
  });

  expect(listResults({ messages: [message], deliveries: [attempt] })).toEqual([]);
});

it('omits a queued attempt once its text is sent', () => {
  const deliveries = [buildDelivery({ status: 'queued' })];

  expect(listResults({ messages: [buildSentMessage(MAYA_NUMBER, 22)], deliveries })).toEqual([
    'sent',
  ]);
});

it('omits the failed attempts of a supplement that was then sent', () => {
  const messages = [buildSentMessage(MAYA_NUMBER, 22, { kind: 'location_link' })];

  expect(listResults({ messages, deliveries: [buildDelivery({ status: 'failed' })] })).toEqual([
    'sent',
  ]);
});

it('does not report an opened composer as a sent text', () => {
  expect(listResults({ messages: [buildMessage({ composerOpenedAt: getTime(25) })] })).toEqual([
    'composer_opened',
  ]);
});

it.each([
  ['direct', 'queued', 'requested'],
  ['dialer', 'queued', 'dialer_opened'],
  ['dialer', 'failed', 'failed'],
])('reports a %s call with status %s as %s', (callMode, status, expectedResult) => {
  const call = buildDelivery({ channel: 'call', messageId: null, callMode, status });

  expect(listResults({ deliveries: [call] })).toEqual([expectedResult]);
});

it('marks the time at which unsent texts expired', () => {
  const entries = buildLaterEntries({ messages: [buildMessage({ status: 'expired' })] });

  expect(entries).toMatchObject([
    { subject: { milestone: 'expired' }, at: DEFAULT_START_TIME + INCIDENT_LIFETIME_MS },
  ]);
});
