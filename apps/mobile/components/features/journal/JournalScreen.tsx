import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressView } from "@/components/features/progress/ProgressView";
import { contentColumn, Screen, TabHeader } from "@/components/layout";
import { IconButton, SegmentedControl } from "@/components/ui";
import { journalQuery } from "@/journal/journalQuery";
import { useJournalView } from "@/journal/useJournalView";
import { formatCount } from "@/lib/formatCount";
import { openNewNote } from "@/lib/links";
import { spacing } from "@/theme/tokens";
import { NotesView } from "./NotesView";
import { PendingState } from "./PendingState";

const SEGMENTS = [
  { value: "notes", label: "Notes" },
  { value: "progress", label: "Progress" },
] as const;

export function JournalScreen(): ReactNode {
  const query = useQuery(journalQuery);
  const notes = query.data?.notes ?? [];
  const { segment, setSegment, filter, setFilter, target } =
    useJournalView(notes);
  const notesView = query.data ? (
    <NotesView
      journal={query.data}
      filter={filter}
      target={target}
      onFilterChange={setFilter}
    />
  ) : (
    <PendingState query={query} errorTitle="Your notes could not be loaded" />
  );
  return (
    <Screen>
      <TabHeader
        title="Journal"
        subtitle={
          notes.length > 0
            ? formatCount(notes.length, "note")
            : "What to focus on next time"
        }
      />
      <View style={[contentColumn.text, styles.toolbar]}>
        <View style={styles.segments}>
          <SegmentedControl
            label="Journal view"
            options={SEGMENTS}
            value={segment}
            onChange={setSegment}
          />
        </View>
        <IconButton
          icon="add"
          label="New note"
          variant="filled"
          onPress={() =>
            openNewNote(filter.strokeId ? { strokeId: filter.strokeId } : {})
          }
        />
      </View>
      {segment === "notes" ? notesView : <ProgressView />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
  segments: { flex: 1 },
});
