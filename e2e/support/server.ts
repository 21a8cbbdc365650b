import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';
import getPort from 'get-port';

import {
  BEAT_ARGUMENTS,
  findPython,
  getApiArguments,
  SERVER_DIRECTORY,
  WORKER_ARGUMENTS,
} from '../../dev/serverCommands';

export type RunningServer = { url: string; stop: () => Promise<void> };

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///danji');
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts the API, a worker and beat on a new database, Redis key prefix and port. */
export async function startServer({ hasDemoShops = false } = {}): Promise<RunningServer> {
  const name = `danji_e2e_${randomBytes(6).toString('hex')}`;
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), name));
  const python = findPython();
  const options = {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit' as const,
    env: {
      ...process.env,
      DATABASE_URL: buildDatabaseUrl(name),
      GUNICORN_CMD_ARGS: '--log-level=warning',
      MEDIA_STORAGE_URL: mediaDirectory,
      PUBLIC_URL: url,
      // Celery warns at every start when the tests run as root, as they do in a CI container.
      PYTHONWARNINGS: "ignore:You're running the worker with superuser privileges",
      RATELIMIT_ENABLED: 'false',
      REDIS_KEY_PREFIX: name,
    },
  };

  const seedArguments = hasDemoShops ? ['--seed'] : [];
  execFileSync(python, ['-m', 'dev.environment', 'create', ...seedArguments], options);
  const processes = [getApiArguments(port), WORKER_ARGUMENTS, BEAT_ARGUMENTS].map(args =>
    spawn(python, args, { ...options, detached: true }),
  );
  const exits = processes.map(child => once(child, 'exit'));

  async function stop(): Promise<void> {
    // A negative id addresses the process group, which includes gunicorn's worker.
    processes
      .filter(child => child.exitCode === null)
      .forEach(child => process.kill(-child.pid!, 'SIGKILL'));
    await Promise.all(exits);
    execFileSync(python, ['-m', 'dev.environment', 'drop'], options);
    rmSync(mediaDirectory, { recursive: true });
  }

  try {
    await expect.poll(() => isHealthy(url), { timeout: 90_000, intervals: [200] }).toBe(true);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, stop };
}
