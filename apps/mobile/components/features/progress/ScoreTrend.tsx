import { formatPolyline } from "@ductus/stroke-engine";
import type { ReactNode } from "react";
import Svg, { Circle, Line, Path } from "react-native-svg";
import { GOOD_SCORE } from "@/progress/progressMetrics";
import { useTheme } from "@/theme/ThemeProvider";

const SIZE = { width: 64, height: 32, inset: 4 };
/** The scale starts here unless a score is lower, so that ordinary gains are visible. */
const MIN_AXIS_SCORE = 50;

/** Daily mean scores, oldest first, against a dashed line at a good score. */
export function ScoreTrend({
  scores,
}: {
  scores: readonly number[];
}): ReactNode {
  const { colors } = useTheme();
  const minScore = Math.min(MIN_AXIS_SCORE, ...scores);
  const getY = (score: number): number =>
    SIZE.inset +
    ((100 - score) / (100 - minScore)) * (SIZE.height - 2 * SIZE.inset);
  const step = (SIZE.width - 2 * SIZE.inset) / Math.max(scores.length - 1, 1);
  const points = scores.map((score, index) => ({
    x: SIZE.width - SIZE.inset - (scores.length - 1 - index) * step,
    y: getY(score),
  }));
  const latest = points[points.length - 1];
  const color =
    scores[scores.length - 1] >= GOOD_SCORE
      ? colors.success
      : colors.textSecondary;
  return (
    <Svg width={SIZE.width} height={SIZE.height}>
      <Line
        x1={0}
        x2={SIZE.width}
        y1={getY(GOOD_SCORE)}
        y2={getY(GOOD_SCORE)}
        stroke={colors.gridLine}
        strokeDasharray={[2, 3]}
      />
      <Path
        d={formatPolyline(points)}
        stroke={color}
        strokeWidth={1.75}
        strokeLinejoin="round"
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={latest.x} cy={latest.y} r={3} fill={color} />
    </Svg>
  );
}
