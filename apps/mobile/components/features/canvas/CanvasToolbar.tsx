import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName, Text, Touchable } from "@/components/ui";
import { openNewNote } from "@/lib/links";
import { findRelatedStrokeId } from "@/practice/describeFeedback";
import type { Exercise } from "@/practice/exercise";
import type { PracticeSession } from "@/practice/usePracticeSession";
import { usePreferences } from "@/settings/usePreferences";
import { useTheme } from "@/theme/ThemeProvider";
import { MIN_TOUCH_SIZE, radius, spacing } from "@/theme/tokens";

interface CanvasTool {
  text: string;
  label: string;
  icon: IconName;
  /** Present for a toggle. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface CanvasToolbarProps {
  exercise: Exercise;
  session: PracticeSession;
  hasSlantLines: boolean;
  onToggleSlantLines: () => void;
}

function listTools({
  exercise,
  session,
  hasSlantLines,
  onToggleSlantLines,
}: CanvasToolbarProps): CanvasTool[] {
  const isEmpty = session.attempts.length === 0;
  const noteStrokeId = findRelatedStrokeId(
    exercise,
    session.feedback?.partIndex ?? 0,
  );
  return [
    {
      text: "Undo",
      label: "Undo last stroke",
      icon: "arrow-undo-outline",
      isDisabled: isEmpty,
      onPress: session.undo,
    },
    {
      text: "Clear",
      label: "Clear",
      icon: "trash-outline",
      isDisabled: isEmpty,
      onPress: session.clear,
    },
    {
      text: "Guide",
      label: "Show guide",
      icon: "eye-outline",
      isOn: session.isGuideVisible,
      onPress: session.toggleGuide,
    },
    {
      text: "Slant",
      label: "Show slant lines",
      icon: "reorder-three-outline",
      isOn: hasSlantLines,
      onPress: onToggleSlantLines,
    },
    {
      text: "Save note",
      label: "Save attempt note",
      icon: "create-outline",
      onPress: () => openNewNote({ strokeId: noteStrokeId }),
    },
  ];
}

/** The first tools sit furthest from the writing hand's palm. */
export function CanvasToolbar(props: CanvasToolbarProps): ReactNode {
  const { colors } = useTheme();
  const { isLeftHanded } = usePreferences();
  return (
    <View
      role="toolbar"
      style={{ flexDirection: isLeftHanded ? "row-reverse" : "row" }}
    >
      {listTools(props).map(
        ({ text, label, icon, isOn, isDisabled, onPress }) => (
          <Touchable
            key={text}
            label={label}
            role={isOn === undefined ? "button" : "switch"}
            aria-checked={isOn}
            disabled={isDisabled}
            onPress={onPress}
            style={styles.tool}
          >
            <View
              style={[
                styles.circle,
                {
                  backgroundColor: isOn ? colors.textPrimary : colors.surface,
                  borderColor: colors.border,
                },
              ]}
            >
              <Icon
                name={icon}
                size={21}
                color={isOn ? "textInverse" : "textSecondary"}
              />
            </View>
            <Text
              variant="caption"
              color={isOn ? "textPrimary" : "textSecondary"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {text}
            </Text>
          </Touchable>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    flexBasis: "auto",
    minWidth: MIN_TOUCH_SIZE + spacing.sm,
    alignItems: "center",
    gap: spacing.xs,
  },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.full,
    borderWidth: 1,
    alignItems: "center",
    justifyContent: "center",
  },
});
