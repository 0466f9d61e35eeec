import type { GuideGeometry } from "../../guide/types";
import { scoreAttempt } from "../scoreAttempt";
import type { FaultCode } from "../types";
import { pressureInjections } from "./injectPressureFaults";
import { shapeInjections } from "./injectShapeFaults";

/** One fault injected into one guide at rising severities. */
export interface InjectionSeries {
  code: FaultCode;
  /** For each severity that a teacher would mention, whether that fault was named. */
  outcomes: boolean[];
  hasScoreRise: boolean;
}

const DEFAULT_SEVERITIES = [0.25, 0.5, 1, 1.5, 2, 3];
/** Below this range a fault need not be named; above it the trace can be another stroke. */
const NAMED_SEVERITY = { min: 1, max: 2 };

/** Scores a trace of `guide` with each fault that it can have. */
export function runInjections(
  guide: GuideGeometry,
  severities = DEFAULT_SEVERITIES,
): InjectionSeries[] {
  return [...shapeInjections, ...pressureInjections]
    .filter((injection) => injection.isApplicable(guide))
    .map(({ code, inject }) => {
      const results = severities.map((severity) =>
        scoreAttempt({ guide, samples: inject(guide, severity) }),
      );
      const scores = results.map((result) => result?.score ?? 0);
      return {
        code,
        outcomes: results
          .filter(
            (_, index) =>
              severities[index] >= NAMED_SEVERITY.min &&
              severities[index] <= NAMED_SEVERITY.max,
          )
          .map((result) => result?.fault?.code === code),
        hasScoreRise: scores
          .slice(1)
          .some((score, index) => score > scores[index]),
      };
    });
}
