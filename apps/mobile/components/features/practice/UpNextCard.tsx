import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { InkThumbnail } from "@/components/features/ink/InkThumbnail";
import { Button, Card, Text } from "@/components/ui";
import { useLatestNote } from "@/journal/useLatestNote";
import type { UpNext, UpNextReason } from "@/progress/getUpNext";
import { spacing } from "@/theme/tokens";

const REASON_TEXTS: Record<UpNextReason, string> = {
  first: "The first stroke of this hand. Everything else builds on it.",
  weakest: "This one has the most room to grow.",
  unpracticed: "The one you have left longest.",
  untried: "You are ready for a new stroke.",
  unmastered: "Try it with the guide hidden.",
};

export function UpNextCard({ stroke, reason }: UpNext): ReactNode {
  const note = useLatestNote([stroke.id]);
  return (
    <Card>
      <Text variant="label" role="heading">
        Up next
      </Text>
      <View style={styles.row}>
        <InkThumbnail exerciseId={stroke.id} size={76} />
        <View style={styles.text}>
          <Text variant="title">{stroke.name}</Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={3}>
            {note
              ? `Your last note: “${note.focusText}”`
              : REASON_TEXTS[reason]}
          </Text>
        </View>
      </View>
      <Button
        label="Practise"
        onPress={() => router.push(`/practice/${stroke.id}`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xxs },
});
