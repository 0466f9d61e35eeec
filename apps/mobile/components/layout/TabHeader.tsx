import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "@/components/ui";
import { spacing } from "@/theme/tokens";
import { type ColumnKind, contentColumn } from "./contentColumn";

interface TabHeaderProps {
  title: string;
  subtitle: string;
  column?: ColumnKind;
}

export function TabHeader({
  title,
  subtitle,
  column = "text",
}: TabHeaderProps): ReactNode {
  return (
    <View style={[contentColumn[column], styles.header]}>
      <View style={styles.titles}>
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={1.5}
        >
          {subtitle}
        </Text>
      </View>
      <IconButton
        icon="settings-outline"
        label="Settings"
        variant="outlined"
        onPress={() => router.navigate("/settings")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
});
