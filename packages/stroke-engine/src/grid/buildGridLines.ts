import type { Bounds } from "../geometry/bounds";
import { formatPolyline } from "../geometry/formatPolyline";
import type { Point } from "../geometry/point";
import { clamp } from "../geometry/scalar";
import { getShear } from "../guide/sampleGuide";
import type { SheetTransform } from "../guide/types";
import { formatPolygon } from "../ink/sweepTip";
import type { HandMetrics } from "../types";

export type RuleName = "ascender" | "waistline" | "baseline" | "descender";

/** A hand's ruling. The paths are SVG path data, and are empty where a grid has no such lines. */
export interface GridLines {
  /** The horizontal rules inside the bounds. */
  rules: { name: RuleName; y: number }[];
  /** The lines that letters sit between. */
  mainPath: string;
  /** The ascender and descender lines, or a square's cross. */
  secondaryPath: string;
  /** The slant lines, or a square's diagonals. */
  slantPath: string;
  /** A ladder of nib widths or reed dots, to be filled. */
  measurePath: string;
}

export interface GridOptions {
  /** The distance between slant lines, in units. */
  slantSpacing?: number;
  /** The left edge of the ladder, which is at most two nib widths wide. Defaults to `bounds.minX`. */
  measureX?: number;
}

const DEFAULT_SLANT_SPACING = 0.5;
/** In output units. Absorbs the rounding error in the shear of an upright hand, which is not exactly 0. */
const CLIP_TOLERANCE = 1e-6;

function formatLine(x1: number, y1: number, x2: number, y2: number): string {
  return formatPolyline([
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ]);
}

function buildSlantPath(
  slantDeg: number,
  slantSpacing: number,
  transform: SheetTransform,
  bounds: Bounds,
): string {
  const shear = getShear(slantDeg);
  const topShift = (transform.baselineY - bounds.minY) * shear;
  const bottomShift = (transform.baselineY - bounds.maxY) * shear;
  const spacing = slantSpacing * transform.unitSize;
  const firstX = bounds.minX - Math.max(topShift, bottomShift);
  const lastX = bounds.maxX - Math.min(topShift, bottomShift);
  /** Moves an end that lies beside `bounds` along its line to that side. */
  const clipEnd = (x: number, y: number): Point => {
    const clippedX = clamp(x, bounds.minX, bounds.maxX);
    const isInside = Math.abs(x - clippedX) < CLIP_TOLERANCE;
    return { x: clippedX, y: isInside ? y : y + (x - clippedX) / shear };
  };
  let path = "";
  // One line passes through the origin, where most guides start.
  const alignedX =
    transform.originX +
    Math.ceil((firstX - transform.originX) / spacing) * spacing;
  for (let x = alignedX; x <= lastX; x += spacing) {
    path += formatPolyline([
      clipEnd(x + topShift, bounds.minY),
      clipEnd(x + bottomShift, bounds.maxY),
    ]);
  }
  return path;
}

/** Returns the height of the body in nib widths, or in reed dots corner to corner. */
export function countMeasureSteps({ nibWidth, gridType }: HandMetrics): number {
  return Math.round(1 / (nibWidth * (gridType === "dots" ? Math.SQRT2 : 1)));
}

/** Stacks nib-width squares, or reed dots corner to corner, through the body. */
function buildMeasurePath(
  hand: HandMetrics,
  transform: SheetTransform,
  left: number,
): string {
  if (hand.nibAngleDeg === null) return "";
  const hasDots = hand.gridType === "dots";
  const stepCount = countMeasureSteps(hand);
  const step = transform.unitSize / stepCount;
  let path = "";
  for (let index = 0; index < stepCount; index++) {
    const bottom = transform.baselineY - index * step;
    const top = bottom - step;
    const x = hasDots ? left : left + (index % 2) * step;
    path += formatPolygon(
      hasDots
        ? [
            { x: x + step / 2, y: top },
            { x: x + step, y: top + step / 2 },
            { x: x + step / 2, y: bottom },
            { x, y: top + step / 2 },
          ]
        : [
            { x, y: top },
            { x: x + step, y: top },
            { x: x + step, y: bottom },
            { x, y: bottom },
          ],
    );
  }
  return path;
}

/** Rules one square at the origin. */
function buildSquareGrid({
  unitSize,
  originX,
  baselineY,
}: SheetTransform): GridLines {
  const [left, right] = [originX, originX + unitSize];
  const [top, bottom] = [baselineY - unitSize, baselineY];
  const [centerX, centerY] = [left + unitSize / 2, top + unitSize / 2];
  return {
    rules: [],
    mainPath: formatPolygon([
      { x: left, y: top },
      { x: right, y: top },
      { x: right, y: bottom },
      { x: left, y: bottom },
    ]),
    secondaryPath:
      formatLine(left, centerY, right, centerY) +
      formatLine(centerX, top, centerX, bottom),
    slantPath:
      formatLine(left, top, right, bottom) +
      formatLine(right, top, left, bottom),
    measurePath: "",
  };
}

/** Returns the ruling of `hand` across `bounds`. A square grid is one square at the origin. */
export function buildGridLines(
  hand: HandMetrics,
  transform: SheetTransform,
  bounds: Bounds,
  options: GridOptions = {},
): GridLines {
  if (hand.gridType === "square") return buildSquareGrid(transform);

  const { slantSpacing = DEFAULT_SLANT_SPACING, measureX = bounds.minX } =
    options;
  const heights: [RuleName, number][] = [
    ["waistline", 1],
    ["baseline", 0],
    ["descender", -hand.descenderDepth],
  ];
  if (hand.ascenderHeight > 0)
    heights.unshift(["ascender", 1 + hand.ascenderHeight]);
  const rules = heights
    .map(([name, height]) => ({
      name,
      y: transform.baselineY - height * transform.unitSize,
    }))
    .filter(({ y }) => y >= bounds.minY && y <= bounds.maxY);
  const isMain = (name: RuleName): boolean =>
    name === "baseline" || (name === "waistline" && hand.gridType === "ruled");
  const formatRules = (selected: GridLines["rules"]): string =>
    selected
      .map(({ y }) => formatLine(bounds.minX, y, bounds.maxX, y))
      .join("");
  return {
    rules,
    mainPath: formatRules(rules.filter(({ name }) => isMain(name))),
    secondaryPath: formatRules(rules.filter(({ name }) => !isMain(name))),
    slantPath: buildSlantPath(hand.slantDeg, slantSpacing, transform, bounds),
    measurePath: buildMeasurePath(hand, transform, measureX),
  };
}
