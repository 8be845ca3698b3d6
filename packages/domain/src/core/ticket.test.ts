import { buildBarcodePath, formatTicketText } from './ticket';
import { buildTicketPage } from './ticketPage';

const ticket = {
  title: 'La Esquina',
  subtitle: 'A-0001',
  sections: [[{ label: '<b>Pan</b>', value: '$3.00' }], [{ label: 'Total', value: '$3.00' }]],
};

test('the text form has one line per row and a blank line between sections', () => {
  expect(formatTicketText(ticket)).toBe('La Esquina\nA-0001\n\n<b>Pan</b>: $3.00\n\nTotal: $3.00');
});

test('markup in a label stays text in the printed page', () => {
  expect(buildTicketPage(ticket, 58).html).toContain('&#60;b&#62;Pan&#60;/b&#62;');
});

test.each([
  [58, 164],
  [80, 227],
])('%i mm paper is %i points wide', (paperWidthMm, expectedPoints) => {
  expect(buildTicketPage(ticket, paperWidthMm).widthPoints).toBe(expectedPoints);
});

const barcode = { text: 'A1', symbology: 'code128', modules: '11010' };
const label = { title: 'Pan', subtitle: '', figure: '$3.00', sections: [], barcode };

test("a label's text form has its price and its code, and no empty line for its subtitle", () => {
  expect(formatTicketText(label)).toBe('Pan\n$3.00\n\nA1');
});

test('adjacent modules are one bar, and a quiet zone lies on each side', () => {
  expect(buildBarcodePath(barcode)).toEqual({
    path: 'M11 0h2v1h-2zM14 0h1v1h-1z',
    moduleCount: 27,
  });
});

test('several tickets share the page height of the longest', () => {
  const longTicket = { ...ticket, sections: Array(9).fill(ticket.sections[0]) };
  expect(buildTicketPage([label, longTicket], 58).heightPoints).toBe(
    buildTicketPage(longTicket, 58).heightPoints,
  );
});
