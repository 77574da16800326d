const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export interface Random {
  getUniform(minimum: number, maximum: number): number;
  getGaussian(standardDeviation: number): number;
}

/** Lehmer generator: equal seeds give equal sequences on every machine. */
export function createRandom(seed: number | string): Random {
  let state = [...`seed:${seed}:end`].reduce(
    (hash, character) => (hash * MULTIPLIER + character.charCodeAt(0)) % MODULUS,
    1
  );
  const getNext = (): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  return {
    getUniform: (minimum, maximum) => minimum + (maximum - minimum) * getNext(),
    getGaussian: (standardDeviation) =>
      standardDeviation * Math.sqrt(-2 * Math.log(getNext())) * Math.cos(2 * Math.PI * getNext()),
  };
}
