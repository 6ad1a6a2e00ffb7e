import { buildHistoryItems, getDayStart } from './buildHistoryItems';

function buildItems(now, times) {
  const incidents = times.map((time) => ({ id: time, appReceivedAt: Date.parse(time) }));
  return buildHistoryItems(incidents, getDayStart(Date.parse(now)));
}

const listPeriods = (items) =>
  items.filter(({ type }) => type === 'header').map(({ period }) => period);

it('groups by today, yesterday and then month', () => {
  const items = buildItems('2027-03-04T14:00', [
    '2027-03-04T00:00',
    '2027-03-03T23:59',
    '2027-03-02T08:00',
    '2027-03-01T08:00',
    '2027-02-21T08:00',
  ]);

  expect(listPeriods(items)).toEqual(['today', 'yesterday', 'month', 'month']);
});

it('separates the same month of different years', () => {
  const items = buildItems('2027-03-04T14:00', ['2026-02-10T08:00', '2025-02-10T08:00']);

  expect(listPeriods(items)).toEqual(['monthAndYear', 'monthAndYear']);
});

it('recognizes yesterday across a year boundary', () => {
  expect(listPeriods(buildItems('2027-01-01T00:05', ['2026-12-31T23:50']))).toEqual(['yesterday']);
});

it('marks the first and last row of each group', () => {
  const items = buildItems('2027-03-04T14:00', [
    '2027-03-04T09:00',
    '2027-03-04T08:00',
    '2027-02-01T08:00',
  ]);

  expect(items.filter(({ type }) => type === 'incident')).toMatchObject([
    { isFirstInGroup: true, isLastInGroup: false },
    { isFirstInGroup: false, isLastInGroup: true },
    { isFirstInGroup: true, isLastInGroup: true },
  ]);
});
