import { getDirection, type Point } from "../geometry/point";
import { interpolate } from "../geometry/scalar";
import { advanceTip, createTip, type Tip } from "./advanceTip";
import type { EdgeNib, Nib, RoundNib } from "./createNib";
import type { FilteredPoint } from "./filterSample";
import { interpolateSegment } from "./interpolateSegment";
import { stampRoundTip, sweepEdgeTip, sweepRoundTip } from "./sweepTip";

/** The span from `from` to `to`; its neighbors set the curve's tangents. */
export interface Segment {
  before: Point;
  from: FilteredPoint;
  to: FilteredPoint;
  after: Point;
}

export interface SweptSegment {
  path: string;
  /** The round tip after the segment; null for an edged nib, which has no state. */
  tip: Tip | null;
}

function sweepEdgeSegment(
  nib: EdgeNib,
  start: Point,
  positions: Point[],
): SweptSegment {
  let path = "";
  let previous = start;
  for (const next of positions) {
    path += sweepEdgeTip(previous, next, nib);
    previous = next;
  }
  return { path, tip: null };
}

function sweepRoundSegment(
  nib: RoundNib,
  startTip: Tip | null,
  { from, to }: Segment,
  positions: Point[],
): SweptSegment {
  const isFromSensor = to.sensorPressure !== null;
  // The first point has no speed, and a stylus often lands with no reading.
  const isStartMeasured =
    from.sensorPressure !== null || (!isFromSensor && startTip !== null);
  const startPressure = isStartMeasured ? from.pressure : to.pressure;

  let tip =
    startTip ??
    createTip(
      nib,
      { pressure: startPressure, isFromSensor },
      from,
      getDirection(from, to),
    );
  let path = startTip ? "" : stampRoundTip(tip);
  for (let index = 0; index < positions.length; index++) {
    const pressure = interpolate(
      startPressure,
      to.pressure,
      (index + 1) / positions.length,
    );
    const next = advanceTip(
      nib,
      { pressure, isFromSensor },
      tip,
      positions[index],
    );
    path += sweepRoundTip(tip, next);
    tip = next;
  }
  return { path, tip };
}

/** Returns the ink of one segment. `startTip` is null at the start of a stroke. */
export function sweepSegment(
  nib: Nib,
  startTip: Tip | null,
  segment: Segment,
): SweptSegment {
  const positions = interpolateSegment(
    segment.before,
    segment.from,
    segment.to,
    segment.after,
  );
  return nib.shape === "edge"
    ? sweepEdgeSegment(nib, segment.from, positions)
    : sweepRoundSegment(nib, startTip, segment, positions);
}
