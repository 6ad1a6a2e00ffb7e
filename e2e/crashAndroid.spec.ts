import {
  ALERT_SENT_MS,
  CANCEL_WINDOW_MS,
  CONTACT_NUMBERS,
  EXPECTED_ALERT_TEXT,
  RECIPIENT_NUMBERS,
} from './support/crashAlert';
import { expect, test } from './support/fixtures';

test('texts 911 and both contacts 20 to 30 s after a crash, on the real clock', async ({
  app,
  panel,
}) => {
  await app.open({ view: 'panel', clock: 'real', driver: null });
  await panel.loadSampleDriver();

  await panel.pressButton('Crash');

  await expect(app.getText('Crash detected')).toBeVisible();
  await expect(app.getText('Alert sent')).toBeVisible({ timeout: 45_000 });
  const { crashedAt, entries } = await app.evaluate(({ runtime, inboxStore }) => ({
    crashedAt: Number(runtime.incidentStore.getState().incidents[0]?.appReceivedAt),
    entries: inboxStore.getState().entries,
  }));
  const alerts = entries.filter(({ text }) => text?.startsWith('Automatic crash alert.'));
  expect(alerts.map(({ target }) => target)).toEqual(RECIPIENT_NUMBERS);
  for (const { at } of alerts) {
    // The wall clock and the monotonic clock round differently.
    expect(at - crashedAt).toBeGreaterThan(CANCEL_WINDOW_MS - 50);
    expect(at - crashedAt).toBeLessThan(30_000);
  }
});

test('sounds the alarm and sends nothing during the cancel window', async ({ app, panel }) => {
  await app.open({ view: 'panel' });

  await panel.pressButton('Crash');
  await app.advanceTime(CANCEL_WINDOW_MS - 1);

  await expect(app.getText('We’ll text 911, Maya and Jon')).toBeVisible();
  await expect(panel.getCard('Sound')).toContainText('Alarm sounding');
  await expect(panel.getInboxEntries()).toHaveCount(0);
});

test('sends one SMS to each recipient when the cancel window ends', async ({ app, panel }) => {
  await app.open({ view: 'panel' });

  await panel.pressButton('Crash');
  await app.advanceTime(ALERT_SENT_MS);

  await expect(app.getText('Alert sent')).toBeVisible();
  await expect(panel.getCard('Sound')).toContainText('Alarm off');
  for (const number of RECIPIENT_NUMBERS) {
    await expect(panel.getInboxEntries(number, 'SMS', EXPECTED_ALERT_TEXT)).toHaveCount(1);
  }
});

test('texts the contacts through the server without cellular service', async ({ app, panel }) => {
  await app.open({ view: 'panel' });
  await panel.getControl('switch', 'Cellular service').uncheck();

  await panel.pressButton('Crash');
  await app.advanceTime(ALERT_SENT_MS);

  for (const number of CONTACT_NUMBERS) {
    await expect(panel.getInboxEntries(number, 'Gateway', EXPECTED_ALERT_TEXT)).toHaveCount(1);
  }
  await expect(app.getText('Sent to 2 of 3')).toBeVisible();
});

test('keeps the deadline across a reload during the countdown', async ({ app, panel }) => {
  await app.open({ view: 'panel' });
  await panel.pressButton('Crash');
  await app.advanceTime(8000);

  await app.reloadPage();

  await expect(app.getText('Resumed after a restart')).toBeVisible();
  await app.advanceTime(CANCEL_WINDOW_MS - 8000 - 1);
  await expect(panel.getInboxEntries()).toHaveCount(0);
  await app.advanceTime(1);
  await expect(panel.getInboxEntries(EXPECTED_ALERT_TEXT)).toHaveCount(3);
});

test('shows the countdown over the lock screen', async ({ app, panel }) => {
  await app.open({ view: 'panel' });
  await panel.getControl('radio', 'Locked').check();
  await expect(panel.getCard('System screen')).toBeVisible();

  await panel.pressButton('Crash');

  await expect(panel.getCard('System screen')).toBeHidden();
  await expect(app.getText('Crash detected')).toBeVisible();
});
