import { hasValidCheckDigit } from '@marchante/domain';

import type { ProductOptions } from '../memory/payloads';

/** Prices and costs are in pesos. `boxSize` adds a box presentation. */
type ProductRow = [name: string, price: number, cost: number, boxSize?: number];

interface DemoCategory extends Pick<ProductOptions, 'category' | 'baseUnit' | 'taxRate'> {
  rows: ProductRow[];
}

const CATEGORIES: DemoCategory[] = [
  {
    category: 'Bebidas',
    taxRate: 'iva16',
    rows: [
      ['Refresco de cola 600 ml', 19, 14.5, 24],
      ['Refresco de cola 2.5 L', 44, 35, 8],
      ['Refresco de cola lata 355 ml', 17, 12.5, 12],
      ['Refresco de toronja 600 ml', 18, 13.5],
      ['Refresco de manzana 2 L', 31, 24],
      ['Refresco de tamarindo 600 ml', 16, 11.5],
      ['Agua natural 500 ml', 8, 4, 24],
      ['Agua natural 1.5 L', 16, 10.5, 12],
      ['Agua mineral 600 ml', 18, 13],
      ['Garrafón de agua 20 L', 52, 40],
      ['Néctar de mango 335 ml', 14, 10],
      ['Jugo de naranja 1 L', 32, 24.5],
      ['Suero de coco 625 ml', 27, 20],
      ['Té helado de limón 600 ml', 20, 14.5],
      ['Bebida energética 473 ml', 42, 32],
      ['Polvo para agua de jamaica', 6, 4],
    ],
  },
  {
    category: 'Cervezas',
    taxRate: 'iva16',
    rows: [
      ['Cerveza clara lata 355 ml', 22, 16.5, 12],
      ['Cerveza oscura 355 ml', 25, 19, 12],
      ['Caguama clara 940 ml', 44, 35],
      ['Cerveza sin alcohol 355 ml', 20, 15],
    ],
  },
  {
    category: 'Lácteos',
    rows: [
      ['Leche entera 1 L', 28.5, 24, 12],
      ['Leche deslactosada 1 L', 30, 25, 12],
      ['Leche de chocolate 250 ml', 12, 8.5],
      ['Leche evaporada 360 g', 23, 18],
      ['Leche condensada 375 g', 29, 23],
      ['Yogur de fresa 220 g', 14, 10.5],
      ['Yogur natural 900 g', 44, 35],
      ['Crema ácida 450 ml', 36, 29],
      ['Mantequilla 90 g', 24, 18.5],
      ['Queso amarillo 140 g', 26, 20],
      ['Media crema 225 g', 19, 14.5],
    ],
  },
  {
    category: 'Cremería',
    baseUnit: 'kg',
    rows: [
      ['Queso Oaxaca', 168, 128],
      ['Queso panela', 140, 104],
      ['Queso Cotija', 190, 146],
      ['Queso manchego', 196, 152],
    ],
  },
  {
    category: 'Salchichonería',
    baseUnit: 'kg',
    rows: [
      ['Jamón de pavo', 130, 90],
      ['Jamón de pierna', 168, 122],
      ['Salchicha de pavo', 72, 50],
      ['Chorizo ranchero', 118, 84],
      ['Tocino ahumado', 210, 160],
    ],
  },
  {
    category: 'Huevo',
    baseUnit: 'kg',
    rows: [
      ['Huevo blanco', 48, 40],
      ['Huevo rojo', 52, 43],
    ],
  },
  {
    category: 'Verduras',
    baseUnit: 'kg',
    rows: [
      ['Jitomate', 30, 19],
      ['Cebolla blanca', 26, 16],
      ['Tomate verde', 32, 20],
      ['Chile serrano', 48, 30],
      ['Chile poblano', 55, 36],
      ['Papa', 34, 23],
      ['Zanahoria', 18, 10],
      ['Calabacita', 28, 17],
      ['Aguacate', 68, 48],
      ['Nopales', 30, 18],
      ['Pepino', 24, 14],
      ['Chayote', 26, 15],
      ['Ejote', 44, 29],
      ['Ajo', 120, 82],
      ['Champiñón', 88, 62],
      ['Col blanca', 19, 11],
    ],
  },
  {
    category: 'Frutas',
    baseUnit: 'kg',
    rows: [
      ['Plátano', 24, 15],
      ['Limón', 36, 22],
      ['Naranja', 20, 12],
      ['Manzana roja', 52, 37],
      ['Papaya', 32, 20],
      ['Piña', 28, 17],
      ['Guayaba', 42, 27],
      ['Mandarina', 34, 21],
      ['Melón', 29, 18],
      ['Sandía', 17, 10],
      ['Uva verde', 96, 70],
      ['Pera', 58, 41],
    ],
  },
  {
    category: 'Pan y tortillas',
    rows: [
      ['Bolillo', 3, 2],
      ['Concha de vainilla', 11, 7],
      ['Pan de caja grande', 52, 43],
      ['Pan integral', 58, 48],
      ['Pan tostado 210 g', 34, 27],
      ['Tortillas de harina 12 pzas', 27, 21],
      ['Tostadas de maíz 300 g', 33, 25],
      ['Mantecadas 4 pzas', 26, 20],
      ['Pan molido 175 g', 22, 17],
    ],
  },
  {
    category: 'Granel',
    baseUnit: 'kg',
    rows: [
      ['Frijol negro', 38, 28],
      ['Frijol pinto', 42, 31],
      ['Azúcar estándar', 31, 24],
      ['Lenteja', 44, 32],
      ['Flor de jamaica', 180, 125],
      ['Chile guajillo', 190, 135],
    ],
  },
  {
    category: 'Abarrotes',
    rows: [
      ['Arroz 900 g', 29, 22],
      ['Aceite vegetal 850 ml', 44, 36, 12],
      ['Atún en agua 140 g', 21, 16, 24],
      ['Sardina en tomate 425 g', 43, 34],
      ['Sopa de fideo 200 g', 11, 8],
      ['Espagueti 200 g', 11, 8],
      ['Sopa instantánea de camarón', 18, 13, 12],
      ['Harina de maíz 1 kg', 23, 18],
      ['Harina de trigo 1 kg', 22, 17],
      ['Sal de mesa 1 kg', 21, 15],
      ['Mayonesa con limón 390 g', 54, 43],
      ['Chiles jalapeños 220 g', 16, 12],
      ['Chipotles adobados 105 g', 17, 12.5],
      ['Puré de tomate 210 g', 10, 7],
      ['Frijoles refritos 430 g', 19, 14],
      ['Elote dorado 220 g', 16, 12],
      ['Salsa picante 370 ml', 20, 14.5],
      ['Mole en pasta 235 g', 46, 36],
      ['Caldo de pollo 8 cubos', 19, 14],
      ['Café soluble 120 g', 89, 73],
      ['Chocolate de mesa 90 g', 21, 16],
      ['Avena en hojuelas 400 g', 26, 19],
      ['Cereal de maíz 300 g', 48, 38],
      ['Gelatina de limón 120 g', 13, 9],
      ['Mermelada de fresa 270 g', 33, 25],
      ['Vinagre blanco 500 ml', 14, 9.5],
    ],
  },
  {
    category: 'Botanas',
    rows: [
      ['Papas con sal 45 g', 20, 15.5],
      ['Papas adobadas 45 g', 20, 15.5],
      ['Totopos con queso 60 g', 19, 14.5],
      ['Cacahuates japoneses 100 g', 16, 11],
      ['Chicharrón de cerdo 30 g', 20, 15],
      ['Churritos con chile 70 g', 15, 10.5],
      ['Palomitas de mantequilla 85 g', 17, 12],
      ['Pepitas tostadas 50 g', 14, 9],
    ],
  },
  {
    category: 'Dulces y galletas',
    rows: [
      ['Galletas marías 170 g', 19, 14.5],
      ['Galletas de animalitos 250 g', 18, 13],
      ['Galletas saladas 137 g', 17, 12.5],
      ['Galletas de chocolate 105 g', 21, 16],
      ['Mazapán 28 g', 6, 3.5, 30],
      ['Paleta de mango con chile', 5, 2.8],
      ['Chicles de menta', 4, 2.2],
      ['Pulpa de tamarindo', 6, 3.6],
      ['Obleas con cajeta', 9, 5.5],
      ['Alegría de amaranto', 12, 7.5],
    ],
  },
  {
    category: 'Limpieza',
    taxRate: 'iva16',
    rows: [
      ['Jabón de lavandería 400 g', 25, 19],
      ['Detergente en polvo 1 kg', 41, 33],
      ['Cloro 950 ml', 19, 13.5],
      ['Suavizante 850 ml', 29, 22],
      ['Limpiador de pino 1 L', 31, 23],
      ['Lavatrastes 750 ml', 42, 33],
      ['Fibra con esponja', 15, 9.5],
      ['Bolsas para basura 10 pzas', 24, 16],
      ['Servilletas 220 pzas', 26, 19],
      ['Cerillos', 4, 2.3],
      ['Veladora de vaso', 28, 20],
    ],
  },
  {
    category: 'Higiene',
    taxRate: 'iva16',
    rows: [
      ['Papel higiénico 4 rollos', 34, 26],
      ['Jabón de tocador 135 g', 20, 14.5],
      ['Pasta dental 75 ml', 29, 22],
      ['Champú en sobre', 4, 2.4],
      ['Desodorante en barra 45 g', 49, 37],
      ['Rastrillo desechable', 17, 11],
      ['Pañales etapa 4, 14 pzas', 92, 75],
      ['Cepillo de dientes', 22, 14],
    ],
  },
  {
    category: 'Mascotas',
    taxRate: 'iva16',
    baseUnit: 'kg',
    rows: [
      ['Croquetas para perro', 46, 34],
      ['Croquetas para gato', 62, 47],
    ],
  },
];

const FAVORITE_NAMES = [
  'Jitomate',
  'Huevo blanco',
  'Bolillo',
  'Jamón de pavo',
  'Limón',
  'Aguacate',
];
const BOX_DISCOUNT_RATIO = 0.92;

function buildBarcode(productIndex: number): string {
  const digits = `7500000${String(productIndex + 1).padStart(5, '0')}`;
  return [...'0123456789']
    .map((checkDigit) => digits + checkDigit)
    .filter(hasValidCheckDigit)
    .join('');
}

/** Generic goods at plausible prices. The barcodes are invented. */
export const DEMO_PRODUCTS: ProductOptions[] = CATEGORIES.flatMap(({ rows, ...details }) =>
  rows.map((row) => ({ details, row })),
).map(({ details, row: [name, price, cost, boxSize] }, index) => {
  const isWeighed = details.baseUnit === 'kg';
  const priceCents = Math.round(price * 100);
  const halfKilo = { kind: 'halfKilo', factorMilli: 500, priceCents: priceCents / 2 } as const;
  const boxes = boxSize
    ? [
        {
          kind: 'box' as const,
          label: `Caja de ${boxSize}`,
          factorMilli: boxSize * 1000,
          priceCents: Math.round(price * boxSize * BOX_DISCOUNT_RATIO) * 100,
        },
      ]
    : [];
  return {
    ...details,
    name,
    priceCents,
    costCents: Math.round(cost * 100),
    barcodes: isWeighed ? [] : [buildBarcode(index)],
    scaleCode: isWeighed ? index + 1 : null,
    lowStockMilli: isWeighed ? 2000 : 6000,
    isFavorite: FAVORITE_NAMES.includes(name),
    isPublished: true,
    otherPresentations: isWeighed ? [halfKilo] : boxes,
  };
});
