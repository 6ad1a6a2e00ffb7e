import { screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { holdButton, renderCrash } from '../../../test/alertActions';
import { renderApp } from '../../../test/renderApp';
import * as rootStack from '../../navigation/RootStack';
import * as countdownTimer from './CountdownTimer';

const getCountdownHeading = () => screen.getByRole('heading', { name: 'Crash detected' });
const queryHomeTab = () => screen.queryByRole('tab', { name: 'Home' });

function failRendering(module, componentName) {
  // React reports every caught render error on the console.
  jest.spyOn(console, 'error').mockImplementation();
  return jest.spyOn(module, componentName).mockImplementation(() => {
    throw new Error('render failure');
  });
}

function showOverLockScreen(phone) {
  phone.lockScreen.setLocked(true);
  phone.system.setForeground(true);
}

/** Returns a function that calls the Back listener which Android calls first: the newest. */
function spyOnBackButton() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  return () => addListener.mock.lastCall[1]();
}

beforeEach(() => {
  useFonts.mockReturnValue([true, null]);
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('hides the app from screen readers during a countdown', async () => {
  await renderCrash(0);

  expect(queryHomeTab()).toBeNull();
});

test('does not re-render the navigator for a countdown', async () => {
  const renderNavigator = jest.spyOn(rootStack, 'RootStack');
  const app = await renderApp();
  expect(renderNavigator).toHaveBeenCalledTimes(1);

  await app.runAction(() => app.phone.device.sendCrash(), 3000);

  expect(renderNavigator).toHaveBeenCalledTimes(1);
});

test('dismisses the keyboard when a countdown starts', async () => {
  const app = await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await app.runAction(() => app.phone.device.sendCrash());

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('consumes Back during a countdown', async () => {
  const app = await renderApp();
  const pressBack = spyOnBackButton();
  await app.runAction(() => app.phone.device.sendCrash());

  await app.runAction(() => expect(pressBack()).toBe(true));

  expect(getCountdownHeading()).toBeOnTheScreen();
});

test('closes the delivery status on Back', async () => {
  const app = await renderApp();
  const pressBack = spyOnBackButton();
  await app.runAction(() => app.phone.device.sendCrash());
  await app.advanceTime(25_000);

  await app.runAction(pressBack);

  expect(queryHomeTab()).toBeOnTheScreen();
});

test('covers an open confirmation with the countdown', async () => {
  const app = await renderApp();
  await app.runAction(() => app.runtime.calls.callEmergency());
  await app.pressButton('Text my contacts');

  await app.runAction(() => app.phone.device.sendCrash());

  expect(screen.getByRole('button', { name: 'Cancel – I’m OK' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send text' })).toBeNull();
});

test('shows the countdown while fonts are loading', async () => {
  useFonts.mockReturnValue([false, null]);

  await renderCrash(0);

  expect(getCountdownHeading()).toBeOnTheScreen();
});

test('shows the countdown during onboarding', async () => {
  await renderCrash(0, { isOnboarded: false });

  expect(getCountdownHeading()).toBeOnTheScreen();
});

test('keeps the app unreachable after an alert is closed over the lock screen', async () => {
  const app = await renderCrash(25_000, {
    platform: 'android',
    configurePhone: showOverLockScreen,
  });

  await app.pressButton('Close');

  expect(screen.getByText('Unlock your phone to open Mileflare.')).toBeOnTheScreen();
  expect(queryHomeTab()).toBeNull();
});

test('shows the app again once the phone is unlocked', async () => {
  const app = await renderApp({ platform: 'android', configurePhone: showOverLockScreen });

  await app.runAction(() => {
    app.phone.system.setForeground(false);
    app.phone.lockScreen.setLocked(false);
    app.phone.system.setForeground(true);
  });

  expect(queryHomeTab()).toBeOnTheScreen();
});

test('offers an emergency call when storage cannot be read', async () => {
  const app = await renderApp({ configurePhone: (phone) => phone.setStorageAvailable(false) });
  expect(screen.getByText('We can’t open your saved data')).toBeOnTheScreen();

  await app.pressButton('Call emergency');

  expect(app.phone.dialer.calls).toMatchObject([{ to: '911' }]);
});

describe('after a render error in the app', () => {
  test('offers an emergency call', async () => {
    failRendering(rootStack, 'RootStack');
    const app = await renderApp();
    expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();

    await app.pressButton('Call emergency');

    expect(app.phone.dialer.calls).toMatchObject([{ to: '911' }]);
  });

  test('renders the app again on Retry', async () => {
    const failure = failRendering(rootStack, 'RootStack');
    const app = await renderApp();
    failure.mockRestore();

    await app.pressButton('Retry');

    expect(queryHomeTab()).toBeOnTheScreen();
  });

  test('shows a countdown that can be cancelled', async () => {
    failRendering(rootStack, 'RootStack');
    const app = await renderCrash(0);

    await holdButton(app, 'Cancel – I’m OK', 2000);

    expect(screen.getByRole('heading', { name: 'Alert cancelled' })).toBeOnTheScreen();
  });
});

test('offers Cancel after a render error in the countdown itself', async () => {
  failRendering(countdownTimer, 'CountdownTimer');
  const app = await renderCrash(0);

  await app.pressButton('Cancel – I’m OK');

  expect(app.getLatestIncident().state).toBe('cancelled');
});
