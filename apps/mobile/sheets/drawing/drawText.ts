import { fontSizesMm, printColors } from "./printStyle";
import type { Shape, TextAttributes } from "./shapes";

/** Draws `text` with its baseline at `y`, as a label unless `style` says otherwise. */
export function drawText(
  text: string,
  x: number,
  y: number,
  style: Partial<TextAttributes> = {},
): Shape {
  const labelStyle = { fill: printColors.text, fontSize: fontSizesMm.label };
  return { tag: "text", text, attributes: { x, y, ...labelStyle, ...style } };
}
