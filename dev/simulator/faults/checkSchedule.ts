import { parseScenario, type ScenarioFile } from '../scenario';
import type { AdapterWrapper } from '../Simulation';
import { listExpectedAlerts } from './expectedAlerts';
import { FaultTimeline } from './FaultTimeline';
import { findDuplicateAlerts } from './findDuplicateAlerts';
import { findFalseClaims } from './findFalseClaims';
import { findForbiddenTexts } from './findForbiddenTexts';
import { findLateAlerts } from './findLateAlerts';
import { findSmsLimitExcess } from './findSmsLimitExcess';
import { generateSchedule } from './generateSchedule';
import { recordTrace } from './recordTrace';
import { shrinkSchedule } from './shrinkSchedule';

// The checks state their own limits and deadlines, so that a wrong constant in the app fails them.
const INVARIANT_CHECKS = {
  late_alert: findLateAlerts,
  forbidden_text: findForbiddenTexts,
  duplicate_alert: findDuplicateAlerts,
  false_claim: findFalseClaims,
  sms_limit: findSmsLimitExcess,
};

export interface Violation {
  type: string;
  message: string;
}

export interface SeedFailure {
  seed: number;
  violation: Violation;
  /** The shrunk schedule, which `npm run simulate` accepts. */
  schedule: ScenarioFile;
}

export async function checkSchedule(
  schedule: ScenarioFile,
  wrapAdapters?: AdapterWrapper,
): Promise<Violation[]> {
  const trace = await recordTrace(parseScenario(schedule), wrapAdapters);
  const timeline = new FaultTimeline(trace.scenario);
  const input = { ...trace, timeline, alerts: listExpectedAlerts(trace, timeline) };
  return Object.entries(INVARIANT_CHECKS).flatMap(([type, findViolations]) =>
    findViolations(input).map((message) => ({ type, message })),
  );
}

/** Checks the schedule of `seed`, and shrinks it if it violates an invariant. */
export async function checkSeed(
  seed: number,
  wrapAdapters?: AdapterWrapper,
): Promise<SeedFailure | null> {
  const fullSchedule = generateSchedule(seed);
  const [firstViolation] = await checkSchedule(fullSchedule, wrapAdapters);
  if (!firstViolation) return null;

  let violation = firstViolation;
  const schedule = await shrinkSchedule(fullSchedule, async (candidate) => {
    const violations = await checkSchedule(candidate, wrapAdapters);
    const match = violations.find(({ type }) => type === firstViolation.type);
    violation = match ?? violation;
    return match !== undefined;
  });
  return { seed, violation, schedule };
}
