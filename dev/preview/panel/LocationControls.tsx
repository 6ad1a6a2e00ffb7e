import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatCoordinates } from '../../../mobile/src/i18n/formatters';
import type { Position } from '../../../mobile/test/fakes/FakeLocationProvider';
import type { Preview } from '../phone/Preview';
import { PanelButton, SegmentedField } from './fields';
import { PanelCard } from './PanelCard';

const GPS_MODES = { fix: 'Fix', no_signal: 'No signal', off: 'Off' };
const MOVE_DISTANCE_M = 500;
const MOVE_SPEED_MPS = 20;
const METERS_PER_LATITUDE_DEGREE = 111_195;

function moveNorth({ lat, lon, accuracyM }: Position): Position {
  const movedLat = lat + MOVE_DISTANCE_M / METERS_PER_LATITUDE_DEGREE;
  return { lat: movedLat, lon, accuracyM, headingDeg: 0, speedMps: MOVE_SPEED_MPS };
}

export function LocationControls({ preview }: { preview: Preview }): ReactElement {
  const { gps } = useStore(preview.settingsStore);
  const changeGps = (changes: Partial<typeof gps>): void =>
    preview.changeSettings({ gps: { ...gps, ...changes } });
  return (
    <PanelCard title="GPS">
      <div className="stack">
        <SegmentedField
          label="GPS signal"
          choices={GPS_MODES}
          value={gps.mode}
          onChange={(mode) => changeGps({ mode })}
        />
      </div>
      <div className="field">
        <span className="hint">{formatCoordinates(gps.position)}</span>
        <PanelButton
          label={`Move ${MOVE_DISTANCE_M} m`}
          icon="navigation-2"
          variant="text"
          onClick={() => changeGps({ position: moveNorth(gps.position) })}
        />
      </div>
    </PanelCard>
  );
}
