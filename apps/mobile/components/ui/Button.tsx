import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { type ColorName, radius, spacing } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const variants = {
  primary: { fill: "textPrimary", border: "textPrimary", text: "textInverse" },
  secondary: { fill: "surface", border: "border", text: "textPrimary" },
  destructive: {
    fill: "accentBackground",
    border: "accentBackground",
    text: "accent",
  },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  variant?: keyof typeof variants;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, border, text } = variants[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={20} color={text} />
      )}
      <Text variant="heading" color={text} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
