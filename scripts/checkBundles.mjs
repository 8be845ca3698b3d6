// Exports the Android and iOS bundles, and fails when one contains development or test code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|bench)\/|@marchante\/dev\//;

// The Hermes compiler ships for x64 only on Linux.
const bytecodeOptions =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
execFileSync(
  'expo',
  [
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...bytecodeOptions,
  ],
  {
    stdio: 'inherit',
  },
);

for (const platform of ['android', 'ios']) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    )
    .map((source) => source.replace(process.cwd(), ''));

  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source)))
    throw new Error(`The ${platform} source map does not list src/App.tsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or the tests`);
}
