import { getCameraCodeKey } from './cameraCode';

test.each(['7501055300075', '010750105530007517271231', 'https://id.gs1.org/01/07501055300075'])(
  '%s is the same item as its EAN-13',
  (text) => {
    expect(getCameraCodeKey(text)).toBe('7501055300075');
  },
);

test("a brand's QR is no item", () => {
  expect(getCameraCodeKey('https://example.com/promo')).toBeUndefined();
});

test("a shop's own QR is an item", () => {
  expect(getCameraCodeKey('a-100')).toBe('A-100');
});
