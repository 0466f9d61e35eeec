import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { describeAngles } from "@/components/features/ink/describeAngles";
import { PlayButton } from "@/components/features/ink/PlayButton";
import { useDemonstration } from "@/components/features/ink/useDemonstration";
import { contentColumn, Screen, StackHeader } from "@/components/layout";
import { IconButton } from "@/components/ui";
import { openPracticeSheet } from "@/lib/links";
import { useLayoutSize } from "@/lib/useLayoutSize";
import { findPartStroke } from "@/practice/describeFeedback";
import { type Exercise, getFigureGuides } from "@/practice/exercise";
import { usePracticeSession } from "@/practice/usePracticeSession";
import { usePreferences } from "@/settings/usePreferences";
import { useTheme } from "@/theme/ThemeProvider";
import { spacing } from "@/theme/tokens";
import { AttemptFeedback } from "./AttemptFeedback";
import { AttemptPrompt } from "./AttemptPrompt";
import { CanvasSheet } from "./CanvasSheet";
import { CanvasToolbar } from "./CanvasToolbar";
import { LatestNoteLine } from "./LatestNoteLine";
import { StrokeAdvice } from "./StrokeAdvice";

/** The full feedback card needs this window height, and text no larger than this scale. */
const FULL_FEEDBACK = {
  minPortraitHeight: 720,
  minLandscapeHeight: 360,
  maxFontScale: 1.2,
};
const SIDE_PANEL_WIDTH = 350;
const MIN_FULL_SUBTITLE_WIDTH = 360;
const MIN_ADVICE_HEIGHT = 600;

export function CanvasScreen({ exercise }: { exercise: Exercise }): ReactNode {
  const { colors } = useTheme();
  const { isLeftHanded } = usePreferences();
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const session = usePracticeSession(exercise);
  const demonstration = useDemonstration();
  const [hasSlantLines, setHasSlantLines] = useState(true);
  const [sheetSize, handleSheetLayout] = useLayoutSize();

  const isLandscape = width > height;
  const minHeight = isLandscape
    ? FULL_FEEDBACK.minLandscapeHeight
    : FULL_FEEDBACK.minPortraitHeight;
  const isCompact =
    height < minHeight || fontScale > FULL_FEEDBACK.maxFontScale;
  // The panel stands on the side away from the writing hand.
  const landscapeDirection = isLeftHanded ? "row" : "row-reverse";
  const angles = describeAngles(
    getFigureGuides(exercise)[session.partIndex].hand,
  );
  const subtitles = [exercise.hand.name, angles].filter(Boolean);
  const hasAdvice = isLandscape && height >= MIN_ADVICE_HEIGHT;
  const currentStroke = findPartStroke(exercise, session.partIndex);

  return (
    <Screen>
      <StackHeader
        title={exercise.name}
        subtitle={
          width < MIN_FULL_SUBTITLE_WIDTH
            ? subtitles.at(-1)
            : subtitles.join(" · ")
        }
        actionCount={2}
        action={
          <>
            <IconButton
              icon="print-outline"
              label="Print a practice sheet"
              onPress={() => openPracticeSheet({ exerciseId: exercise.id })}
            />
            <PlayButton demonstration={demonstration} />
          </>
        }
      />
      <LatestNoteLine exercise={exercise} />
      <View
        style={[
          styles.body,
          isLandscape && { flexDirection: landscapeDirection },
        ]}
      >
        <View
          testID="canvas-frame"
          onLayout={handleSheetLayout}
          style={[styles.sheet, { backgroundColor: colors.canvasBackground }]}
        >
          {sheetSize && (
            <CanvasSheet
              exercise={exercise}
              size={sheetSize}
              session={session}
              demonstration={demonstration}
              hasSlantLines={hasSlantLines}
            />
          )}
        </View>
        <View
          style={[
            contentColumn.text,
            styles.panel,
            isLandscape && styles.sidePanel,
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
          ]}
        >
          {session.feedback ? (
            <AttemptFeedback
              exercise={exercise}
              feedback={session.feedback}
              isCompact={isCompact}
            />
          ) : (
            <AttemptPrompt
              exercise={exercise}
              isGuideVisible={session.isGuideVisible}
              isCompact={isCompact}
            />
          )}
          <CanvasToolbar
            exercise={exercise}
            session={session}
            hasSlantLines={hasSlantLines}
            onToggleSlantLines={() => setHasSlantLines(!hasSlantLines)}
          />
          {hasAdvice && currentStroke && (
            <StrokeAdvice stroke={currentStroke} />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sheet: { flex: 1, overflow: "hidden" },
  panel: { paddingTop: spacing.md, gap: spacing.md },
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    maxWidth: "50%",
    alignSelf: "stretch",
    paddingTop: 0,
  },
});
