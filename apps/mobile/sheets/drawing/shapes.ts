// Lengths are in millimeters, and attribute names are those of react-native-svg.

export interface Paint {
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

export interface TextAttributes {
  x: number;
  y: number;
  fill: string;
  fontSize: number;
  fontWeight?: "bold";
  textAnchor?: "start" | "middle" | "end";
}

/** One SVG element. */
export type Shape =
  | { tag: "path"; attributes: Paint & { d: string } }
  | {
      tag: "use";
      attributes: { href: string; transform: string; fill: string };
    }
  | {
      tag: "circle";
      attributes: Paint & { cx: number; cy: number; r: number };
    }
  | { tag: "text"; attributes: TextAttributes; text: string };

/** One page, as both the preview and the HTML render it. */
export interface PageDrawing {
  /** The ink of each figure, which `use` shapes refer to. */
  definitions: { id: string; d: string }[];
  /** In painting order. */
  shapes: Shape[];
}
