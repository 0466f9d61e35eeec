import {
  clamp,
  type Fault,
  formatPolyline,
  getBounds,
  relocatePoint,
  type SheetTransform,
} from "@ductus/stroke-engine";
import type { ReactNode } from "react";
import { Path, Text as SvgText } from "react-native-svg";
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
  const bounds = getBounds(span, markWidth / 2 + LABEL.gap);
  // The label goes on the side away from the middle of the sheet, where the figure is.
  const isBelow = bounds.minY + bounds.maxY > size.height;
  const labelProps = {
    x: clamp(
      (bounds.minX + bounds.maxX) / 2,
      LABEL.halfWidth,
      size.width - LABEL.halfWidth,
    ),
    y: clamp(
      isBelow ? bounds.maxY + LABEL.fontSize : bounds.minY,
      LABEL.fontSize,
      size.height - LABEL.gap,
    ),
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
