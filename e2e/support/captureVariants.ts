import { rmSync } from 'node:fs';
import path from 'node:path';

import { test, type Page, type ViewportSize } from '@playwright/test';

import { REPOSITORY_ROOT } from '../../dev/scripts/commands';
import { waitForPaint } from './waitForPaint';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const LAYOUT_DELAY_MS = 100;

interface Screenshot {
  width: number;
  png: Buffer;
}

function getOutputDirectory(): string {
  const { file, title } = test.info();
  const stateName = title.toLowerCase().replace(/\W+/g, '-');
  return path.join(REPOSITORY_ROOT, 'screenshots', path.basename(file, '.spec.ts'), stateName);
}

/** Scrolls the document and every uncovered scroll view, and returns whether any overflows. */
function scrollToEdge(page: Page, edge: 'start' | 'end'): Promise<boolean> {
  return page.evaluate((isEnd) => {
    const scrollViews = [...document.querySelectorAll<HTMLElement>('div')].filter((element) => {
      if (element.scrollHeight <= element.clientHeight + 1) return false;
      if (!/auto|scroll/.test(getComputedStyle(element).overflowY)) return false;
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });
    const root = document.documentElement;
    if (
      root.scrollHeight > root.clientHeight &&
      getComputedStyle(document.body).overflowY !== 'hidden'
    )
      scrollViews.push(root);
    for (const element of scrollViews) element.scrollTop = isEnd ? element.scrollHeight : 0;
    return scrollViews.length > 0;
  }, edge === 'end');
}

/** Insets, `onLayout` and list rows each follow a change by some frames, with no event at the end. */
async function waitForLayout(page: Page): Promise<void> {
  await waitForPaint(page);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await waitForPaint(page);
}

/**
 * The insets change after the size, and in a browser a change of padding alone fires no `onLayout`.
 * The second resize makes every view measure itself again.
 */
async function resizePhone(page: Page, { width, height }: ViewportSize): Promise<void> {
  if (page.viewportSize()?.width === width) return;
  await page.setViewportSize({ width: width + 1, height });
  await waitForLayout(page);
  await page.setViewportSize({ width, height });
}

/** Writes one picture of all screenshots, with a row for each phone size. */
async function captureOverview(
  page: Page,
  screenshots: Screenshot[],
  outputPath: string,
): Promise<void> {
  const rows = [LARGE_PHONE, SMALL_PHONE].map((phone) =>
    screenshots
      .filter(({ width }) => width === phone.width)
      .map(
        ({ width, png }) =>
          `<img width="${width}" src="data:image/png;base64,${png.toString('base64')}">`,
      )
      .join(''),
  );
  const style = 'body { margin: 0; background: gray; white-space: nowrap } img { padding: 6px }';
  await page.goto('about:blank');
  await page.setContent(`<style>${style}</style>${rows.join('<br>')}`);
  await page.screenshot({ path: outputPath, fullPage: true, scale: 'css' });
}

/** Writes screenshots/<file name>/<test title>. Spanish is last, because it can store a profile. */
export async function captureVariants(
  page: Page,
  switchToSpanish: () => Promise<void>,
): Promise<void> {
  const outputDirectory = getOutputDirectory();
  const screenshots: Screenshot[] = [];
  const captureScreen = async (name: string, width: number): Promise<void> => {
    await waitForLayout(page);
    const png = await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
    screenshots.push({ width, png });
  };
  const captureVariant = async (name: string, size: ViewportSize): Promise<void> => {
    await page.emulateMedia({ colorScheme: name === 'dark' ? 'dark' : 'light' });
    await resizePhone(page, size);
    await scrollToEdge(page, 'start');
    await captureScreen(`${name}-${size.width}`, size.width);
    if (await scrollToEdge(page, 'end'))
      await captureScreen(`${name}-${size.width}-end`, size.width);
  };

  rmSync(outputDirectory, { recursive: true, force: true });
  for (const size of [LARGE_PHONE, SMALL_PHONE]) {
    await captureVariant('light', size);
    await captureVariant('dark', size);
  }
  // A sheet keeps the backdrop of the color scheme in which it was opened.
  await page.emulateMedia({ colorScheme: 'light' });
  await switchToSpanish();
  for (const size of [SMALL_PHONE, LARGE_PHONE]) await captureVariant('spanish', size);
  await captureOverview(page, screenshots, `${outputDirectory}.png`);
}
