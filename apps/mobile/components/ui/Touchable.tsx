import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { DISABLED_OPACITY, PRESSED_OPACITY } from "@/theme/tokens";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  /** What a screen reader calls the control. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, and pressed and disabled states. */
export function Touchable({
  label,
  style,
  role = "button",
  disabled,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...props}
    />
  );
}
