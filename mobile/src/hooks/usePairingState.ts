import { useStore } from 'zustand';

import { useRuntime } from '../context/RuntimeContext';
import type { PairingState } from '../runtime/state';

export function usePairingState(): PairingState {
  return useStore(useRuntime().pairingStore);
}
