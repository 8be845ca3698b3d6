import { SCAN_PAUSE_MS, ScannerInput } from './scannerInput';

const BARCODE = '7501055300075';
const SCANNER_INTERVAL_MS = 30;
const TYPING_INTERVAL_MS = 150;

let input, scans, removeHandler;
beforeEach(() => {
  jest.useFakeTimers();
  input = new ScannerInput();
  scans = [];
  removeHandler = input.addHandler((text) => scans.push(text));
});
afterEach(() => jest.useRealTimers());

function typeKeys(field, text, intervalMs) {
  for (const key of text) {
    const previousText = field.text;
    field.text += key;
    input.addKeys(key, field, { isHidden: false, removeKeys: () => (field.text = previousText) });
    jest.advanceTimersByTime(intervalMs);
  }
}
const waitForPause = () => jest.advanceTimersByTime(SCAN_PAUSE_MS + 1);

test('a scan without a suffix ends at a pause', () => {
  typeKeys({ text: '' }, BARCODE, SCANNER_INTERVAL_MS);
  waitForPause();

  expect(scans).toEqual([BARCODE]);
});

test('a scan that Enter ended is not repeated at the pause', () => {
  typeKeys({ text: '' }, BARCODE, SCANNER_INTERVAL_MS);
  input.endSequence();
  waitForPause();

  expect(scans).toEqual([BARCODE]);
});

test('a scan leaves its field as it was typed', () => {
  const field = { text: '' };
  typeKeys(field, 'agua 600', TYPING_INTERVAL_MS);
  waitForPause();
  typeKeys(field, BARCODE, SCANNER_INTERVAL_MS);
  input.endSequence();

  expect({ scans, text: field.text }).toEqual({ scans: [BARCODE], text: 'agua 600' });
});

test('a scan stays whole when the focus moves in its middle', () => {
  typeKeys({ text: '' }, BARCODE.slice(0, 5), SCANNER_INTERVAL_MS);
  typeKeys({ text: '' }, BARCODE.slice(5), SCANNER_INTERVAL_MS);
  input.endSequence();

  expect(scans).toEqual([BARCODE]);
});

test.each([
  ['a typed phone number', '5512345678', TYPING_INTERVAL_MS],
  ['a word whose keys arrive at once', 'refresco', 0],
])('%s is not a scan', (_name, text, intervalMs) => {
  typeKeys({ text: '' }, text, intervalMs);

  expect(input.endSequence()).toBe(false);
});

test("a scan stays in its field on a screen without a handler, such as the product editor's", () => {
  const field = { text: '' };
  removeHandler();
  typeKeys(field, BARCODE, SCANNER_INTERVAL_MS);
  waitForPause();

  expect(field.text).toBe(BARCODE);
});
