import { screen } from '@testing-library/react-native';

import { createCounterStore } from '@test/counterStore';
import {
  fillField,
  openMenuEntry,
  openTab,
  press,
  relaunchApp,
  renderApp,
  scanBarcode,
} from '@test/renderApp';

const INCOMPLETE_COPY_TEXT = /^Faltan datos por descargar/;

/** Leaves the phone offline and without download cursors, as an interrupted first download does. */
async function renderIncompleteCopy() {
  const { phone } = await renderApp({ store: createCounterStore(), isConnected: false });
  for (const key of [...phone.storage.values.keys()])
    if (key.endsWith('/cursor')) phone.storage.values.delete(key);
  await relaunchApp(phone);
  return phone;
}

describe('after an interrupted first download', () => {
  test('an unknown barcode sells without creating a product that may already exist', async () => {
    const phone = await renderIncompleteCopy();
    await scanBarcode('7501000111206');
    await fillField('Nombre', 'Pan de caja');
    await fillField('Precio', '45');
    await press('Agregar a la venta');

    expect(screen.getByRole('button', { name: 'Cobrar $45.00' })).toBeOnTheScreen();
    expect([...phone.storage.values.keys()].filter((key) => key.includes('/outbox/'))).toEqual([]);
  });

  test('Pending uploads does not claim to be up to date', async () => {
    await renderIncompleteCopy();
    await openMenuEntry('Pendientes por subir');

    expect(screen.getByText('No hay nada por subir')).toBeOnTheScreen();
  });

  test('the register shows no profit, since costs can be missing', async () => {
    await renderIncompleteCopy();
    await openTab('Caja');
    await press('Abrir caja');
    await press('Abrir caja');

    expect(screen.getByText('Hacer corte')).toBeOnTheScreen();
    expect(screen.queryByText(/^Ganancia/i)).toBeNull();
  });

  test('the import is disabled and says why', async () => {
    await renderIncompleteCopy();
    await openTab('Productos');
    await press('Más acciones');
    await press(/^Importar archivo/);

    expect(screen.getByRole('button', { name: 'Elegir archivo' })).toBeDisabled();
    expect(screen.getByText(INCOMPLETE_COPY_TEXT)).toBeOnTheScreen();
  });

  test('the export is disabled and says why', async () => {
    await renderIncompleteCopy();
    await openMenuEntry(/^Exportar/);

    expect(screen.getByRole('button', { name: /^Compartir/ })).toBeDisabled();
    expect(screen.getByText(INCOMPLETE_COPY_TEXT)).toBeOnTheScreen();
  });
});
