import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a uniformly distributed number in [min, max). */
export type RandomSource = (min: number, max: number) => number;

export function createRandomSource(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed);
  // The first outputs of similar seeds are similar.
  generator.jump();
  return (min, max) => min + (max - min) * uniformFloat32(generator);
}

/**
 * Returns a mean-reverting random walk with the standard deviation `deviation`. Its values are
 * correlated over `correlationLength`, which has the unit of `stepLength`.
 */
export function createCorrelatedNoise(
  random: RandomSource,
  deviation: number,
  correlationLength: number,
): (stepLength: number) => number {
  let value = 0;
  return stepLength => {
    const retention = Math.exp(-stepLength / correlationLength);
    value = value * retention + deviation * Math.sqrt(3 * (1 - retention ** 2)) * random(-1, 1);
    return value;
  };
}
