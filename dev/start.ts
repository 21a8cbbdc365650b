import { spawnSync } from 'node:child_process';

import concurrently from 'concurrently';

import {
  BEAT_ARGUMENTS,
  findPython,
  getApiArguments,
  SERVER_DIRECTORY,
  WORKER_ARGUMENTS,
} from './serverCommands';

const BANNER = `
  App preview   http://localhost:8082
  Order pages   http://localhost:8000/s/dalkom and http://localhost:8000/s/butter-moon
  Controls      http://localhost:8000/dev
  Metro         http://localhost:8081 (for npm run android and npm run ios)
  Test logins   dev/README.md
  Ctrl-C stops everything.
`;

const python = findPython();

function runOrExit(command: string, args: string[], cwd?: string): void {
  const { status } = spawnSync(command, args, { cwd, stdio: 'inherit' });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

function buildServerCommand(name: string, args: string[]) {
  return { name, command: [`"${python}"`, ...args].join(' '), cwd: SERVER_DIRECTORY };
}

runOrExit(python, ['-m', 'dev.environment', 'create', '--seed'], SERVER_DIRECTORY);
runOrExit('npm', ['run', '--silent', 'build:web', '--', '--logLevel=warn']);
console.log(BANNER);

concurrently(
  [
    buildServerCommand('api', [...getApiArguments(8000), '--reload']),
    buildServerCommand('worker', WORKER_ARGUMENTS),
    buildServerCommand('beat', BEAT_ARGUMENTS),
    { name: 'page', command: 'vite build web --watch --no-emptyOutDir --logLevel=warn' },
    { name: 'metro', command: 'react-native start --no-interactive' },
    { name: 'preview', command: 'metro serve --config dev/preview/metro.config.js --port 8082' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
).result.catch(() => process.exit(1));
