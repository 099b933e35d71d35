import fc from 'fast-check';

/** Checks a property on the same inputs in every run. */
export const forAll = (...parts) => fc.assert(fc.property(...parts), { seed: 212, numRuns: 300 });
