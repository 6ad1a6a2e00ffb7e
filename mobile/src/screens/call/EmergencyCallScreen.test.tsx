import { screen } from '@testing-library/react-native';

import { MAYA_NUMBER, SAMPLE_POSITION } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

async function renderEmergencyCall(options) {
  const app = await renderApp(options);
  await app.pressButton(/^Call emergency/);
  await app.advanceTime(2000);
  return app;
}

test('shows what to read out to the dispatcher', async () => {
  await renderEmergencyCall({
    profile: { medicalNote: 'Allergic to penicillin' },
    position: { ...SAMPLE_POSITION, headingDeg: 4, speedMps: 20 },
  });

  const expectedTexts = [
    '1200 Shoreline Blvd',
    '37.42210 N',
    '122.08410 W',
    'Within 8 m · just now',
    'Was heading north',
    'Dana Reyes',
    'Plate 7ABC123',
    'Allergic to penicillin',
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('shows a fix that arrives later', async () => {
  const app = await renderEmergencyCall({ position: null });
  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

  await app.runAction(
    () => app.phone.location.setPosition({ lat: -33.8688, lon: 151.2093, accuracyM: 20 }),
    15_000,
  );

  expect(screen.getByText('33.86880 S')).toBeOnTheScreen();
  expect(screen.getByText('151.20930 E')).toBeOnTheScreen();
});

test('opens the dialer before onboarding, with no permissions', async () => {
  const { phone } = await renderEmergencyCall({ isFreshInstall: true });

  expect(phone.dialer.calls).toMatchObject([{ to: '911', mode: 'dialer' }]);
});

test('finds the position once location is allowed', async () => {
  const app = await renderEmergencyCall({ isFreshInstall: true });

  await app.pressButton('Allow location');
  await app.advanceTime(15_000);

  expect(screen.getByText('37.42210 N')).toBeOnTheScreen();
});

test('says so when the phone cannot place calls', async () => {
  await renderEmergencyCall({
    configurePhone: (phone) => {
      phone.dialer.isAvailable = false;
    },
  });

  expect(screen.getByText('This phone can’t place calls')).toBeOnTheScreen();
  expect(screen.queryByText(/Dialer opened/)).toBeNull();
});

test('texts only the emergency number for a driver who cannot speak', async () => {
  const app = await renderEmergencyCall({ platform: 'android' });

  await app.pressButton('Can’t speak? Text 911');
  await app.pressButton('Send text');
  await app.advanceTime(5000);

  expect(app.phone.getSentTexts('911')[0]).toContain('Emergency, help needed');
  expect(app.phone.getSentTexts(MAYA_NUMBER)).toEqual([]);
});

test('still offers the emergency text and the coordinates after texting the contacts', async () => {
  const app = await renderEmergencyCall();

  await app.pressButton('Text my contacts');
  await app.pressButton('Send text');
  await app.advanceTime(5000);

  expect(screen.getByRole('heading', { name: 'Alert sent' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Can’t speak? Text 911' })).toBeOnTheScreen();
  expect(screen.getByText('37.42210 N')).toBeOnTheScreen();
});

test('offers no emergency text where the region takes none', async () => {
  await renderEmergencyCall({ region: 'AU' });

  expect(screen.queryByRole('button', { name: /Can’t speak/ })).toBeNull();
  expect(screen.getByText('000 doesn’t take texts here')).toBeOnTheScreen();
});

test('is in Spanish on a Spanish phone', async () => {
  const app = await renderApp({ locale: 'es-US' });

  await app.runAction(() => app.runtime.calls.callEmergency(), 2000);

  expect(screen.getByRole('heading', { name: 'Llamada de emergencia' })).toBeOnTheScreen();
  expect(screen.getByText('122.08410 oeste')).toBeOnTheScreen();
});
