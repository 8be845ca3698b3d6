import type { prices as spanish } from '../es/prices';

export const prices: typeof spanish = {
  belowCost: {
    loss: 'You lose {{amount}} on each sale',
    badge: 'At a loss',
    count_one: '{{count}} product falls below its cost.',
    count_other: '{{count}} products fall below their cost.',
  },
  cost: 'Cost {{cost}}',
  costAndMargin: 'Cost {{cost}} · {{percent}}% margin',
  costChange: 'Cost {{from}} → {{to}}',
  lastPurchaseHint: 'Against the last purchase, at {{cost}}. The cost above is the average.',
  review: {
    title: 'Prices and costs',
    action: 'Review their prices',
    riseTitle_one: '{{count}} cost rose',
    riseTitle_other: '{{count}} costs rose',
    lossTitle_one: '{{count}} product at a loss',
    lossTitle_other: '{{count}} products at a loss',
    hints: {
      kept: 'These prices keep your margin.',
      fallback: 'These prices leave you a {{percent}}% margin.',
      mixed: 'These prices keep your margin. Where there was none, they leave {{percent}}%.',
    },
    loss: 'You now lose {{amount}}',
    marginChange: 'Margin {{from}}% to {{to}}%',
    editPrice: 'New price of {{name}}: {{price}}',
    printLabels: 'Print labels',
    rounding: 'Round to',
    exact: 'Centavos',
    apply_one: 'Change {{count}} price',
    apply_other: 'Change {{count}} prices',
    skip: 'Not now',
    applied_one: '{{count}} price changed',
    applied_other: '{{count}} prices changed',
    emptyTitle: 'Your prices cover their costs',
    emptyMessage: 'When a cost rises, the price that keeps your margin will show here.',
  },
  percentage: {
    title: 'Raise or lower prices',
    forSupplier: 'Raise or lower their prices',
    scope: 'Products of',
    scopes: { supplier: 'Supplier', category: 'Category' },
    direction: 'Change',
    increase: 'Raise',
    decrease: 'Lower',
    empty: {
      start: {
        title: 'Choose the products and the percentage',
        message: 'You will see each new price before saving it.',
      },
      supplier: {
        title: 'They have delivered nothing yet',
        message: 'Their products show here once you receive their goods.',
      },
      category: { title: 'No fixed prices here', message: 'Choose another category.' },
      noScopes: {
        title: 'No categories yet',
        message: 'Give your products a category to change their prices together.',
      },
    },
  },
};
