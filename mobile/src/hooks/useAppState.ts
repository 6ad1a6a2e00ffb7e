import { shallow } from 'zustand/shallow';
import { useStoreWithEqualityFn } from 'zustand/traditional';

import { useRuntime } from '../context/RuntimeContext';
import type { AppState } from '../runtime/state';

/** Re-renders when the selection changes by shallow comparison. `selector` may build objects. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStoreWithEqualityFn(useRuntime().appStore, selector, shallow);
}
