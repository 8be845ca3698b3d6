import { build } from 'esbuild';

// The bundle includes every library except the two that the Functions runtime loads itself.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/index.ts'],
  outfile: 'lib/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: ['firebase-admin', 'firebase-functions'],
});
