import { defineConfig } from '@playwright/test';
import which from 'which';

function findChromium(): string {
  const executablePath = which.sync(process.env.CHROMIUM_PATH || 'chromium', { nothrow: true });
  if (executablePath) return executablePath;
  throw new Error(
    'Chromium not found: put `chromium` on PATH, or set CHROMIUM_PATH to its executable',
  );
}

// Playwright empties its output directory, so each run gets its own. Workers inherit the variable.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: './support/servePreview.ts',
  outputDir: `../test-results/${process.env.E2E_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  projects: [
    { name: 'e2e', testIgnore: ['screenshots/**', 'benchmarks/**'] },
    { name: 'benchmarks', testDir: 'benchmarks', timeout: 900_000 },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      use: {
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
        // Saves starting a renderer for each state. Storage is still cleared between them.
        reuseContext: true,
      },
    },
  ],
});
