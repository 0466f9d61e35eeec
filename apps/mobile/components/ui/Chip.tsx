import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { MIN_TOUCH_SIZE, radius, spacing } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps
  extends Omit<TouchableProps, "children" | "label" | "style"> {
  text: string;
  /** What a screen reader says, where `text` alone is unclear. */
  label?: string;
  isSelected?: boolean;
  trailingIcon?: IconName;
}

export function Chip({
  text,
  label = text,
  isSelected,
  trailingIcon,
  ...props
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const textColor = isSelected ? "textInverse" : "textSecondary";
  const pillColors = {
    backgroundColor: isSelected ? colors.textPrimary : colors.surface,
    borderColor: isSelected ? colors.textPrimary : colors.border,
  };
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, pillColors]}>
        <Text
          variant={isSelected ? "secondaryBold" : "secondary"}
          color={textColor}
          style={styles.text}
        >
          {text}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={15} color={textColor} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  text: { flexShrink: 1 },
});
