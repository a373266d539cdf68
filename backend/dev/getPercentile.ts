/** Uses the nearest-rank method. Returns NaN for no values. */
export const getPercentile = (values: number[], percent: number): number =>
  values.toSorted((left, right) => left - right)[Math.ceil((values.length * percent) / 100) - 1] ?? NaN
