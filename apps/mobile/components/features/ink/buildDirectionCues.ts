import {
  clamp,
  formatPolyline,
  type GuideGeometry,
  getArcLengths,
  getDirection,
  getDistance,
  getLength,
  type Point,
  translatePoint,
} from "@ductus/stroke-engine";
import { getClearance } from "./getClearance";

const ARROW_LENGTH = 24;
const ARROW_HEAD = { length: 7, halfWidth: 4.5 };
/** From the edge of the ink to the arrow. */
const ARROW_GAP = 13;
/** A guide longer than this, in points, gets a second arrow. */
const TWO_ARROW_LENGTH = 260;
const MIN_GUIDE_LENGTH = 12;
/** Where each arrow may stand, as shares of the guide's length. */
const ARROW_RANGES = {
  one: [[0.3, 0.6]],
  two: [
    [0.12, 0.32],
    [0.5, 0.8],
  ],
};
/** Positions tried within a range, the preferred first. */
const CANDIDATE_POSITIONS = [0.25, 0, 0.5, 0.75, 1];
/** Chord lengths within this many points are equally straight; the rest is sampling noise. */
const STRAIGHTNESS_MARGIN = 6;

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

/** Returns the arrow-long chord of `points` that is straightest within a range of their length. */
function findStraightestChord(
  points: readonly Point[],
  [minFraction, maxFraction]: readonly number[],
): [Point, Point] {
  const arcLengths = getArcLengths(points);
  const totalLength = arcLengths[points.length - 1];
  const findPoint = (length: number): Point =>
    points[
      arcLengths.findIndex(
        (arcLength) => arcLength >= clamp(length, 0, totalLength),
      )
    ];
  const chords = CANDIDATE_POSITIONS.map((position): [Point, Point] => {
    const center =
      totalLength * (minFraction + (maxFraction - minFraction) * position);
    return [findPoint(center - ARROW_LENGTH), findPoint(center + ARROW_LENGTH)];
  });
  const chordLengths = chords.map(([from, to]) => getDistance(from, to));
  const minLength = Math.max(...chordLengths) - STRAIGHTNESS_MARGIN;
  return chords[chordLengths.findIndex((length) => length >= minLength)];
}

/** Returns path data, to be stroked, for arrows beside `guide` on the side with more room. A dot has none. */
export function buildDirectionCues(
  { points }: GuideGeometry,
  inkWidth: number,
): string {
  const totalLength = getLength(points);
  if (totalLength < MIN_GUIDE_LENGTH) return "";
  return (totalLength > TWO_ARROW_LENGTH ? ARROW_RANGES.two : ARROW_RANGES.one)
    .map((range) => {
      const [from, to] = findStraightestChord(points, range);
      const direction = getDirection(from, to);
      const middle = translatePoint(from, direction, getDistance(from, to) / 2);
      const normal = { x: direction.y, y: -direction.x };
      const [left, right] = [1, -1].map((side) =>
        translatePoint(middle, normal, side * (inkWidth / 2 + ARROW_GAP)),
      );
      const hasRoomOnLeft =
        getClearance(left, points) >= getClearance(right, points) - 1;
      return formatArrow(hasRoomOnLeft ? left : right, direction);
    })
    .join("");
}
