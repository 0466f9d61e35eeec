import type { Point } from "../../geometry/point";

export type IndexPair = readonly [firstIndex: number, secondIndex: number];

/**
 * Pairs the points of two equally long lists in order, from both starts to both
 * ends, with the least squared distance (dynamic time warping). Paired indexes
 * differ by at most `maxDrift`, a share of the count.
 */
export function alignPoints(
  first: readonly Point[],
  second: readonly Point[],
  maxDrift: number,
): IndexPair[] {
  const count = first.length;
  const band = Math.ceil(count * maxDrift);
  // Row and column 0 are padding, so that the loop needs no bounds checks.
  const stride = count + 1;
  const costs = new Float64Array(stride * stride).fill(Infinity);
  costs[0] = 0;
  for (let row = 1; row <= count; row++) {
    const { x, y } = first[row - 1];
    const lastColumn = Math.min(row + band, count);
    const firstColumn = Math.max(row - band, 1);
    let cell = row * stride + firstColumn;
    let diagonal = costs[cell - stride - 1];
    let cost = Infinity;
    for (let index = firstColumn - 1; index < lastColumn; index++) {
      const point = second[index];
      const deltaX = point.x - x;
      const deltaY = point.y - y;
      const above = costs[cell - stride];
      if (above < cost) cost = above;
      if (diagonal < cost) cost = diagonal;
      cost += deltaX * deltaX + deltaY * deltaY;
      costs[cell++] = cost;
      diagonal = above;
    }
  }

  const pairs: IndexPair[] = [];
  let row = count;
  let column = count;
  while (row > 0 && column > 0) {
    pairs.push([row - 1, column - 1]);
    const cell = row * stride + column;
    const diagonal = costs[cell - stride - 1];
    const above = costs[cell - stride];
    const left = costs[cell - 1];
    if (above < diagonal && above <= left) row--;
    else if (left < diagonal) column--;
    else {
      row--;
      column--;
    }
  }
  return pairs.reverse();
}
