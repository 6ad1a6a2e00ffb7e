import { captureState, test } from '../support/captureState';

test(
  'splash',
  captureState({
    arrange: (app) =>
      app.evaluate(({ runtime }) => runtime.appStore.setState({ storageStatus: 'loading' })),
    expectedText: 'Mileflare',
  }),
);

test(
  'locked',
  captureState({
    arrange: (app) =>
      app.evaluate(({ phone }) => {
        phone.lockScreen.setLocked(true);
        phone.system.setForeground(true);
      }),
    expectedText: 'Unlock your phone',
  }),
);

test(
  'storage failure',
  captureState({
    arrange: async (app) => {
      await app.changeSettings({ isStorageAvailable: false });
      await app.restartProcess();
    },
    expectedText: 'We can’t open your saved data',
  }),
);

test(
  'render error',
  captureState({
    arrange: (app) =>
      app.evaluate(({ runtime }) =>
        runtime.appStore.setState({ contacts: [{ role: 'designated', name: {} }] }),
      ),
    expectedText: 'This screen stopped working',
  }),
);
