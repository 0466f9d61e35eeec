import {
  buildExemplarPath,
  buildGridLines,
  fitGuides,
  transformGuide,
} from "@ductus/stroke-engine";
import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";
import { type Figure, getFigureGuides } from "@/practice/exercise";
import { useTheme } from "@/theme/ThemeProvider";

interface InkPictureProps {
  figure: Figure;
  width: number;
  height: number;
  /** Draws the baseline and waistline, or the square. */
  hasRules?: boolean;
  /** Gives figures in one row the same scale. */
  maxUnitSize?: number;
  /** Draws the parts that are this catalog stroke in the accent color. */
  highlightedStrokeId?: string;
  /** Omit where the control around the picture already names it. */
  label?: string;
  style?: StyleProp<ViewStyle>;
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
}: InkPictureProps): PicturePaths {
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

/** A figure in ink on paper. Its geometry is built once for each size. */
export function InkPicture(props: InkPictureProps): ReactNode {
  const {
    figure,
    width,
    height,
    hasRules,
    maxUnitSize,
    highlightedStrokeId,
    label,
    style,
  } = props;
  const { colors } = useTheme();
  const cacheKey = [figure.id, width, height, hasRules, maxUnitSize].join();
  const paths = pathCache.get(cacheKey) ?? buildPicturePaths(props);
  pathCache.set(cacheKey, paths);

  const isHighlighted = (index: number): boolean =>
    highlightedStrokeId !== undefined &&
    figure.parts[index].strokeId === highlightedStrokeId;
  const accessibility = label
    ? ({ accessible: true, role: "img", "aria-label": label } as const)
    : { "aria-hidden": true };
  return (
    <View
      {...accessibility}
      style={[
        {
          width,
          height,
          backgroundColor: colors.canvasBackground,
          overflow: "hidden",
        },
        style,
      ]}
    >
      <Svg width={width} height={height}>
        {hasRules && (
          <Path d={paths.rulePath} stroke={colors.gridLine} fill="none" />
        )}
        <Path
          d={paths.partPaths
            .filter((_, index) => !isHighlighted(index))
            .join("")}
          fill={colors.ink}
        />
        {highlightedStrokeId && (
          <Path
            d={paths.partPaths
              .filter((_, index) => isHighlighted(index))
              .join("")}
            fill={colors.accent}
          />
        )}
      </Svg>
    </View>
  );
}
