import type { ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { type ColorName, fontFamily } from "@/theme/tokens";

/** League Spartan sits high in its line box by this share of the font size. */
const BASELINE_CORRECTION = 0.08;

export const MAX_FONT_SCALE = 2;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  family: string,
): TextStyle & { lineHeight: number } {
  const top = fontSize * BASELINE_CORRECTION;
  return {
    fontSize,
    lineHeight,
    fontFamily: family,
    includeFontPadding: false,
    position: "relative",
    top,
  };
}

const variants = {
  display: createTextStyle(34, 40, fontFamily.bold),
  title: createTextStyle(22, 27, fontFamily.bold),
  heading: createTextStyle(18, 22, fontFamily.bold),
  body: createTextStyle(18, 24, fontFamily.regular),
  secondary: createTextStyle(16, 21, fontFamily.regular),
  secondaryBold: createTextStyle(16, 21, fontFamily.bold),
  caption: createTextStyle(14, 18, fontFamily.regular),
  captionBold: createTextStyle(14, 18, fontFamily.bold),
  label: {
    ...createTextStyle(13, 17, fontFamily.bold),
    letterSpacing: 1,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export function getLineHeight(variant: keyof typeof variants): number {
  return variants[variant].lineHeight;
}

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
}

export function Text({
  variant = "body",
  color,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const colorName =
    color ?? (variant === "label" ? "textMuted" : "textPrimary");
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "display" ? 1.4 : MAX_FONT_SCALE}
      style={[variants[variant], { color: colors[colorName] }, style]}
      {...props}
    />
  );
}
