import type { today as spanish } from '../es/today';

export const today: typeof spanish = {
  sales: {
    title: 'Sold today',
    more: '{{percent}}% more by this time',
    less: '{{percent}}% less by this time',
    same: 'The same by this time',
    previous: 'Last {{weekday}}: {{amount}} in the whole day',
    count_one: '{{count}} sale',
    count_other: '{{count}} sales',
    none: 'No sales yet',
    profit: 'Profit {{amount}}',
    loss: 'Loss {{amount}}',
  },
  attention: {
    title: 'Needs attention',
    emptyTitle: 'Nothing pending',
    emptyMessage: 'Suppliers, expiry dates and overdue credit show here.',
  },
  losses: {
    title_one: '{{name}} sells at a loss',
    title_other: '{{count}} products sell at a loss',
    hint_one: 'Adjust its price',
    hint_other: 'Adjust their prices',
  },
  expiry: {
    expires: '{{name}} expires {{day}}',
    expired: '{{name}} has expired',
    expiresHint: 'Put it on sale',
    expiredHint: 'Write it off',
    others_one: 'And {{count}} more product',
    others_other: 'And {{count}} more products',
  },
  overdue: {
    title_one: '{{count}} customer has not paid in {{dayCount}} days',
    title_other: '{{count}} customers have not paid in {{dayCount}} days',
    owed_one: 'Owes you {{amount}}',
    owed_other: 'They owe you {{amount}}',
    screenTitle: 'Overdue credit',
    hint: 'They have paid nothing in {{dayCount}} days or more. Open an account to send its statement or take a payment.',
    emptyTitle: 'Nobody is overdue',
  },
  layaways: {
    title_one: '{{count}} overdue layaway',
    title_other: '{{count}} overdue layaways',
    balance: '{{amount}} left to collect',
  },
  refunds: {
    title: '{{amount}} is still to be refunded to a card',
    hint: 'Refund it from its sale',
    others_one: 'And {{count}} more refund',
    others_other: 'And {{count}} more refunds',
  },
  invoices: {
    title_one: '{{count}} invoice has a problem',
    title_other: '{{count}} invoices have a problem',
    hint_one: 'See what it needs',
    hint_other: 'Start with the newest',
  },
  flags: {
    title_one: '{{count}} entry to review',
    title_other: '{{count}} entries to review',
    hint_one: 'It was saved, but something is off',
    hint_other: 'They were saved, but something is off',
  },
  rejections: {
    title_one: '{{count}} rejected change',
    title_other: '{{count}} rejected changes',
    hint_one: 'Apply or discard it',
    hint_other: 'Apply or discard them',
  },
  register: {
    title: 'Your register',
    expected: 'expected',
  },
};
