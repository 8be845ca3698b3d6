import type { catalog as spanish } from '../es/catalog';

export const catalog: typeof spanish = {
  stock: { out: 'Sold out', low_one: '{{quantity}} left', low_other: '{{quantity}} left' },
  errors: {
    invalid_presentation_count: 'A product needs 1 to 12 presentations.',
    invalid_sat_product_key: 'The SAT product key has 8 digits.',
    invalid_sat_unit_key: 'The unit key has up to 3 letters or digits, such as H87.',
  },
  itemTypes: {
    'product.create': 'New product',
    'product.update': 'Product edit',
  },
};
