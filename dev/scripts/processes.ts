import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Keeps the tools from calling outside hosts. */
const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NO_UPDATE_NOTIFIER: '1',
};

export function startProcess(
  command: string,
  commandArguments: string[],
  options: Omit<SpawnOptions, 'env'> & { env?: Record<string, string> } = {},
): ChildProcess {
  const env = { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.env };
  return spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env,
  });
}

export async function waitForExit(child: ChildProcess): Promise<number> {
  if (child.exitCode === null && child.signalCode === null) await once(child, 'exit');
  return child.exitCode ?? 1;
}

/** Rejects when `child` exits, or cannot start, before `readiness` resolves. */
export async function waitUntilReady(
  child: ChildProcess,
  readiness: Promise<unknown>,
  failureHint: string,
): Promise<void> {
  const isReady = await Promise.race([
    readiness.then(() => true),
    waitForExit(child).then(
      () => false,
      () => false,
    ),
  ]);
  if (!isReady) throw new Error(`${child.spawnfile} did not start. ${failureHint}`);
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.pid === undefined) return;
  child.kill('SIGINT');
  await waitForExit(child);
}

/** Runs a script's `main`. When it ends or is interrupted, stops the processes passed to `onSpawn` and exits. */
export function runWithChildren(
  main: (onSpawn: (child: ChildProcess) => void) => Promise<number>,
): void {
  const children: ChildProcess[] = [];
  let shutdown: Promise<void> | undefined;

  function stopAndExit(exitCode: number): void {
    shutdown ??= Promise.all(children.map(stopProcess)).then(() => process.exit(exitCode));
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAndExit(130));
  main((child) => children.push(child)).then(stopAndExit, (error) => {
    console.error(error);
    stopAndExit(1);
  });
}
