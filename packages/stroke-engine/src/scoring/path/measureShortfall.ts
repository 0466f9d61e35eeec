import {
  getArcLengths,
  getDirection,
  getDistance,
  getDotProduct,
  getLength,
  type Point,
  translatePoint,
} from "../../geometry/point";
import { clamp } from "../../geometry/scalar";

/**
 * Where the guide passes twice, the length written and the last direction decide. These
 * are the distances that count as much as one point of length and as a right angle.
 */
const TIE_BREAK_PT = { length: 0.1, direction: 1.5 };
/** The pen's last direction is taken over this distance. */
const HEADING_LENGTH_PT = 0.75;
/** A pen that stopped beside the guide has no clear position on it, so each point of distance discounts this much. */
const DISTANCE_DISCOUNT = 2;

function getHeading(samples: readonly Point[]): Point {
  const end = samples[samples.length - 1];
  let index = samples.length - 1;
  while (index > 0 && getDistance(samples[index], end) < HEADING_LENGTH_PT)
    index--;
  return getDirection(samples[index], end);
}

/**
 * Returns the length of `guide`, shifted by `guideOffsetX`, that `samples` leave unwritten.
 * Where a guide doubles back, this is more than the distance to its last point.
 */
export function measureShortfall(
  guide: readonly Point[],
  samples: readonly Point[],
  guideOffsetX: number,
): number {
  const { x, y } = samples[samples.length - 1];
  const end = { x: x - guideOffsetX, y };
  const heading = getHeading(samples);
  const arcLengths = getArcLengths(guide);
  const guideLength = arcLengths[guide.length - 1];
  const expectedLength = Math.min(getLength(samples), guideLength);
  let lowestCost = Infinity;
  let shortfall = 0;
  // A pen that passes the end of a closed guide has not stopped at its start.
  for (
    let index = guide.length - 1;
    index > 0 && arcLengths[index] >= expectedLength / 2;
    index--
  ) {
    const from = guide[index - 1];
    const direction = getDirection(from, guide[index]);
    const advance = clamp(
      (end.x - from.x) * direction.x + (end.y - from.y) * direction.y,
      0,
      arcLengths[index] - arcLengths[index - 1],
    );
    const arcLength = arcLengths[index - 1] + advance;
    const distance = getDistance(end, translatePoint(from, direction, advance));
    const cost =
      distance +
      Math.abs(arcLength - expectedLength) * TIE_BREAK_PT.length +
      (1 - getDotProduct(direction, heading)) * TIE_BREAK_PT.direction;
    if (cost < lowestCost) {
      lowestCost = cost;
      shortfall = guideLength - arcLength - distance * DISTANCE_DISCOUNT;
    }
  }
  return Math.max(shortfall, 0);
}
