import type { sales as spanish } from '../es/sales';

export const sales: typeof spanish = {
  errors: {
    discount_over_total: 'The discount is larger than the amount.',
    payments_mismatch: 'The payments do not add up to the total.',
    customer_required: 'Choose a customer to sell on credit.',
    sale_already_voided: 'That sale is already voided.',
    return_over_quantity: 'You cannot return more than was sold.',
    refund_mismatch: 'The refund does not match what was paid.',
    shift_required: 'Open your register to refund cash.',
  },
  itemTypes: {
    'sale.create': 'Sale',
    'saleVoid.create': 'Sale void',
    'saleReturn.create': 'Return',
  },
};
