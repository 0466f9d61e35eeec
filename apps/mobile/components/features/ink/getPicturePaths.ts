import {
  buildExemplarPath,
  buildGridLines,
  fitGuides,
  transformGuide,
} from "@ductus/stroke-engine";
import { type Figure, getFigureGuides } from "@/practice/exercise";

export interface PictureOptions {
  figure: Figure;
  width: number;
  height: number;
  /** Draws the baseline and waistline, or the square. */
  hasRules?: boolean;
  /** Gives figures in one row the same scale. */
  maxUnitSize?: number;
}

interface PicturePaths {
  partPaths: string[];
  rulePath: string;
}

const PADDING_RATIO = 0.13;
/** Keeps a dot from filling its picture. */
const MAX_UNIT_HEIGHT_RATIO = { ruled: 0.56, dots: 0.8, square: 1.1 };

const pathCache = new Map<string, PicturePaths>();

function buildPicturePaths({
  figure,
  width,
  height,
  hasRules,
  maxUnitSize,
}: PictureOptions): PicturePaths {
  const guides = getFigureGuides(figure);
  const padding = Math.min(width, height) * PADDING_RATIO;
  const transform = fitGuides(
    guides,
    { width, height },
    {
      paddingX: padding,
      paddingY: padding,
      maxUnitSize:
        maxUnitSize ?? height * MAX_UNIT_HEIGHT_RATIO[figure.hand.gridType],
      includesBody: hasRules && figure.hand.gridType !== "dots",
    },
  );
  const bounds = { minX: 0, minY: 0, maxX: width, maxY: height };
  return {
    partPaths: guides.map((guide) =>
      buildExemplarPath(transformGuide(guide, transform)),
    ),
    rulePath: hasRules
      ? buildGridLines(figure.hand, transform, bounds).mainPath
      : "",
  };
}

/** Returns a picture's path data, which is built once for each figure and size. */
export function getPicturePaths(options: PictureOptions): PicturePaths {
  const { figure, width, height, hasRules, maxUnitSize } = options;
  const cacheKey = [figure.id, width, height, hasRules, maxUnitSize].join();
  const paths = pathCache.get(cacheKey) ?? buildPicturePaths(options);
  pathCache.set(cacheKey, paths);
  return paths;
}
