import type { AttemptResult, SheetTransform } from "@ductus/stroke-engine";

/** The ink from one pointer-down to pointer-up. It lives in memory only. */
export interface InkStroke {
  /** Unique within its attempt. */
  id: number;
  path: string;
  /** The sheet's transform when it was drawn, which keeps it on its guide after a rotation. */
  transform: SheetTransform;
  /** One result for each part that it covers; none for a stray tap or an interrupted stroke. */
  results: AttemptResult[];
  /** True for a failed stroke of a letter. It covers no part, and the next stroke replaces it. */
  isRejected: boolean;
}

/** The ink strokes drawn against one showing of the guide. */
export interface Attempt {
  id: number;
  isFromMemory: boolean;
  inkStrokes: InkStroke[];
}

/** The most that a wrong, reversed or barely begun stroke scores. */
const MAX_FAILED_SCORE = 30;

/** Returns true when a stroke of a letter must be written again before the next one. */
export function isRejectedStroke(
  results: readonly AttemptResult[],
  partCount: number,
): boolean {
  return (
    partCount > 1 &&
    results.length === 1 &&
    results[0].score <= MAX_FAILED_SCORE
  );
}

export function getAcceptedStrokes(attempt: Attempt | undefined): InkStroke[] {
  return attempt?.inkStrokes.filter((inkStroke) => !inkStroke.isRejected) ?? [];
}

export function getPartResults(attempt: Attempt | undefined): AttemptResult[] {
  return getAcceptedStrokes(attempt).flatMap((inkStroke) => inkStroke.results);
}

/** Returns the attempt that the next stroke continues, if it has begun and has parts left to write. */
export function getOpenAttempt(
  attempts: readonly Attempt[],
  partCount: number,
): Attempt | undefined {
  const latest = attempts.at(-1);
  const hasBegun = latest?.inkStrokes.some(
    (inkStroke) => inkStroke.results.length > 0,
  );
  return hasBegun && getPartResults(latest).length < partCount
    ? latest
    : undefined;
}

/** Adds `inkStroke` to the latest attempt, or starts a new one. An unscored mark never starts one. */
export function appendInkStroke(
  attempts: readonly Attempt[],
  inkStroke: Omit<InkStroke, "id">,
  { partCount, isFromMemory }: { partCount: number; isFromMemory: boolean },
): Attempt[] {
  const latest = attempts.at(-1);
  const isUnscored = inkStroke.results.length === 0;
  if (!latest || !(isUnscored || getOpenAttempt(attempts, partCount))) {
    return [
      ...attempts,
      {
        id: (latest?.id ?? 0) + 1,
        isFromMemory,
        inkStrokes: [{ ...inkStroke, id: 0 }],
      },
    ];
  }
  const continued = {
    id: latest.id,
    isFromMemory: latest.isFromMemory && (isFromMemory || isUnscored),
    inkStrokes: [
      ...(isUnscored ? latest.inkStrokes : getAcceptedStrokes(latest)),
      { ...inkStroke, id: (latest.inkStrokes.at(-1)?.id ?? 0) + 1 },
    ],
  };
  return [...attempts.slice(0, -1), continued];
}

export function removeLastInkStroke(attempts: readonly Attempt[]): Attempt[] {
  const latest = attempts.at(-1);
  const earlier = attempts.slice(0, -1);
  if (!latest || latest.inkStrokes.length === 1) return earlier;
  return [
    ...earlier,
    { ...latest, inkStrokes: latest.inkStrokes.slice(0, -1) },
  ];
}
