import * as fc from 'fast-check';

const BATCH_SIZE = 512;

/** A reproducible source of random choices. */
export function createSeededRandom(seed) {
  let values = [];
  let nextSeed = seed;

  /** An integer from 0 to `limit` - 1. */
  function pickInteger(limit) {
    if (values.length === 0) {
      values = fc.sample(fc.noBias(fc.nat()), { seed: nextSeed, numRuns: BATCH_SIZE });
      nextSeed = values.pop();
    }
    return values.pop() % limit;
  }

  return { pickInteger, pickItem: (items) => items[pickInteger(items.length)] };
}
