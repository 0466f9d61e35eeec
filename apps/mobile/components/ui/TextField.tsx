import { type ReactNode, type Ref, useState } from "react";
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { fontFamily, radius, spacing } from "@/theme/tokens";
import { MAX_FONT_SCALE } from "./Text";

interface TextFieldProps extends TextInputProps {
  /** What a screen reader calls the field. */
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isInvalid = false,
  leading,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.textMuted : colors.border;
  const borderColor = isInvalid ? colors.accent : validBorderColor;
  return (
    <View
      style={[
        styles.container,
        { backgroundColor: colors.surface, borderColor },
        containerStyle,
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.textPrimary }, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.md,
    borderWidth: 1,
  },
  leading: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md + spacing.xxs,
    paddingBottom: spacing.md - spacing.xxs,
    fontFamily: fontFamily.regular,
    fontSize: 18,
    includeFontPadding: false,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
