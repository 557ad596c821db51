import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { probit } from 'simple-statistics';

export interface Random {
  /** Returns a number in `[min, max)`. */
  sampleUniform(min: number, max: number): number;
  sampleNormal(standardDeviation: number): number;
  sampleBoolean(probability: number): boolean;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return {
    sampleUniform: (min, max) => min + (max - min) * uniformFloat64(generator),
    sampleNormal: (standardDeviation) => standardDeviation * probit(uniformFloat64(generator)),
    sampleBoolean: (probability) => uniformFloat64(generator) < probability,
  };
}
