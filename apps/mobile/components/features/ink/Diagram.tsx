import { buildExemplarPath, clamp } from "@ductus/stroke-engine";
import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";
import { Path } from "react-native-svg";
import { useContentWidth } from "@/components/layout";
import { Card, Text } from "@/components/ui";
import type { Figure } from "@/practice/exercise";
import { useTheme } from "@/theme/ThemeProvider";
import { spacing } from "@/theme/tokens";
import { DemonstrationLayer } from "./DemonstrationLayer";
import { describeAngles } from "./describeAngles";
import { GridLayer } from "./GridLayer";
import { DirectionMarks, StartDot } from "./StartMarks";
import { SvgLayer } from "./SvgLayer";
import { layOutSheet } from "./sheetLayout";
import type { Demonstration } from "./useDemonstration";

const PADDING = { x: 40, y: 30, square: 14 };
const HEIGHT = { shareOfWidth: 0.62, min: 190, max: 340 };
const PALE_INK_OPACITY = 0.12;

interface DiagramProps {
  figure: Figure;
  label: string;
  /** Marks the start and direction, and plays when started. Omit for a specimen. */
  demonstration?: Demonstration;
}

/** A figure in ink on its hand's ruling. */
export function Diagram({
  figure,
  label,
  demonstration,
}: DiagramProps): ReactNode {
  const { colors } = useTheme();
  const width = useContentWidth("text");
  const height = Math.round(
    clamp(width * HEIGHT.shareOfWidth, HEIGHT.min, HEIGHT.max),
  );
  const isSpecimen = demonstration === undefined;
  const layout = useMemo(
    () =>
      layOutSheet(
        figure,
        { width, height },
        {
          paddingX: PADDING.x,
          paddingY:
            figure.hand.gridType === "square" ? PADDING.square : PADDING.y,
          includesBody: true,
          includesExtenders: isSpecimen,
        },
      ),
    [figure, width, height, isSpecimen],
  );
  const inkPath = useMemo(
    () => layout.guides.map((guide) => buildExemplarPath(guide)).join(""),
    [layout],
  );
  const [guide] = layout.guides;
  return (
    <Card
      isFlush
      accessible
      role="img"
      aria-label={label}
      style={{ height, backgroundColor: colors.canvasBackground }}
    >
      <GridLayer
        layout={layout}
        hasMeasure={isSpecimen || figure.hand.gridType === "dots"}
      />
      <SvgLayer size={layout.size}>
        <Path
          d={inkPath}
          fill={colors.ink}
          opacity={demonstration?.isPlaying ? PALE_INK_OPACITY : 1}
        />
        {!isSpecimen && (
          <>
            <DirectionMarks
              guide={guide}
              inkWidth={guide.hand.nibWidth * layout.transform.unitSize}
            />
            <StartDot guide={guide} />
          </>
        )}
      </SvgLayer>
      {demonstration?.isPlaying && (
        <DemonstrationLayer layout={layout} onFinish={demonstration.stop} />
      )}
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={1.2}
        style={styles.angles}
      >
        {describeAngles(guide.hand)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  angles: {
    position: "absolute",
    top: "auto",
    right: spacing.md,
    bottom: spacing.xs,
  },
});
