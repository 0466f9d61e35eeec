import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "@/components/ui";
import { navigateBack } from "@/lib/navigateBack";
import { MIN_TOUCH_SIZE, spacing } from "@/theme/tokens";

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** One icon button. */
  action?: ReactNode;
  /** Turns Back into Close, as a sheet needs. */
  onClose?: () => void;
}

export function StackHeader({
  title,
  subtitle,
  action,
  onClose,
}: StackHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {onClose ? (
        <IconButton icon="close" label="Close" onPress={onClose} />
      ) : (
        <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
      )}
      <View style={styles.titles}>
        <Text
          variant="heading"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
  },
  titles: { flex: 1, alignItems: "center" },
  action: { minWidth: MIN_TOUCH_SIZE },
});
