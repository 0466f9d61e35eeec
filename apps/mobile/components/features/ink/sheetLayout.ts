import {
  type FitOptions,
  fitGuides,
  type GuideGeometry,
  type SheetTransform,
  type Size,
  transformGuide,
} from "@ductus/stroke-engine";
import { type Figure, getFigureGuides } from "@/practice/exercise";

/** A figure's guides, placed on a sheet of a given size. */
export interface SheetLayout {
  size: Size;
  transform: SheetTransform;
  guides: GuideGeometry[];
}

export function layOutSheet(
  figure: Figure,
  size: Size,
  options: FitOptions,
): SheetLayout {
  const unitGuides = getFigureGuides(figure);
  const transform = fitGuides(unitGuides, size, options);
  return {
    size,
    transform,
    guides: unitGuides.map((guide) => transformGuide(guide, transform)),
  };
}
