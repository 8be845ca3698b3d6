import type { ChildProcess } from 'node:child_process';
import { openSync } from 'node:fs';
import path from 'node:path';

import waitOn from 'wait-on';

import { startProcess, waitUntilReady } from './processes';

interface PreviewOptions {
  /** The root of a checkout with its packages installed. */
  directory: string;
  port: number;
  onSpawn(child: ChildProcess): void;
}

/** Serves the production build of a checkout's browser preview on loopback. */
export async function startPreview({ directory, port, onSpawn }: PreviewOptions): Promise<void> {
  const logPath = path.join(directory, 'test-preview.log');
  const log = openSync(logPath, 'w');
  const metro = startProcess(
    path.join(directory, 'node_modules/.bin/expo'),
    ['start', 'dev', '--port', String(port), '--localhost', '--no-dev'],
    {
      cwd: directory,
      stdio: ['ignore', log, log],
      env: { CI: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  );
  onSpawn(metro);
  const previewUrl = `http://localhost:${port}`;
  await waitUntilReady(
    metro,
    // Expo opens and closes the port to check that it is free, so an open port alone proves nothing.
    waitOn({ resources: [`http-get://localhost:${port}/status`], timeout: 180_000 }),
    `See ${logPath}.`,
  );

  // Building the bundle here keeps its time out of the first test's timeout.
  const bundlePath = /<script src="([^"]+)"/.exec(await (await fetch(previewUrl)).text())?.[1];
  const bundle = await fetch(`${previewUrl}${bundlePath?.replaceAll('&amp;', '&')}`);
  const bundleText = await bundle.text();
  if (!bundle.ok) throw new Error(`The preview did not build: ${bundleText.slice(0, 2000)}`);
}
