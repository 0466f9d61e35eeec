import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { compileFunction } from "node:vm";
import type { Point } from "@ductus/stroke-engine";

export type Matcher = (
  guide: readonly Point[],
  attempt: readonly Point[],
) => boolean;

interface HanziWriterInternals {
  Stroke: new (path: string, points: Point[], strokeNum: number) => unknown;
  strokeMatches: (
    userStroke: { points: Point[] },
    character: { strokes: unknown[] },
    strokeNum: number,
    options: { leniency: number; isOutlineVisible: boolean },
  ) => { isMatch: boolean };
}

/** Its thresholds assume a character 1024 wide; the canvas is 360 pt wide. */
const CHARACTER_SCALE = 1024 / 360;

function scalePoints(points: readonly Point[]): Point[] {
  return points.map(({ x, y }) => ({
    x: x * CHARACTER_SCALE,
    y: y * CHARACTER_SCALE,
  }));
}

/** Returns the installed Hanzi Writer's matcher. The package does not export it, so its module is evaluated here. */
export function loadHanziWriterMatcher(leniency: number): Matcher {
  const source = readFileSync(
    createRequire(__filename).resolve("hanzi-writer"),
    "utf8",
  );
  const { Stroke, strokeMatches }: HanziWriterInternals = compileFunction(
    `${source}\nreturn { Stroke, strokeMatches };`,
    ["module"],
  )({});
  return (guide, attempt) =>
    strokeMatches(
      { points: scalePoints(attempt) },
      { strokes: [new Stroke("", scalePoints(guide), 0)] },
      0,
      { leniency, isOutlineVisible: true },
    ).isMatch;
}
