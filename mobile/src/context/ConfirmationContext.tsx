import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';

import { ConfirmationSheet, type Confirmation } from '../components/ConfirmationSheet';
import { InertView } from '../components/InertView';

type RequestConfirmation = (confirmation: Confirmation) => void;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (requestConfirmation === null) {
    throw new Error('useConfirmation requires a ConfirmationProvider');
  }
  return requestConfirmation;
}

/**
 * Draws the sheet over its own children only. A native modal or alert would be a window above
 * the whole app, and so would cover a crash countdown.
 */
export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  return (
    <ConfirmationContext value={setConfirmation}>
      <InertView isInert={confirmation !== null}>{children}</InertView>
      {confirmation && (
        <ConfirmationSheet confirmation={confirmation} onClose={() => setConfirmation(null)} />
      )}
    </ConfirmationContext>
  );
}
