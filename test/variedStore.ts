import { randomUUID } from 'node:crypto';

import { MemoryStore } from '../dev/memory/MemoryStore';

/** Eight products that use every field that an export writes. */
export function createVariedStore() {
  const store = new MemoryStore();
  store.addProduct({
    name: '=Agua "pura", 1 L',
    category: '+Bebidas',
    barcodes: ['0036000291452', '015', '4500001'],
    sku: '007',
    taxRate: 'iva16',
    iepsBasisPoints: 2650,
    satProductKey: '01010101',
    satUnitKey: 'LTR',
    costCents: 450,
    stockMilli: -2000,
    lowStockMilli: 6000,
    isFavorite: true,
    isPublished: true,
    otherPresentations: [
      {
        kind: 'box',
        label: 'Caja de 24',
        factorMilli: 24_000,
        priceCents: 123_450,
        barcode: '41000021206',
      },
    ],
  });
  store.addProduct({
    name: "'Papa",
    baseUnit: 'kg',
    scaleCode: 12,
    stockMilli: 1234,
    taxRate: 'exempt',
    otherPresentations: [{ kind: 'halfKilo', factorMilli: 500, priceCents: 600 }],
  });
  store.addProduct({
    name: 'Cable',
    baseUnit: 'm',
    stockMilli: 12_505,
    otherPresentations: [{ kind: 'other', label: 'Rollo', factorMilli: 100_000, priceCents: 9000 }],
  });
  store.addProduct({ name: 'Thinner', baseUnit: 'l', stockMilli: 1250 });
  store.addProduct({ name: 'Varios', priceCents: 0, isOpenPrice: true, tracksStock: false });
  store.addProduct({ name: 'Viejo', barcodes: ['015'], isArchived: true });
  const groupId = randomUUID();
  for (const size of ['22', '22.5'])
    store.addProduct({
      name: `Bota ${size} Café`,
      variant: { groupId, groupName: 'Bota', size, color: 'Café' },
    });
  return store;
}
