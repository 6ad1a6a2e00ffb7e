import type { Page } from '@playwright/test';

import { MAYA_NUMBER } from '../mobile/test/builders';
import { CANCEL_WINDOW_MS, CONTACT_NUMBERS, EXPECTED_ALERT_TEXT } from './support/crashAlert';
import { expect, test } from './support/fixtures';

const SOCKET_IO_CONNECT_PACKET = '40';

async function waitForSocketConnection(page: Page) {
  const socket = await page.waitForEvent('websocket', {
    predicate: (candidate) => candidate.url().includes('/socket.io'),
    timeout: 60_000,
  });
  await socket.waitForEvent('framereceived', ({ payload }) =>
    String(payload).startsWith(SOCKET_IO_CONNECT_PACKET),
  );
}

test('delivers the contacts’ texts to the SMTP sink', async ({ app, panel, backend }) => {
  await app.open({ view: 'panel', driver: null });
  await panel.getControl('radio', 'iOS').click();
  await panel.loadSampleDriver();

  await panel.pressButton('Crash');
  await app.advanceTime(CANCEL_WINDOW_MS);

  for (const number of CONTACT_NUMBERS) {
    await expect(panel.getInboxEntries(number, 'Gateway', EXPECTED_ALERT_TEXT)).toHaveCount(1);
    expect(await backend.getSentTexts(number)).toEqual([EXPECTED_ALERT_TEXT]);
  }
});

test('opens the prefilled composer for 911', async ({ app, panel }) => {
  await app.open({ view: 'panel', platform: 'ios' });

  await panel.pressButton('Crash');
  await app.advanceTime(CANCEL_WINDOW_MS);

  await expect(panel.getInboxEntries('911', 'Composer opened', EXPECTED_ALERT_TEXT)).toHaveCount(1);
});

test('opens the composer from a notification on a locked phone', async ({ app, panel }) => {
  await app.open({ view: 'panel', platform: 'ios' });
  await panel.getControl('radio', 'Locked').check();
  await panel.pressButton('Crash');
  await app.advanceTime(CANCEL_WINDOW_MS);

  await panel.getCard('System screen').getByRole('button', { name: 'Tap to text 911' }).click();

  await expect(panel.getInboxEntries('911', 'Composer opened')).toHaveCount(1);
});

test('shows a queued text as sent through the status socket', async ({ app, backend }) => {
  await app.open({ platform: 'ios' });
  await backend.stopService('sink');
  const socketConnection = waitForSocketConnection(app.page);
  await app.sendCrash();
  await app.advanceTime(CANCEL_WINDOW_MS);
  await socketConnection;
  await expect(app.getText('Sent to Maya and Jon')).toBeHidden();

  await backend.startSink();

  // The app's time does not move, so its own retry interval never ends.
  await expect(async () => {
    await app.advanceTime(0);
    expect(await app.getText('Sent to Maya and Jon').isVisible()).toBe(true);
  }).toPass({ timeout: 60_000 });
  expect(await backend.getSentTexts(MAYA_NUMBER)).toEqual([EXPECTED_ALERT_TEXT]);
});

for (const driverName of ['José Müller', '김민준 Ольга']) {
  test(`delivers the name ${driverName} intact`, async ({ app, backend }) => {
    await app.open({ platform: 'ios', driver: { profile: { driverName } } });

    await app.sendCrash();
    await app.advanceTime(CANCEL_WINDOW_MS);

    await expect
      .poll(() => backend.getSentTexts(MAYA_NUMBER))
      .toEqual([expect.stringContaining(`Driver: ${driverName}, vehicle`)]);
  });
}
