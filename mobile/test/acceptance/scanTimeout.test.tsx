import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';

async function scanWithDevicePoweredOff() {
  const app = await renderApp({ isPaired: false });
  app.phone.device.setAvailable(false);
  await app.pressButton('Pair');
  return app;
}

describe('acceptance check 2: scan with the device powered off', () => {
  it('is still searching just before 20 s', async () => {
    const app = await scanWithDevicePoweredOff();

    await app.advanceTime(19_999);

    expect(screen.getByRole('heading', { name: 'Searching…' })).toBeOnTheScreen();
  });

  it('shows "No device found" and Retry after 20 s', async () => {
    const app = await scanWithDevicePoweredOff();

    await app.advanceTime(20_000);

    expect(screen.getByRole('heading', { name: 'No device found' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('finds the device on Retry once it has power', async () => {
    const app = await scanWithDevicePoweredOff();
    await app.advanceTime(20_000);
    app.phone.device.setAvailable(true);

    await app.pressButton('Retry');

    expect(screen.getByRole('button', { name: /Mileflare 4F21/ })).toBeOnTheScreen();
  });
});
