import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import * as functions from '../functions/src';

// Each test starts a process that loads every function.
jest.setTimeout(60_000);

const FUNCTION_NAMES = Object.keys(functions).sort();

/** Runs the script with a `firebase` that prints its targets, and fails for those that contain `failingName`. */
function runDeploy(options, failingName = 'none') {
  const binDirectory = mkdtempSync(path.join(tmpdir(), 'deploy-'));
  const source = `#!/bin/sh\necho "$5"\ncase "$5" in *:${failingName}*) exit 1;; esac\n`;
  writeFileSync(path.join(binDirectory, 'firebase'), source, { mode: 0o755 });
  const { stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/deploy.ts', '--project', 'demo-deploy', ...options],
    { encoding: 'utf8', env: { ...process.env, PATH: binDirectory } },
  );
  rmSync(binDirectory, { recursive: true });
  const batches = stdout.trim().replaceAll('functions:', '').split('\n');
  return { batches: batches.map((line) => line.split(',')), stderr };
}

test('every function has an instance limit', () => {
  const limits = Object.values(functions).map(({ __endpoint }) => __endpoint.maxInstances);

  expect(new Set(limits)).toEqual(new Set([10]));
});

test('deploys the rules and indexes, and then every function in batches of 8', () => {
  const { batches } = runDeploy([]);

  expect(batches.flat()).toEqual(['firestore', ...FUNCTION_NAMES]);
  expect(Math.max(...batches.map((batch) => batch.length))).toBe(8);
});

test('stops at a failed batch, and says how to continue from it', () => {
  const { batches, stderr } = runDeploy(['--from', FUNCTION_NAMES[8]], FUNCTION_NAMES[9]);

  expect(batches).toEqual([['firestore'], FUNCTION_NAMES.slice(8, 16)]);
  expect(stderr).toContain(`--from ${FUNCTION_NAMES[8]}`);
});
