import { screen, within } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

const OTHER_DEVICE = { bleId: 'other', name: 'Mileflare 91C0', rssi: -86 };

async function openPairing(configurePhone?) {
  const app = await renderApp({ isPaired: false, configurePhone });
  await app.pressButton('Pair');
  await app.advanceTime(0);
  return app;
}

describe('scanning', () => {
  it('updates the signal strength with each advertisement', async () => {
    const app = await openPairing();

    await app.runAction(() => (app.phone.device.rssi = -88), 1000);

    expect(screen.getByText('Weak signal · -88 dBm')).toBeOnTheScreen();
  });

  it('marks the device with the strongest signal as closest', async () => {
    await openPairing((phone) => phone.ble.addDevice(OTHER_DEVICE));

    const row = screen.getByRole('button', { name: /Closest/ });
    expect(within(row).getByText('Mileflare 4F21')).toBeOnTheScreen();
  });

  it('offers the settings after an empty Android scan with location blocked', async () => {
    const app = await renderApp({
      platform: 'android',
      isPaired: false,
      configurePhone: (phone) => phone.system.setPermission('location', 'blocked'),
    });
    app.phone.device.setAvailable(false);
    await app.pressButton('Pair');
    await app.advanceTime(20_000);

    await app.pressButton(/Settings: Older phones need location access/);

    expect(app.phone.system.openedSettings).toEqual(['app']);
  });

  it('stops when the driver leaves the screen', async () => {
    const app = await openPairing();

    await app.pressButton('Back');

    expect(app.phone.ble.isScanning()).toBe(false);
  });
});

describe('connecting', () => {
  it('shows the firmware version of the paired device', async () => {
    const app = await openPairing();

    await app.pressButton(/Mileflare 4F21/);

    expect(screen.getByText(/Firmware 1\.4\.2/)).toBeOnTheScreen();
  });

  it('returns to a protected Home on Done', async () => {
    const app = await openPairing();
    await app.pressButton(/Mileflare 4F21/);

    await app.pressButton('Done');

    expect(screen.getByRole('heading', { name: 'You’re protected' })).toBeOnTheScreen();
  });

  it('returns to the results when the attempt is cancelled', async () => {
    const app = await openPairing((phone) => (phone.device.connectBehavior = 'never_links'));
    await app.pressButton(/Mileflare 4F21/);

    await app.pressButton('Cancel');

    expect(screen.getByText('Searching · 1 found')).toBeOnTheScreen();
  });

  it('says that another phone may be connected when the device refuses', async () => {
    const app = await openPairing((phone) => (phone.device.connectBehavior = 'refused'));

    await app.pressButton(/Mileflare 4F21/);

    expect(screen.getByText(/Another phone may be connected/)).toBeOnTheScreen();
  });

  it('pairs the same device on Retry after a failed save', async () => {
    const app = await openPairing();
    app.phone.setStorageAvailable(false);
    await app.pressButton(/Mileflare 4F21/);
    app.phone.setStorageAvailable(true);

    await app.pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Device paired' })).toBeOnTheScreen();
  });
});

describe('without Bluetooth', () => {
  it('opens the Bluetooth setting when the radio is off', async () => {
    const app = await openPairing((phone) => phone.ble.setState('off'));

    await app.pressButton('Turn on Bluetooth');

    expect(app.phone.system.openedSettings).toEqual(['bluetooth']);
  });

  it('scans as soon as the permission is granted', async () => {
    const app = await openPairing((phone) => phone.system.setPermission('bluetooth', 'denied'));

    await app.pressButton('Allow Bluetooth');

    expect(screen.getByText('Searching · 1 found')).toBeOnTheScreen();
  });

  it('opens the app settings when the permission is blocked', async () => {
    const app = await openPairing((phone) => phone.system.setPermission('bluetooth', 'blocked'));

    await app.pressButton('Open Settings');

    expect(app.phone.system.openedSettings).toEqual(['app']);
  });

  it('says that a phone without the radio cannot connect', async () => {
    await openPairing((phone) => phone.ble.setState('unsupported'));

    expect(screen.getByRole('heading', { name: 'This phone can’t connect' })).toBeOnTheScreen();
  });
});
