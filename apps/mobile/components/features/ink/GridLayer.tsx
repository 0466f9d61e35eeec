import {
  buildGridLines,
  type GridType,
  type RuleName,
} from "@ductus/stroke-engine";
import { memo, type ReactNode } from "react";
import { G, Path, Text as SvgText } from "react-native-svg";
import { useTheme } from "@/theme/ThemeProvider";
import { fontFamily, spacing } from "@/theme/tokens";
import { SvgLayer } from "./SvgLayer";
import type { SheetLayout } from "./sheetLayout";

const RULE_LABELS: Record<GridType, Partial<Record<RuleName, string>>> = {
  ruled: {
    ascender: "Ascender",
    waistline: "Waist",
    baseline: "Baseline",
    descender: "Descender",
  },
  dots: { waistline: "Alif height", baseline: "Baseline" },
  square: {},
};

const LABEL_FONT_SIZE = 13;
/** The label's baseline, from a rule that it sits above or below. */
const LABEL_OFFSET = { above: -6, below: 16, besideStartDot: 10 };
/** A start dot within this area at the left end of a rule would cover its label. */
const LABEL_ZONE = { width: 80, height: 12 };
const SLANT_OPACITY = 0.55;

interface GridLayerProps {
  layout: SheetLayout;
  hasSlantLines?: boolean;
  /** Shows the ladder of nib widths or reed dots. */
  hasMeasure?: boolean;
}

export const GridLayer = memo(function GridLayer({
  layout,
  hasSlantLines = true,
  hasMeasure = false,
}: GridLayerProps): ReactNode {
  const { colors } = useTheme();
  const { size, transform, guides } = layout;
  const { hand } = guides[0];
  const grid = buildGridLines(hand, transform, {
    minX: 0,
    minY: 0,
    maxX: size.width,
    maxY: size.height,
  });
  const [start] = guides[0].points;
  const getLabelY = (ruleY: number): number => {
    const isBesideStartDot =
      start.x < LABEL_ZONE.width &&
      Math.abs(start.y - ruleY) < LABEL_ZONE.height;
    const clearance = isBesideStartDot ? LABEL_OFFSET.besideStartDot : 0;
    return ruleY < transform.baselineY
      ? ruleY + LABEL_OFFSET.above - clearance
      : ruleY + LABEL_OFFSET.below + clearance;
  };
  const labels = grid.rules
    .map(({ name, y }) => ({
      text: RULE_LABELS[hand.gridType][name],
      y: getLabelY(y),
    }))
    .filter(
      ({ text, y }) =>
        text && y > LABEL_FONT_SIZE && y < size.height - spacing.xs,
    );
  return (
    <SvgLayer size={size}>
      {hasSlantLines && (
        <Path
          testID="slant-lines"
          d={grid.slantPath}
          stroke={colors.gridLine}
          strokeOpacity={SLANT_OPACITY}
          fill="none"
        />
      )}
      <Path
        d={grid.secondaryPath}
        stroke={colors.gridLine}
        strokeDasharray={[2, 4]}
        fill="none"
      />
      <Path
        testID="rule-lines"
        d={grid.mainPath}
        stroke={colors.gridLine}
        strokeWidth={1.25}
        fill="none"
      />
      {hasMeasure && (
        <G transform={`translate(${spacing.md} 0)`}>
          <Path d={grid.measurePath} fill={colors.gridLine} />
        </G>
      )}
      {labels.map(({ text, y }) => (
        <SvgText
          key={text}
          x={spacing.md}
          y={y}
          fill={colors.textMuted}
          fontFamily={fontFamily.regular}
          fontSize={LABEL_FONT_SIZE}
        >
          {text}
        </SvgText>
      ))}
    </SvgLayer>
  );
});
