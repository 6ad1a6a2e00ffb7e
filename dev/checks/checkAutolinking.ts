import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, runAutolinking } from './expoCli';

const MODULES_DIRECTORY = path.join(APP_DIRECTORY, 'modules');

export function checkAutolinking(): void {
  for (const platform of ['android', 'ios']) {
    // `verify` exits with 0 even when it finds duplicates.
    const { duplicates } = runAutolinking<{ duplicates: unknown[] }>(['verify', '-p', platform]);
    assert.deepEqual(duplicates, []);

    const { modules } = runAutolinking<{ modules: { packageName: string }[] }>([
      'resolve',
      '-p',
      platform,
    ]);
    const unlinkedModules = readdirSync(MODULES_DIRECTORY)
      .filter((name) => existsSync(path.join(MODULES_DIRECTORY, name, platform)))
      .filter((name) => !modules.some(({ packageName }) => packageName === name));
    assert.deepEqual(unlinkedModules, []);
  }
  console.log('Autolinking: every local module is linked, and no native package is duplicated');
}
