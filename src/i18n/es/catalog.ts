export const catalog = {
  stock: { out: 'Agotado', low_one: 'Queda {{quantity}}', low_other: 'Quedan {{quantity}}' },
  errors: {
    invalid_presentation_count: 'Un producto lleva de 1 a 12 presentaciones.',
    invalid_sat_product_key: 'La clave de producto del SAT tiene 8 dígitos.',
    invalid_sat_unit_key: 'La clave de unidad tiene hasta 3 letras o números, como H87.',
  },
  itemTypes: {
    'product.create': 'Producto nuevo',
    'product.update': 'Cambio de producto',
  },
};
