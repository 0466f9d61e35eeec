import {
  formatPolyline,
  type GuideGeometry,
  getAngleDirection,
  START_HALO_RADIUS_PT,
  translatePoint,
} from "@ductus/stroke-engine";
import type { ReactNode } from "react";
import { Circle, G, Path, Text as SvgText } from "react-native-svg";
import { useTheme } from "@/theme/ThemeProvider";
import { fontFamily } from "@/theme/tokens";
import { buildDirectionCues } from "./buildDirectionCues";

const DOT_RADIUS = { plain: 5.5, numbered: 9, halo: START_HALO_RADIUS_PT };
/** How far the nib-angle line extends past each side of the nib. */
const NIB_LINE_OVERHANG = 12;

interface StartDotProps {
  guide: GuideGeometry;
  /** The position in a letter's stroke order, from 1. */
  number?: number;
  isCurrent?: boolean;
}

export function StartDot({
  guide,
  number,
  isCurrent = true,
}: StartDotProps): ReactNode {
  const { colors } = useTheme();
  const { x, y } = guide.points[0];
  return (
    <G testID="start-dot">
      {isCurrent && (
        <Circle
          cx={x}
          cy={y}
          r={DOT_RADIUS.halo}
          fill={colors.accent}
          opacity={0.22}
        />
      )}
      <Circle
        cx={x}
        cy={y}
        r={number ? DOT_RADIUS.numbered : DOT_RADIUS.plain}
        fill={isCurrent ? colors.accent : colors.canvasBackground}
        stroke={isCurrent ? "none" : colors.guide}
      />
      {number !== undefined && (
        <SvgText
          x={x}
          y={y + 4.5}
          textAnchor="middle"
          fontFamily={fontFamily.bold}
          fontSize={13}
          fill={isCurrent ? colors.textInverse : colors.textMuted}
        >
          {number}
        </SvgText>
      )}
    </G>
  );
}

/** Direction arrows and, for an edged pen, a line at the nib's angle through the start. */
export function DirectionMarks({
  guide,
  inkWidth,
}: {
  guide: GuideGeometry;
  inkWidth: number;
}): ReactNode {
  const { colors } = useTheme();
  const { nibAngleDeg } = guide.hand;
  const nibLineEnds =
    nibAngleDeg === null
      ? []
      : [-1, 1].map((side) =>
          translatePoint(
            guide.points[0],
            getAngleDirection(nibAngleDeg),
            side * (inkWidth / 2 + NIB_LINE_OVERHANG),
          ),
        );
  return (
    <Path
      testID="direction-marks"
      d={buildDirectionCues(guide, inkWidth) + formatPolyline(nibLineEnds)}
      stroke={colors.accent}
      strokeWidth={1.6}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
}
