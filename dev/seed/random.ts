export interface Random {
  /** Returns an integer in `[0, bound)`. */
  getInteger(bound: number): number;
  pickValue<Value>(values: readonly Value[]): Value;
}

/** A seeded Lehmer generator, so that generated data repeats from run to run. */
export function createRandom(seed: number): Random {
  const modulus = 2_147_483_647;
  let state = (seed * 1_103_515_245 + 12_345) % modulus;
  const getInteger = (bound: number) => {
    state = (state * 48_271) % modulus;
    return Math.floor((state / modulus) * bound);
  };
  return {
    getInteger,
    pickValue: <Value>(values: readonly Value[]) => values[getInteger(values.length)] as Value,
  };
}
