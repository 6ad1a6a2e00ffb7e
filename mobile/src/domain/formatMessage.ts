import { fitMessage } from './fitMessage';
import type { Incident } from './incident';
import { getCompassPoint, selectLocation } from './location';
import { buildLocationLink } from './locationLink';
import {
  formatDriverSentence,
  formatFields,
  formatLocationSentence,
  formatTimeSentence,
} from './messageSentences';
import { fillTemplate, joinSentences, type MessageTemplates } from './messageTemplates';
import type { MessageKind } from './outgoingMessage';
import type { Profile } from './profile';
import { toSmsText } from './smsText';
import { formatClockTime, type Timestamp } from './time';

export interface MessageContext {
  profile: Profile;
  incident: Pick<Incident, 'appReceivedAt' | 'deviceEventAt' | 'latestFix' | 'headingDeg'>;
  now: Timestamp;
  /** The number that a contact should call, which may differ from the one that takes texts. */
  emergencyNumber: string;
  apiUrl: string;
}

interface LocationReport {
  title: string;
  vehicleDesc: string;
  plate: string;
  timestamp: Timestamp;
}

export function formatMessage(
  kind: MessageKind,
  context: MessageContext,
  templates: MessageTemplates,
): string {
  switch (kind) {
    case 'crash_alert':
      return formatAlert(templates.crashAlert, context, templates);
    case 'sos_alert':
      return formatAlert(templates.sosAlert, context, templates);
    case 'manual_alert':
      return formatAlert(templates.manualAlert, context, templates);
    case 'location_update':
      return formatLocationUpdate(context, templates);
    case 'alert_retraction':
      return formatRetraction(context, templates);
    case 'contact_instructions':
      return formatContactInstructions(context, templates);
    case 'crash_details':
      return formatCrashDetails(context, templates);
    case 'location_link':
      return formatLocationLink(context, templates);
  }
}

/** Whether `crash_details` would add a heading or a medical note to the alert. */
export function hasCrashDetails(profile: Profile, headingDeg: number | null): boolean {
  return headingDeg !== null || getSharedMedicalNote(profile) !== '';
}

/** The text that the driver sends to a new contact from their own number. */
export function formatIntroduction(profile: Profile, templates: MessageTemplates): string {
  const name = formatFields(profile.driverName);
  return joinSentences([
    name === '' ? '' : fillTemplate(templates.introductionGreeting, { name }),
    templates.introduction,
  ]);
}

function formatAlert(title: string, context: MessageContext, templates: MessageTemplates): string {
  const { vehicleDesc, plate } = context.profile;
  const report = { title, vehicleDesc, plate, timestamp: context.incident.deviceEventAt };
  return formatLocationReport(report, context, templates);
}

function formatLocationUpdate(context: MessageContext, templates: MessageTemplates): string {
  const timestamp = context.incident.latestFix?.timestamp ?? context.now;
  const report = { title: templates.locationUpdate, vehicleDesc: '', plate: '', timestamp };
  return formatLocationReport(report, context, templates);
}

function formatLocationReport(
  report: LocationReport,
  { profile, incident, now }: MessageContext,
  templates: MessageTemplates,
): string {
  const name = formatFields(profile.driverName);
  const { latestFix, appReceivedAt } = incident;
  const fixWithoutAddress = latestFix && { ...latestFix, address: null };
  const timeSentence = formatTimeSentence(report.timestamp, now, templates);

  return fitMessage(({ includesAddress, vehicleDesc }) => {
    const fix = includesAddress ? latestFix : fixWithoutAddress;
    return joinSentences([
      report.title,
      formatDriverSentence(name, formatFields(vehicleDesc, report.plate), templates),
      formatLocationSentence(fix, appReceivedAt, templates),
      timeSentence,
    ]);
  }, formatFields(report.vehicleDesc));
}

function formatRetraction(
  { profile, incident }: MessageContext,
  templates: MessageTemplates,
): string {
  const name = formatFields(profile.driverName) || templates.unnamedDriver;
  const time = formatClockTime(incident.deviceEventAt);
  return joinSentences([fillTemplate(templates.retraction, { name, time })]);
}

function formatContactInstructions(
  { profile, emergencyNumber }: MessageContext,
  templates: MessageTemplates,
): string {
  const name = formatFields(profile.driverName) || templates.unnamedDriver;
  const phone = profile.driverPhoneE164;
  return joinSentences([
    fillTemplate(templates.contactRole, { name }),
    phone === null ? templates.callDriver : fillTemplate(templates.callDriverOnNumber, { phone }),
    fillTemplate(templates.callEmergency, { emergencyNumber }),
  ]);
}

function formatCrashDetails(
  { profile, incident }: MessageContext,
  templates: MessageTemplates,
): string {
  const { headingDeg } = incident;
  const direction = headingDeg === null ? '' : templates.compassPoints[getCompassPoint(headingDeg)];
  const note = getSharedMedicalNote(profile);
  return joinSentences([
    templates.crashDetails,
    formatDriverSentence(formatFields(profile.driverName, profile.driverPhoneE164), '', templates),
    direction === '' ? '' : fillTemplate(templates.heading, { direction }),
    note === '' ? '' : fillTemplate(templates.medicalNote, { note }),
  ]);
}

function formatLocationLink(
  { profile, incident, apiUrl, emergencyNumber }: MessageContext,
  templates: MessageTemplates,
): string {
  const name = formatFields(profile.driverName);
  const fix = selectLocation([incident.latestFix], incident.appReceivedAt);
  if (fix === null) {
    return joinSentences([formatDriverSentence(name, '', templates), templates.noLocation]);
  }
  const label =
    name === '' ? templates.unnamedLinkLabel : fillTemplate(templates.linkLabel, { name });
  // Messaging apps would include a final period in the link.
  return `${toSmsText(label)} ${buildLocationLink(apiUrl, fix, emergencyNumber)}`;
}

function getSharedMedicalNote(profile: Profile): string {
  return profile.sharesMedicalNote ? formatFields(profile.medicalNote) : '';
}
