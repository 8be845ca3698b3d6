import { TEST_ISSUER } from '@dev/sat/testInvoices';
import serverFixture from '@test/fixtures/v1/server.json';
import { firestore, publishTestStore } from '@test/inProcessFunctions';
import { getInvoiceHandle, saveTestIssuer } from '@test/invoiceDraft';
import { createReleasedServer, openReleasedPhone } from '@test/released/releasedShop';

const { rfc } = TEST_ISSUER;

/** The released store, once its phone has uploaded its queue. */
async function publishReleasedStore() {
  const server = createReleasedServer();
  const phone = await openReleasedPhone(server);
  phone.setConnected(true);
  await phone.sync();
  await phone.close();
  await publishTestStore(server.store);
  await saveTestIssuer(server.store, rfc);
  return server.store;
}

async function publishReleasedFiles() {
  for (const [path, fields] of Object.entries(serverFixture.documents)) {
    if (!path.includes('/invoiceFiles/')) continue;
    await firestore
      .doc(path)
      .set(fields.bytes ? { bytes: Buffer.from(fields.bytes.base64, 'base64') } : fields);
  }
}

const listInvoices = (store, status) =>
  store
    .getDocuments('invoices')
    .filter((invoice) => invoice.status === status)
    .map(({ id }) => getInvoiceHandle(store, rfc, id));

test("the release's queued requests fail visibly rather than stamp its default of 0%", async () => {
  const drafts = listInvoices(await publishReleasedStore(), 'draft');

  for (const draft of drafts) await draft.deliverEvent();

  const invoices = await Promise.all(drafts.map((draft) => draft.readInvoice()));
  expect(
    invoices.map(({ content, status, error }) => [content.kind, status, error?.code]).sort(),
  ).toEqual([
    ['global', 'failed', 'nothing_to_invoice'],
    ['global', 'failed', 'nothing_to_invoice'],
    ['named', 'failed', 'tax_rate_missing'],
    ['named', 'failed', 'tax_rate_missing'],
  ]);
});

test('an invoice that the release stamped keeps its rate of 0%', async () => {
  const [invoice] = listInvoices(await publishReleasedStore(), 'stamped');
  await publishReleasedFiles();

  await invoice.deliverEvent();

  expect((await invoice.callFunction('getInvoiceXml')).xml).toContain('TasaOCuota="0.000000"');
});
