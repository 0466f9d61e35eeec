import type { Point } from "../../geometry/point";
import { interpolateSegment } from "../../ink/interpolateSegment";
import { buildCenterline, type Centerline } from "./buildCenterline";

/** Returns the centerline of the curve that the ink draws through `samples`, however sparse they are. */
export function buildAttemptLine(samples: readonly Point[]): Centerline {
  const curve = [samples[0]];
  const curveIndexes = [0];
  for (let index = 1; index < samples.length; index++) {
    const from = samples[index - 1];
    const to = samples[index];
    curve.push(
      ...interpolateSegment(
        samples[index - 2] ?? from,
        from,
        to,
        samples[index + 1] ?? to,
      ),
    );
    curveIndexes.push(curve.length - 1);
  }
  const line = buildCenterline(curve);
  return {
    ...line,
    fractions: curveIndexes.map((index) => line.fractions[index]),
  };
}
