import { getDefaultPresentation, MAX_BATCH_PRODUCT_COUNT } from '@marchante/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { getFlow, openCatalogMenuEntry, openPayment } from '@test/flows';
import { openCoveringScreen } from '@test/interruptions';
import { failDraftWrites } from '@test/interruptSaving';
import { createPickedFile } from '@test/pickedFile';
import {
  expectText,
  fillField,
  openMenuEntry,
  openTab,
  press,
  pressKeys,
  relaunchApp,
  renderApp,
} from '@test/renderApp';
import {
  CASHIER,
  OWNER,
  renderSharedPhone,
  returnToTabs,
  switchUser,
  unlockAs,
} from '@test/sharedPhoneShop';

const DISCARD_TITLE = '¿Salir sin guardar?';

let app;

const expectButton = async (name) =>
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();

async function enterFlow(name) {
  app = await renderSharedPhone();
  await getFlow(name).enter(app);
}

async function restartAs(member) {
  await relaunchApp(app.phone);
  await unlockAs(member);
}

describe('a sale of 30.00 with 10.00 paid', () => {
  beforeEach(async () => {
    app = await renderSharedPhone();
    await openPayment();
    await pressKeys('10');
    await press('Tarjeta', 'radio');
    await switchUser(CASHIER);
  });

  test("is not in the next member's cart", () => {
    expect(screen.getByText('Venta nueva')).toBeOnTheScreen();
  });

  test('keeps its payment until its member returns', async () => {
    await switchUser(OWNER);

    await press(/^Cobrar \$/);

    await expectText('$20.00');
  });
});

test('a Clip reference stays while a linked screen covers it', async () => {
  await enterFlow('a Clip sale');

  await openCoveringScreen(app.phone);
  await press('Atrás');

  expect(screen.getByLabelText('Referencia')).toHaveDisplayValue('4F7K2');
});

describe('a new purchase order', () => {
  beforeEach(() => enterFlow('a purchase order'));

  async function openEditor() {
    await openMenuEntry(/^Compras/);
    await press('Pedido');
  }

  test('keeps its lines over a restart', async () => {
    await restartAs(OWNER);

    await openEditor();

    await expectButton('Editar Leche');
  });

  test('is not restored once it is discarded', async () => {
    await returnToTabs();

    await openEditor();

    expect(screen.queryByRole('button', { name: 'Editar Leche' })).toBeNull();
  });

  test('is not restored when the app stopped right after saving it', async () => {
    failDraftWrites(app.phone);
    await press(/^Guardar pedido/);
    await restartAs(OWNER);

    await openEditor();

    expect(screen.queryByRole('button', { name: 'Editar Leche' })).toBeNull();
  });
});

describe('the typed details of an invoice', () => {
  beforeEach(async () => {
    await enterFlow('an invoice');
    await fillField('Código postal fiscal', '067');
  });

  test('are restored after a restart', async () => {
    await restartAs(OWNER);

    await getFlow('an invoice').enter();

    expect(screen.getByLabelText('Código postal fiscal')).toHaveDisplayValue('067');
  });

  test('are not restored once they are discarded', async () => {
    await returnToTabs();

    await getFlow('an invoice').enter();

    expect(screen.getByLabelText('Código postal fiscal')).toHaveDisplayValue('06700');
  });
});

test('a typed price of a review is restored after a restart', async () => {
  const store = new MemoryStore();
  store.addProduct({ name: 'Sal', priceCents: 900, costCents: 1000 });
  const { phone } = await renderApp({ store });
  await openCatalogMenuEntry(/^Productos con pérdida/);
  await press(/^Nuevo precio de Sal/);
  await pressKeys('17');
  await press('Listo');

  await relaunchApp(phone);
  await openCatalogMenuEntry(/^Productos con pérdida/);

  await expectButton('Nuevo precio de Sal: $17.00');
});

describe("an import's answer", () => {
  let phone;

  async function pickFile(content = 'Nombre,Precio,Existencia\nCloro,14,2.5') {
    phone.pickedFile = createPickedFile(content);
    await openCatalogMenuEntry(/^Importar archivo/);
    await press('Elegir archivo');
  }

  const findAnswer = () => screen.findByRole('radio', { name: 'Litro' });

  beforeEach(async () => {
    ({ phone } = await renderApp());
    await pickFile();
    await press('Litro', 'radio');
  });

  test('is not discarded by Back without a question', async () => {
    await press('Atrás');

    await expectText(DISCARD_TITLE);
  });

  test('is restored with the same file after a restart', async () => {
    await relaunchApp(phone);

    await pickFile();

    expect(await findAnswer()).toBeChecked();
  });

  test('does not apply to a file with other columns', async () => {
    await relaunchApp(phone);

    await pickFile('Nombre,Existencia,Precio\nCloro,2.5,14');

    expect(await findAnswer()).not.toBeChecked();
  });

  test('is not restored once it is discarded', async () => {
    await returnToTabs();

    await pickFile();

    expect(await findAnswer()).not.toBeChecked();
  });
});

describe('a rise of 10% from 10.00 that a crash stopped after its first batch', () => {
  let store;

  const listDistinctPrices = () => [
    ...new Set(
      store.getDocuments('products').map((product) => getDefaultPresentation(product).priceCents),
    ),
  ];

  /** The second item's write never ends, as when the process is killed. */
  function stopAfterFirstItem({ storage }) {
    const setItem = storage.setItem.bind(storage);
    let itemCount = 0;
    storage.setItem = (key, value) =>
      key.includes('/outbox/') && ++itemCount === 2 ? new Promise(() => {}) : setItem(key, value);
  }

  beforeEach(async () => {
    store = new MemoryStore();
    for (let index = 0; index <= MAX_BATCH_PRODUCT_COUNT; index++)
      store.addProduct({ name: `Leche ${index}`, category: 'Lácteos', priceCents: 1000 });
    const { phone } = await renderApp({ store });
    await getFlow('a price change').enter();
    stopAfterFirstItem(phone);
    await press(/^Cambiar \d+ precios/);
    await relaunchApp(phone);
  });

  test('is finished from the notice in Productos', async () => {
    await openTab('Productos');
    await press('Revisar');

    await press('Terminar el cambio');

    await waitFor(() => expect(listDistinctPrices()).toEqual([1100]));
  });

  test('is undone in place of a second percentage', async () => {
    await openCatalogMenuEntry(/^Subir o bajar precios/);

    await press('Volver a los precios de antes');

    await waitFor(() => expect(listDistinctPrices()).toEqual([1000]));
  });
});
