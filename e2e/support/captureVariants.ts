import path from 'node:path';

import type { Page, ViewportSize } from '@playwright/test';

import type { PreviewPage } from './PreviewPage';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const LAYOUT_DELAY_MS = 100;

/** Spanish comes last, because selecting it stores a profile. */
const VARIANTS = [
  { name: 'light', size: LARGE_PHONE },
  { name: 'dark', size: LARGE_PHONE },
  { name: 'light', size: SMALL_PHONE },
  { name: 'dark', size: SMALL_PHONE },
  { name: 'spanish', size: SMALL_PHONE },
  { name: 'spanish', size: LARGE_PHONE },
] as const;

interface Screenshot {
  width: number;
  png: Buffer;
}

function switchToSpanish(app: PreviewPage): Promise<void> {
  return app.evaluate(async ({ runtime, phone }) => {
    const isLoaded = runtime.appStore.getState().storageStatus === 'ready';
    if (isLoaded && phone.secureStore.isAvailable)
      await runtime.settings.saveProfile({ locale: 'es' });
    else await runtime.i18n.changeLanguage('es');
  });
}

/** Scrolls every uncovered scroll view, and returns whether there is one. */
function scrollToEdge(page: Page, edge: 'start' | 'end'): Promise<boolean> {
  return page.evaluate((isEnd) => {
    const scrollViews = [...document.querySelectorAll('div')].filter((element) => {
      if (element.scrollHeight <= element.clientHeight + 1) return false;
      if (!/auto|scroll/.test(getComputedStyle(element).overflowY)) return false;
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });
    for (const element of scrollViews) element.scrollTop = isEnd ? element.scrollHeight : 0;
    return scrollViews.length > 0;
  }, edge === 'end');
}

/** Insets, `onLayout` and list rows each follow a change by some frames, with no event at the end. */
async function waitForLayout(app: PreviewPage): Promise<void> {
  await app.waitForPaint();
  await app.page.waitForTimeout(LAYOUT_DELAY_MS);
  await app.waitForPaint();
}

/**
 * The insets change after the size, and in a browser a change of padding alone fires no `onLayout`.
 * The second resize makes every view measure itself again.
 */
async function resizePhone(app: PreviewPage, { width, height }: ViewportSize): Promise<void> {
  if (app.page.viewportSize()?.width === width) return;
  await app.page.setViewportSize({ width: width + 1, height });
  await waitForLayout(app);
  await app.page.setViewportSize({ width, height });
}

export async function captureVariants(
  app: PreviewPage,
  outputDirectory: string,
): Promise<Screenshot[]> {
  const { page } = app;
  const screenshots: Screenshot[] = [];
  const captureScreen = async (name: string, width: number): Promise<void> => {
    await waitForLayout(app);
    const png = await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
    screenshots.push({ width, png });
  };

  for (const { name, size } of VARIANTS) {
    await page.emulateMedia({ colorScheme: name === 'dark' ? 'dark' : 'light' });
    if (name === 'spanish') await switchToSpanish(app);
    await resizePhone(app, size);
    await scrollToEdge(page, 'start');
    await captureScreen(`${name}-${size.width}`, size.width);
    if (await scrollToEdge(page, 'end'))
      await captureScreen(`${name}-${size.width}-end`, size.width);
  }
  return screenshots;
}

/** Writes one picture of all screenshots, with a row for each phone size. */
export async function captureOverview(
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
