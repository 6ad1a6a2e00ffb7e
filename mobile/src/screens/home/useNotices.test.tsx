import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

function renderWithDeniedPermissions(...names) {
  return renderApp({
    configurePhone: ({ system }) => names.forEach((name) => system.setPermission(name, 'denied')),
  });
}

it('names the function that a denied permission loses', async () => {
  await renderWithDeniedPermissions('notifications');

  expect(screen.getByText(/You may miss the countdown/)).toBeOnTheScreen();
});

it('removes the banner once its permission is granted', async () => {
  const app = await renderWithDeniedPermissions('notifications');

  await app.pressButton('Allow: Notifications are off');

  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});

it('does not count background location while location itself is denied', async () => {
  await renderWithDeniedPermissions('location', 'backgroundLocation');

  expect(screen.getByText('Location access is off')).toBeOnTheScreen();
});

it('merges several denied permissions into one banner that names their functions', async () => {
  await renderWithDeniedPermissions('location', 'notifications');

  expect(screen.getByText('This affects your location and the countdown.')).toBeOnTheScreen();
  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});

it('counts every permission that the permission list shows as off', async () => {
  await renderWithDeniedPermissions('location', 'backgroundLocation', 'notifications');

  expect(screen.getByText('3 permissions are off')).toBeOnTheScreen();
});

it('opens the permission list from the merged banner', async () => {
  const app = await renderWithDeniedPermissions('location', 'notifications');

  await app.pressButton('Review: 2 permissions are off');

  expect(screen.getByRole('button', { name: 'Allow: Notifications' })).toBeOnTheScreen();
});

it('warns about a low device battery', async () => {
  const app = await renderApp();

  await app.runAction(() => (app.phone.device.batteryPct = 12), 5000);

  expect(screen.getByText('Device battery is low')).toBeOnTheScreen();
});

it('reopens a closed alert whose texts are unsent', async () => {
  const app = await renderApp({ configurePhone: (phone) => phone.setAirplaneMode(true) });
  await app.runAction(() => app.phone.device.sendCrash(), 35_000);
  await app.runAction(() => app.runtime.alerts.dismissIncident(app.getLatestIncident().id));

  await app.pressButton('View: Alert in progress');

  expect(app.getLatestIncident().isDismissed).toBe(false);
});

it('warns about a text that the driver has yet to send', async () => {
  const app = await renderApp({ platform: 'ios' });
  await app.runAction(() => app.phone.system.setForeground(false));
  await app.runAction(() => app.phone.device.sendCrash(), 28_000);

  await app.pressButton('Close');

  expect(screen.getByText('Some texts haven’t gone out yet.')).toBeOnTheScreen();
});

it('shows no alert in progress after a cancelled countdown', async () => {
  const app = await renderApp();
  await app.runAction(() => app.phone.device.sendCrash());

  await app.runAction(() => app.runtime.countdown.cancelAlert());
  await app.runAction(() => app.runtime.alerts.dismissIncident(app.getLatestIncident().id));

  expect(screen.queryByText('Alert in progress')).not.toBeOnTheScreen();
});
