import { execSync } from 'node:child_process';

/** Builds the order page and the preview, unless SKIP_BUILD keeps the previous builds. */
export default function buildClients(): void {
  if (!process.env.SKIP_BUILD) {
    execSync('npm run --silent build:web && npm run --silent build:preview', { stdio: 'inherit' });
  }
}
