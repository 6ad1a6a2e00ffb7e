import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { PlatformName } from '../../mobile/src/domain/phoneStatus';
import { REPOSITORY_ROOT } from '../scripts/commands';
import { APP_DIRECTORY, runExpo, WORK_DIRECTORY } from './expoCli';

const MAX_BUNDLE_MB = 7;
const DEVELOPMENT_SOURCE = /(^|\/)(dev|test|e2e)\/|\.test\.tsx?$/;
/** The Hermes compiler has no binary for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function readJson<Content>(file: string): Content {
  return JSON.parse(readFileSync(file, 'utf8')) as Content;
}

/** Returns the path of the bundle. Its source map is beside it. */
function exportBundle(projectDirectory: string, platform: PlatformName, flags: string[]): string {
  const outputDirectory = path.join(
    WORK_DIRECTORY,
    `${path.basename(projectDirectory)}-${platform}`,
  );
  runExpo(projectDirectory, [
    'export',
    '-p',
    platform,
    '--output-dir',
    outputDirectory,
    ...flags,
    '--source-maps',
  ]);
  const { fileMetadata } = readJson<{ fileMetadata: Record<PlatformName, { bundle: string }> }>(
    path.join(outputDirectory, 'metadata.json'),
  );
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

function listDevelopmentSources(bundleFile: string): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${bundleFile}.map`);
  return sources.filter(
    (source) => !source.includes('node_modules/') && DEVELOPMENT_SOURCE.test(source),
  );
}

export function checkAppBundle(platform: PlatformName): void {
  const bundleFile = exportBundle(
    APP_DIRECTORY,
    platform,
    HAS_HERMES_COMPILER ? [] : ['--no-bytecode'],
  );
  const sizeMb = statSync(bundleFile).size / 1e6;
  const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript (no Hermes compiler here)';
  console.log(
    `${platform} bundle: ${sizeMb.toFixed(2)} MB of ${format}, limit ${MAX_BUNDLE_MB} MB`,
  );

  assert.deepEqual(listDevelopmentSources(bundleFile), []);
  assert.ok(sizeMb <= MAX_BUNDLE_MB, `${platform} bundle must be at most ${MAX_BUNDLE_MB} MB`);
}

/** Also shows that `listDevelopmentSources` finds development code when a bundle has some. */
export function checkDevPhoneBundle(): void {
  const projectDirectory = path.join(REPOSITORY_ROOT, 'dev/phone');
  const bundleFile = exportBundle(projectDirectory, 'android', ['--no-bytecode', '--no-minify']);
  const sources = listDevelopmentSources(bundleFile).join('\n');

  // Paths in this map are relative to dev/phone, so only its imports from test/ are recognizable.
  assert.match(sources, /mobile\/test\/fakes\//);
  console.log('dev/phone bundles');
}
