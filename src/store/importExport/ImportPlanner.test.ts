import { DEFAULT_IMPORT_ANSWERS, IMPORT_QUESTIONS } from '@marchante/domain';

import { i18n } from '@/i18n';
import { setUpImportStore } from '@test/importFixture';
import { createPickedFile } from '@test/pickedFile';

import { ImportPlanner } from './ImportPlanner';
import { planStoreImport } from './planStoreImport';
import { readSpreadsheet } from './readSpreadsheet';

/** Raises each question that a product file can. */
const DOUBTFUL_FILE = `Código;Nombre;Precio;Mayoreo;Existencia
7501055300075;Refresco;20;18;5
7501055300075;Jugo;15;;
;Frijol;30;;2.5
;Sal;9;;7
;Pan;;;mucho
;Vela;1,250;;
;Vela;12;;
12;Clavo;1.250;;`;

const LONG_FILE = ['Nombre,Precio', ...Array.from({ length: 300 }, (_, row) => `P${row},9`)].join(
  '\n',
);

const { fixture } = setUpImportStore({ plan: 'pro' });

let planner;

beforeEach(async () => {
  fixture.store.addProduct({ name: 'Sal', priceCents: 800, stockMilli: 3000 });
  fixture.store.addProduct({ name: 'Tuerca', sku: '12', barcodes: ['12'] });
  await fixture.phone.sync();
  planner = new ImportPlanner(fixture.phone.workspace, i18n.t);
});

async function readInput(content) {
  const table = await readSpreadsheet(createPickedFile(content), 'products');
  return { table, mapping: table.detectedMapping, answers: DEFAULT_IMPORT_ANSWERS };
}

const planImport = (input, onProgress = jest.fn()) => planner.planImport(input, onProgress);

/** Each reading of the uptime is a second later, so every slice yields. */
function simulateSlowPhone() {
  let uptimeMs = 0;
  fixture.phone.services.device.getUptimeMs = () => (uptimeMs += 1000);
}

test('reports rising progress on a slow phone', async () => {
  const ratios = [];
  simulateSlowPhone();

  await planImport(await readInput(LONG_FILE), (ratio) => ratios.push(ratio));

  expect(new Set(ratios).size).toBeGreaterThan(5);
  expect(ratios).toEqual([...ratios].sort((first, second) => first - second));
});

test('a later plan cancels the running one', async () => {
  const input = await readInput(LONG_FILE);

  const [firstPlan] = await Promise.all([planImport(input), planImport(input)]);

  expect(firstPlan).toBeUndefined();
});

test('reuses the plan while the store is unchanged', async () => {
  const input = await readInput(DOUBTFUL_FILE);
  const plan = await planImport(input);

  expect(await planImport({ ...input })).toBe(plan);
});

test('plans again after another phone adds a product', async () => {
  const input = await readInput('Nombre,Precio\nPan,3');
  await planImport(input);
  const bread = fixture.store.addProduct({ name: 'Pan' });
  await fixture.phone.sync();

  expect((await planImport(input)).products).toMatchObject([{ productId: bread.id }]);
});

test.each(Object.entries(IMPORT_QUESTIONS))(
  'a changed answer to %s gives the same plan as a first reading',
  async (question, choices) => {
    const { workspace, services } = fixture.phone;
    services.device.createId = () => 'id';
    const input = await readInput(DOUBTFUL_FILE);
    const changedInput = { ...input, answers: { ...input.answers, [question]: choices[1] } };
    await planImport(input);

    expect(await planImport(changedInput)).toEqual(
      await planStoreImport(workspace, changedInput, i18n.t),
    );
  },
);
