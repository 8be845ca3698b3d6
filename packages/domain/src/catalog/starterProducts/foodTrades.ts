import type { StarterCategory } from './types';

/** What a grocery sells without a barcode comes first. The rest is quicker to scan than to find in a list. */
export const GROCERIES: StarterCategory[] = [
  {
    name: { es: 'A granel', en: 'Bulk' },
    taxRate: 'iva0',
    rows: [
      ['Huevo', 'Eggs', 'kg'],
      ['Frijol negro', 'Black beans', 'kg'],
      ['Frijol pinto', 'Pinto beans', 'kg'],
      ['Arroz', 'Rice', 'kg'],
      ['Azúcar', 'Sugar', 'kg'],
      ['Lenteja', 'Lentils', 'kg'],
      ['Chile guajillo', 'Guajillo chili', 'kg'],
      ['Flor de jamaica', 'Hibiscus', 'kg'],
      ['Croquetas para perro', 'Dog food', 'kg', { taxRate: 'iva16' }],
      ['Croquetas para gato', 'Cat food', 'kg', { taxRate: 'iva16' }],
    ],
  },
  {
    name: { es: 'Pan y tortillas', en: 'Bread and tortillas' },
    taxRate: 'iva0',
    rows: [
      ['Tortillas', 'Tortillas', 'kg'],
      ['Bolillo', 'Bread roll', 'piece'],
      ['Pan dulce', 'Sweet bread', 'piece'],
      ['Tostadas', 'Tostadas', 'piece'],
    ],
  },
  {
    name: { es: 'Cremería', en: 'Dairy and deli' },
    taxRate: 'iva0',
    rows: [
      ['Jamón', 'Ham', 'kg'],
      ['Salchicha', 'Sausage', 'kg'],
      ['Chorizo', 'Chorizo', 'kg'],
      ['Queso Oaxaca', 'Oaxaca cheese', 'kg'],
      ['Queso panela', 'Panela cheese', 'kg'],
      ['Crema', 'Sour cream', 'l'],
      ['Leche 1 L', 'Milk 1 L', 'piece'],
    ],
  },
  {
    name: { es: 'Bebidas', en: 'Drinks' },
    taxRate: 'iva16',
    rows: [
      ['Refresco 600 ml', 'Soda 600 ml', 'piece'],
      ['Refresco 2 L', 'Soda 2 L', 'piece'],
      ['Agua 1 L', 'Water 1 L', 'piece'],
      ['Garrafón de agua 20 L', 'Water jug 20 L', 'piece', { taxRate: 'iva0' }],
      ['Bolsa de hielo', 'Bag of ice', 'piece', { taxRate: 'iva0' }],
    ],
  },
  {
    name: { es: 'Dulces', en: 'Candy' },
    taxRate: 'iva0',
    rows: [
      ['Mazapán', 'Peanut marzipan', 'piece'],
      ['Paleta', 'Lollipop', 'piece'],
      ['Cacahuates', 'Peanuts', 'piece'],
      ['Chicle', 'Chewing gum', 'piece', { taxRate: 'iva16' }],
    ],
  },
  {
    name: { es: 'Limpieza y hogar', en: 'Cleaning and home' },
    taxRate: 'iva16',
    rows: [
      ['Cloro', 'Bleach', 'l'],
      ['Jabón en polvo', 'Laundry powder', 'kg'],
      ['Papel higiénico', 'Toilet paper', 'piece'],
      ['Veladora', 'Votive candle', 'piece'],
      ['Cerillos', 'Matches', 'piece'],
    ],
  },
];

export const PRODUCE: StarterCategory[] = [
  {
    name: { es: 'Verduras', en: 'Vegetables' },
    taxRate: 'iva0',
    rows: [
      ['Jitomate', 'Tomato', 'kg'],
      ['Cebolla', 'Onion', 'kg'],
      ['Aguacate', 'Avocado', 'kg'],
      ['Papa', 'Potato', 'kg'],
      ['Zanahoria', 'Carrot', 'kg'],
      ['Tomate verde', 'Tomatillo', 'kg'],
      ['Calabacita', 'Zucchini', 'kg'],
      ['Pepino', 'Cucumber', 'kg'],
      ['Chayote', 'Chayote', 'kg'],
      ['Ejote', 'Green beans', 'kg'],
      ['Nopales', 'Nopales', 'kg'],
      ['Brócoli', 'Broccoli', 'kg'],
      ['Champiñón', 'Mushrooms', 'kg'],
      ['Lechuga', 'Lettuce', 'piece'],
      ['Elote', 'Corn', 'piece'],
      ['Cabeza de ajo', 'Head of garlic', 'piece'],
    ],
  },
  {
    name: { es: 'Frutas', en: 'Fruit' },
    taxRate: 'iva0',
    rows: [
      ['Limón', 'Lime', 'kg'],
      ['Plátano', 'Banana', 'kg'],
      ['Naranja', 'Orange', 'kg'],
      ['Manzana', 'Apple', 'kg'],
      ['Mango', 'Mango', 'kg'],
      ['Papaya', 'Papaya', 'kg'],
      ['Sandía', 'Watermelon', 'kg'],
      ['Melón', 'Cantaloupe', 'kg'],
      ['Piña', 'Pineapple', 'kg'],
      ['Guayaba', 'Guava', 'kg'],
      ['Fresa', 'Strawberries', 'kg'],
      ['Uva', 'Grapes', 'kg'],
      ['Pera', 'Pear', 'kg'],
      ['Durazno', 'Peach', 'kg'],
    ],
  },
  {
    name: { es: 'Chiles', en: 'Chilies' },
    taxRate: 'iva0',
    rows: [
      ['Chile serrano', 'Serrano chili', 'kg'],
      ['Chile jalapeño', 'Jalapeño chili', 'kg'],
      ['Chile poblano', 'Poblano chili', 'kg'],
      ['Chile habanero', 'Habanero chili', 'kg'],
    ],
  },
  {
    name: { es: 'Hierbas', en: 'Herbs and greens' },
    taxRate: 'iva0',
    rows: [
      ['Cilantro', 'Cilantro', 'bunch'],
      ['Perejil', 'Parsley', 'bunch'],
      ['Epazote', 'Epazote', 'bunch'],
      ['Espinaca', 'Spinach', 'bunch'],
      ['Rábano', 'Radishes', 'bunch'],
    ],
  },
];
