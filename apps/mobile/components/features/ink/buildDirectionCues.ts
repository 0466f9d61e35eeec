import {
  formatPolyline,
  type GuideGeometry,
  getArcLengths,
  getDirection,
  getDistance,
  type Point,
  translatePoint,
} from "@ductus/stroke-engine";

const ARROW_LENGTH = 24;
const ARROW_HEAD = { length: 7, halfWidth: 4.5 };
/** From the edge of the ink to the arrow. */
const ARROW_GAP = 13;
/** A guide longer than this, in points, gets a second arrow. */
const TWO_ARROW_LENGTH = 260;

function getClearance(position: Point, obstacles: readonly Point[]): number {
  return Math.min(
    ...obstacles.map((obstacle) => getDistance(position, obstacle)),
  );
}

function formatArrow(center: Point, direction: Point): string {
  const normal = { x: direction.y, y: -direction.x };
  const tip = translatePoint(center, direction, ARROW_LENGTH / 2);
  const headBase = translatePoint(tip, direction, -ARROW_HEAD.length);
  return (
    formatPolyline([translatePoint(tip, direction, -ARROW_LENGTH), tip]) +
    formatPolyline([
      translatePoint(headBase, normal, ARROW_HEAD.halfWidth),
      tip,
      translatePoint(headBase, normal, -ARROW_HEAD.halfWidth),
    ])
  );
}

/** Returns path data, to be stroked, for arrows beside `guide` on the side with more room. */
export function buildDirectionCues(
  guide: GuideGeometry,
  inkWidth: number,
): string {
  const { points } = guide;
  const arcLengths = getArcLengths(points);
  const totalLength = arcLengths[points.length - 1];
  const fractions = totalLength > TWO_ARROW_LENGTH ? [0.2, 0.55] : [0.35];
  return fractions
    .map((fraction) => {
      const index = Math.max(
        arcLengths.findIndex((length) => length >= totalLength * fraction),
        1,
      );
      const direction = getDirection(points[index - 1], points[index]);
      const normal = { x: direction.y, y: -direction.x };
      const [left, right] = [1, -1].map((side) =>
        translatePoint(
          points[index],
          normal,
          side * (inkWidth / 2 + ARROW_GAP),
        ),
      );
      const hasRoomOnLeft =
        getClearance(left, points) >= getClearance(right, points) - 1;
      return formatArrow(hasRoomOnLeft ? left : right, direction);
    })
    .join("");
}
