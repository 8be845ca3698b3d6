import { buildTicketPage, formatTicketText } from './ticket';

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
