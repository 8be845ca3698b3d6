import { z } from 'zod';

export const MAX_PRICE_CENTS = 99_999_999;
const MAX_AMOUNT_CENTS = 99_999_999_999;
export const MAX_QUANTITY_MILLI = 999_999_999;

const signedCentsSchema = z.int().brand<'Cents'>();
const unboundedMilliSchema = z.int().brand<'Milli'>();

/** Money in integer centavos. */
export type Cents = z.infer<typeof signedCentsSchema>;
/** A quantity or factor in integer thousandths: 750 is 0.750 kg, 24000 is 24 pieces. */
export type Milli = z.infer<typeof unboundedMilliSchema>;

export const priceSchema = signedCentsSchema.min(0).max(MAX_PRICE_CENTS);
export const amountSchema = signedCentsSchema.min(0).max(MAX_AMOUNT_CENTS);
export const positiveAmountSchema = amountSchema.min(1);
export const signedQuantitySchema = unboundedMilliSchema
  .min(-MAX_QUANTITY_MILLI)
  .max(MAX_QUANTITY_MILLI);
export const nonNegativeQuantitySchema = signedQuantitySchema.min(0);
export const positiveQuantitySchema = signedQuantitySchema.min(1);

function assertInteger(value: number, unit: string): number {
  if (!Number.isInteger(value)) throw new RangeError(`${unit} must be an integer, got ${value}`);
  // Adding 0 turns -0 into 0.
  return value + 0;
}

export const toCents = (value: number) => assertInteger(value, 'Cents') as Cents;
export const toMilli = (value: number) => assertInteger(value, 'Milli') as Milli;

export const ZERO_CENTS = toCents(0);
export const ZERO_MILLI = toMilli(0);
export const ONE_UNIT = toMilli(1000);

export const sumCents = (values: readonly number[]) =>
  toCents(values.reduce((sum, value) => sum + value, 0));
export const sumMilli = (values: readonly number[]) =>
  toMilli(values.reduce((sum, value) => sum + value, 0));

/** Returns `value × multiplier ÷ divisor` exactly, rounded half away from zero. `divisor` is positive. */
export function scaleInteger(value: number | bigint, multiplier: number, divisor: number): number {
  const product = BigInt(value) * BigInt(multiplier);
  const signedDivisor = BigInt(product < 0n ? -divisor : divisor);
  return Number((2n * product + signedDivisor) / (2n * BigInt(divisor)));
}

export function calculateLineTotal(line: { unitPriceCents: Cents; quantityMilli: Milli }): Cents {
  const { unitPriceCents, quantityMilli } = line;
  // Whole units need no rounding, which skips the BigInt arithmetic for most lines.
  if (quantityMilli % ONE_UNIT === 0) return toCents((quantityMilli / ONE_UNIT) * unitPriceCents);
  return toCents(scaleInteger(unitPriceCents, quantityMilli, ONE_UNIT));
}

export function calculateBaseQuantity(line: { quantityMilli: Milli; factorMilli: Milli }): Milli {
  return toMilli(scaleInteger(line.quantityMilli, line.factorMilli, ONE_UNIT));
}

/** Returns the quantity that `amountCents` buys. `unitPriceCents` is positive. */
export function calculateQuantityForAmount(line: {
  amountCents: Cents;
  unitPriceCents: Cents;
}): Milli {
  return toMilli(scaleInteger(line.amountCents, ONE_UNIT, line.unitPriceCents));
}

/** Splits `totalCents` in proportion to `weights`. The shares add up to `totalCents` unless all weights are 0. */
export function allocateCents(totalCents: Cents, weights: readonly number[]): Cents[] {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  if (totalWeight === 0) return weights.map(() => ZERO_CENTS);
  let cumulativeWeight = 0;
  return weights.map((weight) => {
    const startCents = scaleInteger(totalCents, cumulativeWeight, totalWeight);
    cumulativeWeight += weight;
    return toCents(scaleInteger(totalCents, cumulativeWeight, totalWeight) - startCents);
  });
}
