import type { StarterCategory } from './types';

const LETTER_SIZES = { sizes: ['CH', 'M', 'G', 'XG'] };
const WAIST_SIZES = { sizes: ['28', '30', '32', '34', '36', '38'] };
const WOMEN_SHOE_SIZES = { sizes: ['22', '23', '24', '25', '26'] };
const MEN_SHOE_SIZES = { sizes: ['25', '26', '27', '28', '29'] };
const CHILD_SHOE_SIZES = { sizes: ['17', '18', '19', '20', '21'] };

export const CLOTHING: StarterCategory[] = [
  {
    name: { es: 'Ropa', en: 'Clothes' },
    taxRate: 'iva16',
    rows: [
      ['Playera', 'T-shirt', 'piece', LETTER_SIZES],
      ['Blusa', 'Blouse', 'piece', LETTER_SIZES],
      ['Camisa', 'Shirt', 'piece', LETTER_SIZES],
      ['Vestido', 'Dress', 'piece', LETTER_SIZES],
      ['Pantalón de mezclilla', 'Jeans', 'piece', WAIST_SIZES],
      ['Short', 'Shorts', 'piece', LETTER_SIZES],
      ['Chamarra', 'Jacket', 'piece', LETTER_SIZES],
      ['Sudadera', 'Sweatshirt', 'piece', LETTER_SIZES],
      ['Ropa interior', 'Underwear', 'piece', LETTER_SIZES],
    ],
  },
  {
    name: { es: 'Calzado', en: 'Shoes' },
    taxRate: 'iva16',
    rows: [
      ['Tenis de dama', "Women's sneakers", 'pair', WOMEN_SHOE_SIZES],
      ['Tenis de caballero', "Men's sneakers", 'pair', MEN_SHOE_SIZES],
      ['Zapato escolar', 'School shoes', 'pair', CHILD_SHOE_SIZES],
      ['Zapato de vestir', 'Dress shoes', 'pair', MEN_SHOE_SIZES],
      ['Zapatilla', 'High heels', 'pair', WOMEN_SHOE_SIZES],
      ['Botín', 'Ankle boots', 'pair', WOMEN_SHOE_SIZES],
      ['Bota de trabajo', 'Work boots', 'pair', MEN_SHOE_SIZES],
      ['Sandalia', 'Sandals', 'pair', WOMEN_SHOE_SIZES],
    ],
  },
  {
    name: { es: 'Accesorios', en: 'Accessories' },
    taxRate: 'iva16',
    rows: [
      ['Calcetines', 'Socks', 'pair'],
      ['Gorra', 'Cap', 'piece'],
      ['Cinturón', 'Belt', 'piece'],
      ['Bolsa de mano', 'Handbag', 'piece'],
      ['Mochila', 'Backpack', 'piece'],
      ['Lentes de sol', 'Sunglasses', 'piece'],
      ['Agujetas', 'Shoelaces', 'pair'],
    ],
  },
];

export const HARDWARE: StarterCategory[] = [
  {
    name: { es: 'Eléctrico', en: 'Electrical' },
    taxRate: 'iva16',
    rows: [
      ['Cable calibre 12', '12-gauge wire', 'm'],
      ['Cable dúplex', 'Twin wire', 'm'],
      ['Foco LED', 'LED bulb', 'piece'],
      ['Clavija', 'Plug', 'piece'],
      ['Cinta de aislar', 'Electrical tape', 'piece'],
      ['Pila AA', 'AA battery', 'piece'],
    ],
  },
  {
    name: { es: 'Pintura', en: 'Paint' },
    taxRate: 'iva16',
    rows: [
      ['Thinner', 'Thinner', 'l'],
      ['Aguarrás', 'Turpentine', 'l'],
      ['Pintura vinílica', 'Vinyl paint', 'l'],
      ['Brocha', 'Paintbrush', 'piece'],
      ['Lija', 'Sandpaper', 'piece'],
      ['Estopa', 'Cotton waste', 'kg'],
    ],
  },
  {
    name: { es: 'Plomería', en: 'Plumbing' },
    taxRate: 'iva16',
    rows: [
      ['Manguera', 'Hose', 'm'],
      ['Tubo de PVC', 'PVC pipe', 'm'],
      ['Cinta de teflón', 'Thread seal tape', 'piece'],
      ['Regadera', 'Shower head', 'piece'],
      ['Destapacaños', 'Plunger', 'piece'],
    ],
  },
  {
    name: { es: 'Ferretería', en: 'Fasteners and materials' },
    taxRate: 'iva16',
    rows: [
      ['Clavos', 'Nails', 'kg'],
      ['Tornillo', 'Screw', 'piece'],
      ['Taquete', 'Wall anchor', 'piece'],
      ['Alambre recocido', 'Tie wire', 'kg'],
      ['Cadena', 'Chain', 'm'],
      ['Cuerda', 'Rope', 'm'],
      ['Cemento gris', 'Gray cement', 'kg'],
      ['Yeso', 'Plaster', 'kg'],
      ['Candado', 'Padlock', 'piece'],
      ['Duplicado de llave', 'Key copy', 'piece'],
    ],
  },
  {
    name: { es: 'Herramientas', en: 'Tools' },
    taxRate: 'iva16',
    rows: [
      ['Martillo', 'Hammer', 'piece'],
      ['Desarmador', 'Screwdriver', 'piece'],
      ['Segueta', 'Hacksaw blade', 'piece'],
      ['Flexómetro', 'Tape measure', 'piece'],
      ['Guantes de trabajo', 'Work gloves', 'pair'],
      ['Cubeta', 'Bucket', 'piece'],
      ['Escoba', 'Broom', 'piece'],
    ],
  },
];
