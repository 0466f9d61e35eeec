import { type Bounds, getBounds, type Size } from "../geometry/bounds";
import type { GuideGeometry, SheetTransform } from "./types";

export interface FitOptions {
  /** Space kept free around the ink, in points. */
  paddingX: number;
  paddingY: number;
  maxUnitSize?: number;
  /** Keeps the baseline and the waistline, or the whole square, in view. */
  includesBody?: boolean;
  /** Keeps the ascender and descender lines in view. */
  includesExtenders?: boolean;
}

/** Returns the box around the ink of `guides`, in their own coordinates. */
export function getInkBounds(guides: readonly GuideGeometry[]): Bounds {
  const { hand, transform } = guides[0];
  const points = guides.flatMap((guide) => guide.points);
  return getBounds(points, (hand.nibWidth * transform.unitSize) / 2);
}

/** Returns the transform that centers `guides`, as `sampleGuide` returned them, in `size`. */
export function fitGuides(
  guides: readonly GuideGeometry[],
  size: Size,
  options: FitOptions,
): SheetTransform {
  const {
    paddingX,
    paddingY,
    maxUnitSize = Infinity,
    includesBody = false,
  } = options;
  const { hand } = guides[0];
  const bounds = getInkBounds(guides);
  if (includesBody) {
    bounds.minY = Math.min(bounds.minY, -1);
    bounds.maxY = Math.max(bounds.maxY, 0);
    if (hand.gridType === "square") {
      bounds.minX = Math.min(bounds.minX, 0);
      bounds.maxX = Math.max(bounds.maxX, 1);
    }
  }
  if (options.includesExtenders) {
    bounds.minY = Math.min(bounds.minY, -1 - hand.ascenderHeight);
    bounds.maxY = Math.max(bounds.maxY, hand.descenderDepth);
  }
  const unitSize = Math.min(
    Math.max(size.width - 2 * paddingX, 1) / (bounds.maxX - bounds.minX),
    Math.max(size.height - 2 * paddingY, 1) / (bounds.maxY - bounds.minY),
    maxUnitSize,
  );
  return {
    unitSize,
    originX: (size.width - (bounds.minX + bounds.maxX) * unitSize) / 2,
    baselineY: (size.height - (bounds.minY + bounds.maxY) * unitSize) / 2,
  };
}
