import { randomUUID } from 'node:crypto';

import { getBalance, isCustomerChanged } from '@marchante/domain';

import { i18n } from '@/i18n';
import { setUpImportStore } from '@test/importFixture';
import { TestPhone } from '@test/TestPhone';

import { exportCustomers } from './exportCustomers';
import { undoImport } from './undoImport';

const FILE = [
  'Cliente,Teléfono,Saldo,Límite de crédito',
  'Doña Mari,(55) 1234-5678,"$1,286.50",2000',
  'Beto,no tiene,,',
  'Total,,1286.50,',
].join('\n');

const findCustomer = (store, name) =>
  store.getDocuments('customers').find((customer) => customer.name === name);
const getDebt = (store, name = 'Doña Mari') => getBalance(findCustomer(store, name).id, store);

describe('on the Pro plan', () => {
  const { fixture, planFile, importFile, getAssumptions } = setUpImportStore({
    plan: 'pro',
    kind: 'customers',
  });

  async function undoAndSync() {
    await fixture.phone.sync();
    await undoImport(fixture.phone.workspace, 'customers');
    await fixture.phone.sync();
  }

  function recordPayment(amountCents) {
    const { store } = fixture;
    const shiftId = randomUUID();
    store.applyItem('shift.create', shiftId, { openingCashCents: 0 });
    const payment = { shiftId, method: 'cash', amountCents };
    store.applyItem('customerPayment.create', findCustomer(store, 'Doña Mari').id, payment);
  }

  test('every row with a name becomes a customer', async () => {
    await importFile(FILE);

    expect(fixture.store.getDocuments('customers')).toMatchObject([
      { name: 'Doña Mari', phoneNumber: '5512345678', creditLimitCents: 200_000 },
      { name: 'Beto', phoneNumber: null },
    ]);
  });

  test('a debt becomes the opening balance', async () => {
    await importFile(FILE);

    expect(getDebt(fixture.store)).toBe(128_650);
  });

  test('an unreadable phone number is listed', async () => {
    expect(await getAssumptions(FILE)).toEqual([[3, 'unreadable_cell']]);
  });

  test('the same file after a payment leaves the balance', async () => {
    await importFile(FILE);
    recordPayment(28_650);

    await importFile(FILE);

    expect(getDebt(fixture.store)).toBe(100_000);
  });

  test('two phones that import one file offline enter the debt once', async () => {
    const phones = [fixture.phone, await new TestPhone(fixture.server).signIn()];
    for (const phone of phones) {
      phone.setConnected(false);
      await importFile(FILE, { phone });
    }

    for (const phone of phones) {
      phone.setConnected(true);
      await phone.sync();
    }
    await phones[1].close();

    expect(getDebt(fixture.store)).toBe(128_650);
  });

  test('rows with one name and different phone numbers are two customers', async () => {
    fixture.store.addCustomer({ name: 'Doña Mari', phoneNumber: '2221234567' });

    await importFile(FILE);

    expect(fixture.store.getDocuments('customers')).toHaveLength(3);
  });

  test('tax details are read', async () => {
    await importFile(
      'Nombre,RFC,Razón social,Régimen fiscal,CP,Uso del CFDI\nFonda,EKU9003173C9,Fonda Sol,601 - General,6600,G03',
    );

    expect(findCustomer(fixture.store, 'Fonda').taxDetails).toMatchObject({
      taxRegime: '601',
      zip: '06600',
    });
  });

  test.each(['es', 'en'])('an export in %s changes nothing', async (language) => {
    await importFile(FILE);

    const plan = await planFile(exportCustomers(fixture.phone.workspace, i18n.getFixedT(language)));

    expect([plan.customers.map(isCustomerChanged), plan.assumptions]).toEqual([[false, false], []]);
  });

  test('an undo removes the debt and archives the customer', async () => {
    await importFile(FILE);

    await undoAndSync();

    expect([getDebt(fixture.store), findCustomer(fixture.store, 'Doña Mari').isArchived]).toEqual([
      0,
      true,
    ]);
  });

  test('an undo keeps the account of a customer who has paid since', async () => {
    await importFile(FILE);
    recordPayment(28_650);

    await undoAndSync();

    expect(getDebt(fixture.store)).toBe(100_000);
  });

  test('the file can be imported again after an undo', async () => {
    await importFile(FILE);
    await undoAndSync();

    await importFile(FILE);

    expect([getDebt(fixture.store), findCustomer(fixture.store, 'Doña Mari').isArchived]).toEqual([
      128_650,
      false,
    ]);
  });
});

describe('on the Free plan', () => {
  const { planFile } = setUpImportStore({ plan: 'free', kind: 'customers' });

  test('the review names the debts as not imported', async () => {
    const { assumptions } = await planFile(FILE);

    expect(assumptions).toContainEqual({ kind: 'locked_column', name: 'Saldo', field: 'debt' });
  });
});
