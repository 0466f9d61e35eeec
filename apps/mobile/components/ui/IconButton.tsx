import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { MIN_TOUCH_SIZE, radius } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  variant?: "plain" | "outlined" | "filled";
}

export function IconButton({
  icon,
  variant = "plain",
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = {
    plain: null,
    outlined: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
    },
    filled: { backgroundColor: colors.textPrimary },
  }[variant];
  return (
    <Touchable style={[styles.button, variantStyle, style]} {...props}>
      <Icon
        name={icon}
        size={variant === "plain" ? 26 : 22}
        color={variant === "filled" ? "textInverse" : "textPrimary"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center",
  },
});
