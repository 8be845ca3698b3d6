import { encodeBarcode } from './encodeBarcode';

test.each([
  ['7501055300075', 'ean13', 95],
  ['96385074', 'ean8', 67],
  ['A-0001', 'code128', 90],
])('%s is an %s of %i modules', async (text, symbology, expectedModuleCount) => {
  const barcode = await encodeBarcode(text);
  expect(barcode).toMatchObject({ text, symbology });
  expect(barcode.modules).toHaveLength(expectedModuleCount);
});

test('13 digits with a wrong check digit keep their digits, as Code 128', async () => {
  expect(await encodeBarcode('7501055300076')).toMatchObject({ symbology: 'code128' });
});

test('a code with Ñ has no bars', async () => {
  expect(await encodeBarcode('PIÑA1')).toBeUndefined();
});
