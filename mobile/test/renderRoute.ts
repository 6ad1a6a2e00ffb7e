import { fireEvent, screen } from '@testing-library/react-native';

import { DISPATCH_DEADLINE_MS } from '../src/domain/incident';
import { navigationRef } from '../src/navigation/navigationRef';
import { renderApp } from './renderApp';

/** Renders the app and navigates to the stack route `routeName`. */
export async function renderRoute(routeName, { params, ...runtimeOptions } = {}) {
  const app = await renderApp(runtimeOptions);
  await app.runAction(() => navigationRef.navigate(routeName, params));
  const dismissAlert = () =>
    app.runAction(() => app.runtime.alerts.dismissIncident(app.getLatestIncident().id));
  return Object.assign(app, {
    dismissAlert,
    /** Runs a crash alert to its deadline and closes its screen. */
    recordCrash: async () => {
      await app.runAction(() => app.phone.device.sendCrash(), DISPATCH_DEADLINE_MS);
      await dismissAlert();
    },
    fillField: (label, text) =>
      app.runAction(() => fireEvent.changeText(screen.getByLabelText(label), text)),
    pressControl: (role, name) =>
      app.runAction(() => fireEvent.press(screen.getByRole(role, { name }))),
    getAppState: () => app.runtime.appStore.getState(),
  });
}

export function renderTab(tabName, runtimeOptions = {}) {
  return renderRoute('Tabs', { ...runtimeOptions, params: { screen: tabName } });
}
