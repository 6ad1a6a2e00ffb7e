import { registerRootComponent } from 'expo';

import { parsePreviewOptions } from './previewOptions';

const MIN_PANEL_WIDTH_PX = 760;

async function renderPreview(): Promise<void> {
  const options = parsePreviewOptions(window.location.search);
  if (options.view === 'panel' && window.innerWidth >= MIN_PANEL_WIDTH_PX) {
    const { PanelPage } = await import('./panel/PanelPage');
    return registerRootComponent(PanelPage);
  }
  const { startPreview } = await import('./phone/startPreview');
  await startPreview(options);
}

renderPreview().catch((error: unknown) => {
  document.body.textContent = `The preview could not start. ${String(error)}`;
  throw error;
});
