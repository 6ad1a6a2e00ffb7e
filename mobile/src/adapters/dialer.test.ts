import { Linking, Platform } from 'react-native';

import { createDialer } from './dialer';

test('opens the dialer with the number unchanged', async () => {
  await createDialer(null).openDialer('000');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:000');
});

test('rejects when the phone has no dialer', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(false);

  await expect(createDialer(null).openDialer('000')).rejects.toThrow('Unable to open URL');
});

if (Platform.OS === 'ios') {
  test('resolves when the driver declines the confirmation', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    Linking.canOpenURL.mockResolvedValue(true);

    await expect(createDialer(null).openDialer('000')).resolves.toBeUndefined();
  });
}

test('places a direct call through the native module', async () => {
  const directCall = { isPermitted: () => true, placeCall: jest.fn() };
  const dialer = createDialer(directCall);

  await dialer.placeCall('+12025550143');

  expect(dialer.canPlaceDirectCall()).toBe(true);
  expect(directCall.placeCall).toHaveBeenCalledWith('+12025550143');
});

test('has no direct call without the native module', async () => {
  const dialer = createDialer(null);

  expect(dialer.canPlaceDirectCall()).toBe(false);
  await expect(dialer.placeCall('+12025550143')).rejects.toThrow('only on Android');
});
