import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildSampleItem, ITEM_SAMPLES } from '@test/itemSamples';

import { getApprovalWrites } from './itemApproval';
import { includesItem } from '../documents/changes';
import { getRejectedItem } from '../team/rejectedItems';

function approveItem(store, originalId) {
  const approval = { originalId, itemId: randomUUID(), approvedAtMs: Date.now() };
  const { rejection, writes } = getApprovalWrites(approval, store);
  store.commitWrites(writes);
  return rejection;
}

describe("a cashier's rejected adjustment of -2 on a stock of 10", () => {
  let store, product, authorId, item;
  const getRecord = () => store.getDocument('rejectedItems', item.id);
  const getStock = () => store.getDocument('stock', product.id);
  const grantPermission = () =>
    store.setDocument('members', authorId, { permissions: ['manageInventory'] });
  const discardItem = () => store.applyItem('rejectedItem.delete', item.id, {});

  beforeEach(() => {
    store = new MemoryStore();
    product = store.addProduct({ stockMilli: 10_000 });
    authorId = store.addMember('cashier');
    const payload = { productId: product.id, deltaMilli: -2000, reason: 'waste', note: '' };
    item = store.buildItem('stockAdjustment.create', randomUUID(), payload, { authorId });
    store.processItem(item);
  });

  test('is recorded with its author and cause', () => {
    expect(getRecord()).toMatchObject({
      memberId: authorId,
      rejection: 'permission_denied',
      isSettled: false,
    });
  });

  test('is recorded whole', () => {
    expect(getRejectedItem(getRecord())).toEqual(item);
  });

  test('keeps one record when its retry is rejected', () => {
    store.processItem(store.buildRetry(item));

    expect(store.getDocuments('rejectedItems')).toHaveLength(1);
  });

  test('notifies the owner once for all its attempts', () => {
    store.processItem(store.buildRetry(item));

    expect(
      store.getDocuments('notifications').filter(({ memberId }) => memberId === store.ownerId),
    ).toHaveLength(1);
  });

  test('is settled by an applied retry', () => {
    grantPermission();
    store.processItem(store.buildRetry(item));

    expect(getRecord()).toMatchObject({ isSettled: true, settlement: { type: 'applied' } });
  });

  test("is not settled by another member's item with its original id", () => {
    store.processItem({ ...store.buildRetry(item), authorId: store.ownerId });

    expect(getRecord().isSettled).toBe(false);
  });

  test('has no effect when it is retried after a discard', () => {
    discardItem();
    grantPermission();

    expect(store.processItem(store.buildRetry(item))).toBeNull();
    expect(getStock().quantityMilli).toBe(10_000);
  });

  test('cannot be approved after a discard', () => {
    discardItem();

    expect(approveItem(store, item.id)).toBe('item_discarded');
  });

  test("is applied in its author's name when the owner approves it", () => {
    approveItem(store, item.id);

    expect(store.getDocuments('stockMovements').at(-1)).toMatchObject({
      memberId: authorId,
      createdAtMs: item.createdAtMs,
      lines: [{ deltaMilli: -2000 }],
    });
  });

  test('can be approved after its author was deactivated', () => {
    store.setDocument('members', authorId, { active: false });

    expect(approveItem(store, item.id)).toBeNull();
  });

  test('counts once when it is approved twice and retried', () => {
    approveItem(store, item.id);
    approveItem(store, item.id);
    grantPermission();
    store.processItem(store.buildRetry(item));

    expect(getStock().quantityMilli).toBe(8000);
  });

  test('stays applied when a discard follows its approval', () => {
    approveItem(store, item.id);
    discardItem();

    expect(getRecord().settlement.type).toBe('applied');
  });

  test("does not mark its phone's sequence as applied when it is approved", () => {
    approveItem(store, item.id);

    expect(includesItem(getStock(), item)).toBe(false);
  });

  test('stays unsettled when the plan rejects its approval', () => {
    store.setDocument('profile', 'current', { plan: 'free' });

    expect([approveItem(store, item.id), getRecord().isSettled]).toEqual(['plan_required', false]);
  });
});

test.each(Object.keys(ITEM_SAMPLES))('%s from an unregistered phone can be approved', (type) => {
  const { store, item } = buildSampleItem(type);
  store.processItem({ ...item, phoneId: randomUUID() });

  expect(approveItem(store, item.id)).toBeNull();
});
