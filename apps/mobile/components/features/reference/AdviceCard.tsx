import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, IconTile, Text } from "@/components/ui";
import { spacing } from "@/theme/tokens";

interface AdviceCardProps extends ComponentProps<typeof IconTile> {
  label: string;
  text: string;
}

export function AdviceCard({
  label,
  text,
  icon,
  tone,
}: AdviceCardProps): ReactNode {
  return (
    <Card accessible style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="label">{label}</Text>
        <Text>{text}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
