import {
  type Bounds,
  clamp,
  type Fault,
  formatPolyline,
  getBounds,
  type Point,
  relocatePoint,
  type SheetTransform,
} from "@ductus/stroke-engine";
import type { ReactNode } from "react";
import { Path, Text as SvgText } from "react-native-svg";
import { getClearance } from "@/components/features/ink/getClearance";
import { SvgLayer } from "@/components/features/ink/SvgLayer";
import type { SheetLayout } from "@/components/features/ink/sheetLayout";
import { describeFault } from "@/practice/describeFault";
import { useTheme } from "@/theme/ThemeProvider";
import { fontFamily } from "@/theme/tokens";

const LABEL = { fontSize: 15, halfWidth: 58, gap: 8 };

interface FaultLayerProps {
  layout: SheetLayout;
  fault: Fault;
  /** The transform under which the faulty ink was drawn. */
  transform: SheetTransform;
  inkWidth: number;
}

/** Returns the side of `mark` on which the label is furthest from the figure. */
function findLabelCenter(
  mark: Bounds,
  { size, guides, transform }: SheetLayout,
): Point {
  const middle = {
    x: (mark.minX + mark.maxX) / 2,
    y: (mark.minY + mark.maxY) / 2,
  };
  const candidates = [
    { x: middle.x, y: mark.maxY + LABEL.gap },
    { x: middle.x, y: mark.minY - LABEL.gap },
    { x: mark.maxX + LABEL.halfWidth, y: middle.y },
    { x: mark.minX - LABEL.halfWidth, y: middle.y },
  ].map(({ x, y }) => ({
    x: clamp(x, LABEL.halfWidth, size.width - LABEL.halfWidth),
    y: clamp(y, LABEL.fontSize, size.height - LABEL.fontSize),
  }));
  const ruleLabels = [
    transform.baselineY + LABEL.fontSize,
    transform.baselineY - transform.unitSize - LABEL.gap,
  ].map((y) => ({ x: LABEL.halfWidth, y }));
  const obstacles = [
    middle,
    ...ruleLabels,
    ...guides.flatMap((guide) => guide.points),
  ];
  const clearances = candidates.map(({ x, y }) =>
    Math.min(
      ...[-1, -0.5, 0, 0.5, 1].map((side) =>
        getClearance({ x: x + side * LABEL.halfWidth, y }, obstacles),
      ),
    ),
  );
  return candidates[clearances.indexOf(Math.max(...clearances))];
}

/** The teacher's red mark on the learner's own ink, with a few words beside it. */
export function FaultLayer({
  layout,
  fault,
  transform,
  inkWidth,
}: FaultLayerProps): ReactNode {
  const { colors } = useTheme();
  const { size, guides } = layout;
  const span = fault.span.map((point) =>
    relocatePoint(point, transform, layout.transform),
  );
  const markWidth = inkWidth + 2 * LABEL.gap;
  const labelCenter = findLabelCenter(
    getBounds(span, markWidth / 2 + LABEL.gap),
    layout,
  );
  const labelProps = {
    x: labelCenter.x,
    y: labelCenter.y + LABEL.fontSize / 3,
    textAnchor: "middle",
    fontFamily: fontFamily.bold,
    fontSize: LABEL.fontSize,
  } as const;
  const { label } = describeFault(fault, guides[0].hand);
  return (
    <SvgLayer size={size} testID="fault-mark">
      <Path
        d={formatPolyline([span[0], ...span])}
        stroke={colors.accent}
        strokeOpacity={0.26}
        strokeWidth={markWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      {/* An outline in the paper's color keeps the label legible over ink. */}
      <SvgText
        {...labelProps}
        stroke={colors.canvasBackground}
        strokeWidth={5}
        strokeLinejoin="round"
      >
        {label}
      </SvgText>
      <SvgText {...labelProps} fill={colors.accent}>
        {label}
      </SvgText>
    </SvgLayer>
  );
}
