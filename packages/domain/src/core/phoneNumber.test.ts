import { buildWhatsAppUrl, formatPhoneNumber, normalizePhoneNumber } from './phoneNumber';

test.each([
  '5512345678',
  '(55) 1234-5678',
  '+52 55 1234 5678',
  '+52 1 55 1234 5678',
  '044 55 1234 5678',
  '01 55 1234 5678',
])('%s normalizes to 10 digits', (text) => {
  expect(normalizePhoneNumber(text)).toBe('5512345678');
});

test('a number with too few digits is refused', () => {
  expect(normalizePhoneNumber('1234 5678')).toBeUndefined();
});

test.each([
  ['5512345678', '55 1234 5678'],
  ['8112345678', '81 1234 5678'],
  ['2221234567', '222 123 4567'],
])('%s is grouped by its area code as %s', (phoneNumber, expected) => {
  expect(formatPhoneNumber(phoneNumber)).toBe(expected);
});

test("a WhatsApp link keeps the user's text as text", () => {
  expect(buildWhatsAppUrl('5512345678', 'Pan & café #1')).toBe(
    'https://wa.me/525512345678?text=Pan%20%26%20caf%C3%A9%20%231',
  );
});
