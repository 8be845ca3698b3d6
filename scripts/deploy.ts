// Usage: npm run deploy -- --project <id> [--from <function>] [--force]
// The Firebase CLI starts 40 functions at once, which exceeds a new project's CPU quota. This deploys them in batches.
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { splitIntoChunks } from '@marchante/domain';

import * as functions from '../functions/src';

/** Each starts an instance of 1 vCPU while it deploys, and a new project can have as few as 20 vCPUs. */
const BATCH_SIZE = 8;

const { project, from, force } = parseArgs({
  options: { project: { type: 'string' }, from: { type: 'string' }, force: { type: 'boolean' } },
}).values;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function deployTargets(projectId: string, targets: string[]): boolean {
  const options = ['--project', projectId, '--only', targets.join(',')];
  const { status, error } = spawnSync(
    'firebase',
    ['deploy', ...options, ...(force ? ['--force'] : [])],
    {
      stdio: 'inherit',
    },
  );
  if (error) exitWithError(`The Firebase CLI did not start: ${error.message}`);
  return status === 0;
}

const names = Object.keys(functions).sort();
if (!project) exitWithError('--project is required.');
if (from && !names.includes(from)) exitWithError(`--from names no function: ${from}`);

if (!deployTargets(project, ['firestore'])) exitWithError('The rules and indexes did not deploy.');
for (const batch of splitIntoChunks(names.slice(from ? names.indexOf(from) : 0), BATCH_SIZE)) {
  const targets = batch.map((name) => `functions:${name}`);
  if (!deployTargets(project, targets))
    exitWithError(`A batch did not deploy. To continue, run again with --from ${batch[0]}`);
}
