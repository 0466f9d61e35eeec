import { isValidPoint } from "../../geometry/isValidPoint";
import type { GuideGeometry } from "../../guide/types";
import { compareAttempt } from "../compareAttempt";
import { scoreAttempt, scoreComparison } from "../scoreAttempt";
import { findMinimum } from "../statistics";
import type { AttemptResult, LetterStrokeInput } from "../types";
import { splitSamples } from "./splitSamples";

/** Returns the guide at `partIndex` and those that may follow it without a lift. */
function getJoinableGuides({
  parts,
  partIndex,
}: LetterStrokeInput): GuideGeometry[] {
  if (!parts[partIndex]) {
    throw new RangeError(
      `partIndex ${partIndex} is outside the ${parts.length} parts`,
    );
  }
  let endIndex = partIndex + 1;
  while (parts[endIndex]?.joinsPrevious) endIndex++;
  return parts.slice(partIndex, endIndex).map((part) => part.guide);
}

/**
 * Scores one pointer-down to pointer-up against the part at `partIndex`, or against
 * the joinable parts that it covers. Returns one result per part, or null for a stray tap.
 */
export function scoreLetterStroke(
  input: LetterStrokeInput,
): AttemptResult[] | null {
  const guides = getJoinableGuides(input);
  const singleResult = scoreAttempt({ ...input, guide: guides[0] });
  if (!singleResult) return null;
  if (guides.length === 1) return [singleResult];

  const samples = input.samples.filter(isValidPoint);
  const { covered, comparison } = findMinimum(
    guides.map((_, lastIndex) => {
      const covered = guides.slice(0, lastIndex + 1);
      const guide = {
        ...guides[0],
        points: covered.flatMap(({ points }) => points),
      };
      return {
        covered,
        comparison: compareAttempt({ ...input, guide, samples }),
      };
    }),
    (candidate) => candidate.comparison.error,
  );
  if (covered.length === 1) return [singleResult];

  const { guideOffsetX } = comparison;
  const partPointCounts = covered.map(({ points }) => points.length);
  return splitSamples(comparison, partPointCounts).map((partSamples, index) => {
    const partInput = {
      ...input,
      guide: covered[index],
      samples: partSamples,
      guideOffsetX,
    };
    return scoreComparison(partInput, compareAttempt(partInput));
  });
}
