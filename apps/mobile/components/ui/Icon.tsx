import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { useTheme } from "@/theme/ThemeProvider";
import type { ColorName } from "@/theme/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph; the control around it carries the label. */
export function Icon({
  name,
  size = 22,
  color = "textPrimary",
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
