import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FREE_DAILY_QUESTION_COUNT } from "@/coach/usage";
import { IconTile, Text } from "@/components/ui";
import { spacing } from "@/theme/tokens";

const BENEFITS = [
  {
    icon: "infinite",
    tone: "accent",
    title: "Unlimited coach questions",
    detail: `Pro lifts the limit of ${FREE_DAILY_QUESTION_COUNT} a day.`,
  },
  {
    icon: "brush-outline",
    tone: "neutral",
    title: "Everything else stays free",
    detail: "Reference, practice and journal.",
  },
] as const;

export function ProBenefits(): ReactNode {
  return (
    <View style={styles.rows}>
      {BENEFITS.map(({ icon, tone, title, detail }) => (
        <View key={title} accessible style={styles.row}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.text}>
            <Text variant="heading">{title}</Text>
            <Text variant="secondary" color="textSecondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md, marginVertical: "auto" },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
