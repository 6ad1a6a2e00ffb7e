import { screen } from '@testing-library/react-native';

import { renderTab } from '../renderRoute';

async function renderWithIncident() {
  const app = await renderTab('Settings');
  await app.recordCrash();
  return app;
}

async function deleteAllData(app) {
  await app.pressButton(/Delete all my data/);
  await app.pressButton('Delete everything');
  await app.advanceTime(1000);
}

it('empties the contacts, incidents and profile, and unpairs the device', async () => {
  const app = await renderWithIncident();

  await deleteAllData(app);
  await app.restartProcess();

  expect(app.getAppState()).toMatchObject({ contacts: [], profile: null, device: null });
  expect(await app.runtime.history.listIncidents(10)).toEqual([]);
  expect(app.phone.device.isSubscribed()).toBe(false);
});

it('returns to the welcome screen', async () => {
  const app = await renderTab('Settings');

  await deleteAllData(app);

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('leaves no personal data in the database file while the server is unreachable', async () => {
  const app = await renderWithIncident();
  const readDatabaseFile = () => Buffer.from(app.phone.database.exportBytes()).toString('latin1');
  const personalData = /Dana|Maya|7ABC123|2025550143|Shoreline|37\.422/;
  expect(readDatabaseFile()).toMatch(personalData);
  app.phone.gateway.setMode('timeout');

  await deleteAllData(app);

  expect(readDatabaseFile()).not.toMatch(personalData);
});

it('shows the server deletion as pending until the server confirms it', async () => {
  const app = await renderTab('Settings');
  app.phone.gateway.setMode('error');
  await deleteAllData(app);
  expect(screen.getByText('Still deleting from our server')).toBeOnTheScreen();

  await app.runAction(() => app.phone.gateway.setMode('ok'), 60_000);

  expect(screen.queryByText('Still deleting from our server')).toBeNull();
});
