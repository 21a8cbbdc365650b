import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

/** Returns the interpreter of the environment that `poetry -C server install` created. */
export function findPython(): string {
  return execFileSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  }).trim();
}

/** Returns Python's arguments for the API with the fake adapters. It listens on loopback only. */
export function getApiArguments(port: number): string[] {
  return [
    '-m',
    'gunicorn',
    '--worker-class=gevent',
    '--graceful-timeout=1',
    '--keep-alive=75',
    '--no-control-socket',
    `--bind=127.0.0.1:${port}`,
    'dev.wsgi:app',
  ];
}

const CELERY_ARGUMENTS = ['-m', 'celery', '--app=dev.worker:celery', '--quiet'];

export const WORKER_ARGUMENTS = [
  ...CELERY_ARGUMENTS,
  'worker',
  '--pool=threads',
  '--concurrency=4',
  '--without-mingle',
  '--without-gossip',
];

// The base scheduler keeps its state in memory and so leaves no file behind.
export const BEAT_ARGUMENTS = [...CELERY_ARGUMENTS, 'beat', '--scheduler=celery.beat:Scheduler'];
