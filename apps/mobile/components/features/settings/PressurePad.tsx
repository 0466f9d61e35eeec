import { hands } from "@ductus/content";
import { createNib } from "@ductus/stroke-engine";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { Path } from "react-native-svg";
import { LiveInkLayer } from "@/components/features/canvas/LiveInkLayer";
import { useInkInput } from "@/components/features/canvas/useInkInput";
import { SvgLayer } from "@/components/features/ink/SvgLayer";
import { useContentWidth } from "@/components/layout";
import { Card, Text } from "@/components/ui";
import { useTheme } from "@/theme/ThemeProvider";

const PAD_HEIGHT = 130;

/** A small canvas with the first hand's pointed pen. Each stroke replaces the last. */
export function PressurePad({
  sensitivity,
}: {
  sensitivity: number;
}): ReactNode {
  const { colors } = useTheme();
  const size = { width: useContentWidth("text"), height: PAD_HEIGHT };
  const [path, setPath] = useState("");
  const input = useInkInput({
    nib: createNib(hands[0], { sensitivity }),
    acceptsTool: () => true,
    onStrokeStart: () => setPath(""),
    onStrokeEnd: (stroke) => setPath(stroke.path),
  });
  return (
    <Card isFlush style={{ backgroundColor: colors.canvasBackground }}>
      <GestureDetector gesture={input.gesture}>
        <View
          collapsable={false}
          accessible
          role="img"
          aria-label="Pad for trying the pressure"
          style={styles.pad}
        >
          {path === "" && input.chunks === null && (
            <Text
              variant="secondary"
              color="textMuted"
              selectable={false}
              maxFontSizeMultiplier={1.3}
            >
              Try a few downstrokes here
            </Text>
          )}
          <SvgLayer size={size}>
            <Path d={path} fill={colors.ink} />
          </SvgLayer>
          <LiveInkLayer size={size} input={input} />
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  pad: { height: PAD_HEIGHT, alignItems: "center", justifyContent: "center" },
});
