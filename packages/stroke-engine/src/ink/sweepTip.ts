import { getDistance, type Point } from "../geometry/point";
import type { InkPoint } from "../types";
import type { EdgeNib } from "./createNib";

// Every piece winds clockwise on screen, so overlapping pieces never cancel
// under the nonzero fill rule. An outline drawn out and back would leave holes.

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Returns path data for a polygon whose `corners` are listed clockwise. */
export function formatPolygon(corners: readonly Point[]): string {
  let path = "";
  for (const corner of corners) {
    path += (path ? "L" : "M") + formatPoint(corner.x, corner.y);
  }
  return `${path}Z`;
}

/** Returns path data for the disc that a round tip leaves at rest. */
export function stampRoundTip({ x, y, width }: InkPoint): string {
  const radius = width / 2;
  const arc = `A${formatPoint(radius, radius)} 0 0 1 `;
  const left = formatPoint(x - radius, y);
  return `M${left}${arc}${formatPoint(x + radius, y)}${arc}${left}Z`;
}

/**
 * Returns the area that a round tip adds on its way from `from` to `to`: the
 * band between the two discs' common tangents, and the front of the second disc.
 */
export function sweepRoundTip(from: InkPoint, to: InkPoint): string {
  const distance = getDistance(from, to);
  const fromRadius = from.width / 2;
  const toRadius = to.width / 2;
  if (distance <= Math.abs(toRadius - fromRadius)) {
    return toRadius > fromRadius ? stampRoundTip(to) : "";
  }
  const directionX = (to.x - from.x) / distance;
  const directionY = (to.y - from.y) / distance;
  const taperSine = (fromRadius - toRadius) / distance;
  const taperCosine = Math.sqrt(1 - taperSine * taperSine);
  // Unit vectors from a disc's center to its left and right tangent points.
  const leftX = directionX * taperSine + directionY * taperCosine;
  const leftY = directionY * taperSine - directionX * taperCosine;
  const rightX = directionX * taperSine - directionY * taperCosine;
  const rightY = directionY * taperSine + directionX * taperCosine;
  const arc = `A${formatPoint(toRadius, toRadius)} 0 ${taperSine < 0 ? 1 : 0} 1 `;
  return (
    `M${formatPoint(from.x + leftX * fromRadius, from.y + leftY * fromRadius)}` +
    `L${formatPoint(to.x + leftX * toRadius, to.y + leftY * toRadius)}` +
    `${arc}${formatPoint(to.x + rightX * toRadius, to.y + rightY * toRadius)}` +
    `L${formatPoint(from.x + rightX * fromRadius, from.y + rightY * fromRadius)}Z`
  );
}

/** Returns the hexagon that a rectangular tip covers between `from` and `to`. */
export function sweepEdgeTip(from: Point, to: Point, nib: EdgeNib): string {
  const edge = nib.edgeDirection;
  const along = (to.x - from.x) * edge.x + (to.y - from.y) * edge.y;
  const across = (to.y - from.y) * edge.x - (to.x - from.x) * edge.y;
  // Half axes of the tip, each flipped to point with the movement.
  const halfWidth = nib.width * (along < 0 ? -0.5 : 0.5);
  const halfThickness = nib.thickness * (across < 0 ? -0.5 : 0.5);
  const frontX = edge.x * halfWidth - edge.y * halfThickness;
  const frontY = edge.y * halfWidth + edge.x * halfThickness;
  const windingSign = Math.sign(halfWidth * halfThickness);
  const leftX = (edge.x * halfWidth + edge.y * halfThickness) * windingSign;
  const leftY = (edge.y * halfWidth - edge.x * halfThickness) * windingSign;
  return (
    `M${formatPoint(from.x - frontX, from.y - frontY)}L${formatPoint(from.x + leftX, from.y + leftY)}` +
    `L${formatPoint(to.x + leftX, to.y + leftY)}L${formatPoint(to.x + frontX, to.y + frontY)}` +
    `L${formatPoint(to.x - leftX, to.y - leftY)}L${formatPoint(from.x - leftX, from.y - leftY)}Z`
  );
}
