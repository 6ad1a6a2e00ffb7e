/** A failure that the developer can fix. It is printed as one line, with no stack trace. */
export class StartupError extends Error {}

export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exitCode = 1;
  });
}
