import { memo, type ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { SvgLayer } from "@/components/features/ink/SvgLayer";
import type { SheetLayout } from "@/components/features/ink/sheetLayout";
import type { Attempt } from "@/practice/attempts";
import { useTheme } from "@/theme/ThemeProvider";
import { formatRelocation } from "./formatRelocation";

/** Opacity by age, newest first. Older attempts are not drawn, so a long session costs no more. */
const ATTEMPT_OPACITIES = [1, 0.18, 0.11, 0.07, 0.04];
const REJECTED_OPACITY = 0.35;

interface FinishedInkLayerProps {
  layout: SheetLayout;
  attempts: readonly Attempt[];
  /** True while something newer is being written over the latest attempt. */
  isLatestDimmed: boolean;
  /** False when writing from memory, where earlier ink would be a guide. */
  hasEarlierAttempts: boolean;
}

export const FinishedInkLayer = memo(function FinishedInkLayer({
  layout,
  attempts,
  isLatestDimmed,
  hasEarlierAttempts,
}: FinishedInkLayerProps): ReactNode {
  const { colors } = useTheme();
  const opacities = ATTEMPT_OPACITIES.slice(
    isLatestDimmed ? 1 : 0,
    hasEarlierAttempts ? undefined : 1,
  );
  const visibleAttempts = attempts.slice(
    Math.max(attempts.length - opacities.length, 0),
  );
  return (
    <SvgLayer size={layout.size} testID="finished-ink">
      {visibleAttempts.map((attempt, index) => (
        <G
          key={attempt.id}
          fill={colors.ink}
          fillOpacity={opacities[visibleAttempts.length - 1 - index]}
        >
          {attempt.inkStrokes.map(({ id, path, transform, isRejected }) => (
            <Path
              key={id}
              testID="ink-stroke"
              d={path}
              opacity={isRejected ? REJECTED_OPACITY : 1}
              transform={formatRelocation(transform, layout.transform)}
            />
          ))}
        </G>
      ))}
    </SvgLayer>
  );
});
