import { parseArgs } from 'node:util';
import { z } from 'zod';

/** Describes a validation error as `events[2].hex: reason`. */
export function describeError(error: unknown): string {
  if (!(error instanceof z.ZodError)) return error instanceof Error ? error.message : String(error);
  return error.issues
    .map(({ path, message }) => [z.core.toDotPath(path), message].filter(Boolean).join(': '))
    .join('; ');
}

export function reportFailure(error: unknown): void {
  console.error(describeError(error));
  process.exitCode = 1;
}

/** Parses one `--name value` option for each key of `schema`. */
export function parseOptions<Schema extends z.ZodObject>(schema: Schema): z.output<Schema> {
  const options = Object.keys(schema.shape).map((name) => [name, { type: 'string' }] as const);
  return schema.parse(parseArgs({ options: Object.fromEntries(options) }).values);
}

export function runMain(main: () => Promise<void>): void {
  main().catch(reportFailure);
}
