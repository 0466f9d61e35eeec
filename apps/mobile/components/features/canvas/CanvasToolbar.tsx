import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName, Text, Touchable } from "@/components/ui";
import { usePreferences } from "@/settings/usePreferences";
import { useTheme } from "@/theme/ThemeProvider";
import { MIN_TOUCH_SIZE, radius, spacing } from "@/theme/tokens";

export interface CanvasTool {
  text: string;
  label: string;
  icon: IconName;
  /** Present for a toggle. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** The first tools sit furthest from the writing hand's palm. */
export function CanvasToolbar({
  tools,
}: {
  tools: readonly CanvasTool[];
}): ReactNode {
  const { colors } = useTheme();
  const { isLeftHanded } = usePreferences();
  return (
    <View
      role="toolbar"
      style={{ flexDirection: isLeftHanded ? "row-reverse" : "row" }}
    >
      {tools.map(({ text, label, icon, isOn, isDisabled, onPress }) => (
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
      ))}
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
