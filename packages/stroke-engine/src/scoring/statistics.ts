/** Share of the largest value in `blendErrors`, so that one bad place counts in a long stroke. */
const PEAK_ERROR_WEIGHT = 0.3;

export function getMean(values: readonly number[]): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum / values.length;
}

export function getQuantile(values: readonly number[], rank: number): number {
  const sorted = Float64Array.from(values).sort();
  return sorted[Math.round(rank * (sorted.length - 1))];
}

/** Returns the first of `items` with the lowest cost. */
export function findMinimum<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number,
): Item {
  let best = items[0];
  let lowestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < lowestCost) {
      best = item;
      lowestCost = cost;
    }
  }
  return best;
}

export function findPeakIndex(values: readonly number[]): number {
  const magnitudes = values.map(Math.abs);
  return magnitudes.indexOf(Math.max(...magnitudes));
}

export function getRootMeanSquare(values: readonly number[]): number {
  let sum = 0;
  for (const value of values) sum += value * value;
  return Math.sqrt(sum / values.length);
}

/** Returns Pearson's coefficient, or 1 when either list is constant. */
export function getCorrelation(
  first: readonly number[],
  second: readonly number[],
): number {
  const [firstDeviations, secondDeviations] = [first, second].map((values) => {
    const mean = getMean(values);
    return values.map((value) => value - mean);
  });
  const scale =
    getRootMeanSquare(firstDeviations) * getRootMeanSquare(secondDeviations);
  const covariance = getMean(
    firstDeviations.map((value, index) => value * secondDeviations[index]),
  );
  return scale > Number.EPSILON ? covariance / scale : 1;
}

/** Returns a blend of the root mean square and the largest magnitude. */
export function blendErrors(errors: readonly number[]): number {
  return (
    (1 - PEAK_ERROR_WEIGHT) * getRootMeanSquare(errors) +
    PEAK_ERROR_WEIGHT * Math.abs(errors[findPeakIndex(errors)])
  );
}

/** Returns 100 for no error, 90 at a third of `tolerance` and 50 at `tolerance`. */
export function scoreError(error: number, tolerance: number): number {
  return 100 / (1 + (error / tolerance) ** 2);
}

/** Averages `values` into `binCount` bins by their `fractions`. An empty bin is null. */
export function averageByFraction(
  values: readonly number[],
  fractions: readonly number[],
  binCount: number,
): (number | null)[] {
  const sums = new Float64Array(binCount);
  const counts = new Uint32Array(binCount);
  values.forEach((value, index) => {
    const binIndex = Math.round(fractions[index] * (binCount - 1));
    sums[binIndex] += value;
    counts[binIndex]++;
  });
  return Array.from(counts, (count, index) =>
    count > 0 ? sums[index] / count : null,
  );
}
