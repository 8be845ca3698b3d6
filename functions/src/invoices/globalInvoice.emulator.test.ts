import { callAsOwner, getReference } from '@test/inProcessFunctions';
import {
  addGlobalInvoice,
  addProductSale,
  certification,
  createDraft,
  getInvoiceHandle,
} from '@test/invoiceDraft';

describe('a sale without a rate', () => {
  let sale;
  const createUnratedDraft = (fields) =>
    createDraft((store) => {
      sale = addProductSale(store, { name: 'Varios', priceCents: 11_600, taxRate: null });
      store.setDocument('sales', sale.id, { lines: [{ ...sale.lines[0], productId: null }] });
      return addGlobalInvoice(store, sale, fields);
    });

  test('fails the invoice, which then holds no sale', async () => {
    const draft = await createUnratedDraft();

    await draft.deliverEvent();

    expect((await draft.readInvoice()).error.code).toBe('tax_rate_missing');
    expect((await draft.readSale(sale)).invoiceId).toBeNull();
  });

  test("takes the invoice's rate for unlisted items", async () => {
    const unlistedTaxRates = [{ name: 'Varios', unitPriceCents: null, taxRate: 'iva16' }];
    const draft = await createUnratedDraft({ unlistedTaxRates });

    await draft.deliverEvent();

    const [{ stampedXml }] = await certification.getStamps(draft.rfc);
    expect(stampedXml).toContain('TasaOCuota="0.160000" Importe="16.00"');
  });

  test('is in the preview of a retry, although the failed invoice holds it', async () => {
    const { store, invoiceId } = await createUnratedDraft();
    await getReference(store, 'sales', sale.id).update({ invoiceId });

    const preview = await callAsOwner(store, 'previewGlobalInvoice', {
      periodicity: 'daily',
      date: sale.businessDate,
      failedInvoiceId: invoiceId,
    });

    expect(preview.unratedItems).toEqual([
      { productId: null, name: 'Varios', unitPriceCents: null },
    ]);
  });
});

describe('a period that exceeds the size limit', () => {
  const SALE_COUNT = 800;

  /** Each sale has seven taxes, so that few are needed. */
  function addLargePeriod(store) {
    const lines = [
      { taxRate: 'iva16', iepsBasisPoints: 2650 },
      { taxRate: 'iva8', iepsBasisPoints: 5300 },
      { taxRate: 'iva0', iepsBasisPoints: 800 },
      { taxRate: 'exempt' },
    ].map((product) => ({ product: store.addProduct({ ...product, tracksStock: false }) }));
    const shiftId = store.openShift();
    return Array.from({ length: SALE_COUNT }, () => store.addSale({ shiftId, lines }));
  }

  test.each([
    ['no sale', false],
    ['every sale, as format 1 reserved them', true],
  ])(
    'is stamped in parts that declare each sale once, from a draft that holds %s',
    async (_name, holdsSales) => {
      const firstPart = await createDraft((store) => {
        const sales = addLargePeriod(store);
        const invoiceId = addGlobalInvoice(store, sales[0]);
        if (holdsSales) for (const { id } of sales) store.setDocument('sales', id, { invoiceId });
        return invoiceId;
      });
      const { store, rfc } = firstPart;

      await firstPart.deliverEvent();
      const secondPart = getInvoiceHandle(store, rfc, (await firstPart.readInvoice()).nextPartId);
      await secondPart.deliverEvent();

      const receiptNumbers = (await certification.getStamps(rfc)).flatMap(({ stampedXml }) =>
        [...stampedXml.matchAll(/NoIdentificacion="([^"]+)"/g)].map((match) => match[1]),
      );
      expect(receiptNumbers.sort()).toEqual(
        store
          .getDocuments('sales')
          .map((sale) => sale.receiptNumber)
          .sort(),
      );
      expect(await secondPart.readInvoice()).toMatchObject({
        status: 'stamped',
        content: { partNumber: 2 },
        nextPartId: null,
      });
    },
    240_000,
  );
});
