import { ALERT_SENT_MS, EXPECTED_ALERT_TEXT } from './support/crashAlert';
import { expect, test } from './support/fixtures';

const CANCEL_LABEL = 'Cancel – I’m OK';

test.beforeEach(async ({ app, panel }) => {
  await app.open({ view: 'panel' });
  await panel.pressButton('Crash');
});

test('sends the alert after a 1 s hold on Cancel', async ({ app, panel }) => {
  await app.holdButton(CANCEL_LABEL, 1000);
  await expect(app.getText('Keep holding')).toBeVisible();
  await app.releaseButton();
  await app.advanceTime(ALERT_SENT_MS);

  await expect(panel.getInboxEntries(EXPECTED_ALERT_TEXT)).toHaveCount(3);
});

test('sends nothing after a 2 s hold on Cancel', async ({ app, panel, backend }) => {
  await app.holdButton(CANCEL_LABEL, 2000);
  await app.releaseButton();
  await expect(app.getText('Alert cancelled')).toBeVisible();
  await app.advanceTime(60_000);

  const incidents = await app.evaluate(({ runtime }) => runtime.incidentStore.getState().incidents);
  expect(incidents).toMatchObject([{ state: 'cancelled', deliveries: [] }]);
  await expect(panel.getInboxEntries()).toHaveCount(0);
  expect(await backend.sink.listMessages()).toEqual([]);
});
