import type { TFunction } from 'i18next';

import type { CallResult, Milestone, TextResult, TimelineEntry } from '../../domain/buildTimeline';
import type { IncidentType } from '../../domain/incident';
import { formatClockTime, HOUR_MS } from '../../domain/time';
import {
  formatElapsedTime,
  formatList,
  formatRecipientNames,
  joinDetails,
} from '../../i18n/formatters';
import type { Tone } from '../../theme/palettes';

const ENTRY_TONES: Record<Milestone | TextResult | CallResult, Tone> = {
  started: 'critical',
  located: 'brand',
  resumed: 'neutral',
  cancelled: 'neutral',
  stopped: 'neutral',
  retracted: 'success',
  expired: 'critical',
  sent: 'success',
  failed: 'warning',
  unconfirmed: 'warning',
  composer_opened: 'neutral',
  dialer_opened: 'neutral',
  requested: 'neutral',
};

export interface EntryDescription {
  title: string;
  /** Empty when the title says everything. */
  caption: string;
  tone: Tone;
}

function describeAttempts(t: TFunction, { attempts, recipients }: TimelineEntry): string {
  const lastAttempt = attempts.at(-1);
  if (lastAttempt === undefined) return '';
  const reasons = new Set(attempts.flatMap(({ failureReason }) => failureReason ?? []));
  const wasRepeated = attempts.length > recipients.length;
  return joinDetails(
    ...[...reasons].map((reason) => t(`alert.failure.${reason}`)),
    wasRepeated &&
      t('incidents.timeline.attempts', {
        total: attempts.length,
        time: formatClockTime(lastAttempt.at),
      }),
  );
}

export function describeTimelineEntry(
  t: TFunction,
  entry: TimelineEntry,
  incidentType: IncidentType,
): EntryDescription {
  const { subject, recipients } = entry;
  if (subject.type === 'milestone') {
    const { milestone } = subject;
    const title =
      milestone === 'started'
        ? t(`incidents.timeline.started.${incidentType}`)
        : t(`incidents.timeline.milestones.${milestone}`);
    const isTestStart = milestone === 'started' && incidentType === 'test';
    return { title, caption: '', tone: isTestStart ? 'neutral' : ENTRY_TONES[milestone] };
  }

  const tone = ENTRY_TONES[subject.result];
  if (subject.type === 'call') {
    // The first word of an insurer's name is not a first name.
    const names = formatList(
      t,
      recipients.map(({ name, number }) => name ?? number),
    );
    return {
      title: t(`incidents.timeline.calls.${subject.result}`, { names }),
      caption: describeAttempts(t, entry),
      tone,
    };
  }

  const names = formatRecipientNames(t, recipients);
  if (subject.result === 'composer_opened') {
    return {
      title: t('incidents.timeline.composerOpened', { names }),
      caption: t('incidents.timeline.composerCaption'),
      tone,
    };
  }
  return {
    title: t(`incidents.timeline.texts.${subject.purpose}.${subject.result}`, { names }),
    caption:
      subject.sentChannel === 'gateway_sms'
        ? t('incidents.timeline.overInternet')
        : describeAttempts(t, entry),
    tone,
  };
}

/** Formats `m:ss`, or `h:mm:ss` from one hour on. */
export function formatTimelineOffset(offsetMs: number): string {
  if (offsetMs < HOUR_MS) return formatElapsedTime(offsetMs);
  return `${Math.floor(offsetMs / HOUR_MS)}:${formatElapsedTime(offsetMs % HOUR_MS).padStart(5, '0')}`;
}

/** The limits of what the entries prove. Empty when they report no sent text and no call. */
export function describeTimelineLimits(t: TFunction, entries: readonly TimelineEntry[]): string {
  const hasSentText = entries.some(
    ({ subject }) => subject.type === 'text' && subject.result === 'sent',
  );
  const hasStartedCall = entries.some(
    ({ subject }) => subject.type === 'call' && subject.result !== 'failed',
  );
  return [
    hasSentText && t('incidents.timeline.textLimit'),
    hasStartedCall && t('incidents.timeline.callLimit'),
  ]
    .filter(Boolean)
    .join(' ');
}
