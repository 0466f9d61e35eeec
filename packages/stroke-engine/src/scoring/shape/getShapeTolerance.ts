import { clamp } from "../../geometry/scalar";
import type { AttemptInput } from "../types";

/**
 * Tracing is limited by the hand, whose error barely depends on the size of
 * the guide. Writing from memory is limited by the eye, whose error grows with it.
 */
const TOLERANCE = {
  tracing: { units: 0.06, minPt: 6.5, maxPt: 8 },
  fromMemory: { units: 0.1, minPt: 11, maxPt: 22 },
};

/** Returns the distance from the guide, in points, that scores 50. */
export function getShapeTolerance({
  guide,
  isFromMemory,
}: AttemptInput): number {
  const { units, minPt, maxPt } = isFromMemory
    ? TOLERANCE.fromMemory
    : TOLERANCE.tracing;
  return clamp(guide.transform.unitSize * units, minPt, maxPt);
}
