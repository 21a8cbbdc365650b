/** Checks everything about the Android and iOS apps that needs no platform SDK. */
import { execFile } from 'node:child_process';
import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT, 'build/native');
const PLATFORMS = ['android', 'ios'] as const;
const FORBIDDEN_DIRECTORIES = ['dev', 'e2e', 'web', 'src/testing', 'node_modules/react-native-web'];
const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

async function runCommand(file: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(file, args, { cwd: ROOT, maxBuffer: Infinity });
  return stdout;
}

function runReactNative(args: string[]): Promise<string> {
  return runCommand(process.execPath, [
    path.join(ROOT, 'node_modules/react-native/cli.js'),
    ...args,
  ]);
}

async function readJson<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(path.resolve(ROOT, filePath), 'utf8'));
}

/** A dependency with a codegen specification has native code, so both platforms must link it. */
async function checkAutolinking(): Promise<void> {
  const config: AutolinkingConfig = JSON.parse(await runReactNative(['config']));
  const { dependencies } = await readJson<{ dependencies: object }>('package.json');

  for (const name of Object.keys(dependencies).filter(candidate => candidate !== 'react-native')) {
    const { codegenConfig } = await readJson<{ codegenConfig?: object }>(
      `node_modules/${name}/package.json`,
    );
    const unlinkedPlatforms = PLATFORMS.filter(
      platform => !config.dependencies[name]?.platforms[platform],
    );
    if (codegenConfig && unlinkedPlatforms.length > 0) {
      throw new Error(`${name} is not autolinked on ${unlinkedPlatforms.join(' and ')}`);
    }
  }
  console.log(`autolinking: ${Object.keys(config.dependencies).length} libraries`);
}

async function checkCodegen(platform: Platform): Promise<void> {
  const outputPath = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  await runReactNative(['codegen', '--platform', platform, '--outputPath', outputPath]);
  console.log(`${platform}: codegen passed`);
}

async function checkBundle(platform: Platform): Promise<string> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  await runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const { sources } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const modulePaths = sources.map(source =>
    path.relative(ROOT, path.resolve(ROOT, source)).split(path.sep).join('/'),
  );
  if (!modulePaths.includes('App.tsx')) {
    throw new Error(`${bundlePath}.map does not list App.tsx, so its paths cannot be checked`);
  }
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_DIRECTORIES.some(directory => modulePath.startsWith(`${directory}/`)),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  }
  console.log(
    `${platform}: ${modulePaths.length} modules, none from ${FORBIDDEN_DIRECTORIES.join(', ')}`,
  );
  return bundlePath;
}

async function checkBytecode(platform: Platform, bundlePath: string): Promise<void> {
  const hermesc = HERMESC_BY_HOST[process.platform];
  if (!hermesc || (process.platform === 'linux' && process.arch !== 'x64')) {
    console.warn(
      `${platform}: bytecode NOT checked; no Hermes compiler for ${process.platform}-${process.arch}`,
    );
    return;
  }
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  await runCommand(path.join(ROOT, 'node_modules/hermes-compiler/hermesc', hermesc), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = await stat(bytecodePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}

async function checkNative(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await checkAutolinking();
  for (const platform of PLATFORMS) {
    await checkCodegen(platform);
    await checkBytecode(platform, await checkBundle(platform));
  }
}

checkNative().catch(error => {
  console.error(error.message);
  process.exit(1);
});
