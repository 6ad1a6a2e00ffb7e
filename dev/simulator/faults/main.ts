import cluster from 'node:cluster';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { z } from 'zod';

import { SECOND_MS } from '../../../mobile/src/domain/time';
import { describeError, parseOptions, runMain } from '../../commandLine';
import { checkSeed } from './checkSchedule';

const optionsSchema = z.object({
  seconds: z.coerce.number().min(0).default(60),
  count: z.coerce.number().int().min(1).default(Infinity),
  cores: z.coerce.number().int().min(1).default(availableParallelism()),
  seed: z.coerce.number().int().min(0).default(1),
});

type Options = z.output<typeof optionsSchema>;

interface SeedResult {
  /** One line of output; null when the schedule passed. */
  failureLine: string | null;
}

async function runSeed(seed: number): Promise<SeedResult> {
  try {
    const failure = await checkSeed(seed);
    if (failure === null) return { failureLine: null };
    const description = `Seed ${seed}, ${failure.violation.type}: ${failure.violation.message}`;
    return { failureLine: JSON.stringify({ description, ...failure.schedule }) };
  } catch (error) {
    return { failureLine: `Seed ${seed} threw: ${describeError(error)}` };
  }
}

/** Hands consecutive seeds to one worker process per core, until `seconds` or `count` is reached. */
async function distributeSeeds({ seconds, count, cores, seed: firstSeed }: Options): Promise<void> {
  const endsAtMs = performance.now() + seconds * SECOND_MS;
  let nextSeed = firstSeed;
  let failureCount = 0;

  const runWorker = async (): Promise<void> => {
    const worker = cluster.fork();
    let seed: number | null = null;
    worker.on('message', ({ failureLine }: SeedResult) => {
      if (failureLine !== null) {
        failureCount += 1;
        console.log(failureLine);
      }
      const isFinished = nextSeed - firstSeed >= count || performance.now() >= endsAtMs;
      if (isFinished) {
        worker.disconnect();
        return;
      }
      seed = nextSeed;
      nextSeed += 1;
      worker.send(seed);
    });
    const [exitCode] = await once(worker, 'exit');
    if (exitCode !== 0) throw new Error(`worker exited with code ${exitCode} at seed ${seed}`);
  };
  await Promise.all(Array.from({ length: cores }, runWorker));

  if (nextSeed === firstSeed) throw new Error(`no schedule started within ${seconds} seconds`);
  const seedRange = `seeds ${firstSeed} to ${nextSeed - 1}`;
  console.log(`${nextSeed - firstSeed} schedules (${seedRange}), ${failureCount} failed`);
  if (failureCount > 0) process.exitCode = 1;
}

if (cluster.isPrimary) {
  runMain(async () => distributeSeeds(parseOptions(optionsSchema)));
} else {
  const requestSeed = (previousResult: SeedResult): void => void process.send?.(previousResult);
  process.on('message', (seed: number) => void runSeed(seed).then(requestSeed));
  requestSeed({ failureLine: null });
}
