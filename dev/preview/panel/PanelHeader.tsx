import { useActionState, type ReactElement } from 'react';

import { createSinkClient } from '../inbox/useSinkEntries';
import type { Preview } from '../phone/Preview';
import { PanelButton } from './fields';

export function PanelHeader({ preview }: { preview: Preview }): ReactElement {
  const [sampleError, loadSampleDriver, isLoading] = useActionState<string | null>(
    () => preview.loadSampleDriver().then(() => null, String),
    null,
  );
  const resetPhone = async (): Promise<void> => {
    await createSinkClient(preview.options)?.clearMessages().catch(console.warn);
    preview.resetPhone();
  };
  return (
    <header className="panel-header">
      <div>
        <h1>Mileflare preview</h1>
        <p className="hint">The real app on a simulated phone. Nobody is texted or called.</p>
      </div>
      <fieldset className="button-row" disabled={isLoading}>
        <form action={loadSampleDriver}>
          <PanelButton label="Load sample driver" icon="user-plus" variant="primary" />
        </form>
        <PanelButton
          label="Restart process"
          icon="refresh-cw"
          onClick={() => void preview.restartProcess()}
        />
        <PanelButton label="Reset" icon="trash-2" onClick={() => void resetPhone()} />
      </fieldset>
      {sampleError && <p role="alert">The sample driver could not be loaded. {sampleError}</p>}
    </header>
  );
}
