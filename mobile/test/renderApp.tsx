import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '../src/App';
import type { PlatformName } from '../src/domain/phoneStatus';
import { createTestRuntime, type TestRuntime, type TestRuntimeOptions } from './createTestRuntime';

export interface RenderedApp extends TestRuntime {
  /** Runs `action` inside `act`, then lets `durationMs` of virtual time pass. */
  runAction: (action: () => unknown, durationMs?: number) => Promise<void>;
  pressButton: (name: string | RegExp) => Promise<void>;
}

/**
 * Renders the whole app over a fake phone of the Jest preset's platform. The returned
 * `advanceTime` and `restartProcess` also update the screen.
 */
export async function renderApp(options: TestRuntimeOptions = {}): Promise<RenderedApp> {
  // Animations and the navigator use global timers, which would otherwise fire outside `act`.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const testRuntime = await createTestRuntime({
    platform: Platform.OS as PlatformName,
    ...options,
  });
  const { advanceTime, restartProcess } = testRuntime;

  const runAction = (action: () => unknown, durationMs = 0): Promise<void> =>
    act(async () => {
      await action();
      await advanceTime(durationMs);
    });
  const mountApp = async (): Promise<void> => {
    render(<App runtime={testRuntime.runtime} />);
    await act(() => advanceTime(0));
  };

  await mountApp();
  return Object.assign(testRuntime, {
    runAction,
    advanceTime: (durationMs: number) => act(() => advanceTime(durationMs)),
    pressButton: (name: string | RegExp) =>
      runAction(() => fireEvent.press(screen.getByRole('button', { name }))),
    restartProcess: async (downtimeMs?: number) => {
      screen.unmount();
      await restartProcess(downtimeMs);
      await mountApp();
      return testRuntime.runtime;
    },
  });
}
