import { buildExemplarPath, formatPolyline } from "@ductus/stroke-engine";
import { memo, type ReactNode, useMemo } from "react";
import { G, Path } from "react-native-svg";
import { StartDot } from "@/components/features/ink/StartMarks";
import { SvgLayer } from "@/components/features/ink/SvgLayer";
import type { SheetLayout } from "@/components/features/ink/sheetLayout";
import { useTheme } from "@/theme/ThemeProvider";

const EXEMPLAR_OPACITY = { current: 0.15, other: 0.07 };

interface ExemplarLayerProps {
  layout: SheetLayout;
  /** The part to emphasize and dash, or null to show the whole exemplar and its start. */
  partIndex: number | null;
  offsetX?: number;
}

/** The pale exemplar and the dashed guide, which lie under the ink. */
export const ExemplarLayer = memo(function ExemplarLayer({
  layout,
  partIndex,
  offsetX = 0,
}: ExemplarLayerProps): ReactNode {
  const { colors } = useTheme();
  const paths = useMemo(
    () =>
      layout.guides.map((guide) =>
        buildExemplarPath(guide, { matchesLiveInk: true }),
      ),
    [layout],
  );
  const isCurrent = (index: number): boolean =>
    partIndex === null || index === partIndex;
  return (
    <SvgLayer size={layout.size} testID="exemplar">
      <G transform={`translate(${offsetX} 0)`} fill={colors.ink}>
        <Path
          d={paths.filter((_, index) => !isCurrent(index)).join("")}
          fillOpacity={EXEMPLAR_OPACITY.other}
        />
        <Path
          d={paths.filter((_, index) => isCurrent(index)).join("")}
          fillOpacity={EXEMPLAR_OPACITY.current}
        />
        {partIndex === null && <StartDot guide={layout.guides[0]} />}
      </G>
      {partIndex !== null && (
        <Path
          testID="dashed-guide"
          d={formatPolyline(layout.guides[partIndex].points)}
          stroke={colors.guide}
          strokeWidth={1.25}
          strokeDasharray={[6, 5]}
          fill="none"
        />
      )}
    </SvgLayer>
  );
});
