import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const VENV_DIRECTORY = 'server/.venv';

export type Environment = Record<string, string | undefined>;

/** Paths are relative to `REPOSITORY_ROOT`. `env` is added to the inherited environment. */
export interface Command {
  name: string;
  file: string;
  args: string[];
  env?: Environment;
}

export interface ServerOptions {
  host: string;
  port: number;
  smtpPort: number;
  corsOrigins: string[];
  /** Server settings that replace the development defaults. */
  overrides?: Environment;
}

/** Without these, Expo's CLI contacts Expo's servers and downloads DevTools. */
const EXPO_OFFLINE_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function createServerEnv(options: ServerOptions): Environment {
  return {
    // Empty values select the server's defaults: its own SQLite file and its in-process worker.
    DATABASE_URL: '',
    REDIS_URL: '',
    SMTP_HOST: options.host,
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'alerts@mileflare.test',
    MAIL_TO_TEMPLATE: '{digits}@sms.mileflare.test',
    CORS_ORIGINS: options.corsOrigins.join(','),
    // Every reset of the preview and every test registers a new token from the same address.
    MAX_INSTALLATIONS_PER_ADDRESS: '100000',
    ...options.overrides,
    HOST: options.host,
    PORT: String(options.port),
    SMTP_PORT: String(options.smtpPort),
  };
}

export function createMigrateCommand(options: ServerOptions): Command {
  return {
    name: 'migrate',
    file: `${VENV_DIRECTORY}/bin/flask`,
    args: ['--app', 'server/mileflare_server/app.py', 'db', 'upgrade'],
    env: createServerEnv(options),
  };
}

export function createServerCommand(options: ServerOptions): Command {
  return {
    name: 'server',
    file: `${VENV_DIRECTORY}/bin/gunicorn`,
    args: ['-c', 'server/gunicorn.conf.py'],
    env: createServerEnv(options),
  };
}

export function createSinkCommand(host: string, smtpPort: number, httpPort: number): Command {
  return {
    name: 'sink',
    file: `${VENV_DIRECTORY}/bin/python`,
    args: [
      'dev/smtp_sink.py',
      `--host=${host}`,
      `--smtp-port=${smtpPort}`,
      `--http-port=${httpPort}`,
    ],
  };
}

export function createExpoCommand(name: string, args: string[], env: Command['env'] = {}): Command {
  return {
    name,
    file: 'node_modules/.bin/expo',
    args,
    // Metro cannot serve a lazy chunk from outside the project directory.
    env: { ...EXPO_OFFLINE_ENV, EXPO_NO_METRO_LAZY: '1', ...env },
  };
}
