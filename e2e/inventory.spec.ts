import { expect, test } from '@playwright/test';

import {
  fillField,
  getButton,
  getText,
  openMenuEntry,
  openStore,
  openTab,
  press,
  pressKeys,
  takeSharedText,
} from './support/app';
import { addFloorPlan, addSupplier, assignProducts } from '../dev/memory/inventoryFixtures';
import { MemoryStore } from '../dev/memory/MemoryStore';

test('a zone count shows its variance and sets stock', { tag: '@check-9' }, async ({ page }) => {
  const store = new MemoryStore({ plan: 'basic' });
  const product = store.addProduct({ name: 'Atún 140 g', stockMilli: 12_000 });
  assignProducts(store, addFloorPlan(store).aisleId, [product]);
  await openStore(page, store, store.addMember('stock'));

  await openTab(page, 'Conteo');
  await press(page, /^Pasillo 1/);
  await press(page, /^Cantidad de Atún 140 g/);
  await pressKeys(page, '10');
  await press(page, 'Anotar');
  await press(page, 'Revisar 1 diferencia');
  await expect(getText(page, 'Sistema: 12 · Contado: 10')).toBeVisible();
  await expect(getText(page, '−2')).toBeVisible();
  await press(page, 'Aplicar conteo');

  await expect(getButton(page, 'Pasillo 1, Contado')).toBeVisible();
  await openTab(page, 'Inventario');
  await expect(getButton(page, 'Al día')).toBeVisible();
  await expect(getText(page, '10 pzas')).toBeVisible();
});

test(
  'sending an order shares its text and marks it sent',
  { tag: '@check-10' },
  async ({ page }) => {
    const store = new MemoryStore({ plan: 'basic' });
    store.addProduct({
      name: 'Refresco 600 ml',
      costCents: 1200,
      otherPresentations: [{ kind: 'box', factorMilli: 24_000, priceCents: 40_000 }],
    });
    addSupplier(store, { name: 'Distribuidora del Valle' });
    await openStore(page, store, store.addMember('stock'));

    await openTab(page, 'Compras');
    await press(page, 'Pedido');
    await press(page, 'Proveedor: Sin proveedor');
    await press(page, 'Distribuidora del Valle');
    await press(page, 'Agregar producto');
    await fillField(page, 'Buscar producto', 'refresco');
    await press(page, /^Refresco 600 ml/);
    await fillField(page, 'Cantidad', '2');
    await press(page, 'Listo $576.00');
    await press(page, 'Guardar pedido $576.00');
    await press(page, 'Enviar pedido');
    await press(page, /^Compartir/);

    const text = await takeSharedText(page);
    expect(text).toContain('2 × Refresco 600 ml (Caja, 24 pzas): $576.00');
    expect(text).toContain('Total: $576.00');
    await expect(getText(page, /^Enviado$/)).toBeVisible();
  },
);

test.describe('a zone in the plan editor', () => {
  let aisle;
  let initialBox;
  let cellWidth;

  test.beforeEach(async ({ page }) => {
    const store = new MemoryStore({ plan: 'basic' });
    addFloorPlan(store);
    await openStore(page, store, store.addMember('stock'));
    await openMenuEntry(page, 'Plano de la tienda');
    await press(page, 'Editar plano');

    aisle = getButton(page, 'Pasillo 1');
    await aisle.click();
    initialBox = await aisle.boundingBox();
    cellWidth = (initialBox.width + 6) / 4;
  });

  async function dragByCells(page, locator, cellCount) {
    // `hover` waits until the previous tap's DoubleTapGuard is gone.
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + cellCount * cellWidth, y + height / 2, { steps: 12 });
    await page.mouse.up();
  }

  async function getCellOffsets() {
    const { x, width } = await aisle.boundingBox();
    return [x - initialBox.x, width - initialBox.width].map((offset) =>
      Math.round(offset / cellWidth),
    );
  }

  test('is moved by a drag', async ({ page }) => {
    await dragByCells(page, aisle, -1);

    await expect.poll(getCellOffsets).toEqual([-1, 0]);
  });

  test.describe('that is moved and has its corner dragged', () => {
    test.beforeEach(async ({ page }) => {
      await dragByCells(page, aisle, -1);
      await expect.poll(getCellOffsets).toEqual([-1, 0]);
      await dragByCells(page, page.getByTestId('zone-resize-handle'), 2);
    });

    test('is resized', async () => {
      await expect.poll(getCellOffsets).toEqual([-1, 2]);
    });

    test('cannot be dragged onto another zone', async ({ page }) => {
      await expect.poll(getCellOffsets).toEqual([-1, 2]);

      await dragByCells(page, aisle, 2);

      await expect(getText(page, 'Las zonas no pueden encimarse.')).toBeVisible();
      await expect.poll(getCellOffsets).toEqual([-1, 2]);
    });
  });
});
