// Usage: writeTestSeal.ts <rfc> <output_directory>
// Writes a .cer and .key pair that the fake certification server accepts.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { rfcSchema } from '@marchante/domain';

import { createTestSeal } from './testSeal';

const [rfcText, outputDirectory] = process.argv.slice(2);
const rfc = rfcSchema.safeParse(rfcText).data;
if (!rfc || !outputDirectory) {
  console.error(
    'Usage: npm run seal:create -- <rfc> <output_directory>\nrfc has 12 or 13 characters.',
  );
  process.exit(2);
}

const { certificate, key, password } = createTestSeal(rfc);
const basePath = path.resolve(outputDirectory, rfc);
mkdirSync(outputDirectory, { recursive: true });
writeFileSync(`${basePath}.cer`, certificate);
writeFileSync(`${basePath}.key`, key);
console.log(`Wrote ${basePath}.cer and ${basePath}.key. The password is ${password}`);
