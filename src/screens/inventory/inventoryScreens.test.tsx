import { randomUUID } from 'node:crypto';

import { DAY_MS, getStockQuantity, getZones } from '@marchante/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CardList } from '@/components/organisms/CardList';
import { addFloorPlan, assignProducts } from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';
import {
  expectText,
  fillField,
  openMenuEntry,
  openTab,
  press,
  pressKeys,
  relaunchApp,
  renderApp,
  scanBarcode,
} from '@test/renderApp';

let store, soda, tomato;

beforeEach(() => {
  store = new MemoryStore({ plan: 'basic' });
  const options = { createdAtMs: Date.now() - DAY_MS };
  soda = store.addProduct(
    {
      name: 'Refresco',
      category: 'Bebidas',
      barcodes: ['111'],
      costCents: 1000,
      stockMilli: 54_000,
      otherPresentations: [{ kind: 'box', factorMilli: 24_000, priceCents: 1, barcode: '222' }],
    },
    options,
  );
  tomato = store.addProduct(
    { name: 'Jitomate', baseUnit: 'kg', barcodes: ['333'], stockMilli: 1200, lowStockMilli: 2000 },
    options,
  );
});

const renderAsClerk = (options) =>
  renderApp({ store, memberId: store.addMember('stock'), ...options });
const expectStock = (product, expectedMilli) =>
  waitFor(() => expect(getStockQuantity(product.id, store)).toBe(expectedMilli));
const getZoneIds = (product) => store.getDocument('products', product.id).zoneIds;

describe('inventory', () => {
  test('shows stock with its equivalent in boxes', async () => {
    await renderAsClerk();

    await expectText('54 pzas · 2 cajas + 6');
  });

  test('filters low stock', async () => {
    await renderAsClerk();
    await press('Queda poco · 1');

    await expectText('Jitomate');
    expect(screen.queryByText('Refresco')).toBeNull();
  });

  test('shows the stock value to a member who may see costs', async () => {
    await renderAsClerk();

    expect(await screen.findByLabelText('Valor a costo: $540.00')).toBeOnTheScreen();
  });

  test('shows no amounts to a cashier who manages inventory', async () => {
    await renderApp({
      store,
      memberId: store.addMember('cashier', { permissions: ['manageInventory'] }),
    });
    await openMenuEntry(/^Inventario/);
    await expectText('54 pzas · 2 cajas + 6');

    expect(screen.queryByText(/\$|Valor a costo/)).toBeNull();
  });

  test('requires a reason for an adjustment', async () => {
    await renderAsClerk();
    await press(/Refresco/);
    await press('Ajustar');
    await fillField('Cantidad', '3');
    await press('Guardar ajuste');

    await expectText('Elige el motivo.');
  });

  test('lists an offline adjustment in the history', async () => {
    await renderAsClerk({ isConnected: false });
    await press(/Refresco/);
    await press('Ajustar');
    await press('Caducidad');
    await fillField('Cantidad', '3');
    await press('Guardar ajuste');

    await expectText('−3 pzas');
    await expectText('Caducidad');
  });

  test('counts one product from its history', async () => {
    await renderAsClerk();
    await press(/Refresco/);
    await press('Contar');
    await pressKeys('50');
    await press('Aplicar conteo');
    await expectStock(soda, 50_000);
  });

  test('lists later initials when the end of the first page is reached', async () => {
    for (let index = 0; index < 200; index++) store.addProduct({ name: `Arroz ${index}` });
    await renderAsClerk();
    fireEvent(await screen.findByText('Arroz 0'), 'endReached');
    expect(screen.UNSAFE_getByType(CardList).props.items).toHaveLength(202);
  });

  test('filters negative stock', async () => {
    store.addProduct({ name: 'Bolillo', stockMilli: -3000 });
    await renderAsClerk();
    await press('En negativo · 1');
    await expectText('Bolillo');
    expect(screen.queryByText('Refresco')).toBeNull();
  });

  test('loads movements that the phone no longer keeps', async () => {
    store.applyItem(
      'stockAdjustment.create',
      randomUUID(),
      {
        productId: store.addProduct({ name: 'Cloro' }).id,
        deltaMilli: -1000,
        reason: 'theft',
        note: '',
      },
      { createdAtMs: Date.now() - 60 * DAY_MS },
    );
    await renderAsClerk();
    await press(/Cloro/);
    await press('Ver anteriores');

    await expectText('Robo');
  });
});

describe('the floor plan', () => {
  async function openPlan() {
    await renderAsClerk();
    await openMenuEntry(/^Plano de la tienda/);
  }

  test('starts from a template', async () => {
    await openPlan();
    await press('Tienda con bodega', 'radio');
    await press('Usar este plano');

    expect(await screen.findByLabelText('Bodega, 0 prod.')).toBeOnTheScreen();
  });

  test('moves a zone with the buttons', async () => {
    const { aisleId } = addFloorPlan(store);
    await openPlan();
    await press('Editar plano');
    await press('Pasillo 1');
    await press('Mover a la derecha');
    await press('Guardar plano');

    await waitFor(() => expect(getZones(store)[aisleId].x).toBe(5));
  });

  test('adds a named zone', async () => {
    addFloorPlan(store);
    await openPlan();
    await press('Editar plano');
    await press('Nueva zona');
    await fillField('Nombre de la zona', 'Dulces');
    await press('Listo');
    await press('Guardar plano');

    expect(await screen.findByLabelText('Dulces, 0 prod.')).toBeOnTheScreen();
  });

  async function selectAisle() {
    const { aisleId } = addFloorPlan(store);
    await openPlan();
    await press('Editar plano');
    await press('Pasillo 1');
    return () => getZones(store)[aisleId];
  }

  test('renames a zone', async () => {
    const getAisle = await selectAisle();
    await press('Cambiar nombre');
    await fillField('Nombre de la zona', 'Dulces');
    await press('Listo');
    await press('Guardar plano');
    await waitFor(() => expect(getAisle().name).toBe('Dulces'));
  });

  test('resizes a zone with the buttons', async () => {
    const getAisle = await selectAisle();
    await press('Tamaño', 'radio');
    await press('Más angosta');
    await press('Guardar plano');
    await waitFor(() => expect(getAisle().w).toBe(3));
  });

  test('deletes a zone after asking', async () => {
    const getAisle = await selectAisle();
    await press('Eliminar zona');
    await press('Eliminar');
    await press('Guardar plano');
    await waitFor(() => expect(getAisle()).toBeUndefined());
  });

  test('assigns a scanned product to a zone', async () => {
    const { fridgesId } = addFloorPlan(store);
    await openPlan();
    await press('Refris, 0 prod.');
    await scanBarcode('111');
    await waitFor(() => expect(getZoneIds(soda)).toEqual([fridgesId]));
  });

  test('assigns a product found by name to a zone', async () => {
    const { fridgesId } = addFloorPlan(store);
    await openPlan();
    await press('Refris, 0 prod.');
    await press('Agregar');
    await fillField('Buscar producto', 'refresco');
    await press(/^Refresco/);
    await waitFor(() => expect(getZoneIds(soda)).toEqual([fridgesId]));
  });

  test('assigns a category to a zone', async () => {
    const { fridgesId } = addFloorPlan(store);
    await openPlan();
    await press('Refris, 0 prod.');
    await press('Por categoría');
    await press('Bebidas');

    await waitFor(() => expect(getZoneIds(soda)).toEqual([fridgesId]));
  });

  test('shows where a product is', async () => {
    assignProducts(store, addFloorPlan(store).fridgesId, [soda]);
    await openPlan();
    await fillField('¿Dónde está…?', 'refresco');
    await press(/Refresco/);

    expect(await screen.findByLabelText('Refris, Aquí')).toBeOnTheScreen();
  });
});

describe('a zone count', () => {
  let zoneIds;

  beforeEach(() => {
    zoneIds = addFloorPlan(store);
    assignProducts(store, zoneIds.aisleId, [soda, tomato]);
  });

  async function startCount(zoneName = /^Pasillo 1/) {
    const { phone } = await renderAsClerk();
    await openTab('Conteo');
    await press(zoneName);
    return phone;
  }

  async function applyCount() {
    await press(/^Revisar/);
    await press('Aplicar conteo');
  }

  test('counts a box barcode by its factor', async () => {
    await startCount();
    for (const barcode of ['222', '222', '111']) await scanBarcode(barcode);

    expect(screen.getByLabelText('Cantidad de Refresco: 49')).toBeOnTheScreen();
  });

  test('counts with the camera', async () => {
    const phone = await startCount();
    await press('Escanear');
    await waitFor(() => expect(phone.showToCamera).toBeDefined());
    await act(async () => phone.showToCamera('222'));

    expect(screen.getByLabelText('Cantidad de Refresco: 24')).toBeOnTheScreen();
  });

  test('asks for the weight of a scanned product in kilograms', async () => {
    await startCount();
    await scanBarcode('333');
    await pressKeys('0.755');
    await press('Anotar');
    await applyCount();

    await expectStock(tomato, 755);
  });

  test('leaves an uncounted product unchanged', async () => {
    await startCount();
    await press('Sumar Refresco');
    await applyCount();

    await expectStock(soda, 1000);
    await expectStock(tomato, 1200);
  });

  test('is discarded after asking', async () => {
    await startCount();
    await scanBarcode('222');
    await press('Descartar conteo');
    await press('Descartar');
    expect(await screen.findByLabelText('Cantidad de Refresco: ?')).toBeOnTheScreen();
  });

  test('resumes after a restart', async () => {
    const phone = await startCount();
    await scanBarcode('222');
    await relaunchApp(phone);
    await openTab('Conteo');

    expect(await screen.findByLabelText('Cantidad de Refresco: 24')).toBeOnTheScreen();
  });

  test('names the zone that a product still awaits', async () => {
    await startCount(/^Bodega/);
    await scanBarcode('222');

    await expectText(/Falta contar Pasillo 1/);
  });

  test('leaves the zones of a scanned product unchanged until it is applied', async () => {
    await startCount(/^Bodega/);
    await scanBarcode('222');

    expect(getZoneIds(soda)).toEqual([zoneIds.aisleId]);
  });

  test('reports an unknown barcode', async () => {
    await startCount();
    await scanBarcode('999');

    await expectText('Ningún producto tiene el código 999.');
  });
});
