import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { loadConfig, runBuild } from 'metro';

import { renderPage } from './page';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/preview');

async function buildPreview() {
  const config = await loadConfig({ config: path.join(__dirname, 'metro.config.js') });
  const { code } = await runBuild(
    { ...config, reporter: { update: () => {} } },
    { entry: 'dev/preview/index.tsx', platform: 'web', dev: false, minify: false },
  );

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, 'index.js'), code);
  await writeFile(path.join(OUTPUT_DIRECTORY, 'index.html'), renderPage('index.js'));
  console.log(`Preview written to ${OUTPUT_DIRECTORY}`);
}

buildPreview().catch(error => {
  console.error(error.message);
  process.exit(1);
});
