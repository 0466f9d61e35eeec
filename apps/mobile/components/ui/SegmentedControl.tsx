import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { MIN_TOUCH_SIZE, radius, spacing } from "@/theme/tokens";
import { Card } from "./Card";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <Card isFlush role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.border },
              ]}
            >
              <Text
                variant={isSelected ? "secondaryBold" : "secondary"}
                color={isSelected ? "textPrimary" : "textSecondary"}
                maxFontSizeMultiplier={1.5}
                style={styles.text}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row" },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: "center", borderRadius: radius.sm },
  text: { textAlign: "center" },
});
