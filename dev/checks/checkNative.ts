import { cpSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { runScript } from '../scripts/runScript';
import { checkAndroidProject } from './checkAndroidProject';
import { checkAutolinking } from './checkAutolinking';
import { checkAppBundle, checkDevPhoneBundle } from './checkBundles';
import { checkIosProject } from './checkIosProject';
import { APP_DIRECTORY, runExpo, WORK_DIRECTORY } from './expoCli';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src'];

/** Prebuilds a copy, so that a developer's own mobile/android and mobile/ios stay untouched. */
function generateNativeProjects(): string {
  const projectDirectory = path.join(WORK_DIRECTORY, 'prebuild');
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  runExpo(projectDirectory, ['prebuild', '--no-install']);
  return projectDirectory;
}

function removeWorkDirectory(): void {
  rmSync(WORK_DIRECTORY, { recursive: true, force: true });
}

async function checkNative(): Promise<void> {
  removeWorkDirectory();
  mkdirSync(WORK_DIRECTORY, { recursive: true });
  try {
    checkAutolinking();
    const projectDirectory = generateNativeProjects();
    await checkAndroidProject(projectDirectory);
    checkIosProject(projectDirectory);
    if (process.argv.includes('--skip-bundles')) return;
    checkAppBundle('android');
    checkAppBundle('ios');
    checkDevPhoneBundle();
  } finally {
    removeWorkDirectory();
  }
}

runScript(checkNative);
