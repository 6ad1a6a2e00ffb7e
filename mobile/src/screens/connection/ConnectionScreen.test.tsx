import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

const SERVER_LATENCY_MS = 200;

async function openConnection(options = {}) {
  const app = await renderApp(options);
  await app.pressButton(/Connection/);
  await app.advanceTime(SERVER_LATENCY_MS);
  return app;
}

function openWithAndroidStatus(status) {
  return openConnection({
    platform: 'android',
    configurePhone: (phone) => Object.assign(phone.system.status, status),
  });
}

describe('passing checks', () => {
  it('reports all four hops as working', async () => {
    await openConnection();

    expect(screen.getAllByRole('img', { name: /: working$/ })).toHaveLength(4);
  });

  it('shows the measured values', async () => {
    await openWithAndroidStatus({ batteryPct: 64, isCharging: true, simCount: 2 });

    expect(screen.getByText('Strong signal · heard just now')).toBeOnTheScreen();
    expect(screen.getByText('2 SIMs ready')).toBeOnTheScreen();
    expect(screen.getByText('Backup route answered in 200 ms')).toBeOnTheScreen();
    expect(screen.getByText('64% · charging')).toBeOnTheScreen();
  });

  it('does not list texts from the phone on iOS', async () => {
    await openConnection({ platform: 'ios' });

    expect(screen.queryByText('Texts from this phone')).not.toBeOnTheScreen();
  });

  it('does not list location as working while it is approximate', async () => {
    await openWithAndroidStatus({ isLocationPrecise: false });

    expect(screen.queryByText('Precise · allowed all the time')).not.toBeOnTheScreen();
  });
});

describe('problems', () => {
  it.each([
    ['Fix: Battery saver may stop alerts', { isBatteryOptimized: true }, 'batteryOptimization'],
    ['Fix: Android may pause Mileflare', { isUnusedAppResetEnabled: true }, 'unusedAppReset'],
    ['Allow: Lock-screen alerts are off', { canUseFullScreenAlerts: false }, 'fullScreenAlerts'],
    ['Turn on: Location is turned off', { isLocationEnabled: false }, 'location'],
    ['Settings: No active SIM', { simCount: 0 }, 'network'],
  ])('opens the settings page for "%s"', async (buttonName, status, expectedPage) => {
    const app = await openWithAndroidStatus(status);

    await app.pressButton(buttonName);

    expect(app.phone.system.openedSettings).toEqual([expectedPage]);
  });

  it('marks the hop that has the problem', async () => {
    await openWithAndroidStatus({ isBatteryOptimized: true });

    expect(screen.getByRole('img', { name: 'Phone: needs attention' })).toBeOnTheScreen();
  });

  it('leads to pairing when there is no device', async () => {
    const app = await openConnection({ isPaired: false });

    await app.pressButton('Pair: No device paired');

    expect(screen.getByRole('heading', { name: 'Pair your device' })).toBeOnTheScreen();
  });

  it('leads to the contact form when there is no contact', async () => {
    const app = await openConnection({ contacts: [] });

    await app.pressButton('Add: No contact can be texted');

    expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
  });

  it('leads to the Contacts tab when the server texts none of their countries', async () => {
    const app = await openConnection({
      platform: 'ios',
      configurePhone: (phone) =>
        (phone.gateway.capabilities = { allowedCountries: ['GB'], shortNumbers: [] }),
    });

    await app.pressButton('Review: No contact can be texted');

    expect(screen.getByRole('tab', { name: 'Contacts' })).toBeSelected();
  });

  it('says that another phone may hold a device that does not connect', async () => {
    await openConnection({ configurePhone: (phone) => (phone.device.connectBehavior = 'refused') });

    expect(screen.getByText(/Another phone may be connected/)).toBeOnTheScreen();
  });

  it('does not blame the device while Bluetooth is off', async () => {
    await openConnection({ configurePhone: (phone) => phone.ble.setState('off') });

    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
    expect(screen.queryByText('Device not connected')).not.toBeOnTheScreen();
  });
});

describe('Check again', () => {
  it('shows the checking state until the server answers', async () => {
    const app = await openConnection();

    await app.pressButton('Check again');

    expect(screen.getByText('Checking…')).toBeOnTheScreen();
  });

  it('finds a server that has stopped answering', async () => {
    const app = await openConnection();
    app.phone.gateway.setMode('error');

    await app.pressButton('Check again');
    await app.advanceTime(SERVER_LATENCY_MS);

    expect(screen.getByText('Text service isn’t answering')).toBeOnTheScreen();
  });
});
