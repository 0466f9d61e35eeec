import { type ReactElement, type ReactNode, useMemo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { contentColumn } from "@/components/layout";
import { Text } from "@/components/ui";
import { buildNoteRows, type NoteRow } from "@/journal/buildNoteRows";
import { formatRelativeDay } from "@/journal/formatDay";
import type { JournalNote } from "@/journal/JournalNote";
import type { JournalTarget } from "@/journal/useJournalTarget";
import { useLayoutSize } from "@/lib/useLayoutSize";
import { useTodayKey } from "@/lib/useTodayKey";
import { spacing } from "@/theme/tokens";
import { SwipeableNote } from "./SwipeableNote";
import { CARD_GAP, useNoteRowHeights } from "./useNoteRowHeights";
import { useScrollToTarget } from "./useScrollToTarget";

/** Screen heights of rows kept mounted. Each row holds a gesture handler and a picture. */
const WINDOW_SIZE = 7;

interface NoteListProps {
  notes: readonly JournalNote[];
  target: JournalTarget | null;
  /** Scrolls with the notes. */
  header: ReactNode;
  emptyState: ReactElement;
}

export function NoteList({
  notes,
  target,
  header,
  emptyState,
}: NoteListProps): ReactNode {
  const todayKey = useTodayKey();
  const { headingHeight, cardHeight } = useNoteRowHeights();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const rows = useMemo(() => buildNoteRows(notes), [notes]);
  const listRef = useScrollToTarget(target, rows, headerSize !== null);

  const renderRow = ({ note, hasHeading }: NoteRow): ReactElement => (
    <View style={styles.row}>
      {hasHeading && (
        <View style={[styles.heading, { height: headingHeight }]}>
          <Text variant="label" role="heading" numberOfLines={1}>
            {formatRelativeDay(note.practiceDate, todayKey)}
          </Text>
        </View>
      )}
      <SwipeableNote note={note} height={cardHeight} />
    </View>
  );
  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={({ note }) => note.id}
      renderItem={({ item }) => renderRow(item)}
      getItemLayout={(_, index) => ({
        index,
        length:
          cardHeight + CARD_GAP + (rows[index].hasHeading ? headingHeight : 0),
        offset:
          (headerSize?.height ?? 0) +
          index * (cardHeight + CARD_GAP) +
          rows[index].precedingHeadingCount * headingHeight,
      })}
      windowSize={WINDOW_SIZE}
      ListHeaderComponent={<View onLayout={handleHeaderLayout}>{header}</View>}
      ListEmptyComponent={emptyState}
      // Clipping on Android would detach the search field while it has focus.
      removeClippedSubviews={false}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentColumn.text, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  row: { paddingBottom: CARD_GAP },
  heading: { justifyContent: "center" },
});
