import { Resvg } from "@resvg/resvg-js";
import type { Bounds } from "../../geometry/bounds";
import { type Point, translatePoint } from "../../geometry/point";

export interface InkRaster {
  /** Returns the coverage at a point, from 0 to 1. */
  getCoverage(point: Point): number;
  /** Returns the inked width along a short line through `center`. */
  measureWidth(center: Point, direction?: Point): number;
  /** Returns a grid of the points that are inked. */
  getInkedPoints(): Point[];
}

const PIXELS_PER_PT = 4;
const PROBE = { halfLength: 12, step: 0.05 };
const DEFAULT_BOUNDS: Bounds = { minX: -40, minY: -40, maxX: 240, maxY: 240 };

/** Fills `path` with a real SVG renderer, so that tests measure what a learner sees. */
export function rasterizeInk(path: string, bounds = DEFAULT_BOUNDS): InkRaster {
  const [width, height] = [
    bounds.maxX - bounds.minX,
    bounds.maxY - bounds.minY,
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${bounds.minX} ${bounds.minY} ${width} ${height}" width="${width * PIXELS_PER_PT}" height="${height * PIXELS_PER_PT}"><path d="${path}"/></svg>`;
  const image = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  const { pixels, width: columnCount } = image;

  const getCoverage = ({ x, y }: Point): number => {
    const column = Math.floor((x - bounds.minX) * PIXELS_PER_PT);
    const row = Math.floor((y - bounds.minY) * PIXELS_PER_PT);
    return (pixels[(row * columnCount + column) * 4 + 3] ?? 0) / 255;
  };
  return {
    getCoverage,
    measureWidth(center, direction = { x: 1, y: 0 }) {
      let inkedWidth = 0;
      for (
        let offset = -PROBE.halfLength + PROBE.step / 2;
        offset < PROBE.halfLength;
        offset += PROBE.step
      ) {
        inkedWidth +=
          getCoverage(translatePoint(center, direction, offset)) * PROBE.step;
      }
      return inkedWidth;
    },
    getInkedPoints() {
      const points: Point[] = [];
      for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
          const alpha = pixels[(y * columnCount + x) * PIXELS_PER_PT * 4 + 3];
          if (alpha > 127)
            points.push({ x: bounds.minX + x, y: bounds.minY + y });
        }
      }
      return points;
    },
  };
}
