import type { starter as spanish } from '../es/starter';

export const starter: typeof spanish = {
  open: 'Choose usual products',
  skip: 'Skip',
  continue: 'Continue',
  step: 'Step {{stepNumber}} of {{stepCount}}',
  trade: {
    title: 'What do you sell?',
    message: 'We have the products ready. You only give them a price.',
    import: 'I already have my products',
    importHint: 'Excel, eleventa, Loyverse, Square, Shopify',
  },
  trades: {
    groceries: { name: 'Groceries', hint: 'Eggs, bread, bulk' },
    produce: { name: 'Produce', hint: 'Kilo, piece, bunch' },
    clothing: { name: 'Clothes and shoes', hint: 'Sizes and colors' },
    hardware: { name: 'Hardware', hint: 'Meter and liter' },
  },
  units: { piece: 'Piece', kg: 'Kilo', m: 'Meter', l: 'Liter', bunch: 'Bunch', pair: 'Pair' },
  products: {
    title: 'Set your prices',
    message:
      'Only for what you sell. They have the usual IVA, and you can change anything in Products.',
    sizes: 'Sizes {{first}} to {{last}}',
    taxRate: 'IVA\u00A0{{rate}}',
    priceOf: 'Price of {{name}}',
    none: 'Type at least one price',
    add_one: 'Add {{count}} product',
    add_other: 'Add {{count}} products',
    added_one: 'You added {{count}} product',
    added_other: 'You added {{count}} products',
    hasErrors: 'Give a price to those marked in red, or uncheck them.',
    emptyTitle: 'You have them all',
    emptyMessage: 'Go back to choose another trade, or add your own in Products.',
  },
};
