import { fireEvent, screen } from '@testing-library/react-native';

import { MAYA_NUMBER } from '../../../test/builders';
import { renderTab } from '../../../test/renderRoute';
import { MINUTE_MS } from '../../domain/time';
import { MAP_TIMEOUT_MS } from './MapThumbnail';

const MAP_LABEL = 'Map of the incident’s location';
const COORDINATES = '37.42210, -122.08410';

async function openCrash(options = {}) {
  const app = await renderTab('Incidents', { platform: 'android', ...options });
  await app.recordCrash();
  await app.pressButton(/14:32/);
  return app;
}

const openUnsentCrash = () => openCrash({ configurePhone: (phone) => phone.setAirplaneMode(true) });

function emitMapEvent(app, eventName) {
  return app.runAction(() =>
    fireEvent(screen.getByLabelText(MAP_LABEL), eventName, { nativeEvent: {} }),
  );
}

describe('map', () => {
  it('keeps a map that loaded in time', async () => {
    const app = await openCrash();

    await emitMapEvent(app, 'load');
    await app.advanceTime(MAP_TIMEOUT_MS);

    expect(screen.getByLabelText(MAP_LABEL)).toBeOnTheScreen();
  });

  it('replaces a slow map with the coordinates', async () => {
    const app = await openCrash();

    await app.advanceTime(MAP_TIMEOUT_MS);

    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
    expect(screen.queryByLabelText(MAP_LABEL)).toBeNull();
  });

  it('replaces a refused map with the coordinates', async () => {
    const app = await openCrash();

    await emitMapEvent(app, 'error');

    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
  });

  it('shows the coordinates when there is no access token', async () => {
    await openCrash({
      configurePhone: (phone) => Object.assign(phone.mapImages, { mode: 'no_token' }),
    });

    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
  });

  it('requests no map for an incident with no location', async () => {
    const app = await openCrash({ position: null });

    expect(screen.getByText('No location')).toBeOnTheScreen();
    expect(app.phone.mapImages.lastRequest).toBeNull();
  });
});

it('shows the message that was sent', async () => {
  const app = await openCrash();

  expect(screen.getByText(app.phone.getSentTexts(MAYA_NUMBER)[0])).toBeOnTheScreen();
});

it('shows ten minutes of retries as one row', async () => {
  const app = await openUnsentCrash();

  await app.advanceTime(10 * MINUTE_MS);

  expect(screen.getAllByText(/failed$/)).toHaveLength(1);
  expect(screen.getByText(/No signal.* \d{2,} tries/)).toBeOnTheScreen();
});

it('keeps raw errors behind Details', async () => {
  const app = await openUnsentCrash();
  const { error } = app.getLatestIncident().deliveries[0];
  expect(screen.queryByText(error, { exact: false })).toBeNull();

  await app.pressButton('Details');

  expect(screen.getAllByText(error, { exact: false })[0]).toBeOnTheScreen();
});

it('tells everyone that the driver is OK', async () => {
  const app = await openCrash();

  await app.pressButton('Tell everyone I’m OK');
  await app.pressButton('Yes, I’m OK');
  await app.advanceTime(5000);

  expect(app.phone.getSentTexts(MAYA_NUMBER).at(-1)).toContain('says they are OK');
});

describe('retraction on an iPhone', () => {
  it('says first that the driver has to text the emergency number', async () => {
    const app = await openCrash({ platform: 'ios' });

    await app.pressButton('Tell everyone I’m OK');

    expect(screen.getByText(/^We’ll text Maya and Jon .* to 911 yourself\.$/)).toBeOnTheScreen();
  });

  it('offers the composer for the emergency number', async () => {
    const app = await openCrash({ platform: 'ios' });

    await app.pressButton('Tell everyone I’m OK');
    await app.pressButton('Yes, I’m OK');
    await app.advanceTime(5000);

    expect(screen.getByRole('button', { name: 'Text 911' })).toBeOnTheScreen();
  });
});

it('claims no accuracy for a position from before the crash', async () => {
  const app = await renderTab('Incidents');
  await app.runAction(() => app.phone.location.loseSignal(), 45_000);
  await app.recordCrash();

  await app.pressButton(/14:32/);

  expect(screen.getByText('Approximate location')).toBeOnTheScreen();
  expect(screen.queryByText(/Within 8 m/)).toBeNull();
});

it('shares a text report', async () => {
  const app = await openCrash();

  await app.pressButton('Share report');

  expect(app.phone.shareSheet.history).toEqual([
    { title: 'Mileflare incident report', text: expect.stringContaining('Plate: 7ABC123') },
  ]);
});

it('shows a failure of the share sheet', async () => {
  const app = await openCrash();
  app.phone.shareSheet.isAvailable = false;

  await app.pressButton('Share report');

  expect(screen.getByText(/We couldn’t share the report/)).toBeOnTheScreen();
});

describe('deletion', () => {
  it('returns to a list without the incident', async () => {
    const app = await openCrash();

    await app.pressButton('Delete incident');
    await app.pressButton('Delete');

    expect(screen.getByText('No incidents')).toBeOnTheScreen();
  });

  it('says first that texts are still waiting', async () => {
    const app = await openUnsentCrash();

    await app.pressButton('Delete incident');

    expect(screen.getByText('Texts are still waiting to send')).toBeOnTheScreen();
  });

  it('shows a failed deletion', async () => {
    const app = await openCrash();
    app.phone.setStorageAvailable(false);

    await app.pressButton('Delete incident');
    await app.pressButton('Delete');

    expect(screen.getByText(/We couldn’t delete that/)).toBeOnTheScreen();
  });
});
