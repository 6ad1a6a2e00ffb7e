import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';

const SETUP_PAGE_COUNTS = { android: 5, ios: 6 };

async function openHomeOnFreshInstall() {
  const app = await renderApp({ isFreshInstall: true });
  await app.pressButton('Get started');
  const pageCount = SETUP_PAGE_COUNTS[app.runtime.platform];
  for (let index = 0; index < pageCount; index += 1) await app.pressButton('Skip');
  return app;
}

describe('acceptance check 1: fresh install with nothing paired', () => {
  it('shows "No device" with a Pair button on Home', async () => {
    await openHomeOnFreshInstall();

    expect(screen.getByText('No device')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pair' })).toBeOnTheScreen();
  });

  it('contains no sample data', async () => {
    const { runtime } = await openHomeOnFreshInstall();

    expect(runtime.appStore.getState()).toMatchObject({
      profile: null,
      contacts: [],
      device: null,
    });
    expect(await runtime.history.listIncidents(1)).toEqual([]);
  });
});
