import * as Location from 'expo-location';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { Emitter } from '../../../test/fakes/Emitter';
import { mockAppState } from '../../../test/mockAppState';
import { addLocationPrompts, addPermissionState } from './blePrerequisites';

jest.mock('expo-location');

describe('addPermissionState', () => {
  function observeStates(isPermitted) {
    const setAppState = mockAppState('background');
    const radio = new Emitter();
    const listener = jest.fn();
    const transport = { observeState: (onState) => radio.addListener(onState) };
    const unsubscribe = addPermissionState(transport, isPermitted).observeState(listener);
    return { radio, listener, setAppState, unsubscribe };
  }

  test.each([
    ['on', true, 'on'],
    ['on', false, 'unauthorized'],
    ['off', false, 'off'],
  ])('reports a radio that is %s, with permission %s, as %s', (state, isPermitted, expected) => {
    const { radio, listener } = observeStates(() => isPermitted);

    radio.emitValue(state);

    expect(listener.mock.calls).toEqual([[expected]]);
  });

  test('reports on when the app returns from the prompt with the permission', () => {
    const isPermitted = jest.fn(() => false);
    const { radio, listener, setAppState } = observeStates(isPermitted);
    radio.emitValue('on');

    isPermitted.mockReturnValue(true);
    setAppState('active');

    expect(listener).toHaveBeenLastCalledWith('on');
  });

  test('reports nothing after unsubscribing', () => {
    const { radio, listener, setAppState, unsubscribe } = observeStates(() => true);

    unsubscribe();
    radio.emitValue('on');
    setAppState('active');

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('addLocationPrompts', () => {
  const stopNativeScan = jest.fn();
  const transport = { startScan: jest.fn(() => stopNativeScan) };
  const onError = jest.fn();
  const startScan = () => addLocationPrompts(transport).startScan(jest.fn(), onError);

  beforeEach(() => {
    jest.clearAllMocks();
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
  });

  test('scans with no settings dialog when location is on', async () => {
    const stopScan = startScan();
    await flushPromises();
    stopScan();

    expect(Location.enableNetworkProviderAsync).not.toHaveBeenCalled();
    expect(stopNativeScan).toHaveBeenCalledTimes(1);
  });

  test('scans only after location has been turned on', async () => {
    let acceptDialog;
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    Location.enableNetworkProviderAsync.mockReturnValue(
      new Promise((resolve) => (acceptDialog = resolve)),
    );

    startScan();
    await flushPromises();
    expect(transport.startScan).not.toHaveBeenCalled();
    acceptDialog();
    await flushPromises();

    expect(transport.startScan).toHaveBeenCalledTimes(1);
  });

  test('reports a denied permission as a scan error', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

    startScan();
    await flushPromises();

    expect(onError.mock.lastCall[0].message).toContain('got denied');
    expect(transport.startScan).not.toHaveBeenCalled();
  });

  test('does not start a scan that was stopped during a prompt', async () => {
    const stopScan = startScan();
    stopScan();
    await flushPromises();

    expect(transport.startScan).not.toHaveBeenCalled();
  });
});
