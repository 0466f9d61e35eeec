import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "@/components/ui";
import { navigateBack } from "@/lib/navigateBack";
import { MIN_TOUCH_SIZE, spacing } from "@/theme/tokens";

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** One icon button, or two with `actionCount`. */
  action?: ReactNode;
  actionCount?: 1 | 2;
  /** Turns Back into Close, as a sheet needs. */
  onClose?: () => void;
}

export function StackHeader({
  title,
  subtitle,
  action,
  actionCount = 1,
  onClose,
}: StackHeaderProps): ReactNode {
  // Equal sides keep the title centered, unless it needs the room.
  const sideStyle = {
    flexDirection: "row",
    width: MIN_TOUCH_SIZE * actionCount,
  } as const;
  return (
    <View style={styles.header}>
      <View style={[sideStyle, styles.leading]}>
        {onClose ? (
          <IconButton icon="close" label="Close" onPress={onClose} />
        ) : (
          <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
        )}
      </View>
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
      <View style={sideStyle}>{action}</View>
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
  leading: { flexShrink: 1000, minWidth: MIN_TOUCH_SIZE },
  titles: { flexGrow: 1, flexShrink: 1, alignItems: "center" },
});
