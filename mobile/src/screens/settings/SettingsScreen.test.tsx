import { screen } from '@testing-library/react-native';

import { renderTab } from '../../../test/renderRoute';
import { navigationRef } from '../../navigation/navigationRef';

it('saves each step of the cancel window', async () => {
  const app = await renderTab('Settings');

  await app.pressButton('Less time to cancel');
  await app.pressButton('Less time to cancel');

  expect(screen.getByText('18 s')).toBeOnTheScreen();
  expect(app.getAppState().profile.cancelWindowSec).toBe(18);
});

it.each([
  [10, 'Less time to cancel'],
  [20, 'More time to cancel'],
])('stops the cancel window at %d s', async (cancelWindowSec, name) => {
  await renderTab('Settings', { profile: { cancelWindowSec } });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('shows the stored cancel window after a failed save', async () => {
  const app = await renderTab('Settings');
  app.phone.setStorageAvailable(false);

  await app.pressButton('Less time to cancel');

  expect(screen.getByText('20 s')).toBeOnTheScreen();
  expect(screen.getByText(/We couldn’t save that/)).toBeOnTheScreen();
});

it('counts the permissions that are off', async () => {
  await renderTab('Settings', {
    configurePhone: (phone) => phone.system.setPermission('notifications', 'denied'),
  });

  expect(screen.getByText('1 is off')).toBeOnTheScreen();
});

it.each([
  [/Permissions/, 'Permissions'],
  [/No device/, 'Pairing'],
  [/What we store/, 'StoredData'],
])('opens the row %s as the route %s', async (rowName, expectedRouteName) => {
  const app = await renderTab('Settings', { isPaired: false });

  await app.pressButton(rowName);

  expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
});

it('previews the message with a profile change that was just saved', async () => {
  const app = await renderTab('Settings');
  await app.pressButton(/Message preview/);

  await app.pressButton('Edit your details');
  await app.fillField('Your name', 'Dana O’Neil');
  await app.pressButton('Save');

  expect(screen.getByText(/Automatic crash alert. Driver: Dana O'Neil/)).toBeOnTheScreen();
});

it('forgets the device after confirmation', async () => {
  const app = await renderTab('Settings');
  await app.pressButton(/Re-pair or forget/);

  await app.pressButton(/Forget this device/);
  await app.pressButton('Forget');

  expect(app.getAppState().device).toBeNull();
  expect(screen.getByRole('button', { name: 'Pair a device' })).toBeOnTheScreen();
});

it('switches to Spanish at once', async () => {
  const app = await renderTab('Settings');
  await app.pressButton(/Language and look/);

  await app.pressControl('radio', 'Español');

  expect(screen.getByRole('heading', { name: 'Idioma y aspecto' })).toBeOnTheScreen();
});

it('saves the appearance', async () => {
  const app = await renderTab('Settings');
  await app.pressButton(/Language and look/);

  await app.pressControl('radio', 'Dark');

  expect(app.getAppState().preferences.appearance).toBe('dark');
});

it('warns about unsent texts before deleting all data', async () => {
  const app = await renderTab('Settings');
  await app.runAction(() => app.phone.setAirplaneMode(true));
  await app.recordCrash();

  await app.pressButton(/Delete all my data/);

  expect(screen.getByText(/Texts that are still waiting will never be sent/)).toBeOnTheScreen();
});
