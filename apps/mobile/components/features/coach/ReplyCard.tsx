import { findStroke, getHandOf } from "@ductus/content";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CoachMessage } from "@/coach/exchange";
import { parseReply } from "@/coach/parseReply";
import { InkThumbnail } from "@/components/features/ink/InkThumbnail";
import { Badge, Card, Divider, ListRow, Text } from "@/components/ui";
import { radius, spacing } from "@/theme/tokens";

const THUMBNAIL_SIZE = 48;

export const ReplyCard = memo(function ReplyCard({
  reply,
}: {
  reply: CoachMessage;
}): ReactNode {
  const stroke = findStroke(reply.strokeId ?? "");
  return (
    <Card isFlush style={styles.card}>
      <View style={styles.body}>
        {reply.source === "offline" && (
          <View style={styles.badge}>
            <Badge label="Offline answer" icon="cloud-offline-outline" />
          </View>
        )}
        {parseReply(reply.text).map(({ index, stepNumber, text }) => (
          <View key={index} accessible style={styles.line}>
            {stepNumber !== null && (
              <Text variant="heading" color="accent" style={styles.stepNumber}>
                {stepNumber}
              </Text>
            )}
            <Text selectable style={styles.text}>
              {text}
            </Text>
          </View>
        ))}
      </View>
      {stroke && (
        <>
          <Divider />
          <ListRow
            title={stroke.name}
            subtitle={`Practise this · ${getHandOf(stroke).name}`}
            leading={
              <InkThumbnail exerciseId={stroke.id} size={THUMBNAIL_SIZE} />
            }
            onPress={() => router.push(`/practice/${stroke.id}`)}
          />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    marginRight: spacing.xl,
    borderRadius: radius.lg,
    borderBottomLeftRadius: spacing.xs,
  },
  body: { padding: spacing.md + spacing.xxs, gap: spacing.sm },
  badge: { alignItems: "flex-start" },
  line: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  stepNumber: { minWidth: spacing.md },
  text: { flex: 1 },
});
