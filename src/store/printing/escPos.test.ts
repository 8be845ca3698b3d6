import { EscPosDecoder } from '@dev/printer/EscPosDecoder';

import { encodeBarcode } from './encodeBarcode';
import { encodeDrawerPulse, encodeTicket } from './escPos';

function decodeBytes(bytes, paperWidthMm) {
  const outputs = [];
  new EscPosDecoder(paperWidthMm, (output) => outputs.push(output)).write(bytes);
  return outputs;
}

const printTicket = (fields, paperWidthMm) =>
  decodeBytes(
    encodeTicket({ title: '', subtitle: '', sections: [], ...fields }, paperWidthMm),
    paperWidthMm,
  );

const listLines = (outputs) =>
  outputs.filter(({ type, text }) => type === 'text' && text).map(({ text }) => text);

/** The lines of one section, without the rule above it. */
const printRows = (rows, paperWidthMm) =>
  listLines(printTicket({ sections: [rows] }, paperWidthMm)).slice(1);

const RECEIPT = {
  title: 'Abarrotes Doña Inés',
  subtitle: 'A-0042 · 10 ene 2027',
  sections: [
    [
      { label: '2 × Jabón de lavandería en barra rosa 400 g a $24.50 c/u', value: '$49.00' },
      { label: '1 × Piña', value: '$1,205.50' },
    ],
    [{ label: 'Total', value: '$1,254.50', isTotal: true }],
  ],
  footer: '¡Gracias!',
};

test('a receipt on 58 mm paper', () => {
  expect(listLines(printTicket(RECEIPT, 58))).toEqual([
    '      Abarrotes Doña Inés',
    '      A-0042 · 10 ene 2027',
    '--------------------------------',
    '2 × Jabón de lavandería   $49.00',
    'en barra rosa 400 g a',
    '$24.50 c/u',
    '1 × Piña               $1,205.50',
    '--------------------------------',
    'Total                  $1,254.50',
    '           ¡Gracias!',
  ]);
});

test('a receipt on 80 mm paper', () => {
  expect(listLines(printTicket(RECEIPT, 80))).toEqual([
    '              Abarrotes Doña Inés',
    '              A-0042 · 10 ene 2027',
    '------------------------------------------------',
    '2 × Jabón de lavandería en barra rosa 400 $49.00',
    'g a $24.50 c/u',
    '1 × Piña                               $1,205.50',
    '------------------------------------------------',
    'Total                                  $1,254.50',
    '                   ¡Gracias!',
  ]);
});

describe.each([
  [58, 32],
  [80, 48],
])('on %i mm paper', (paperWidthMm, columnCount) => {
  test("Spanish keeps every accent, in a row's label and in its value", () => {
    const row = { label: 'áéíóúüñ¿¡½°', value: 'ÁÉÍÓÚÜÑ' };
    expect(printRows([row], paperWidthMm)[0].split(/ +/)).toEqual([row.label, row.value]);
  });

  test('a name without spaces wraps whole, and stays out of the column of its amount', () => {
    const label = 'X'.repeat(120);
    const lines = printRows([{ label, value: '$5.00' }], paperWidthMm);

    expect(lines.join('').replace(' $5.00', '')).toBe(label);
    expect(lines[0]).toBe(`${'X'.repeat(columnCount - 6)} $5.00`);
  });

  test('every amount ends in the last column', () => {
    const values = ['$0.50', '-$19.00', '−$1,234,567.89'];
    const rows = values.map((value) => ({ label: 'Café… ☕', value }));

    expect(printRows(rows, paperWidthMm).map((line) => line.length)).toEqual(
      values.map(() => columnCount),
    );
  });

  test('a value that is longer than the paper wraps beside its label', () => {
    const value = 'María de los Ángeles Hernández Villaseñor de la Peña';
    const lines = printRows([{ label: 'Cliente', value }], paperWidthMm);

    expect(lines.join(' ').replace(/ +/g, ' ')).toBe(`Cliente ${value}`);
  });

  test('only the title and the total are bold', () => {
    const boldOutputs = printTicket(RECEIPT, paperWidthMm).filter(({ isBold }) => isBold);

    expect(listLines(boldOutputs)).toEqual([
      expect.stringContaining('Abarrotes'),
      expect.stringContaining('Total'),
    ]);
  });

  test('the last line clears the cutter before the cut', () => {
    const outputs = printTicket(RECEIPT, paperWidthMm).slice(-6);

    expect(outputs.map(({ type, text }) => text?.trim() ?? type)).toEqual([
      ...['¡Gracias!', '', '', '', ''],
      'cut',
    ]);
  });

  test('the drawer pulse is the only output of its bytes', () => {
    expect(decodeBytes(encodeDrawerPulse(), paperWidthMm)).toEqual([{ type: 'pulse' }]);
  });

  test('a drawer command in a name stays text', () => {
    const outputs = printTicket({ title: 'Pan\u001bp022' }, paperWidthMm);

    expect(outputs).not.toContainEqual({ type: 'pulse' });
    expect(listLines(outputs)[0].trim()).toBe('Pan p022');
  });

  test("a label's price is centred at double size", () => {
    expect(printTicket({ figure: '$19.50' }, paperWidthMm)[0]).toMatchObject({
      text: `${' '.repeat(columnCount / 2 - 6)}$ 1 9 . 5 0`,
      scale: 2,
    });
  });

  test.each(['7501055300075', '96385074', '17501055300072', 'A{B-7'])(
    'the barcode %s is centred above its text',
    async (text) => {
      const [bars, caption] = printTicket({ barcode: await encodeBarcode(text) }, paperWidthMm);

      expect(bars).toMatchObject({ type: 'barcode', text, isCentred: true });
      expect(caption.text).toBe(' '.repeat((columnCount - text.length) >> 1) + text);
    },
  );

  test('a barcode that is wider than the paper prints as text', async () => {
    const text = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
    const [output] = printTicket({ barcode: await encodeBarcode(text) }, paperWidthMm);

    expect(output).toMatchObject({ type: 'text', text: expect.stringContaining(text) });
  });
});

test('the drawer pulse is ESC p on pin 2, 100 ms on and 500 ms off', () => {
  expect([...encodeDrawerPulse()]).toEqual([0x1b, 0x70, 0, 50, 250]);
});

test.each([
  ['“Pan” – 2’', '"Pan" - 2\''],
  ['Pin\u0303a 🍍', 'Piña'],
  ['11:30\u202fa.\u00a0m.', '11:30 a. m.'],
  ['⅓ Kőbánya', '1/3 Kobánya'],
  ['寿司', '??'],
])('%s prints as %s', (label, expectedLine) => {
  expect(printRows([{ label }], 58)).toEqual([expectedLine]);
});
