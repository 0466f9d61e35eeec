import { getBounds, isGuideMatch } from "@ductus/stroke-engine";
import { formatRate } from "./formatRate";
import { loadHanziWriterMatcher, type Matcher } from "./loadHanziWriterMatcher";
import type { Pair } from "./readPairs";

/** 1 is its default. */
const HANZI_WRITER_LENIENCIES = [1, 1.25, 1.5];

/** Moves and scales of right attempts. A shift is a share of the guide's diagonal. */
const DISPLACEMENTS = [
  { name: "shifted by 0.2", shift: 0.2, scale: 1 },
  { name: "shifted by 1", shift: 1, scale: 1 },
  { name: "scaled by 0.7", shift: 0, scale: 0.7 },
  { name: "scaled by 1.4", shift: 0, scale: 1.4 },
  { name: "scaled by 0.33", shift: 0, scale: 0.33 },
  { name: "scaled by 3", shift: 0, scale: 3 },
];

function displacePair(
  pair: Pair,
  { name, shift, scale }: (typeof DISPLACEMENTS)[number],
): Pair {
  const { minX, minY, maxX, maxY } = getBounds(pair.guide);
  const centerX = (minX + maxX) / 2;
  const centerY = (minY + maxY) / 2;
  const offset = shift * Math.hypot(maxX - minX, maxY - minY) * Math.SQRT1_2;
  const attempt = pair.attempt.map(({ x, y }) => ({
    x: centerX + (x - centerX) * scale + offset,
    y: centerY + (y - centerY) * scale + offset,
  }));
  return { ...pair, attempt, pairType: name };
}

function printAcceptance(
  pairs: readonly Pair[],
  matchers: readonly (readonly [string, Matcher])[],
  getRowName: (pair: Pair) => string,
): void {
  const rows = [...new Set(pairs.map(getRowName))].map((rowName) => {
    const rowPairs = pairs.filter((pair) => getRowName(pair) === rowName);
    const cells = matchers.map(([name, isMatch]) => [
      name,
      formatRate(rowPairs.map(({ guide, attempt }) => isMatch(guide, attempt))),
    ]);
    return [rowName, Object.fromEntries(cells)];
  });
  console.table(Object.fromEntries(rows));
}

/** Prints the share of `pairs` that each matcher accepts. */
export function reportPairs(pairs: readonly Pair[]): void {
  const matchers = [
    ["Ductus", isGuideMatch] as const,
    ...HANZI_WRITER_LENIENCIES.map(
      (leniency) =>
        [`Hanzi Writer ${leniency}`, loadHanziWriterMatcher(leniency)] as const,
    ),
  ];
  const getVerdict = (pair: Pair): string =>
    pair.expectedMatch ? "right" : "wrong";

  console.log("Pairs accepted, by file and pair type");
  printAcceptance(
    pairs,
    matchers,
    (pair) => `${pair.fileName}: ${pair.pairType}`,
  );
  console.log("Pairs accepted, by split");
  printAcceptance(
    pairs,
    matchers,
    (pair) => `${pair.split}: ${getVerdict(pair)}`,
  );
  console.log("Pairs accepted, in all");
  printAcceptance(pairs, matchers, getVerdict);
  console.log("Right pairs accepted after a change of position or size");
  const rightPairs = pairs.filter((pair) => pair.expectedMatch);
  printAcceptance(
    DISPLACEMENTS.flatMap((displacement) =>
      rightPairs.map((pair) => displacePair(pair, displacement)),
    ),
    matchers,
    (pair) => pair.pairType,
  );
}
