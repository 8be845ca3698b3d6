import type { sales as spanish } from '../es/sales';

export const sales: typeof spanish = {
  errors: {
    discount_over_total: 'The discount is larger than the amount.',
    payments_mismatch: 'The payments do not add up to the total.',
    customer_required: 'Choose a customer to sell on credit.',
  },
  itemTypes: {
    'sale.create': 'Sale',
  },
};
