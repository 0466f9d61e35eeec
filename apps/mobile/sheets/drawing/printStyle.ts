import type { Tool } from "@ductus/stroke-engine";
import { palettes } from "@/theme/tokens";

/** A sheet has these colors in both themes. */
export const printColors = {
  paper: palettes.light.surface,
  ink: palettes.light.ink,
  text: palettes.light.textSecondary,
  accent: palettes.light.accent,
  mainLine: palettes.light.textMuted,
  secondaryLine: palettes.light.guide,
  slantLine: "#CEC7B9",
};

/** Pale copies. A pointed pen's are darker, because a printer screens a pale hairline away. */
export const copyColors: Record<Tool, string> = {
  pointedPen: "#A39B8E",
  broadEdge: "#D8D3CA",
  brush: "#D8D3CA",
  reed: "#D8D3CA",
};

/** System fonts, so that the PDF needs no font file. */
export const PRINT_FONT_FAMILY = "Helvetica, Arial, sans-serif";

export const fontSizesMm = { title: 5.6, subtitle: 3.1, label: 2.6 };

/** Drawing units per millimeter. The engine's thinnest line, 0.7 units, then prints at 0.14 mm, like a real hairline. */
export const PRINT_RESOLUTION = 5;
