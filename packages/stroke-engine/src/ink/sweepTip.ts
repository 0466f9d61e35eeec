import { getDistance, type Point } from "../geometry/point";
import type { InkPoint } from "../types";
import type { EdgeNib } from "./createNib";

// Every piece winds clockwise on screen, so overlapping pieces never cancel
// under the nonzero fill rule. An outline drawn out and back would leave holes.

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatPoint(x: number, y: number): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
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

/** Returns the area that a round tip adds on its way from `from` to `to`. */
export function sweepRoundTip(from: InkPoint, to: InkPoint): string {
  const distance = getDistance(from, to);
  if (distance === 0) return "";
  const normalX = (to.y - from.y) / distance / 2;
  const normalY = (from.x - to.x) / distance / 2;
  const fromX = normalX * from.width;
  const fromY = normalY * from.width;
  const toX = normalX * to.width;
  const toY = normalY * to.width;
  // A radius shorter than half the chord is scaled up to an exact semicircle.
  return `M${formatPoint(from.x + fromX, from.y + fromY)}L${formatPoint(to.x + toX, to.y + toY)}A.1 .1 0 0 1 ${formatPoint(to.x - toX, to.y - toY)}L${formatPoint(from.x - fromX, from.y - fromY)}Z`;
}

/** Returns the hexagon that a rectangular tip covers between `from` and `to`. */
export function sweepEdgeTip(
  from: InkPoint,
  to: InkPoint,
  nib: EdgeNib,
): string {
  const edge = nib.edgeDirection;
  const along = (to.x - from.x) * edge.x + (to.y - from.y) * edge.y;
  const across = (to.y - from.y) * edge.x - (to.x - from.x) * edge.y;
  // Half axes of the tip, each flipped to point with the movement.
  const alongSign = along < 0 ? -0.5 : 0.5;
  const acrossSign = across < 0 ? -0.5 : 0.5;
  const depthX = -edge.y * nib.thickness * acrossSign;
  const depthY = edge.x * nib.thickness * acrossSign;
  const getCorner = (point: InkPoint, side: number, depth: number): Point => ({
    x: point.x + edge.x * point.width * alongSign * side + depthX * depth,
    y: point.y + edge.y * point.width * alongSign * side + depthY * depth,
  });
  const corners = [
    getCorner(from, -1, -1),
    getCorner(from, 1, -1),
    getCorner(to, 1, -1),
    getCorner(to, 1, 1),
    getCorner(to, -1, 1),
    getCorner(from, -1, 1),
  ];
  return formatPolygon(alongSign === acrossSign ? corners : corners.reverse());
}
