import type { Size } from "@ductus/stroke-engine";
import type { ReactNode } from "react";
import { useAnimatedProps } from "react-native-reanimated";
import { Path } from "react-native-svg";
import { AnimatedPath } from "@/components/features/ink/AnimatedPath";
import { SvgLayer } from "@/components/features/ink/SvgLayer";
import { useTheme } from "@/theme/ThemeProvider";
import type { InkInput } from "./useInkInput";

export function LiveInkLayer({
  size,
  input,
}: {
  size: Size;
  input: InkInput;
}): ReactNode {
  const { colors } = useTheme();
  const { chunks, tailPath } = input;
  const tailProps = useAnimatedProps(() => ({ d: tailPath.value }));
  return (
    <>
      <SvgLayer size={size}>
        {chunks?.map((chunk) => (
          <Path key={chunk} d={chunk} fill={colors.ink} />
        ))}
      </SvgLayer>
      <SvgLayer size={size} testID="live-ink">
        {/* Reanimated can restore a stale path after backgrounding, so an idle tail has no fill. */}
        <AnimatedPath
          animatedProps={tailProps}
          fill={chunks === null ? "none" : colors.ink}
        />
      </SvgLayer>
    </>
  );
}
