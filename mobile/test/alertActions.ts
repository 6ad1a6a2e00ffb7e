import { fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { TestRuntimeOptions } from './createTestRuntime';
import { renderApp, type RenderedApp } from './renderApp';

/** `fireGestureHandler` always ends the gesture, so it cannot keep a finger down. */
function emitGestureState(name: string, oldState: State, state: State): void {
  const { handlerTag } = getByGestureTestId(name);
  DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state });
}

/** Presses the hold button with the accessible `name` for `durationMs`, and leaves it pressed. */
export function holdButton(app: RenderedApp, name: string, durationMs: number): Promise<void> {
  return app.runAction(() => emitGestureState(name, State.UNDETERMINED, State.BEGAN), durationMs);
}

export function releaseButton(app: RenderedApp, name: string): Promise<void> {
  return app.runAction(() => emitGestureState(name, State.BEGAN, State.FAILED));
}

export function activateWithScreenReader(app: RenderedApp, name: string): Promise<void> {
  const event = { nativeEvent: { actionName: 'activate' } };
  return app.runAction(() =>
    fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', event),
  );
}

export function getRecipientRow(name: string): ReturnType<typeof within> {
  return within(screen.getByRole('listitem', { name }));
}

export async function renderCrash(
  elapsedMs: number,
  options?: TestRuntimeOptions,
): Promise<RenderedApp> {
  const app = await renderApp(options);
  await app.runAction(() => app.phone.device.sendCrash(), elapsedMs);
  return app;
}

export async function renderSos(
  elapsedMs: number,
  options?: TestRuntimeOptions,
): Promise<RenderedApp> {
  const app = await renderApp(options);
  await app.runAction(() => app.phone.device.sendSos(), elapsedMs);
  return app;
}
