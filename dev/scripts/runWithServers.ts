// Usage: runWithServers.ts [--preview] <command> [arguments]
// Runs a test command against fresh emulators and, with --preview, the browser preview.
import { getTestPorts } from '../ports';
import { startEmulators } from './emulators';
import { startPreview } from './preview';
import { ROOT_DIRECTORY, runWithChildren, startProcess, waitForExit } from './processes';

const ports = getTestPorts();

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
    needsPreview && startPreview({ directory: ROOT_DIRECTORY, port: ports.metro, onSpawn }),
  ]);
  const child = startProcess(command, commandArguments);
  onSpawn(child);
  return waitForExit(child);
});
