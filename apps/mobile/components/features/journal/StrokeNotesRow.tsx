import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconTile, ListRow } from "@/components/ui";
import { journalQuery } from "@/journal/journalQuery";
import { useSetJournalTarget } from "@/journal/useJournalTarget";
import { formatCount } from "@/lib/formatCount";

/** A stroke's note count and latest note. Opens the Journal filtered to that stroke. */
export function StrokeNotesRow({ strokeId }: { strokeId: string }): ReactNode {
  const { data: journal, isSuccess, isError } = useQuery(journalQuery);
  const notes =
    journal?.notes.filter((note) => note.strokeId === strokeId) ?? [];
  const setJournalTarget = useSetJournalTarget();
  const countText =
    notes.length === 0 ? "No notes yet" : formatCount(notes.length, "note");
  return (
    <ListRow
      title={isSuccess ? countText : "Notes"}
      subtitle={
        isError ? "Your notes could not be loaded" : notes[0]?.focusText
      }
      subtitleLineCount={2}
      leading={<IconTile icon="journal-outline" />}
      onPress={() => {
        setJournalTarget({ kind: "stroke", strokeId });
        router.dismissTo("/journal");
      }}
    />
  );
}
