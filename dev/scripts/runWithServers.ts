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
  runWithChildren,
  startProcess,
  waitForExit,
  waitUntilReady,
} from './processes';

const ports = getTestPorts();

async function startPreview(onSpawn: (child: ChildProcess) => void): Promise<void> {
  const log = openSync(path.join(ROOT_DIRECTORY, 'test-preview.log'), 'w');
  const metro = startProcess(
    'expo',
    ['start', 'dev', '--port', String(ports.metro), '--localhost', '--no-dev'],
    {
      stdio: ['ignore', log, log],
      env: { CI: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  );
  onSpawn(metro);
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

runWithChildren(async (onSpawn) => {
  const needsPreview = process.argv[2] === '--preview';
  const [command = '', ...commandArguments] = process.argv.slice(needsPreview ? 3 : 2);
  await Promise.all([
    startEmulators({
      host: '127.0.0.1',
      ports,
      logFile: 'test-emulators.log',
      onSpawn,
    }),
    needsPreview && startPreview(onSpawn),
  ]);
  const child = startProcess(command, commandArguments);
  onSpawn(child);
  return waitForExit(child);
});
