import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

test('says that a deletion is unfinished when storage fails during it', async () => {
  const { runtime, phone } = await renderApp();
  phone.setStorageAvailable(false);

  await act(() => expect(runtime.deleteAllData()).rejects.toThrow());

  expect(screen.getByText('Your data isn’t fully deleted yet')).toBeOnTheScreen();
});
