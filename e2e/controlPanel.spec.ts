import { ALERT_SENT_MS, EXPECTED_ALERT_TEXT } from './support/crashAlert';
import { expect, test } from './support/fixtures';

test('starts the countdown from a raw crash packet', async ({ app, panel }) => {
  await app.open({ view: 'panel' });

  await panel.sendRawPacket('01 C8 C0 27 09 00 56 71');

  await expect(app.getText('Crash detected')).toBeVisible();
});

test('drops a raw packet with an invalid checksum', async ({ app, panel }) => {
  await app.open({ view: 'panel' });

  await panel.sendRawPacket('01 C8 C0 27 09 00 56 70');

  await expect(panel.getCard('Crash detector')).toContainText('Invalid packets dropped: 1');
  await expect(app.getText('Crash detected')).toBeHidden();
});

test('explains why a raw packet is not valid hex', async ({ app, panel }) => {
  await app.open({ view: 'panel' });

  await panel.sendRawPacket('crash');

  await expect(panel.getCard('Crash detector').getByRole('alert')).toContainText('hex digits');
});

test('shows markup in a text as text', async ({ app, panel }) => {
  await app.open({ view: 'panel', driver: { profile: { driverName: '<b>Dana</b> & Co' } } });

  await panel.pressButton('Crash');
  await app.advanceTime(ALERT_SENT_MS);

  await expect(panel.getInboxEntries('Driver: <b>Dana</b> & Co')).toHaveCount(3);
});

test('applies the system settings to the running app', async ({ app, panel }) => {
  await app.open({ view: 'panel' });

  await panel.getControl('combobox', 'Region').selectOption('Germany');
  await panel.getControl('combobox', 'Language').selectOption('Spanish');
  await panel.getControl('switch', 'Bluetooth').uncheck();

  await expect(app.getText('112')).toBeVisible();
  await expect(app.getText('El Bluetooth está apagado')).toBeVisible();
  await expect(panel.getControl('button', 'Crash')).toBeDisabled();
});

test.describe('after an alert and a change of settings', () => {
  test.beforeEach(async ({ app, panel }) => {
    await app.open({ view: 'panel' });
    await panel.pressButton('Crash');
    await app.advanceTime(ALERT_SENT_MS);
    await panel.getControl('combobox', 'Calls').selectOption('blocked');
  });

  test('keeps the app’s data, the inbox and the settings across a reload', async ({
    app,
    panel,
  }) => {
    await app.reloadPage();

    await expect(panel.getInboxEntries('Maya Reyes', EXPECTED_ALERT_TEXT)).toHaveCount(1);
    await expect(panel.getControl('combobox', 'Calls')).toHaveValue('blocked');
    await expect(app.getText('Alert sent')).toBeVisible();
  });

  test('resets to a fresh install', async ({ app, panel }) => {
    await panel.pressButton('Reset');

    await expect(panel.getControl('combobox', 'Calls')).toHaveValue('undetermined');
    await expect(panel.getInboxEntries()).toHaveCount(0);
    const state = await app.evaluate(({ runtime }) => runtime.appStore.getState());
    expect(state).toMatchObject({
      storageStatus: 'ready',
      profile: null,
      contacts: [],
      device: null,
    });
  });
});
