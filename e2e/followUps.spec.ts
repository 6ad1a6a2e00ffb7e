import { MAYA_NUMBER } from '../mobile/test/builders';
import {
  ALERT_SENT_MS,
  CONTACT_NUMBERS,
  EXPECTED_ALERT_TEXT,
  FOLLOW_UPS_SENT_MS,
  RECIPIENT_NUMBERS,
} from './support/crashAlert';
import { expect, test } from './support/fixtures';
import type { PreviewPage } from './support/PreviewPage';

const EXPECTED_RETRACTION_TEXT =
  'Dana Reyes says they are OK and need no help. This follows the alert at 14:32.';

async function retractAlert(app: PreviewPage) {
  await app.pressButton('Tell everyone I’m OK');
  await app.pressButton('Yes, I’m OK');
  await app.advanceTime(0);
}

test('retracts an alert by SMS to every recipient', async ({ app, panel }) => {
  await app.open({ view: 'panel' });
  await app.sendCrash();
  await app.advanceTime(FOLLOW_UPS_SENT_MS);

  await retractAlert(app);

  for (const number of RECIPIENT_NUMBERS) {
    await expect(panel.getInboxEntries(number, EXPECTED_RETRACTION_TEXT)).toHaveCount(1);
  }
});

test('retracts through the server and stops the unsent follow-ups', async ({ app, backend }) => {
  await app.open({ platform: 'ios' });
  await app.sendCrash();
  await app.advanceTime(ALERT_SENT_MS + 1000);

  await retractAlert(app);
  await app.advanceTime(60_000);

  for (const number of CONTACT_NUMBERS) {
    await expect
      .poll(() => backend.getSentTexts(number))
      .toEqual([EXPECTED_ALERT_TEXT, EXPECTED_RETRACTION_TEXT]);
  }
});

test('shows the driver’s position on the page that a contact’s link opens', async ({
  app,
  panel,
  backend,
  context,
}) => {
  await app.open({ view: 'panel' });
  await panel.pressButton('Move 500 m');
  await panel.pressButton('Crash');
  await app.advanceTime(FOLLOW_UPS_SENT_MS);

  const [locationPage] = await Promise.all([
    context.waitForEvent('page'),
    panel.getInboxEntries(MAYA_NUMBER).getByRole('link').click(),
  ]);
  await locationPage.setViewportSize({ width: 390, height: 844 });

  await expect(locationPage).toHaveURL(({ origin }) => origin === backend.serverUrl);
  const coordinates = locationPage.getByRole('definition');
  await expect(coordinates).toHaveText([/^37\.42660.* north$/i, /^122\.08410.* west$/i]);
  await expect(coordinates.last()).toBeInViewport({ ratio: 1 });
  await expect(locationPage.getByRole('link', { name: 'Call 911' })).toHaveAttribute(
    'href',
    'tel:911',
  );
});
