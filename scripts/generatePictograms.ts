// Copies the SVG of each pictogram in PICTOGRAM_KEYWORDS, so that the app and the functions ship no others.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { PICTOGRAM_KEYWORDS } from '../packages/domain/src/catalog/pictograms/keywords';

const OUTPUT_PATH = 'packages/domain/src/catalog/pictograms/svgBodies.json';

// An import would make the type check read 9 MB of JSON.
const { icons }: { icons: Record<string, { body: string }> } = createRequire(__filename)(
  '@iconify-json/fluent-emoji-flat/icons.json',
);

const names = Object.values(PICTOGRAM_KEYWORDS).flatMap(Object.keys).sort();
const svgBodies = names.map((name) => {
  const icon = icons[name];
  if (!icon) throw new Error(`fluent-emoji-flat has no icon named "${name}"`);
  return [name, icon.body];
});
writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(svgBodies), null, 2)}\n`);
console.log(`Wrote ${names.length} pictograms to ${OUTPUT_PATH}`);
