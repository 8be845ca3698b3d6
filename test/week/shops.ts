const createShoe = (size, color) => ({
  name: `Tenis escolar ${size} ${color}`,
  priceCents: 54_900,
  costCents: 31_000,
  taxRate: 'iva16',
  variant: {
    groupId: '5b0c5c5e-6f0b-4a53-9d3e-0d6a1f7c2b11',
    groupName: 'Tenis escolar',
    size,
    color,
  },
});

const createProduce = (name, priceCents, costCents) => ({
  name,
  priceCents,
  costCents,
  baseUnit: 'kg',
  otherPresentations: [
    { kind: 'halfKilo', factorMilli: 500, priceCents: Math.ceil(priceCents / 2) + 50 },
  ],
});

const createBox = (pieceCount, priceCents) => [
  { kind: 'box', factorMilli: pieceCount * 1000, priceCents },
];

/** Every shop also sells these, so that each week has every feature. Only `lateCost` is ever delivered. */
export const SPECIAL_PRODUCTS = {
  counted: { name: 'Cerillos', priceCents: 1200, costCents: 735, taxRate: 'iva16' },
  promoted: { name: 'Papas', priceCents: 1000, costCents: 610, iepsBasisPoints: 800 },
  returnable: { name: 'Garrafón', priceCents: 4350, costCents: 3000, depositCents: 6000 },
  uncosted: { name: 'Chicles', priceCents: 250, taxRate: null },
  lateCost: { name: 'Pilas', priceCents: 3500, taxRate: 'iva8' },
  topUp: {
    name: 'Recarga',
    priceCents: 200,
    taxRate: 'iva16',
    isBillPayment: true,
    tracksStock: false,
  },
};

/** `discountOdds` and `returnOdds` are one in that many. */
export const SHOPS = [
  {
    name: 'a grocery',
    seed: 11,
    salesPerShift: 14,
    discountOdds: 15,
    returnOdds: 14,
    products: [
      {
        name: 'Refresco 600 ml',
        priceCents: 1900,
        costCents: 1450,
        otherPresentations: createBox(24, 42_000),
      },
      {
        name: 'Leche entera 1 L',
        priceCents: 2850,
        costCents: 2400,
        otherPresentations: createBox(12, 32_500),
      },
      { name: 'Bolillo', priceCents: 300, costCents: 200 },
      { name: 'Atún 140 g', priceCents: 2100, costCents: 1633 },
      createProduce('Jamón de pavo', 13_000, 9000),
      { name: 'Cloro a granel', priceCents: 1390, costCents: 815, baseUnit: 'l', taxRate: 'iva16' },
    ],
  },
  {
    name: 'a produce stand',
    seed: 12,
    salesPerShift: 14,
    discountOdds: 6,
    returnOdds: 20,
    products: [
      createProduce('Jitomate', 2290, 1575),
      createProduce('Aguacate', 6850, 4799),
      createProduce('Limón', 3690, 2210),
      { name: 'Cilantro', priceCents: 700, costCents: 350, taxRate: 'exempt' },
    ],
  },
  {
    name: 'a shoe shop',
    seed: 13,
    salesPerShift: 5,
    discountOdds: 3,
    returnOdds: 4,
    products: [
      createShoe('22', 'negro'),
      createShoe('23', 'negro'),
      createShoe('22', 'blanco'),
      { name: 'Calcetas', priceCents: 4500, costCents: 2150 },
      { name: 'Agujeta', priceCents: 890, costCents: 333, baseUnit: 'm', taxRate: 'iva16' },
    ],
  },
];
