import { devices, type Page } from '@playwright/test';

import { buildLocationLink } from '../mobile/src/domain/locationLink';
import { buildFix } from '../mobile/test/builders';
import { expect, test as backendTest } from './support/fixtures';

const FRAGMENT = '37.42210,-122.08410,8,1804170720,911,5792';
const LINK = `/l#${FRAGMENT}`;
const COORDINATES = '37.42210,-122.08410';
const EXPECTED_POSITION = ['37.42210 north', '122.08410 west'];
const FIX = { lat: 37.4221, lon: -122.0841, accuracyM: 8, timestamp: 1_804_170_720_000 };

const test = backendTest.extend({
  baseURL: ({ backend }, provide) => provide(backend.serverUrl),
});

const getPosition = (page: Page) => page.getByRole('definition');
const getTitle = (page: Page) => page.getByRole('heading', { level: 1 });

/** Builds a link with a correct checksum, as the app does. */
function buildLink(fixOverrides: Partial<typeof FIX>, emergencyNumber = '911') {
  return buildLocationLink('', buildFix({ ...FIX, ...fixOverrides }), emergencyNumber);
}

/** Opens each fragment in the loaded page, and returns those not reported as damaged. */
function findAcceptedFragments(page: Page, fragments: string[]) {
  return page.evaluate(async (candidates) => {
    const acceptedFragments = [];
    for (const fragment of candidates) {
      await new Promise((resolve) => {
        window.addEventListener('hashchange', resolve, { once: true });
        location.hash = fragment;
      });
      const { innerText } = document.body;
      const isRejected = innerText.includes('This link is damaged') && !/\d/.test(innerText);
      if (!isRejected) acceptedFragments.push(fragment);
    }
    return acceptedFragments;
  }, fragments);
}

test('shows the position, its age and what to tell the dispatcher', async ({ page }) => {
  await page.clock.setFixedTime(FIX.timestamp + 3 * 60_000);

  await page.goto(LINK);

  await expect(getPosition(page)).toHaveText(EXPECTED_POSITION);
  await expect(page.getByText('2:32 PM · 3 min. ago')).toBeVisible();
  await expect(
    page.getByText('37.42210 north, 122.08410 west, give or take 8 meters'),
  ).toBeVisible();
});

test('shows a southern latitude and a longitude of exactly 0', async ({ page }) => {
  await page.goto(buildLink({ lat: -0.5, lon: 0 }));

  await expect(getPosition(page)).toHaveText(['0.50000 south', '0.00000 east']);
});

test('calls an emergency number with its leading zeros', async ({ page }) => {
  await page.goto(buildLink({}, '000'));

  await expect(page.getByRole('link', { name: 'Call 000' })).toHaveAttribute('href', 'tel:000');
});

test('accepts percent-encoded commas', async ({ page }) => {
  await page.goto(`/l#${encodeURIComponent(FRAGMENT)}`);

  await expect(getPosition(page)).toHaveText(EXPECTED_POSITION);
});

test('reports every truncation of a link as damaged', async ({ page }) => {
  const truncations = [...FRAGMENT].map((_character, length) => FRAGMENT.slice(0, length));
  await page.goto(LINK);

  expect(await findAcceptedFragments(page, [...truncations, FRAGMENT])).toEqual([FRAGMENT]);
});

test('reports a link with one changed or missing character as damaged', async ({ page }) => {
  const mutations = [...FRAGMENT].flatMap((character, index) =>
    ['', character === '5' ? '6' : '5'].map(
      (replacement) => FRAGMENT.slice(0, index) + replacement + FRAGMENT.slice(index + 1),
    ),
  );
  await page.goto(LINK);

  expect(await findAcceptedFragments(page, [...mutations, FRAGMENT])).toEqual([FRAGMENT]);
});

for (const [description, link] of Object.entries({
  'a non-numeric latitude': buildLink({ lat: NaN }),
  'a latitude above 90': buildLink({ lat: 90.5 }),
  'a longitude below -180': buildLink({ lon: -180.5 }),
  'a non-numeric accuracy': buildLink({ accuracyM: Infinity }),
  'a negative time': buildLink({ timestamp: -1000 }),
  'letters as the emergency number': buildLink({}, 'help'),
  'markup as the emergency number': buildLink({}, '<b>911</b>'),
  'a full phone number as the emergency number': buildLink({}, '19005550143'),
})) {
  test(`reports a link with ${description} as damaged`, async ({ page }) => {
    await page.goto(link);

    await expect(getTitle(page)).toHaveText('This link is damaged');
    await expect(page.getByRole('link')).toHaveCount(0);
  });
}

test('requests only its own files, and never sends the position', async ({ page, backend }) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url().replace(backend.serverUrl, '')));

  await page.goto(LINK, { waitUntil: 'networkidle' });

  expect(urls).toContain('/l/page.js');
  expect(urls.filter((url) => !/^\/l(\/[a-z]+\.(css|js|svg))?$/.test(url))).toEqual([]);
});

test('transfers under 30 KB', async ({ page }) => {
  await page.goto(LINK, { waitUntil: 'networkidle' });

  const byteCount = await page.evaluate(() =>
    performance
      .getEntries()
      .filter((entry) => entry instanceof PerformanceResourceTiming)
      .reduce((sum, entry) => sum + entry.transferSize, 0),
  );

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThan(30_000);
});

test('copies the coordinates', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(LINK);

  await page.getByRole('button', { name: 'Copy location' }).click();

  await expect(page.getByRole('status')).toHaveText(`Copied ${COORDINATES}`);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(COORDINATES);
});

test('shows the coordinates to select when there is no clipboard', async ({ page }) => {
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'clipboard'));
  await page.goto(LINK);

  await page.getByRole('button', { name: 'Copy location' }).click();

  await expect(page.getByRole('status')).toContainText(`hold to select: ${COORDINATES}`);
});

test('switches the language', async ({ page }) => {
  await page.goto(LINK);

  await page.getByRole('button', { name: 'Español' }).click();

  await expect(getPosition(page)).toHaveText(['37.42210 norte', '122.08410 oeste']);
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});

for (const [deviceName, expectedUrl] of [
  ['Pixel 7', `geo:${COORDINATES}?q=${COORDINATES}`],
  ['iPhone 14', `maps:?ll=${COORDINATES}&q=${COORDINATES}`],
] as const) {
  test.describe(deviceName, () => {
    test.use({ userAgent: devices[deviceName].userAgent });

    test('links to the phone’s own maps app', async ({ page }) => {
      await page.goto(LINK);

      const mapsLink = page.getByRole('link', { name: 'Open in maps' });
      await expect(mapsLink).toHaveAttribute('href', expectedUrl);
    });
  });
}

for (const [locale, expectedCallLabel] of [
  ['es-MX', 'Llamar al 911'],
  ['de-DE', 'Call 911'],
] as const) {
  test.describe(`${locale} browser, 320 points wide`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test(`shows the position and “${expectedCallLabel}” without scrolling`, async ({ page }) => {
      await page.goto(LINK);

      await expect(getPosition(page).last()).toBeInViewport({ ratio: 1 });
      await expect(page.getByRole('link', { name: expectedCallLabel })).toBeInViewport({
        ratio: 1,
      });
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    });
  });
}
