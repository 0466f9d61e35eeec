import { relocatePoint, type SheetTransform } from "@ductus/stroke-engine";

/** Returns the SVG transform that moves what was drawn under `from` onto the same guide under `to`. */
export function formatRelocation(
  from: SheetTransform,
  to: SheetTransform,
): string {
  const scale = to.unitSize / from.unitSize;
  const origin = relocatePoint({ x: 0, y: 0 }, from, to);
  return `matrix(${scale} 0 0 ${scale} ${origin.x} ${origin.y})`;
}
