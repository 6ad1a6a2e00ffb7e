import type { AlertJournal } from '../../domain/alertJournal';
import { MINUTE_MS, type Timestamp } from '../../domain/time';
import type { IncidentStore } from '../IncidentStore';

/** Android holds an app's texts behind a dialog after about 30 parts a minute, failed ones included. */
const MAX_PART_COUNT = 28;
const MAX_SUPPLEMENT_PART_COUNT = 10;

/** Slightly over a minute, because Android stamps a submission later than the app does. */
const SMS_LIMIT_WINDOW_MS = MINUTE_MS + 100;

type Submission = AlertJournal['nativeSubmissions'][number];

/** The time from which `submissions` use at most `allowedPartCount` parts; null if never. */
function findAvailableTime(
  submissions: readonly Submission[],
  allowedPartCount: number,
): Timestamp | null {
  if (allowedPartCount < 0) return null;
  let usedPartCount = 0;
  for (const { at, partCount } of [...submissions].reverse()) {
    usedPartCount += partCount;
    if (usedPartCount > allowedPartCount) return at + SMS_LIMIT_WINDOW_MS;
  }
  return 0;
}

/** Counts submissions in the journal, because Android's count outlives the app's process. */
export class SmsRateLimiter {
  constructor(private readonly incidents: IncidentStore) {}

  /** The earliest time at which the text fits with `reservedPartCount` parts left over. */
  getAvailableAt(
    { partCount, isSupplement }: Omit<Submission, 'at'>,
    reservedPartCount: number,
    now: Timestamp,
  ): Timestamp | null {
    const submissions = this.listRecentSubmissions(now);
    const availableAt = findAvailableTime(
      submissions,
      MAX_PART_COUNT - partCount - reservedPartCount,
    );
    if (!isSupplement || availableAt === null) return availableAt;

    const supplements = submissions.filter((submission) => submission.isSupplement);
    const supplementAt = findAvailableTime(supplements, MAX_SUPPLEMENT_PART_COUNT - partCount);
    return supplementAt === null ? null : Math.max(availableAt, supplementAt);
  }

  recordSubmission(submission: Submission): void {
    this.incidents.updateJournal({
      nativeSubmissions: [...this.listRecentSubmissions(submission.at), submission],
    });
  }

  /** A submission after `now` predates a backward change of the clock. */
  private listRecentSubmissions(now: Timestamp): Submission[] {
    return this.incidents
      .getJournal()
      .nativeSubmissions.filter(({ at }) => at <= now && now - at < SMS_LIMIT_WINDOW_MS);
  }
}
