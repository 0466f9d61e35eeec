import { scoreLetterStroke } from "../letter/scoreLetterStroke";
import type { AttemptResult, LetterStrokeInput } from "../types";
import { simulateTrace, type Writer } from "./simulateTrace";

/** Writes `parts` in order and returns every result. With `isJoined`, the pen lifts only where it must. */
export function simulateLetter(
  parts: LetterStrokeInput["parts"],
  writer: Writer,
  isJoined: boolean,
): AttemptResult[] {
  const results: AttemptResult[] = [];
  let partIndex = 0;
  while (partIndex < parts.length) {
    let endIndex = partIndex + 1;
    while (isJoined && parts[endIndex]?.joinsPrevious) endIndex++;
    const points = parts
      .slice(partIndex, endIndex)
      .flatMap((part) => part.guide.points);
    const samples = simulateTrace(points, writer);
    results.push(...(scoreLetterStroke({ parts, partIndex, samples }) ?? []));
    partIndex = endIndex;
  }
  return results;
}
