import { clamp, createNib, type Size } from "@ductus/stroke-engine";
import {
  layOutSheet,
  type SheetLayout,
} from "@/components/features/ink/sheetLayout";
import type { Exercise } from "@/practice/exercise";

/** The largest unit size on a phone, in points. */
const PHONE_UNIT_SIZE = { ruled: 160, dots: 170, square: 300 };
/** A flexible tip's width is fixed in points. A figure stops growing when its ink falls to this share of the hand's weight. */
const MIN_WEIGHT_SHARE = 0.45;
const PHONE_SHEET_WIDTH = 390;
const MAX_TABLET_SCALE = 1.4;
const PADDING = { x: 28, y: 30, square: 12 };

export function layOutCanvas(exercise: Exercise, size: Size): SheetLayout {
  const { hand } = exercise;
  const nib = createNib(hand);
  const weightLimit =
    nib.shape === "round"
      ? nib.maxWidth / (hand.nibWidth * MIN_WEIGHT_SHARE)
      : Infinity;
  const scale = clamp(
    Math.min(size.width, size.height) / PHONE_SHEET_WIDTH,
    1,
    MAX_TABLET_SCALE,
  );
  return layOutSheet(exercise, size, {
    paddingX: PADDING.x,
    paddingY: hand.gridType === "square" ? PADDING.square : PADDING.y,
    maxUnitSize: Math.min(PHONE_UNIT_SIZE[hand.gridType], weightLimit) * scale,
    includesBody: true,
  });
}
