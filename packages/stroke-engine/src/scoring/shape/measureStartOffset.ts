import { getDistance } from "../../geometry/point";
import type { Comparison } from "../compareAttempt";
import type { SizedFinding } from "./isFaultVisible";

/** Returns the distance from the start dot to the first sample, as a `startOffset`. */
export function measureStartOffset({
  guide,
  samples,
  guideOffsetX,
}: Comparison): SizedFinding {
  const { x, y } = guide.points[0];
  const sizePt = getDistance({ x: x + guideOffsetX, y }, samples[0]);
  const amount = sizePt / guide.transform.unitSize;
  return { finding: { code: "startOffset", amount, fraction: 0 }, sizePt };
}
