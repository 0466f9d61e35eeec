import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { InkThumbnail } from "@/components/features/ink/InkThumbnail";
import { Card, Text, Touchable } from "@/components/ui";
import { getHandName, getStrokeName } from "@/journal/describeNote";
import { type JournalNote, MAX_RATING } from "@/journal/JournalNote";
import { spacing } from "@/theme/tokens";
import { RatingDots } from "./RatingDots";

const THUMBNAIL_SIZE = 62;

interface NoteCardProps {
  note: JournalNote;
  height: number;
  onOpen: () => void;
  onDelete: () => void;
}

export function NoteCard({
  note,
  height,
  onOpen,
  onDelete,
}: NoteCardProps): ReactNode {
  const strokeName = getStrokeName(note.strokeId);
  const handName = getHandName(note.handId);
  const ratingLabel = note.rating && `rated ${note.rating} of ${MAX_RATING}`;
  const previewText = note.focusText.replace(/\s+/g, " ");
  return (
    <Card isFlush style={{ height }}>
      <Touchable
        label={[strokeName, handName, ratingLabel, previewText]
          .filter(Boolean)
          .join(", ")}
        accessibilityActions={[{ name: "delete", label: "Delete note" }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === "delete") onDelete();
        }}
        onPress={onOpen}
        style={styles.row}
      >
        <View style={styles.thumbnail}>
          <InkThumbnail exerciseId={note.strokeId} size={THUMBNAIL_SIZE} />
        </View>
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text variant="heading" numberOfLines={1} style={styles.text}>
              {strokeName}
            </Text>
            {note.rating !== null && <RatingDots rating={note.rating} />}
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {handName}
          </Text>
          <Text variant="secondary" numberOfLines={2} style={styles.preview}>
            {previewText}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  thumbnail: { width: THUMBNAIL_SIZE, alignItems: "center" },
  text: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  preview: { marginTop: spacing.xxs },
});
