import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { createExpoCommand } from '../../dev/scripts/commands';
import { LOOPBACK_HOST } from '../../dev/scripts/environment';
import { runCommand } from '../../dev/scripts/processes';

/** Exports and serves the preview, unless `PREVIEW_URL` names one that is already running. */
export default async function servePreview(): Promise<void> {
  if (process.env.PREVIEW_URL) return;

  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'mileflare-preview-'));
  process.once('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));
  const exportOptions = ['--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  await runCommand(createExpoCommand('export', ['export', ...exportOptions, 'dev/preview']));

  const server = createServer(sirv(outputDirectory)).listen(0, LOOPBACK_HOST).unref();
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}
