import { test as baseTest, expect } from '@playwright/test';

import { Backend, findFreePorts } from './Backend';
import { ControlPanel } from './ControlPanel';
import { PreviewPage } from './PreviewPage';

const BACKEND_START_TIMEOUT_MS = 120_000;

/** The app talks to the fake gateway inside the page. An uncaught error fails the test. */
export const testWithFakeGateway = baseTest.extend<{ app: PreviewPage; panel: ControlPanel }>({
  context: async ({ context }, provide) => {
    const pageErrors: string[] = [];
    context.on('weberror', (webError) =>
      pageErrors.push(webError.error().stack ?? String(webError.error())),
    );
    await provide(context);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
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
    await backend.sink.clearMessages();
    await provide(new PreviewPage(page, { serverPort, sinkPort }));
    await testInfo.attach('server output', { body: backend.drainOutput() });
  },
});

export { expect };
