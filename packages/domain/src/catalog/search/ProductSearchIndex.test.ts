import { ProductSearchIndex } from './ProductSearchIndex';
import { DEFAULT_PRODUCT_DETAILS } from '../../shapes/product';

const buildProduct = (product) => {
  const fields = typeof product === 'string' ? { name: product } : product;
  return { ...DEFAULT_PRODUCT_DETAILS, presentations: {}, id: fields.name, ...fields };
};

/** Each of `products` is a name, or a product's fields. */
const searchNames = (products, query, limit = 50) =>
  new ProductSearchIndex(products.map(buildProduct))
    .searchProducts(query, limit)
    .map(({ name }) => name);

test.each(['platano', 'PLÁTANO'])('%s matches names with and without accents', (query) => {
  expect(searchNames(['Plátano', 'PLATANO', 'Papaya'], query).sort()).toEqual([
    'PLATANO',
    'Plátano',
  ]);
});

test('ignores word order', () => {
  const names = ['Leche fresca entera 1 L', 'Leche deslactosada 1 L'];

  expect(searchNames(names, 'entera leche')).toEqual(['Leche fresca entera 1 L']);
});

test('ranks every exact match above any typo match', () => {
  const hams = ['Jamón de pavo', 'Torta de pierna con queso, aguacate y jamón serrano'];

  expect(searchNames(['Jabón', ...hams], 'jamón')).toEqual([...hams, 'Jabón']);
});

test.each([
  ['substitution', 'refrezco'],
  ['deletion', 'refreco'],
  ['insertion', 'refressco'],
  ['transposition', 'refersco'],
  ['first letter', 'tefresco'],
])('tolerates one typo: %s', (_, query) => {
  expect(searchNames(['Refresco de cola', 'Arroz'], query)).toEqual(['Refresco de cola']);
});

test('does not tolerate two typos in a word', () => {
  expect(searchNames(['Refresco'], 'rafresto')).toEqual([]);
});

test('does not treat another number as a typo', () => {
  expect(searchNames(['Agua 1500 ml', 'Agua 1000 ml'], 'agua 1500')).toEqual(['Agua 1500 ml']);
});

test('matches a size typed without its space', () => {
  expect(searchNames(['Agua 600 ml', 'Agua 1 L'], '600ml')).toEqual(['Agua 600 ml']);
});

test('matches a hyphenated name typed as one word', () => {
  expect(searchNames(['Coca-Cola 2 L'], 'cocacola')).toEqual(['Coca-Cola 2 L']);
});

test('ranks a match of the first word above a match of a later word', () => {
  expect(searchNames(['Dulce de leche', 'Leche entera de vaca'], 'lech')).toEqual([
    'Leche entera de vaca',
    'Dulce de leche',
  ]);
});

test('returns the best matches up to the limit', () => {
  expect(searchNames(['Panela', 'Pan dulce', 'Pan'], 'pan', 2)).toEqual(['Pan', 'Pan dulce']);
});

test('a query without words matches nothing', () => {
  expect(searchNames(['Arroz'], ' ¿? ')).toEqual([]);
});

test('a renamed product matches only its new name', () => {
  const index = new ProductSearchIndex([buildProduct({ id: 'id', name: 'Arroz' })]);
  index.setProduct(buildProduct({ id: 'id', name: 'Frijol' }));

  expect(['arroz', 'aros', 'frijol'].map((query) => index.searchProducts(query, 50))).toMatchObject(
    [[], [], [{ id: 'id' }]],
  );
});

describe('as it sounds', () => {
  test.each([
    ['sanaoria', 'Zanahoria'],
    ['berdolaga', 'Verdolaga'],
    ['yoplei', 'Yoplait'],
    ['kaguama', 'Caguama'],
    ['seboya', 'Cebolla'],
    ['gitomate', 'Jitomate'],
    ['yerbabuena', 'Hierbabuena'],
    ['guebo', 'Huevo'],
    ['keso', 'Queso'],
    ['guajaca', 'Oaxaca'],
    ['esprait', 'Sprite'],
    ['champu', 'Shampoo'],
    ['lait', 'Light'],
    ['sanao', 'Zanahoria'],
  ])('%s finds %s', (query, name) => {
    expect(searchNames([name, 'Arroz'], query)).toEqual([name]);
  });

  test('ranks the spelling as typed first', () => {
    expect(searchNames(['Vaso', 'Bazo de res'], 'bazo')).toEqual(['Bazo de res', 'Vaso']);
  });
});

describe('as it is said', () => {
  test.each([
    ['limones', 'Limón'],
    ['limon', 'Limones'],
    ['nueces', 'Nuez'],
    ['lapiz', 'Lápices'],
    ['frijoles negras', 'Frijol negro'],
    ['salsa japonesa', 'Salsa estilo japonés'],
    ['lacosteña', 'La Costeña'],
    ['lacosteña', 'Chipotle Costeña'],
    ['lacost', 'La Costeña'],
    ['delarosa', 'Mazapán De la Rosa'],
    ['nutri leche', 'Nutrileche'],
    ['salsa de chipotle', 'Salsa chipotle'],
    ['bolsa de basura', 'Bolsa para basura'],
    ['tres estrellas', 'Harina 3 Estrellas'],
    ['3 estrellas', 'Harina Tres Estrellas'],
  ])('%s finds %s', (query, name) => {
    expect(searchNames([name, 'Arroz'], query)).toEqual([name]);
  });

  test('ranks a name as typed above another number or gender', () => {
    expect(searchNames(['Limón', 'Bolsa de limones'], 'limones')).toEqual([
      'Bolsa de limones',
      'Limón',
    ]);
  });

  test('`sin` is not a linking word', () => {
    expect(searchNames(['Mantequilla con sal'], 'mantequilla sin sal')).toEqual([]);
  });

  test('a last linking word can be the start of a longer word', () => {
    expect(searchNames(['Leche', 'Leche deslactosada'], 'leche de')).toEqual([
      'Leche deslactosada',
      'Leche',
    ]);
  });

  test('does not split a word of the catalog to match a part of it', () => {
    expect(searchNames(['Ensalada', 'Galleta salada'], 'ensalada')).toEqual(['Ensalada']);
  });
});

describe('sizes', () => {
  const waters = [
    '250 ml',
    '355ml',
    '500 ml',
    '750 ml',
    '1 L',
    '1.5 L',
    '2LT',
    '2.5 L',
    '15 L',
  ].map((size) => `Agua ${size}`);

  test.each([
    ['1.5 litros', '1.5 L'],
    ['1,5 lts', '1.5 L'],
    ['1.5 lit', '1.5 L'],
    ['1500 ml', '1.5 L'],
    ['1,500 mililitros', '1.5 L'],
    ['1 1/2 l', '1.5 L'],
    ['de litro y medio', '1.5 L'],
    ['de a litro', '1 L'],
    ['dos litros', '2LT'],
    ['de dos y medio', '2.5 L'],
    ['medio litro', '500 ml'],
    ['½ litro', '500 ml'],
    ['un cuarto de litro', '250 ml'],
    ['de tres cuartos', '750 ml'],
    ['trescientos cincuenta y cinco', '355ml'],
  ])('agua %s finds only %s', (size, expectedSize) => {
    expect(searchNames(waters, `agua ${size}`)).toEqual([`Agua ${expectedSize}`]);
  });

  test('a number of the brand is not part of the size', () => {
    expect(searchNames(['Aceite 123 1 L', 'Aceite 123 500 ml'], 'aceite 123 medio litro')).toEqual([
      'Aceite 123 500 ml',
    ]);
  });

  test('matches a name that omits the unit', () => {
    expect(searchNames(['Cerveza 1.2', 'Cerveza 355'], 'cerveza 1.2 litros')).toEqual([
      'Cerveza 1.2',
    ]);
  });

  test('a name without a size follows those that have the size', () => {
    expect(searchNames(['Azúcar', 'Azúcar 2 kg', 'Azúcar 1 kg'], 'un kilo de azucar')).toEqual([
      'Azúcar 1 kg',
      'Azúcar',
    ]);
  });

  test('a size alone matches only names that have it', () => {
    expect(searchNames(['Azúcar', 'Leche 1 L'], 'de a litro')).toEqual(['Leche 1 L']);
  });
});

describe('categories', () => {
  const products = [
    { name: 'Papa', category: 'Frutas y verduras' },
    { name: 'Sopa de verduras', category: 'Abarrotes' },
    { name: 'Bohemia', category: 'Cervezas' },
  ];

  test("a category's products follow the names that match", () => {
    expect(searchNames(products, 'verduras')).toEqual(['Sopa de verduras', 'Papa']);
  });

  test('two letters are too few for a category', () => {
    expect(searchNames(products, 'ce')).toEqual([]);
  });

  test('one word can match the category and another the name', () => {
    expect(searchNames(products, 'cerveza bohemia')).toEqual(['Bohemia']);
  });
});

describe('codes', () => {
  const products = [
    { name: 'Lápiz', sku: 'A-100', barcodes: ['7500000001258'] },
    { name: 'Goma', sku: 'A-1000', presentations: { box: { barcode: '7500000004990' } } },
    { name: 'Hojas 100 a color' },
  ];

  test.each(['A-100', 'a100', 'a 100'])('the SKU %s comes first', (query) => {
    expect(searchNames(products, query)[0]).toBe('Lápiz');
  });

  test('the start of a SKU finds it', () => {
    expect(searchNames([{ name: 'Bota', sku: 'BT-20-NEG' }], 'bt-20')).toEqual(['Bota']);
  });

  test.each(['7500000001258', '500000001258', '001258', '1258'])(
    'the barcode or its end, %s, finds it',
    (query) => {
      expect(searchNames(products, query)).toEqual(['Lápiz']);
    },
  );

  test("the end of a presentation's barcode finds its product", () => {
    expect(searchNames(products, '4990')).toEqual(['Goma']);
  });

  test('three digits are too few for the end of a barcode', () => {
    expect(searchNames(products, '258')).toEqual([]);
  });

  test('a number in a name precedes the end of a barcode', () => {
    expect(searchNames([...products, 'Tornillo 1258'], '1258')).toEqual(['Tornillo 1258', 'Lápiz']);
  });
});

describe('models', () => {
  const shirts = ['Azul', 'Rojo', 'Rosa'].flatMap((color) =>
    ['G', 'CH', 'M'].map((size) => ({
      name: `Playera manga corta ${size} ${color}`,
      sku: `PL-${size}-${color}`,
      variant: { groupId: 'shirt', groupName: 'Playera manga corta', size, color },
    })),
  );
  const searchOptions = (query) =>
    searchNames(shirts, query).map((name) => name.replace('Playera manga corta ', ''));

  test('a colour gives its variants, from the smallest size', () => {
    expect(searchOptions('playera roja')).toEqual(['CH Rojo', 'M Rojo', 'G Rojo']);
  });

  test.each(['playera m azul', 'playera azul talla m', 'playeras azules medianas', 'PL-M-Azul'])(
    '%s gives one variant',
    (query) => {
      expect(searchOptions(query)).toEqual(['M Azul']);
    },
  );

  test('a model counts once towards the limit', () => {
    const names = searchNames([...shirts, 'Playera de tirantes para niño'], 'playera', 2);

    expect(names).toHaveLength(shirts.length + 1);
  });
});
