import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from '../interfaces/Connectivity';

export function createConnectivity(): Connectivity {
  // The reachability probe polls a third-party server, and its result must never veto a send.
  configure({ reachabilityShouldRun: () => false });
  return {
    observeOnline: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
