import { buildDelivery, buildRecipient } from '../../../test/builders';
import { DEFAULT_START_TIME } from '../../../test/fakes/FakeClock';
import { MINUTE_MS } from '../../domain/time';
import { createI18n } from '../../i18n/createI18n';
import { describeTimelineEntry, formatTimelineOffset } from './describeTimelineEntry';

const { t } = createI18n('en');

function describeFailures(attemptCount) {
  const attempts = Array.from({ length: attemptCount }, (_, index) =>
    buildDelivery({
      status: 'failed',
      failureReason: 'no_service',
      at: DEFAULT_START_TIME + index * MINUTE_MS,
    }),
  );
  const subject = { type: 'text', purpose: 'alert', result: 'failed' };
  return describeTimelineEntry(t, { subject, recipients: [buildRecipient()], attempts }, 'crash');
}

it('names the recipient and reason of a failure', () => {
  expect(describeFailures(1)).toMatchObject({ title: 'Text to Maya failed', caption: 'No signal' });
});

it('gives the count and last time of repeated failures', () => {
  expect(describeFailures(20).caption).toBe('No signal · 20 tries, the last at 14:51');
});

it('gives the full name of a called insurer', () => {
  const entry = {
    subject: { type: 'call', result: 'requested' },
    recipients: [buildRecipient({ name: 'Roadside assistance' })],
    attempts: [],
  };

  expect(describeTimelineEntry(t, entry, 'sos').title).toBe(
    'Call to Roadside assistance requested',
  );
});

it.each([
  [20_400, '0:20'],
  [3_599_000, '59:59'],
  [3_607_000, '1:00:07'],
  [86_400_000, '24:00:00'],
])('formats an offset of %d ms as %s', (offsetMs, expectedLabel) => {
  expect(formatTimelineOffset(offsetMs)).toBe(expectedLabel);
});
