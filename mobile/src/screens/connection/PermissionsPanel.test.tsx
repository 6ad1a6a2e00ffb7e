import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

async function openPermissions(options = {}) {
  const app = await renderApp({ isFreshInstall: true, ...options });
  await app.pressButton('Get started');
  return app;
}

it('shows no system prompt until a grant button is pressed', async () => {
  const app = await openPermissions();

  expect(app.phone.system.prompts).toEqual([]);
});

it('prompts for one permission, and removes its button once granted', async () => {
  const app = await openPermissions();

  await app.pressButton('Allow: Location');

  expect(app.phone.system.prompts).toEqual(['location']);
  expect(screen.queryByRole('button', { name: 'Allow: Location' })).not.toBeOnTheScreen();
});

it('names the lost function after a denial', async () => {
  const app = await openPermissions();
  app.phone.system.promptAnswers.location = 'denied';

  await app.pressButton('Allow: Location');

  expect(screen.getByText('Off: texts can’t say where you are')).toBeOnTheScreen();
});

it('opens the system settings for a blocked permission', async () => {
  const app = await openPermissions({
    configurePhone: (phone) => phone.system.setPermission('notifications', 'blocked'),
  });

  await app.pressButton('Settings: Notifications');

  expect(app.phone.system.openedSettings).toEqual(['app']);
});

it('treats an approximate location grant as a lost function', async () => {
  const app = await openPermissions();
  app.phone.system.status.isLocationPrecise = false;

  await app.pressButton('Allow: Location');

  expect(screen.getByText('Texts could be miles off: turn on Precise location')).toBeOnTheScreen();
});

it('recovers on Retry when the phone status could not be read', async () => {
  const app = await openPermissions({
    configurePhone: (phone) =>
      jest.spyOn(phone.system, 'readStatus').mockRejectedValue(new Error('status is unavailable')),
  });
  jest.mocked(app.phone.system.readStatus).mockRestore();

  await app.pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Allow: Bluetooth' })).toBeOnTheScreen();
});

describe('on Android', () => {
  it('requests the battery optimization exemption', async () => {
    const app = await openPermissions({
      platform: 'android',
      configurePhone: (phone) => (phone.system.status.isBatteryOptimized = true),
    });

    await app.pressButton('Allow: Run in the background');

    expect(app.phone.system.openedSettings).toEqual(['batteryOptimization']);
  });

  it('omits a setting that the Android version lacks', async () => {
    await openPermissions({
      platform: 'android',
      configurePhone: (phone) => (phone.system.status.isUnusedAppResetEnabled = null),
    });

    expect(screen.queryByText('Stay on when unused')).not.toBeOnTheScreen();
  });
});

describe('on iOS', () => {
  it('omits the SMS and call permissions', async () => {
    await openPermissions({ platform: 'ios' });

    expect(screen.queryByRole('button', { name: /Allow: (SMS|Calls)/ })).not.toBeOnTheScreen();
  });

  it('says that an unconscious driver reaches contacts only', async () => {
    const app = await openPermissions({ platform: 'ios' });

    await app.pressButton('Continue');

    expect(screen.getByText(/unconscious, only your contacts are alerted/)).toBeOnTheScreen();
  });

  it('covers Driving Focus, Silent mode and swiping the app away', async () => {
    const app = await openPermissions({ platform: 'ios' });

    await app.pressButton('Continue');

    expect(screen.getByText('Turn off Driving Focus')).toBeOnTheScreen();
    expect(screen.getByText('Leave Silent mode off')).toBeOnTheScreen();
    expect(screen.getByText('Don’t swipe Mileflare away')).toBeOnTheScreen();
  });

  it('repeats the guidance on the Permissions screen', async () => {
    const app = await renderApp({ platform: 'ios' });

    await app.runAction(() => navigationRef.navigate('Permissions'));

    expect(screen.getByText('What an iPhone can’t do by itself')).toBeOnTheScreen();
  });
});
