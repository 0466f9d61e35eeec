import { router } from "expo-router";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { InkVignette } from "@/components/features/ink/InkVignette";
import { ScrollContent } from "@/components/layout";
import { Notice, StateMessage } from "@/components/ui";
import { describeUnreadableNotes } from "@/journal/describeNote";
import {
  EMPTY_FILTER,
  filterNotes,
  type NoteFilter,
} from "@/journal/filterNotes";
import type { Journal } from "@/journal/Journal";
import type { JournalTarget } from "@/journal/useJournalTarget";
import { spacing } from "@/theme/tokens";
import { FilterBar } from "./FilterBar";
import { type FilterKind, FilterSheets } from "./FilterSheets";
import { NoMatchesState } from "./NoMatchesState";
import { NoteList } from "./NoteList";

interface NotesViewProps {
  journal: Journal;
  filter: NoteFilter;
  target: JournalTarget | null;
  onFilterChange: (filter: NoteFilter) => void;
}

export function NotesView({
  journal: { notes, unreadableCount },
  filter,
  target,
  onFilterChange,
}: NotesViewProps): ReactNode {
  const [openKind, setOpenKind] = useState<FilterKind | null>(null);
  // Typing is rendered first, and the rows that it changes after.
  const deferredFilter = useDeferredValue(filter);
  const matchingNotes = useMemo(
    () => filterNotes(notes, deferredFilter),
    [notes, deferredFilter],
  );
  const unreadableNotice = unreadableCount > 0 && (
    <Notice
      message={`${describeUnreadableNotes(unreadableCount)} Nothing has been deleted.`}
    />
  );
  if (notes.length === 0) {
    return (
      <ScrollContent>
        {unreadableNotice}
        <StateMessage
          picture={<InkVignette handId="copperplate" word="note" />}
          title={unreadableCount > 0 ? "No notes to show" : "No notes yet"}
          message="Choose a stroke, practise it, then note what to focus on next time."
          action={{
            label: "Open Reference",
            onPress: () => router.navigate("/"),
          }}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <NoteList
        notes={matchingNotes}
        target={target}
        header={
          <View style={styles.header}>
            {unreadableNotice}
            <FilterBar
              filter={filter}
              onQueryChange={(query) => onFilterChange({ ...filter, query })}
              onOpenFilter={setOpenKind}
            />
          </View>
        }
        emptyState={
          <NoMatchesState
            filter={deferredFilter}
            onClear={() => onFilterChange(EMPTY_FILTER)}
          />
        }
      />
      <FilterSheets
        notes={notes}
        filter={filter}
        openKind={openKind}
        onChange={onFilterChange}
        onClose={() => setOpenKind(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
