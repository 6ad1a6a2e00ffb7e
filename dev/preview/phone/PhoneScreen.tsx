import './phoneScreen.css';

import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { App } from '../../../mobile/src/App';
import type { Preview } from './Preview';
import { SystemBars } from './SystemBars';

export function PhoneScreen({ preview }: { preview: Preview }): ReactElement {
  const { processId, runtime } = useStore(preview.processStore);
  return (
    <>
      <App key={processId} runtime={runtime} />
      <SystemBars preview={preview} />
    </>
  );
}
