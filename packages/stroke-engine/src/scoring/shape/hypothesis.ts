import type { Point } from "../../geometry/point";
import type { SizedFinding } from "./isFaultVisible";

/** Evenly spaced paths of equal count, with their lengths in points. */
export interface PathPair {
  guide: Point[];
  attempt: Point[];
  /** The same paths in more detail, to cut from. */
  guidePath: Point[];
  attemptPath: Point[];
  guideLength: number;
  attemptLength: number;
  unitSize: number;
}

/** A possible fault, with the two paths as they would compare if it were allowed for. */
export interface Hypothesis extends SizedFinding {
  guide: Point[];
  attempt: Point[];
}
