import { rmSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../../dev/scripts/commands';
import { captureOverview, captureVariants } from './captureVariants';
import { expect, testWithFakeGateway } from './fixtures';
import type { OpenOptions, PreviewPage } from './PreviewPage';

interface ScreenState extends Pick<OpenOptions, 'platform' | 'driver'> {
  arrange?: (app: PreviewPage) => Promise<unknown>;
  /** English text that shows that the state was reached. */
  expectedText: string | RegExp;
}

export const test = testWithFakeGateway;

/** Returns the body of a test that writes screenshots/<file name>/<test title>. */
export function captureState({ arrange, expectedText, ...openOptions }: ScreenState) {
  return async ({ app }: { app: PreviewPage }): Promise<void> => {
    const { file, title } = test.info();
    const area = path.basename(file, '.spec.ts');
    const stateName = title.toLowerCase().replace(/\W+/g, '-');
    const outputDirectory = path.join(REPOSITORY_ROOT, 'screenshots', area, stateName);

    await app.open(openOptions);
    await arrange?.(app);
    await expect(app.getText(expectedText)).toBeVisible();

    rmSync(outputDirectory, { recursive: true, force: true });
    const screenshots = await captureVariants(app, outputDirectory);
    await captureOverview(app.page, screenshots, `${outputDirectory}.png`);
  };
}
