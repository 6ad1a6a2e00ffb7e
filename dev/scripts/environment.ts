import { isIPv4 } from 'node:net';

import { DEV_PORTS } from '../ports';
import type { Environment } from './commands';
import { StartupError } from './runScript';

export const LOOPBACK_HOST = '127.0.0.1';

const MAX_PORT = 65_535;

export function readDevHost(env: Environment): string {
  const host = env.DEV_HOST || LOOPBACK_HOST;
  if (!isIPv4(host) || host === '0.0.0.0') {
    throw new StartupError(`DEV_HOST must be an IPv4 address of this machine, got "${host}"`);
  }
  return host;
}

export function readPort(env: Environment, name: string, defaultPort: number): number {
  const port = Number(env[name] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new StartupError(`${name} must be an integer from 1 to ${MAX_PORT}, got "${env[name]}"`);
  }
  return port;
}

export function getPreviewOrigins(host: string): string[] {
  const hostnames = new Set(['localhost', LOOPBACK_HOST, host]);
  return [...hostnames].map((hostname) => `http://${hostname}:${DEV_PORTS.preview}`);
}
