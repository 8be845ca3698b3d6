import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

let store, shiftId;

beforeEach(() => {
  store = new MemoryStore();
  shiftId = store.openShift();
});

const getEvents = () => store.getDocuments('notifications').map(({ event }) => event);
const sellPieces = (product, pieceCount) =>
  store.addSale({ shiftId, lines: [{ product, quantityMilli: pieceCount * 1000 }] });

describe('low stock', () => {
  const addProduct = () =>
    store.addProduct({ name: 'Leche', stockMilli: 5000, lowStockMilli: 3000 });

  test('notifies the owner when stock reaches the minimum', () => {
    sellPieces(addProduct(), 2);

    expect(store.getDocuments('notifications')).toMatchObject([
      {
        memberId: store.ownerId,
        event: { type: 'lowStock', productName: 'Leche', quantityMilli: 3000 },
      },
    ]);
  });

  test('sends no notification above the minimum', () => {
    sellPieces(addProduct(), 1);

    expect(getEvents()).toEqual([]);
  });

  test('sends no notification for a product without a minimum', () => {
    sellPieces(store.addProduct({ stockMilli: 5000 }), 5);

    expect(getEvents()).toEqual([]);
  });

  test('is not repeated while stock stays low', () => {
    const product = addProduct();
    sellPieces(product, 2);
    sellPieces(product, 1);

    expect(getEvents()).toHaveLength(1);
  });

  test('is repeated after stock has risen above the minimum', () => {
    const product = addProduct();
    store.applyItem('saleVoid.create', sellPieces(product, 2).id, { shiftId });
    sellPieces(product, 4);

    expect(getEvents().map(({ quantityMilli }) => quantityMilli)).toEqual([3000, 1000]);
  });
});

describe('a rejected item', () => {
  const getEventsOf = (recipientId) =>
    store
      .getDocuments('notifications')
      .filter(({ memberId }) => memberId === recipientId)
      .map(({ event }) => event);
  const tryVoid = (authorId) =>
    store.tryItem('saleVoid.create', randomUUID(), { shiftId: null }, { authorId });

  test('notifies its author', () => {
    const authorId = store.addMember('cashier');
    tryVoid(authorId);

    expect(getEventsOf(authorId)).toEqual([
      { type: 'itemRejected', itemType: 'saleVoid.create', rejection: 'permission_denied' },
    ]);
  });

  test('notifies the owner', () => {
    tryVoid(store.addMember('cashier'));

    expect(getEventsOf(store.ownerId)).toEqual([
      { type: 'memberItemRejected', itemType: 'saleVoid.create', memberName: 'Beto' },
    ]);
  });

  test('of the owner notifies them once', () => {
    tryVoid(store.ownerId);

    expect(getEventsOf(store.ownerId)).toMatchObject([{ type: 'itemRejected' }]);
  });
});
