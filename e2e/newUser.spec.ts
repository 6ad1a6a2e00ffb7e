import { expect, test } from './support/fixtures';

const PERMISSION_LABELS = [
  'Bluetooth',
  'Location',
  'Location all the time',
  'SMS',
  'Calls',
  'Notifications',
];

test('a new user sets up the app, runs a test alert and deletes everything', async ({
  app,
  backend,
}) => {
  const fillField = (name: string, text: string) =>
    app.screen.getByRole('textbox', { name, exact: true }).fill(text);
  await app.open({ driver: null });

  await test.step('grant each permission', async () => {
    await app.pressButton('Get started');
    for (const label of PERMISSION_LABELS) await app.pressButton(new RegExp(`^Allow: ${label}$`));
    await expect(app.getButton(/^Allow/)).toHaveCount(0);
    await app.pressButton('Continue');
  });

  await test.step('pair the device', async () => {
    await expect(app.getText('Searching…')).toBeVisible();
    await app.advanceTime(1000);
    await app.pressButton('Mileflare 4F21');
    await app.advanceTime(1000);
    await expect(app.getText('Firmware 1.4.2')).toBeVisible();
    await app.pressButton('Continue');
  });

  await test.step('fill in the profile', async () => {
    await fillField('Your name', 'Dana Reyes');
    await fillField('Vehicle', 'Blue Kia EV6');
    await fillField('Plate', '7ABC123');
    await expect(app.getText('Driver: Dana Reyes, vehicle Blue Kia EV6 7ABC123')).toBeVisible();
    await app.pressButton('Continue');
  });

  await test.step('add the first contact', async () => {
    await fillField('Name', 'Maya Reyes');
    await fillField('Phone number', '(202) 555-0143');
    await app.pressButton('Continue');
  });

  await test.step('run a test alert that sends nothing', async () => {
    await app.pressButton('Run a test alert');
    await app.pressButton('Start now');
    await expect(app.getText('A real alert would text 911 and Maya')).toBeVisible();
    await app.advanceTime(21_000);
    await expect(app.getText('Test passed')).toBeVisible();
    expect(
      await app.evaluate(({ phone }) => [...phone.smsAttempts, ...phone.dialer.calls]),
    ).toEqual([]);
    expect(await backend.sink.listMessages()).toEqual([]);
    await app.pressButton('Done');
  });

  await test.step('stay protected after a restart', async () => {
    await app.restartProcess();
    await expect(app.getText('You’re protected')).toBeVisible();
  });

  await test.step('delete everything', async () => {
    await app.openTab('Settings');
    await app.pressButton('Delete all my data');
    await app.pressButton('Delete everything');
    await expect(app.getButton('Get started')).toBeVisible();
    await expect
      .poll(() => app.evaluate(({ runtime }) => runtime.appStore.getState()))
      .toMatchObject({ profile: null, contacts: [], device: null, isServerDeletionPending: false });
    expect(await app.evaluate(({ runtime }) => runtime.history.listIncidents(1))).toEqual([]);
  });
});
