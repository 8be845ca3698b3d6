import { SCHEMA_VERSION, upgradeDocument, upgradeItem } from './upgrade';
import { DEFAULT_PERMISSIONS } from '../access/permissions';

const releasedSummary = { id: 'summary', saleCount: 2, hours: { '09': { revenueCents: 500 } } };

test('a document without a version is upgraded from format 1', () => {
  expect(upgradeDocument('salesSummaries', releasedSummary)).toMatchObject({
    saleCount: 2,
    hour: '09',
    schemaVersion: SCHEMA_VERSION,
  });
});

test('an upgraded document is not upgraded again', () => {
  const summary = upgradeDocument('salesSummaries', releasedSummary);
  expect(upgradeDocument('salesSummaries', summary)).toBe(summary);
});

test('an item of an older format gets the current version', () => {
  const item = { entity: 'priceList', op: 'delete', schemaVersion: 1, payload: {} };
  expect(upgradeItem(item)).toEqual({ ...item, schemaVersion: SCHEMA_VERSION });
});

test('an item of a newer format keeps its version', () => {
  const item = { entity: 'sale', op: 'create', schemaVersion: SCHEMA_VERSION + 1, payload: {} };
  expect(upgradeItem(item)).toBe(item);
});

test('an owner gains the permissions that their document lacks', () => {
  const owner = upgradeDocument('members', { role: 'owner', permissions: ['sell'] });
  expect(owner.permissions).toEqual(DEFAULT_PERMISSIONS.owner);
});

test('an unknown permission is ignored', () => {
  const cashier = upgradeDocument('members', { role: 'cashier', permissions: ['sell', 'fly'] });
  expect(cashier.permissions).toEqual(['sell']);
});
