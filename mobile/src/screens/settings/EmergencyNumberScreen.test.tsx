import { screen } from '@testing-library/react-native';

import { renderRoute } from '../../../test/renderRoute';

function renderAbroad() {
  return renderRoute('EmergencyNumber', {
    platform: 'android',
    configurePhone: (phone) => {
      phone.system.regionInfo.networkCountry = 'DE';
    },
  });
}

it('keeps the leading zeros of 000 across a restart', async () => {
  const app = await renderRoute('EmergencyNumber');

  await app.fillField('Number to call', '000');
  await app.pressButton('Save');
  await app.restartProcess();

  expect(app.getAppState().profile.emergencyNumber).toBe('000');
});

it.each(['9', '1234567'])('rejects %s as the number to call', async (number) => {
  const app = await renderRoute('EmergencyNumber');

  await app.fillField('Number to call', number);
  await app.pressButton('Save');

  expect(screen.getByText(/Enter 2 to 6 digits/)).toBeOnTheScreen();
  expect(app.getAppState().profile.emergencyNumber).toBe('911');
});

it('saves a text number before the driver has a name', async () => {
  const app = await renderRoute('EmergencyNumber', { profile: null });

  await app.fillField('Number to text (optional)', '(202) 555-0111');
  await app.pressButton('Save');

  expect(app.getAppState().profile.emergencySmsNumber).toBe('+12025550111');
});

it.each([
  ['US', /depends on the local call center/],
  ['GB', /emergencySMS/],
  ['FR', /texts go to 114/],
  ['AU', /000 doesn’t take texts here/],
])('shows the texting note of region %s', async (region, expectedNote) => {
  await renderRoute('EmergencyNumber', { region });

  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
});

it('drops the regional facts for a number that the driver types', async () => {
  const app = await renderRoute('EmergencyNumber');

  await app.fillField('Number to call', '311');

  expect(screen.getByText(/311 may not take texts/)).toBeOnTheScreen();
  expect(screen.queryByText(/In the US/)).toBeNull();
});

it('says that an iPhone cannot text the emergency number by itself', async () => {
  await renderRoute('EmergencyNumber', { platform: 'ios' });

  expect(screen.getByText(/On iPhone you have to tap Send yourself/)).toBeOnTheScreen();
});

it('names the local number abroad', async () => {
  await renderAbroad();

  expect(screen.getByText('You’re abroad, so we use 112')).toBeOnTheScreen();
});

it('keeps the home country when unchanged numbers are saved abroad', async () => {
  const app = await renderAbroad();

  await app.pressButton('Save');

  expect(app.getAppState().profile.emergencyRegion).toBe('US');
});
