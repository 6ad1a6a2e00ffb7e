import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { describeError, runMain } from '../commandLine';
import { runScenario } from './runScenario';
import { parseScenario, type Scenario } from './scenario';

async function readScenario(path: string): Promise<Scenario> {
  // npm runs a script in the repository's root, and puts the caller's directory in INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', path);
  try {
    // `TextDecoder` drops the byte order mark that some Windows editors write.
    const text = new TextDecoder().decode(await readFile(absolutePath));
    return parseScenario(JSON.parse(text));
  } catch (error) {
    throw new Error(`${path}: ${describeError(error)}`);
  }
}

runMain(async () => {
  const paths = process.argv.slice(2);
  if (paths.length === 0) throw new Error('usage: npm run --silent simulate -- FILE...');
  for (const scenario of await Promise.all(paths.map(readScenario))) {
    console.log(JSON.stringify(await runScenario(scenario)));
  }
});
