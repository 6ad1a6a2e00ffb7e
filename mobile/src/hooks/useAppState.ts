import isDeepEqual from 'fast-deep-equal';
import { useStoreWithEqualityFn } from 'zustand/traditional';

import { useRuntime } from '../context/RuntimeContext';
import type { AppState } from '../runtime/state';

/** Re-renders when the selection changes in value, so `selector` may build nested objects. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStoreWithEqualityFn(useRuntime().appStore, selector, isDeepEqual);
}
