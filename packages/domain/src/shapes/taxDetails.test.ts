import { TEST_ISSUER, TEST_RECEIVER } from '@dev/sat/testInvoices';

import { getCompatibleRegimes, getCompatibleUses } from './satCatalogs';
import { customerTaxDetailsSchema, issuerDetailsSchema } from './taxDetails';

const parseReceiver = (fields) =>
  customerTaxDetailsSchema.safeParse({ ...TEST_RECEIVER, ...fields });
const getErrorCodes = (result) => result.error.issues.map((issue) => issue.message);

test('normalizes lower case and stray spaces', () => {
  const typed = { rfc: ' fme 150620-kt4 ', legalName: ' fonda  del mercado ', zip: ' 06700' };

  expect(parseReceiver(typed).data).toEqual(TEST_RECEIVER);
});

test.each(['SA DE CV', 'S.A. de C.V.', 'S. de R.L. de C.V.', 'SAPI de CV', 'A.C.'])(
  'removes the company form %s from a legal name',
  (companyForm) => {
    const legalName = `Fonda del Mercado, ${companyForm}`;

    expect(parseReceiver({ legalName }).data.legalName).toBe('FONDA DEL MERCADO');
  },
);

test("keeps an individual's surname that looks like a company form", () => {
  const fields = { rfc: 'SAJU800315AB1', legalName: 'Juan Pérez Sa', taxRegime: '612' };

  expect(parseReceiver(fields).data.legalName).toBe('JUAN PÉREZ SA');
});

test('replaces the pipe, which separates the values of the cadena', () => {
  expect(parseReceiver({ legalName: 'Peña|Hijos' }).data.legalName).toBe('PEÑA HIJOS');
});

test.each([
  [{ rfc: 'FME150620KT' }, 'invalid_rfc'],
  [{ zip: '6700' }, 'invalid_zip'],
  [{ legalName: ' | ' }, 'required'],
  [{ taxRegime: '612' }, 'incompatible_tax_regime'],
  [{ cfdiUse: 'D01' }, 'incompatible_cfdi_use'],
  [{ legalName: 'Público en general' }, 'general_public_name'],
])('refuses the receiver %j with %s', (fields, errorCode) => {
  expect(getErrorCodes(parseReceiver(fields))).toEqual([errorCode]);
});

test('offers a company only the regimes of companies', () => {
  expect(getCompatibleRegimes('FME150620KT4')).toEqual([
    '601',
    '603',
    '610',
    '620',
    '622',
    '624',
    '626',
  ]);
});

test('offers a generic RFC only regime 616', () => {
  expect(getCompatibleRegimes('XAXX010101000')).toEqual(['616']);
});

test('offers regime 616 only the uses that SAT admits for it', () => {
  expect(getCompatibleUses('616')).toEqual(['G02', 'S01']);
});

test('refuses a generic RFC as the issuer', () => {
  const details = { ...TEST_ISSUER, rfc: 'XAXX010101000', taxRegime: '616' };

  expect(getErrorCodes(issuerDetailsSchema.safeParse(details))).toEqual(['generic_issuer_rfc']);
});
