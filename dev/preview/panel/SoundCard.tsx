import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Preview } from '../phone/Preview';
import { PanelCard } from './PanelCard';
import { PanelIcon } from './PanelIcon';

export function SoundCard({ preview }: { preview: Preview }): ReactElement {
  const { alarm, lastSpokenText } = useStore(preview.systemUi.store);
  const badge = (
    <span role="status" className={alarm ? 'badge alarm' : 'badge'}>
      <PanelIcon name={alarm ? 'volume-2' : 'volume-x'} />
      {alarm ? 'Alarm sounding' : 'Alarm off'}
    </span>
  );
  return (
    <PanelCard title="Sound" action={badge}>
      {alarm && <p className="hint">Saying: “{alarm.spokenPrompt}”</p>}
      {!alarm && lastSpokenText && <p className="hint">Last said: “{lastSpokenText}”</p>}
    </PanelCard>
  );
}
