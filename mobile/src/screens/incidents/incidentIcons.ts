import type { IconName } from '../../components/Icon';
import type { IncidentType } from '../../domain/incident';
import type { Tone } from '../../theme/palettes';

export const INCIDENT_ICONS: Record<IncidentType, { icon: IconName; tone: Tone }> = {
  crash: { icon: 'zap', tone: 'critical' },
  sos: { icon: 'life-buoy', tone: 'warning' },
  manual: { icon: 'phone-call', tone: 'brand' },
  test: { icon: 'play', tone: 'neutral' },
};
