import type { Runtime } from '../runtime/Runtime';
import { defineLocationTask } from './locationTask';

/** Call this from the entry point's module scope: a background launch mounts no component. */
export function registerBackgroundTasks(runtime: Pick<Runtime, 'platform' | 'logger'>): void {
  // On Android, expo-task-manager can destroy the headless JavaScript runtime that owns BLE.
  if (runtime.platform === 'ios') defineLocationTask(runtime.logger);
}
