import { createTestSeal } from '@dev/sat/testSeal';

import { assertSealIsUsable, getCertificateNumber, getCertificateRfc, openSeal } from './seal';

const RFC = 'ÑU&A800315AB1';
const files = createTestSeal(RFC);

test("reads the certificate's RFC and number", () => {
  const { certificate } = openSeal(files);

  expect(getCertificateRfc(certificate)).toBe(RFC);
  expect(getCertificateNumber(certificate)).toMatch(/^300010000005\d{8}$/);
});

test.each([
  ['wrong_seal_password', { password: 'incorrect' }],
  ['invalid_seal_certificate', { certificate: files.key }],
  ['invalid_seal_key', { key: files.certificate }],
  ['seal_key_mismatch', { key: createTestSeal(RFC).key }],
  ['seal_is_efirma', createTestSeal(RFC, { isEfirma: true })],
])('refuses the files with %s', (errorCode, changedFiles) => {
  expect(() => openSeal({ ...files, ...changedFiles })).toThrow(errorCode);
});

test("refuses another taxpayer's seal", () => {
  expect(() => assertSealIsUsable(openSeal(files), 'FME150620KT4', Date.now())).toThrow(
    'seal_rfc_mismatch',
  );
});

test('refuses an expired seal', () => {
  const expiredSeal = openSeal(createTestSeal(RFC, { expiresAtMs: Date.now() - 60_000 }));

  expect(() => assertSealIsUsable(expiredSeal, RFC, Date.now())).toThrow('seal_not_valid_now');
});
