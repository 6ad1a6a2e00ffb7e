import { findInsurer } from '../../domain/contact';
import type { Delivery } from '../../domain/delivery';
import { useAppState } from '../../hooks/useAppState';
import { getShortName } from '../../i18n/formatters';

/** A person's short name, or the insurer's full name. Empty with no `call`. */
export function useCalleeName(call: Delivery | undefined): string {
  const insurerNumber = useAppState((state) => findInsurer(state.contacts)?.phoneE164);
  if (!call) return '';
  const name = call.recipientName ?? call.recipient;
  return call.recipient === insurerNumber ? name : getShortName(name);
}
