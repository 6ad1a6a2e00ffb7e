import { LONG_NAMES_DRIVER, sendCrashAndWait } from './support/alertActions';
import { expect, testWithFakeGateway as test } from './support/fixtures';

test('a cancel hold survives a finger that slides off the button', async ({ app }) => {
  await app.open();
  await app.sendCrash();
  await app.holdButton('Cancel', 1000);

  await app.page.mouse.move(40, 640, { steps: 5 });
  await app.advanceTime(1000);

  await expect(app.getText('Alert cancelled')).toBeVisible();
});

test('a countdown that starts during a confirmation can be cancelled', async ({ app }) => {
  await app.open();
  await app.openTab('Settings');
  await app.pressButton('Delete all my data');
  await app.sendCrash();

  await app.holdButton('Cancel – I’m OK', 2000);

  await expect(app.getText('Alert cancelled')).toBeVisible();
});

test('the number and Cancel need no scrolling on the smallest phone', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.open({ driver: LONG_NAMES_DRIVER });

  await sendCrashAndWait(app, 2000);

  await expect(app.screen.getByRole('timer')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Cancel')).toBeInViewport({ ratio: 1 });
});
