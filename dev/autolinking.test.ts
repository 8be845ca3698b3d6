import { execFileSync } from 'node:child_process';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

// The test starts four processes.
jest.setTimeout(60_000);

function runAutolinking(command, projectDirectory) {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync('npx', commandArguments, { cwd: projectDirectory }));
}

function listNativePackages(projectDirectory) {
  const { modules } = runAutolinking('resolve', projectDirectory);
  const { dependencies } = runAutolinking('react-native-config', projectDirectory);
  return [...modules.map((module) => module.packageName), ...Object.keys(dependencies)].sort();
}

test('the development build links the same native packages as a release', () => {
  expect(listNativePackages(__dirname)).toEqual(listNativePackages(ROOT_DIRECTORY));
});
