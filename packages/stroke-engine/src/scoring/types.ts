import type { Point } from "../geometry/point";
import type { GuideGeometry } from "../guide/types";
import type { PointerSample } from "../types";

/** Each comment gives the unit and sign of `Fault.amount`. A unit is one x-height. */
export const faultCodes = [
  /** Always 0. */
  "reversedDirection",
  /** Not this stroke. Always 0. */
  "shapeMismatch",
  /** Units from the start dot; positive. */
  "startOffset",
  /** Share of the guide's length left out, from 0 to 1. */
  "incompletePath",
  /** Units drawn past the end; positive. */
  "endOvershoot",
  /** Units between the ends of a closed stroke; positive. */
  "unclosedPath",
  /** Units; positive is too high. */
  "baselineOffset",
  /** Share of the guide's width; positive is too wide. */
  "widthDeviation",
  /** Share of the guide's height; positive is too tall. */
  "heightDeviation",
  /** Degrees; positive tips the top to the left, which is too upright when `expectedSlantDeg` is under 90. */
  "slantDeviation",
  /** Units from the guide at the furthest point; positive. */
  "shapeDeviation",
  /** Share of the writer's pressure range; positive. */
  "excessUpstrokePressure",
  /** Units by which the shade starts early; positive. */
  "earlyPressureOnset",
  /** Units by which the shade ends late; positive. */
  "latePressureRelease",
  /** Share of the writer's pressure range at the worst point; positive is too heavy. */
  "pressureVariance",
  /** Mean sideways tremor in canvas points; positive. */
  "jitter",
] as const;

export type FaultCode = (typeof faultCodes)[number];

export interface Fault {
  code: FaultCode;
  /** See `faultCodes` for the unit and sign. */
  amount: number;
  /** The point of the ink to mark. */
  position: Point;
  /** A short run of the learner's own points around `position`. */
  span: Point[];
  /** The slant lines' angle, or a diagonal's own. Present for `slantDeviation` only. */
  expectedSlantDeg?: number;
}

/** Scores are integers from 0 to 100. A metric that cannot be measured is absent. */
export interface AttemptResult {
  score: number;
  shapeScore: number;
  slantScore?: number;
  pressureScore?: number;
  smoothnessScore?: number;
  fault: Fault | null;
  /** The shift that lays the exemplar under an attempt written from memory; 0 when tracing. */
  guideOffsetX: number;
}

export interface AttemptInput {
  guide: GuideGeometry;
  samples: readonly PointerSample[];
  /** True when the guide was hidden: horizontal position is free and tolerances are wider. */
  isFromMemory?: boolean;
  /** Fixes the horizontal position of an attempt from memory. Ignored when tracing. */
  guideOffsetX?: number;
  /** As for `createNib`. */
  sensitivity?: number;
}

export interface LetterStrokeInput extends Omit<AttemptInput, "guide"> {
  parts: readonly { guide: GuideGeometry; joinsPrevious?: boolean }[];
  /** The next part that the learner is expected to write. */
  partIndex: number;
}

export interface LetterResult extends AttemptResult {
  weakestPartIndex: number;
}

/** A fault before it is marked on the ink. */
export interface Finding
  extends Pick<Fault, "code" | "amount" | "expectedSlantDeg"> {
  /** Where it is, as a share of the attempt's length. */
  fraction: number;
}

/** One metric's unrounded score, and the fault to name if it is the weakest. */
export interface Metric {
  score: number;
  finding: Finding;
  /** True when the fault is plain enough to name whatever the score. */
  isConclusive?: boolean;
}
