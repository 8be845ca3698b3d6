import { getDefaultPresentation } from '@marchante/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { loadWithoutBuffer } from '@test/loadWithoutBuffer';
import { createPickedFile } from '@test/pickedFile';
import { openMenuEntry, openTab, press, renderApp } from '@test/renderApp';

beforeAll(() => loadWithoutBuffer(() => require('@/store/importExport/readSpreadsheet')));

function buildWorkbook(rows) {
  const { utils, write } = require('@e965/xlsx');
  const workbook = utils.book_new(utils.aoa_to_sheet(rows));
  return write(workbook, { type: 'array', bookType: 'xlsx', compression: true });
}

function createSaltStore() {
  const store = new MemoryStore({ plan: 'free' });
  store.addProduct({ name: 'Sal', priceCents: 900 });
  return store;
}

async function openFromEmptyCatalog() {
  await openTab('Productos');
  await press('Importar archivo');
}

async function openFromMenu() {
  await openTab('Productos');
  await press(i18n.t('catalog.menu.title'));
  await press(/^Importar archivo/);
}

async function pickFile(content, options, openImport = openFromEmptyCatalog) {
  const app = await renderApp({ store: new MemoryStore({ plan: 'free' }), ...options });
  app.phone.pickedFile = createPickedFile(content);
  await openImport();
  await press('Elegir archivo');
  return app;
}

describe('import', () => {
  test('works offline on the Free plan', async () => {
    await pickFile('Nombre,Precio\nSal,9\nPan,3', { isConnected: false });
    await press('Importar 2 productos');
    await press('Listo');

    expect(await screen.findByLabelText('Buscar en 2 productos')).toBeOnTheScreen();
  });

  test('points out the prices that are below their cost', async () => {
    await pickFile('Nombre,Precio,Costo\nSal,9,12\nPan,3,2');

    expect(await screen.findByText('1 producto queda por debajo de su costo.')).toBeOnTheScreen();
  });

  test.each([
    ['Windows-1252', () => Buffer.from('Nombre;Precio\nPiña;26,50', 'latin1')],
    ['UTF-16', () => Buffer.from('\ufeffNombre\tPrecio\nPiña\t26.50', 'utf16le')],
    [
      '.xlsx',
      () =>
        buildWorkbook([
          ['Nombre', 'Precio'],
          ['Piña', 26.5],
        ]),
    ],
  ])('reads %s with the TextDecoder that the phone has', async (_, buildContent) => {
    await pickFile(buildContent());

    expect(await screen.findByText('Piña')).toBeOnTheScreen();
  });

  test('lists a doubtful cell with its row', async () => {
    await pickFile('Código,Nombre,Precio\n1,Sal,9\n7.50106E+12,Atún,19');
    await press(/^1 código recortado por Excel/);

    expect(screen.getByText('Fila 3')).toBeOnTheScreen();
    expect(screen.getByText('Código de barras: «7.50106E+12»')).toBeOnTheScreen();
  });

  test('lists a skipped row with its number and cause', async () => {
    await pickFile('Nombre,Precio\nSal,9\n,19');
    await press(/^Filas omitidas/);

    expect(screen.getByText('Fila 3')).toBeOnTheScreen();
    expect(screen.getByText('Falta el nombre.')).toBeOnTheScreen();
  });

  test('one tap changes an assumption', async () => {
    const { store } = await pickFile('Nombre,Precio,Existencia\nCloro,14,2.5');
    await press('Litro', 'radio');
    await press('Importar 1 producto');

    await waitFor(() => expect(store.getDocuments('products')).toMatchObject([{ baseUnit: 'l' }]));
  });

  test('an update shows before and after', async () => {
    await pickFile('Nombre,Precio\nSal,11', { store: createSaltStore() }, openFromMenu);

    expect(await screen.findByText('Precio: $9.00 → $11.00')).toBeOnTheScreen();
  });

  test('an import can be undone after leaving its screen', async () => {
    const store = createSaltStore();
    await pickFile('Nombre,Precio\nSal,11', { store }, openFromMenu);
    await press('Importar 1 producto');
    await press('Listo');
    await openFromMenu();
    await press('Deshacer');
    await press('Sí, deshacer');

    expect(await screen.findByText('Importación deshecha')).toBeOnTheScreen();
    await waitFor(() =>
      expect(getDefaultPresentation(store.getDocuments('products')[0]).priceCents).toBe(900),
    );
  });

  test('customers import with their debts', async () => {
    await pickFile('Nombre,Debe\nDoña Mari,286.50', { store: new MemoryStore() }, async () => {
      await openTab('Clientes');
      await press('Importar clientes');
    });
    await press('Importar 1 cliente');
    await press('Listo');

    expect(await screen.findByRole('button', { name: '$286.50' })).toBeOnTheScreen();
  });

  test('Back returns from a list to the review', async () => {
    await pickFile('Nombre,Precio\nSal,9');
    await press(/^Nuevos/);
    await press('Atrás');

    expect(await screen.findByRole('button', { name: 'Importar 1 producto' })).toBeOnTheScreen();
  });

  test('takes a column that the owner chooses', async () => {
    const { store } = await pickFile('Mercancía,Precio,Existencia\nSal,9,4');
    await press(/^Nombre/);
    await press(/^Mercancía/);
    await press('Revisar productos');
    await press('Importar 1 producto');

    expect(store.getDocuments('products')).toMatchObject([{ name: 'Sal' }]);
  });

  test('Back returns from the columns to the review', async () => {
    await pickFile('Nombre,Precio\nSal,9');
    await press(/^Columnas/);
    await press('Atrás');

    expect(await screen.findByRole('button', { name: 'Importar 1 producto' })).toBeOnTheScreen();
  });

  test('says why a file is refused', async () => {
    await pickFile('Nombre,Precio\n');

    expect(await screen.findByText('El archivo no tiene filas con datos.')).toBeOnTheScreen();
  });

  test('a failed save is shown and can be repeated', async () => {
    const { phone } = await pickFile('Nombre,Precio\nSal,9\nPan,3');
    phone.storage.simulateFullDisk();
    await press('Importar 2 productos');

    expect(await screen.findByText(/No se pudo guardar en el teléfono/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Importar 2 productos' })).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('shares the chosen data as a CSV file', async () => {
    const store = new MemoryStore();
    store.addCustomer({ name: 'Doña Mari' });
    const { phone } = await renderApp({ store });
    await openMenuEntry(/^Exportar datos/);
    await press('Clientes', 'radio');
    await press('Compartir archivo');

    expect(phone.sharedItems[0].value).toEqual({
      fileName: expect.stringMatching(/^clientes-.*\.csv$/),
      mimeType: 'text/csv',
      content: expect.stringContaining('Doña Mari'),
    });
  });
});
