// Usage: runWithServers.ts [--preview] <command> [arguments]
// Runs a test command against fresh emulators and, with --preview, the browser preview.
import type { ChildProcess } from 'node:child_process';
import { openSync } from 'node:fs';
import path from 'node:path';

import waitOn from 'wait-on';

import { getTestPorts } from '../ports';
import { startEmulators } from './emulators';
import {
  ROOT_DIRECTORY,
  startProcess,
  stopProcess,
  waitForExit,
  waitUntilReady,
} from './processes';

const ports = getTestPorts();
const children: ChildProcess[] = [];

async function startPreview(): Promise<void> {
  const log = openSync(path.join(ROOT_DIRECTORY, 'test-preview.log'), 'w');
  const metro = startProcess(
    'expo',
    ['start', 'dev', '--port', String(ports.metro), '--localhost', '--no-dev'],
    {
      stdio: ['ignore', log, log],
      env: { CI: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  );
  children.push(metro);
  const previewUrl = `http://localhost:${ports.metro}`;
  await waitUntilReady(
    metro,
    waitOn({ resources: [`tcp:localhost:${ports.metro}`], timeout: 180_000 }),
    'See test-preview.log.',
  );

  // Building the bundle here keeps its time out of the first test's timeout.
  const bundlePath = /<script src="([^"]+)"/.exec(await (await fetch(previewUrl)).text())?.[1];
  const bundle = await fetch(`${previewUrl}${bundlePath?.replaceAll('&amp;', '&')}`);
  const bundleText = await bundle.text();
  if (!bundle.ok) throw new Error(`The preview did not build: ${bundleText.slice(0, 2000)}`);
}

async function runCommand(): Promise<number> {
  const needsPreview = process.argv[2] === '--preview';
  const [command = '', ...commandArguments] = process.argv.slice(needsPreview ? 3 : 2);
  await Promise.all([
    startEmulators({
      host: '127.0.0.1',
      ports,
      logFile: 'test-emulators.log',
      onSpawn: (child) => children.push(child),
    }),
    needsPreview && startPreview(),
  ]);
  const child = startProcess(command, commandArguments);
  children.push(child);
  return waitForExit(child);
}

async function stopAndExit(exitCode: number): Promise<void> {
  await Promise.all(children.splice(0).map(stopProcess));
  process.exit(exitCode);
}

process.once('SIGINT', () => void stopAndExit(130));
process.once('SIGTERM', () => void stopAndExit(143));
runCommand().then(stopAndExit, (error) => {
  console.error(error);
  return stopAndExit(1);
});
