import { test as baseTest, expect, type WebError } from '@playwright/test';

import { Backend, findFreePorts } from './Backend';
import { ControlPanel } from './ControlPanel';
import { PreviewPage } from './PreviewPage';

const BACKEND_START_TIMEOUT_MS = 120_000;

/** The app talks to the fake gateway inside the page. An uncaught error fails the test. */
export const testWithFakeGateway = baseTest.extend<{ app: PreviewPage; panel: ControlPanel }>({
  context: async ({ context }, provide) => {
    const pageErrors: Error[] = [];
    const recordError = (webError: WebError) => pageErrors.push(webError.error());
    context.on('weberror', recordError);
    await provide(context);
    context.off('weberror', recordError);
    if (pageErrors.length > 0)
      throw new Error('uncaught error in the page', { cause: pageErrors[0] });
  },
  app: async ({ page }, provide) => {
    // The fake map's `slow` mode needs a request that is never answered.
    await page.route('**/slow-map.png', () => undefined);
    await provide(new PreviewPage(page, { gateway: 'fake' }));
  },
  panel: ({ app }, provide) => provide(new ControlPanel(app)),
});

/** The app talks to the worker's real server, as a new installation and with an empty sink. */
export const test = testWithFakeGateway.extend<object, { backend: Backend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
    async ({}, provide) => {
      const backend = new Backend(await findFreePorts());
      try {
        await backend.start(new URL(String(process.env.PREVIEW_URL)).origin);
        await provide(backend);
      } finally {
        await backend.stop();
      }
    },
    { scope: 'worker', timeout: BACKEND_START_TIMEOUT_MS },
  ],
  app: async ({ page, backend }, provide, testInfo) => {
    const { serverPort, sinkPort } = backend.ports;
    await backend.startSink();
    await backend.sink.clearMessages();
    await provide(new PreviewPage(page, { serverPort, sinkPort }));
    await testInfo.attach('server output', { body: backend.drainOutput() });
  },
});

export { expect };
