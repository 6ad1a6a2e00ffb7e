import { buildLocationLink } from '../../mobile/src/domain/locationLink';
import { DAY_MS, MINUTE_MS } from '../../mobile/src/domain/time';
import { buildFix } from '../../mobile/test/builders';
import { captureVariants } from '../support/captureVariants';
import { expect, test } from '../support/fixtures';

const FIX = buildFix();
const LINK = buildLocationLink('', FIX, '911');

const STATES = [
  { title: 'good link', link: LINK, ageMs: 3 * MINUTE_MS, expectedText: '3 min. ago' },
  {
    title: 'old position',
    link: buildLocationLink('', buildFix({ accuracyM: 1400 }), '112'),
    ageMs: 2 * DAY_MS,
    expectedText: '2 days ago',
  },
  {
    title: 'damaged link',
    link: LINK.slice(0, -1),
    ageMs: 0,
    expectedText: 'This link is damaged',
  },
];

for (const { title, link, ageMs, expectedText } of STATES) {
  test(title, async ({ page, backend }) => {
    await page.clock.setFixedTime(FIX.timestamp + ageMs);
    await page.goto(backend.serverUrl + link);
    await expect(page.getByText(expectedText)).toBeVisible();

    await captureVariants(page, () => page.getByRole('button', { name: 'Español' }).click());
  });
}
