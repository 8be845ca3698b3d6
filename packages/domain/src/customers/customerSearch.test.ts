import { MemoryStore } from '@dev/memory/MemoryStore';

import { buildCustomerAccounts, searchCustomerAccounts } from './customerSearch';

const store = new MemoryStore();
store.addCustomer({ name: 'Zoila', balanceCents: 50_000 });
store.addCustomer({ name: 'Ángel Pérez', phoneNumber: '5512345678' });
store.addCustomer({ name: 'Beto', balanceCents: 100 });
store.addCustomer({ name: 'Carla', isArchived: true });
store.addCustomer({ name: 'Dora', isArchived: true, balanceCents: 900 });
const accounts = buildCustomerAccounts(
  store.getDocuments('customers'),
  store.getDocuments('balances'),
);

const findNames = (filter, query = '') =>
  searchCustomerAccounts(accounts, { query, filter }).map(({ customer }) => customer.name);

test('the full list is alphabetical and keeps an archived customer who owes', () => {
  expect(findNames('all')).toEqual(['Ángel Pérez', 'Beto', 'Dora', 'Zoila']);
});

test('a minimum count gives the start of the alphabetical list', () => {
  const matches = searchCustomerAccounts(accounts, { query: '', filter: 'all', minCount: 2 });

  expect(matches.map(({ name }) => name)).toEqual(['Ángel Pérez', 'Beto']);
});

test('the owing filter puts the largest debt first', () => {
  expect(findNames('owing')).toEqual(['Zoila', 'Dora', 'Beto']);
});

test('the archived filter lists archived customers without a balance', () => {
  expect(findNames('archived')).toEqual(['Carla']);
});

test.each(['perez ANGEL', '55 1234', '(55) 1234-5678', '+52 55 1234 5678'])(
  '%j finds Ángel Pérez',
  (query) => {
    expect(findNames('all', query)).toEqual(['Ángel Pérez']);
  },
);
