import { checkComprobante } from '@dev/providers/certification/stampRules';
import { buildSampleInvoices } from '@dev/sat/sampleInvoices';

import { findElements, getAttribute, parseXml } from './xml';

const roots = new Map(buildSampleInvoices().map(({ name, xml }) => [name, parseXml(xml)]));

function readAttributes(name, path?) {
  const element = path ? findElements(roots.get(name), path)[0] : roots.get(name);
  return Object.fromEntries(Array.from(element.attributes, (entry) => [entry.name, entry.value]));
}

test.each([...roots.keys()].filter((name) => /^(credit-note|deferred|payment)/.test(name)))(
  "%s meets SAT's rules",
  (name) => {
    expect(() => checkComprobante(roots.get(name))).not.toThrow();
  },
);

test('a credit note is an outgoing document related to its invoice', () => {
  expect(readAttributes('credit-note')).toMatchObject({
    TipoDeComprobante: 'E',
    MetodoPago: 'PUE',
  });
  expect(readAttributes('credit-note', 'CfdiRelacionados')).toEqual({ TipoRelacion: '01' });
});

test("a global invoice's credit note names the general public, without InformacionGlobal", () => {
  expect(readAttributes('credit-note-global', 'Receptor')).toMatchObject({
    Rfc: 'XAXX010101000',
    Nombre: 'PUBLICO EN GENERAL',
    UsoCFDI: 'G02',
  });
  expect(findElements(roots.get('credit-note-global'), 'InformacionGlobal')).toEqual([]);
});

test.each(['deferred', 'deferred-layaway'])('%s is PPD with form 99', (name) => {
  expect(readAttributes(name)).toMatchObject({ MetodoPago: 'PPD', FormaPago: '99' });
});

test.each([
  ['payment-first', ['1', '400.00', '150.00', '250.00'], ['82.59', '13.22', '54.19']],
  ['payment-second', ['2', '250.00', '250.00', '0.00'], ['137.66', '22.03', '90.31']],
])(
  '%s of 255.50 at 16%% and 144.50 at 0%% states its balances and taxes',
  (name, balances, taxes) => {
    const [invoice] = findElements(roots.get(name), 'Complemento/Pagos/Pago/DoctoRelacionado');
    const balanceNames = ['NumParcialidad', 'ImpSaldoAnt', 'ImpPagado', 'ImpSaldoInsoluto'];

    expect(balanceNames.map((attribute) => getAttribute(invoice, attribute))).toEqual(balances);
    expect(readAttributes(name, 'Complemento/Pagos/Totales')).toEqual({
      TotalTrasladosBaseIVA16: taxes[0],
      TotalTrasladosImpuestoIVA16: taxes[1],
      TotalTrasladosBaseIVA0: taxes[2],
      TotalTrasladosImpuestoIVA0: '0.00',
      MontoTotalPagos: balances[2],
    });
  },
);
