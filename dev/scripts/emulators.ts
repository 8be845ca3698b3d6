import type { ChildProcess } from 'node:child_process';
import { createWriteStream, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ID, type Ports } from '../ports';
import { ROOT_DIRECTORY, startProcess, waitForExit, waitUntilReady } from './processes';
import { restoreSessions } from './restoreSessions';
import { startProviders } from '../providers/startProviders';

const DEVELOPMENT_CREDENTIALS_KEY = Buffer.alloc(32, 'development').toString('base64');

function writeEmulatorConfig(host: string, ports: Ports): string {
  const names = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  const emulators = {
    ...Object.fromEntries(names.map((name) => [name, { host, port: ports[name] }])),
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
    ui: { enabled: false },
    // The rules tests use a project of their own.
    singleProjectMode: false,
  };
  const config = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'firebase.json'), 'utf8'));
  const configPath = path.join(ROOT_DIRECTORY, `firebase.local-${ports.hub}.json`);
  writeFileSync(configPath, JSON.stringify({ ...config, emulators }));
  return configPath;
}

interface EmulatorOptions {
  host: string;
  ports: Ports;
  logFile: string;
  /** Data is imported from here, and exported here on exit. */
  dataDirectory?: string;
  /** Receives the process at once, so that the caller can stop it even when start-up fails. */
  onSpawn(child: ChildProcess): void;
}

/** Builds the functions and starts the fake providers and the Firebase emulators. */
export async function startEmulators({
  host,
  ports,
  logFile,
  dataDirectory,
  onSpawn,
}: EmulatorOptions): Promise<void> {
  if ((await waitForExit(startProcess('node', ['functions/build.mjs']))) !== 0)
    throw new Error('The functions did not build');

  const { environment, secrets } = startProviders(host, ports);
  const secretLines = Object.entries({
    ...secrets,
    CREDENTIALS_KEY: DEVELOPMENT_CREDENTIALS_KEY,
  }).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(path.join(ROOT_DIRECTORY, 'functions/.secret.local'), secretLines.join(''));

  // The CLI finds its hub through a file in the temporary directory, which each set of ports needs to itself.
  const temporaryDirectory = path.join(ROOT_DIRECTORY, '.cache', String(ports.hub));
  mkdirSync(temporaryDirectory, { recursive: true });
  if (dataDirectory) mkdirSync(dataDirectory, { recursive: true });

  const commandArguments = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--config',
    writeEmulatorConfig(host, ports),
  ];
  const child = startProcess(
    'firebase',
    dataDirectory
      ? [...commandArguments, '--import', dataDirectory, '--export-on-exit']
      : commandArguments,
    {
      // In its own process group, it receives one interrupt from us instead of a second that would skip the export.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...environment,
        TMPDIR: temporaryDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        // Lists the functions through a file. The default is a server that listens on every interface.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      },
    },
  );
  onSpawn(child);

  const log = createWriteStream(path.join(ROOT_DIRECTORY, logFile));
  child.stdout?.pipe(log);
  child.stderr?.pipe(log);
  const readiness = new Promise<void>((resolve) =>
    child.stdout?.on('data', (chunk) => String(chunk).includes('All emulators ready') && resolve()),
  );
  await waitUntilReady(
    child,
    readiness,
    `It needs the Firebase CLI, Java and free ports. See ${logFile}.`,
  );
  if (dataDirectory) await restoreSessions(dataDirectory, ports);
}
