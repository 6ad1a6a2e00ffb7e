import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import type { Adapters } from './src/interfaces/Adapters';
import { createRuntime } from './src/runtime/createRuntime';
import { registerBackgroundTasks } from './src/tasks/registerBackgroundTasks';

/** Starts the runtime outside React, because a background launch mounts no component. */
export function startApp(adapters: Adapters): void {
  const runtime = createRuntime(adapters);
  registerBackgroundTasks(runtime);
  runtime.start().catch((error: unknown) => runtime.logger.logFailure('start runtime', error));
  registerRootComponent(() => createElement(App, { runtime }));
}
