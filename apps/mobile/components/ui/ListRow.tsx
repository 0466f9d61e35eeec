import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** What a screen reader adds for `trailing`. */
  trailingLabel?: string;
  /** Defaults to true for a row that can be pressed. */
  hasChevron?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  leading,
  trailing,
  trailingLabel,
  disabled,
  onPress,
  hasChevron = onPress !== undefined,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        {subtitle ? (
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const label = [title, subtitle, trailingLabel].filter(Boolean).join(", ");
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  text: { flex: 1 },
});
