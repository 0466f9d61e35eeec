import type { Point } from "../../geometry/point";
import type { Finding } from "../types";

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
export interface Hypothesis {
  finding: Finding;
  guide: Point[];
  attempt: Point[];
}
