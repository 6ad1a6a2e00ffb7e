import { useIsFocused } from '@react-navigation/native';

import { selectPresentedIncident } from '../domain/incidentQueries';
import { useAnnouncement } from './useAnnouncement';
import { useIncidents } from './useIncidents';

/**
 * Announces `message` only while its screen is in front. A crash often disconnects the device,
 * and that status change must not interrupt the countdown's announcements.
 */
export function useScreenAnnouncement(message: string): void {
  const isFocused = useIsFocused();
  const isCovered = useIncidents((incidents) => selectPresentedIncident(incidents) !== null);
  useAnnouncement(isFocused && !isCovered ? message : undefined);
}
