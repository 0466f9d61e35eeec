import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IconTile, ListRow } from "@/components/ui";
import { describeUnreadableNotes } from "@/journal/describeNote";
import type { Journal } from "@/journal/Journal";
import { journalQuery } from "@/journal/journalQuery";
import { useExportJournal } from "@/journal/useExportJournal";
import { formatCount } from "@/lib/formatCount";

function describeExport(journal: Journal | undefined): string {
  if (!journal) return "Your notes as a text file";
  const { notes, unreadableCount } = journal;
  const contents =
    notes.length === 0
      ? "No notes to export"
      : `${formatCount(notes.length, "note")} as a text file`;
  return unreadableCount === 0
    ? contents
    : `${contents}. ${describeUnreadableNotes(unreadableCount)}`;
}

export function ExportJournalRow(): ReactNode {
  const { data: journal } = useQuery(journalQuery);
  const { exportJournal, isExporting } = useExportJournal();
  return (
    <ListRow
      title="Export journal"
      subtitle={describeExport(journal)}
      leading={<IconTile icon="share-outline" />}
      hasChevron={false}
      disabled={isExporting}
      onPress={exportJournal}
    />
  );
}
