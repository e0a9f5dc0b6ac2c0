// Builds the JavaScript of a release for both platforms, which needs no native SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const APP_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const ROOT_DIRECTORY = resolve(APP_DIRECTORY, '../..');
const NODE_MODULES = join(ROOT_DIRECTORY, 'node_modules');
const FORBIDDEN_SOURCE = /^(dev|evals|test)[\\/]|^(apps|packages).*\.test\.ts$/;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
  linux: process.arch === 'x64' ? 'linux64-bin/hermesc' : undefined,
};

function runMetro(platform: string, bundlePath: string): void {
  const options = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'assets-dest': `${bundlePath}.assets`,
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(
    process.execPath,
    [join(NODE_MODULES, 'react-native/cli.js'), 'bundle', '--reset-cache', ...flags],
    {
      cwd: APP_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
      // These bundles are only checked: Gradle and Xcode build the ones that ship.
      env: { HOMNAY_API_URL: 'https://homnay.invalid', ...process.env },
    }
  );
}

function assertProductionSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const forbiddenSources = sources
    .map(source => relative(ROOT_DIRECTORY, resolve(APP_DIRECTORY, source)))
    .filter(source => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The bundle contains development modules: ${forbiddenSources.join(', ')}`);
  }
}

/** Returns the path of the bytecode, or null where no build of hermesc exists (Linux on Arm). */
function compileBytecode(bundlePath: string): string | null {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) return null;
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    join(NODE_MODULES, 'hermes-compiler/hermesc', hermescPath),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' }
  );
  return bytecodePath;
}

mkdirSync(join(APP_DIRECTORY, 'dist'), { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = join(APP_DIRECTORY, 'dist', `${platform}.bundle`);
  runMetro(platform, bundlePath);
  assertProductionSources(`${bundlePath}.map`);
  const bytecodePath = compileBytecode(bundlePath);
  if (!bytecodePath) {
    console.warn(`Not compiled: hermesc has no ${process.platform}-${process.arch} build.`);
  }
  const outputPath = bytecodePath ?? bundlePath;
  console.log(
    `${relative(ROOT_DIRECTORY, outputPath)}: ${(statSync(outputPath).size / 1e6).toFixed(1)} MB`
  );
}
