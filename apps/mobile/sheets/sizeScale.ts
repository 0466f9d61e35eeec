import type { Hand } from "@ductus/content";

/** The measure by which a learner sizes a hand, and the values on offer. */
export interface SizeScale {
  name: string;
  /** Ascending. */
  sizesMm: number[];
  defaultSizeMm: number;
  /** The length of the measure, in the hand's units. */
  unitCount: number;
}

/** Widths in which edged nibs, parallel pens and italic fountain pens are sold. */
const NIB_WIDTHS_MM = [
  1, 1.1, 1.3, 1.5, 1.9, 2, 2.4, 2.5, 3, 3.5, 3.8, 4, 5, 6,
];
/** Above 16 mm a row no longer holds three of the widest brush letter. */
const X_HEIGHTS_MM = [
  2, 2.5, 3, 3.5, 4, 4.5, 5, 5.5, 6, 7, 8, 9, 10, 11, 12, 14, 16,
];
/** At 60 mm a row still holds an exemplar, a copy and a blank square. */
const SQUARE_SIDES_MM = [25, 30, 35, 40, 45, 50, 55, 60];

/** Sizes range from the default divided by this factor to the default multiplied by it. */
const RANGE_FACTOR = 2;

function getMeasure(hand: Hand): Omit<SizeScale, "defaultSizeMm"> {
  if (hand.nibAngleDeg !== null)
    return {
      name: "Nib width",
      sizesMm: NIB_WIDTHS_MM,
      unitCount: hand.nibWidth,
    };
  if (hand.gridType === "square")
    return { name: "Square", sizesMm: SQUARE_SIDES_MM, unitCount: 1 };
  return { name: "x-height", sizesMm: X_HEIGHTS_MM, unitCount: 1 };
}

export function findNearestSize(
  sizesMm: readonly number[],
  targetMm: number,
): number {
  return sizesMm.reduce((nearestMm, sizeMm) =>
    Math.abs(sizeMm - targetMm) < Math.abs(nearestMm - targetMm)
      ? sizeMm
      : nearestMm,
  );
}

export function getSizeScale(hand: Hand): SizeScale {
  const { name, sizesMm, unitCount } = getMeasure(hand);
  const defaultSizeMm = findNearestSize(sizesMm, hand.xHeightMm * unitCount);
  return {
    name,
    unitCount,
    defaultSizeMm,
    sizesMm: sizesMm.filter(
      (sizeMm) =>
        sizeMm >= defaultSizeMm / RANGE_FACTOR &&
        sizeMm <= defaultSizeMm * RANGE_FACTOR,
    ),
  };
}

/** Returns the x-height, square side or alif height that `sizeMm` gives. */
export function getUnitSizeMm(hand: Hand, sizeMm: number): number {
  return sizeMm / getMeasure(hand).unitCount;
}

export function formatMm(lengthMm: number): string {
  return `${Number(lengthMm.toFixed(1))} mm`;
}

/** Returns the height that follows from a nib width, or null when `sizeMm` is the height itself. */
export function describeBodyHeight(hand: Hand, sizeMm: number): string | null {
  if (hand.nibAngleDeg === null) return null;
  const name = hand.gridType === "dots" ? "Alif" : "x-height";
  return `${name} ${formatMm(getUnitSizeMm(hand, sizeMm))}`;
}
