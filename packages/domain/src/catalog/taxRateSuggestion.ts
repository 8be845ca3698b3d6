import { foldText } from '../core/text';
import type { ProductDetails, TaxRate } from '../shapes/product';

/**
 * Singular, unaccented nouns, after articles 2-A and 9 of the IVA law. A noun that names goods of two rates, such as
 * `aceite`, `alimento` or `crema`, is left out. The border rate depends on the shop, so it is never suggested.
 */
const KEYWORDS: [TaxRate, string][] = [
  [
    'iva16',
    `bebida refresco agua jugo nectar suero jarabe cerveza caguama vino licor tequila mezcal ron vodka whisky brandy
     cigarro cigarrillo tabaco encendedor cerillo chicle croqueta mascota perro gato limpieza limpiador detergente jabon cloro
     suavizante escoba trapeador jarceria higiene shampoo champu desodorante rastrillo panal papel servilleta
     desechable vaso plato bolsa veladora pila foco cosmetico belleza perfume ropa playera camisa blusa pantalon
     vestido falda sudadera chamarra calcetin gorra calzado zapato zapatilla tenis bota botin sandalia huarache
     accesorio papeleria cuaderno lapiz pluma juguete regalo ferreteria herramienta merceria tela electronica`,
  ],
  [
    'iva0',
    `abarrote granel fruta verdura legumbre semilla especia cereal lacteo leche queso cremeria mantequilla
     huevo carne carniceria pollo pescado marisco salchichoneria jamon salchicha chorizo pan panaderia bolillo
     tortilla tostada masa harina arroz frijol lenteja avena azucar sal cafe atun sardina sopa enlatado salsa mayonesa
     botana papa cacahuate dulce dulceria chocolate galleta jitomate tomate cebolla chile aguacate limon naranja
     platano manzana zanahoria garrafon hielo medicamento medicina`,
  ],
  ['exempt', 'libro periodico revista'],
];

const RATES_BY_KEYWORD = new Map(
  KEYWORDS.flatMap(([taxRate, keywords]) =>
    keywords.split(/\s+/).map((keyword) => [keyword, taxRate] as const),
  ),
);

const splitWords = (text: string) => foldText(text).match(/[a-z]+/g) ?? [];

const findWordRate = (word: string) =>
  RATES_BY_KEYWORD.get(word) ??
  RATES_BY_KEYWORD.get(word.replace(/s$/, '')) ??
  RATES_BY_KEYWORD.get(word.replace(/es$/, ''));

/**
 * Returns the likely IVA rate, or null without a clue. It is for a member to confirm, and is never stored unasked.
 *
 * A name's first word says what the product is, and its later words are often flavours, so the category ranks between
 * them.
 */
export function suggestTaxRate({
  name,
  category,
}: Pick<ProductDetails, 'name' | 'category'>): TaxRate | null {
  const nameWords = splitWords(name);
  const words = [...nameWords.slice(0, 1), ...splitWords(category), ...nameWords.slice(1)];
  return words.map(findWordRate).find(Boolean) ?? null;
}
