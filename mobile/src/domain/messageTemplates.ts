import type { CompassPoint } from './location';
import { toSmsText } from './smsText';

/** Sentences with `{{placeholders}}` and no final period. `joinSentences` adds the periods. */
export interface MessageTemplates {
  crashAlert: string;
  sosAlert: string;
  manualAlert: string;
  locationUpdate: string;
  crashDetails: string;
  driver: string;
  driverAndVehicle: string;
  vehicle: string;
  /** Replaces an empty name at the start of a sentence. */
  unnamedDriver: string;
  location: string;
  approximateLocation: string;
  noLocation: string;
  time: string;
  lateTime: string;
  retraction: string;
  contactRole: string;
  callDriver: string;
  callDriverOnNumber: string;
  callEmergency: string;
  heading: string;
  compassPoints: Record<CompassPoint, string>;
  medicalNote: string;
  linkLabel: string;
  unnamedLinkLabel: string;
  introductionGreeting: string;
  introduction: string;
}

const PLACEHOLDER = /\{\{(\w+)\}\}/g;
const SENTENCE_END = /[.!?。؟।]$/;

/** Substitutes in one pass, so a value that looks like a placeholder stays literal. */
export function fillTemplate(template: string, values: Record<string, string | number>): string {
  return template.replace(PLACEHOLDER, (placeholder, key: string) =>
    String(values[key] ?? placeholder),
  );
}

/** Joins the non-empty sentences into SMS text, and ends each with one punctuation mark. */
export function joinSentences(sentences: readonly string[]): string {
  return sentences
    .map(toSmsText)
    .filter((sentence) => sentence !== '')
    .map((sentence) => (SENTENCE_END.test(sentence) ? sentence : `${sentence}.`))
    .join(' ');
}
