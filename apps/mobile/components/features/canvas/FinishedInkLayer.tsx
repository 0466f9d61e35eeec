import { memo, type ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { SvgLayer } from "@/components/features/ink/SvgLayer";
import type { SheetLayout } from "@/components/features/ink/sheetLayout";
import type { Attempt } from "@/practice/attempts";
import { useTheme } from "@/theme/ThemeProvider";
import { formatRelocation } from "./formatRelocation";

/** Opacity by age, newest first. Older attempts are not drawn, so a long session costs no more. */
const ATTEMPT_OPACITIES = [1, 0.18, 0.11, 0.07, 0.04];

interface FinishedInkLayerProps {
  layout: SheetLayout;
  attempts: readonly Attempt[];
  /** True while something newer is being written over the latest attempt. */
  isLatestDimmed: boolean;
}

export const FinishedInkLayer = memo(function FinishedInkLayer({
  layout,
  attempts,
  isLatestDimmed,
}: FinishedInkLayerProps): ReactNode {
  const { colors } = useTheme();
  const opacities = ATTEMPT_OPACITIES.slice(isLatestDimmed ? 1 : 0);
  const visibleAttempts = attempts.slice(-opacities.length);
  return (
    <SvgLayer size={layout.size} testID="finished-ink">
      {visibleAttempts.map((attempt, index) => (
        <G
          key={attempt.id}
          fill={colors.ink}
          fillOpacity={opacities[visibleAttempts.length - 1 - index]}
        >
          {attempt.inkStrokes.map(({ id, path, transform }) => (
            <Path
              key={id}
              testID="ink-stroke"
              d={path}
              transform={formatRelocation(transform, layout.transform)}
            />
          ))}
        </G>
      ))}
    </SvgLayer>
  );
});
