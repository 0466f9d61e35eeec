import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/theme/ThemeProvider";
import { getPicturePaths, type PictureOptions } from "./getPicturePaths";

interface InkPictureProps extends PictureOptions {
  /** Draws the parts that are this catalog stroke in the accent color. */
  highlightedStrokeId?: string;
  /** Omit where the control around the picture already names it. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** A figure in ink on paper. */
export function InkPicture(props: InkPictureProps): ReactNode {
  const { figure, width, height, hasRules, highlightedStrokeId, label, style } =
    props;
  const { colors } = useTheme();
  const paths = getPicturePaths(props);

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
