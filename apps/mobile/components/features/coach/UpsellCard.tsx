import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FREE_DAILY_QUESTION_COUNT } from "@/coach/usage";
import { Button, Card, IconTile, Notice, Text } from "@/components/ui";
import { spacing } from "@/theme/tokens";

export function UpsellCard({
  isSendRefused,
}: {
  isSendRefused: boolean;
}): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="infinite-outline" tone="accent" />
        <Text variant="heading" role="heading" style={styles.title}>
          You have used today’s {FREE_DAILY_QUESTION_COUNT} free questions
        </Text>
      </View>
      <Text variant="secondary" color="textSecondary">
        You get {FREE_DAILY_QUESTION_COUNT} more at midnight. Pro has no daily
        limit.
      </Text>
      {isSendRefused && (
        <Notice message="Your question was not sent. Anything you typed is kept." />
      )}
      <Button label="See Pro plans" onPress={() => router.push("/pro")} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
