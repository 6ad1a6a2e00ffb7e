import { useRuntime } from '../context/RuntimeContext';
import { canGatewayReach } from '../domain/route';
import { useAppState } from './useAppState';

/** Returns a test for numbers that this phone cannot text by itself, whatever its settings. */
export function useManualTextPredicate(): (number: string) => boolean {
  const { platform } = useRuntime();
  const capabilities = useAppState((state) => state.gatewayCapabilities);
  return (number) => platform === 'ios' && !canGatewayReach(number, capabilities);
}
