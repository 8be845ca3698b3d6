import { randomUUID } from 'node:crypto';

import { addVoid, buildReturnPayload } from '@dev/memory/reversals';
import { addSale, setUpStore, shiftId, store, tryReturn } from '@test/reversalFixture';

import { getDocumentChanges, getSequenceKey } from '..';

beforeEach(() => setUpStore());

describe('on a phone that already holds the updated sale', () => {
  function getShiftCostAfter(item) {
    const change = getDocumentChanges(item, store).find(
      ({ collection }) => collection === 'shiftCosts',
    );
    return change.reduce(undefined).costCents;
  }

  /** The item that `store` applied last to the sale. */
  function buildAppliedItem(sale, fields) {
    const { phoneId, ownerId: authorId } = store;
    const { appliedSequences } = store.getDocument('sales', sale.id);
    const sequence = appliedSequences[getSequenceKey({ phoneId, authorId })];
    return {
      ...fields,
      op: 'create',
      id: randomUUID(),
      createdAtMs: 0,
      phoneId,
      authorId,
      sequence,
    };
  }

  test('a return gives back the same cost as on the server', () => {
    const cheese = store.addProduct({ baseUnit: 'kg', costCents: 1001 });
    const sale = addSale({ lines: [{ product: cheese }] });
    const payload = buildReturnPayload(sale, { quantitiesMilli: [500] });
    tryReturn(payload);

    const item = buildAppliedItem(sale, { entity: 'saleReturn', entityId: randomUUID(), payload });

    expect(getShiftCostAfter(item)).toBe(-501);
  });

  test('a void gives back the same cost as on the server', () => {
    const sale = addSale();
    addVoid(store, sale.id);

    const item = buildAppliedItem(sale, {
      entity: 'saleVoid',
      entityId: sale.id,
      payload: { shiftId },
    });

    expect(getShiftCostAfter(item)).toBe(-18_000);
  });
});
