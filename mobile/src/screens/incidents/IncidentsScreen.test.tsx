import { screen } from '@testing-library/react-native';

import { buildIncident } from '../../../test/builders';
import { DEFAULT_START_TIME } from '../../../test/fakes/FakeClock';
import { renderTab } from '../../../test/renderRoute';
import { DAY_MS } from '../../domain/time';
import { openRepositories } from '../../storage/Repositories';
import { PAGE_SIZE } from './useIncidentPages';

/** Opens the list over one cancelled crash a day, from yesterday backwards. */
async function renderHistory(incidentCount) {
  const app = await renderTab('Home');
  const repositories = await openRepositories(await app.phone.database.openClient());
  repositories.runTransaction(() => {
    for (let age = 1; age <= incidentCount; age += 1) {
      const appReceivedAt = DEFAULT_START_TIME - age * DAY_MS;
      repositories.incidents.saveIncident(
        buildIncident({
          id: `incident-${age}`,
          state: 'cancelled',
          phase: 'archived',
          appReceivedAt,
        }),
      );
    }
  });
  const listIncidents = jest.spyOn(app.runtime.history, 'listIncidents');
  await app.pressControl('tab', 'Incidents');
  return Object.assign(app, { listIncidents });
}

it('explains an empty history', async () => {
  await renderTab('Incidents');

  expect(screen.getByText('No incidents')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete all' })).toBeNull();
});

it('warns about the alarm before a test starts from the empty history', async () => {
  const app = await renderTab('Incidents');

  await app.pressButton('Run a test alert');
  expect(app.phone.alarm.isSounding()).toBe(false);
  await app.pressButton('Start now');

  expect(app.getLatestIncident().type).toBe('test');
});

it('groups incidents by day and month, newest first', async () => {
  await renderHistory(4);

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);

  expect(headings).toEqual(['Incidents', 'Yesterday', 'March', 'February']);
});

it('starts each page after the last row of the previous one', async () => {
  // Rows have no height under Jest, so the list reaches its end after every page.
  const app = await renderHistory(2 * PAGE_SIZE + 1);

  expect(app.listIncidents.mock.calls).toMatchObject([
    [PAGE_SIZE, undefined],
    [PAGE_SIZE, { id: `incident-${PAGE_SIZE}` }],
    [PAGE_SIZE, { id: `incident-${2 * PAGE_SIZE}` }],
  ]);
});

it('runs no query while an alert covers it', async () => {
  const app = await renderHistory(1);

  await app.runAction(() => app.phone.device.sendCrash(), 30_000);

  expect(app.listIncidents).toHaveBeenCalledTimes(1);
});

it('runs no query while another tab is focused', async () => {
  const app = await renderHistory(1);
  await app.pressControl('tab', 'Home');

  await app.recordCrash();

  expect(app.listIncidents).toHaveBeenCalledTimes(1);
});

it('shows a new incident when its alert closes', async () => {
  const app = await renderTab('Incidents');

  await app.recordCrash();

  expect(screen.getByText('14:32 · 1200 Shoreline Blvd')).toBeOnTheScreen();
});

it('claims only that the dialer opened for an emergency call', async () => {
  const app = await renderTab('Incidents');

  await app.runAction(() => app.runtime.calls.callEmergency(), 2000);
  await app.dismissAlert();

  expect(screen.getByText('Dialer opened')).toBeOnTheScreen();
});

it('updates an outcome when a retry succeeds', async () => {
  const app = await renderTab('Incidents', {
    platform: 'android',
    configurePhone: (phone) => phone.setAirplaneMode(true),
  });
  await app.recordCrash();
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();

  await app.runAction(() => app.phone.setAirplaneMode(false), 15_000);

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('recovers from a failed read with Retry', async () => {
  const app = await renderTab('Home');
  app.phone.setStorageAvailable(false);
  await app.pressControl('tab', 'Incidents');
  app.phone.setStorageAvailable(true);

  await app.pressButton('Retry');

  expect(screen.getByText('No incidents')).toBeOnTheScreen();
});

it('deletes all incidents after confirmation', async () => {
  const app = await renderHistory(3);

  await app.pressButton('Delete all');
  await app.pressButton('Delete');

  expect(screen.getByText('No incidents')).toBeOnTheScreen();
});
