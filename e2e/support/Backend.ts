import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { SinkClient } from '../../dev/preview/inbox/SinkClient';
import {
  createMigrateCommand,
  createServerCommand,
  createSinkCommand,
  REPOSITORY_ROOT,
  type Command,
} from '../../dev/scripts/commands';
import { LOOPBACK_HOST } from '../../dev/scripts/environment';
import { assertServerInstalled } from '../../dev/scripts/preconditions';
import { runCommand } from '../../dev/scripts/processes';

const POLL_INTERVAL_MS = 100;

export interface BackendPorts {
  serverPort: number;
  smtpPort: number;
  sinkPort: number;
}

/** Holds the three ports at the same time, so that they differ. */
export async function findFreePorts(): Promise<BackendPorts> {
  const names = ['serverPort', 'smtpPort', 'sinkPort'] as const;
  const probes = names.map((name) => ({ name, server: createServer().listen(0, LOOPBACK_HOST) }));
  await Promise.all(probes.map(({ server }) => once(server, 'listening')));
  const ports = { serverPort: 0, smtpPort: 0, sinkPort: 0 };
  for (const { name, server } of probes) {
    ports[name] = (server.address() as AddressInfo).port;
    await once(server.close(), 'close');
  }
  return ports;
}

/** The real server on a temporary database, and the SMTP sink that it sends to. */
export class Backend {
  readonly ports: BackendPorts;
  readonly serverUrl: string;
  readonly sink: SinkClient;
  private readonly dataDirectory = mkdtempSync(path.join(tmpdir(), 'mileflare-server-'));
  private readonly processes = new Map<string, ChildProcess>();
  private output = '';

  constructor(ports: BackendPorts) {
    this.ports = ports;
    this.serverUrl = `http://${LOOPBACK_HOST}:${ports.serverPort}`;
    this.sink = new SinkClient(`http://${LOOPBACK_HOST}:${ports.sinkPort}`);
  }

  async start(previewOrigin: string): Promise<void> {
    const { serverPort, smtpPort } = this.ports;
    const options = {
      host: LOOPBACK_HOST,
      port: serverPort,
      smtpPort,
      corsOrigins: [previewOrigin],
      overrides: { DATABASE_URL: `sqlite:///${this.dataDirectory}/server.sqlite3` },
    };
    assertServerInstalled();
    await this.startSink();
    await runCommand(createMigrateCommand(options));
    await this.startService(createServerCommand(options), `${this.serverUrl}/health`);
  }

  async stop(): Promise<void> {
    await this.stopService('server');
    await this.stopService('sink');
    rmSync(this.dataDirectory, { recursive: true });
  }

  /** Does nothing while the sink is running. */
  async startSink(): Promise<void> {
    if (this.processes.has('sink')) return;
    const command = createSinkCommand(LOOPBACK_HOST, this.ports.smtpPort, this.ports.sinkPort);
    await this.startService(command, this.sink.messagesUrl);
  }

  async stopService(name: 'server' | 'sink'): Promise<void> {
    const child = this.processes.get(name);
    if (child?.kill('SIGINT')) await once(child, 'close');
  }

  async getSentTexts(number: string): Promise<string[]> {
    const messages = await this.sink.listMessages();
    return messages.filter(({ to }) => to === number).map(({ text }) => text);
  }

  /** Returns what both processes have printed since the last call. */
  drainOutput(): string {
    const { output } = this;
    this.output = '';
    return output;
  }

  private async startService({ name, file, args, env }: Command, readyUrl: string): Promise<void> {
    const child = spawn(file, args, { cwd: REPOSITORY_ROOT, env: { ...process.env, ...env } });
    this.processes.set(name, child);
    child.once('close', () => this.processes.delete(name));
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => (this.output += chunk));
    }
    while (!(await isResponding(readyUrl))) {
      if (!this.processes.has(name)) throw new Error(`${name} exited at startup:\n${this.output}`);
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}
