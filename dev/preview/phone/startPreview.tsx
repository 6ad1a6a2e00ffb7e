import { registerRootComponent } from 'expo';

import { publishPreview } from '../previewHandle';
import type { PreviewOptions } from '../previewOptions';
import { createPersistentFakeClock, RealTimeClock } from './clocks';
import { createPersistentPhone } from './createPersistentPhone';
import { createPersistentStore } from './persistentStore';
import { PhoneScreen } from './PhoneScreen';
import { DEFAULT_SETTINGS } from './phoneSettings';
import { Preview } from './Preview';

export async function startPreview(options: PreviewOptions): Promise<void> {
  const clock = options.clock === 'fake' ? createPersistentFakeClock() : new RealTimeClock();
  const settingsStore = createPersistentStore('settings', {
    ...DEFAULT_SETTINGS,
    platform: options.platform,
  });
  const phone = await createPersistentPhone(settingsStore.getState().platform, clock);
  const preview = new Preview(options, clock, phone, settingsStore);

  registerRootComponent(() => <PhoneScreen preview={preview} />);
  await clock.advanceTime(0);
  publishPreview(preview);
}
