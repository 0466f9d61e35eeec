import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useToast } from "@/components/ui";
import { getDayKey } from "@/lib/dayKey";
import { useServices } from "@/services/ServicesContext";
import { formatJournalText } from "./formatJournalText";
import { journalQuery } from "./journalQuery";

interface JournalExport {
  exportJournal: () => void;
  isExporting: boolean;
}

export function useExportJournal(): JournalExport {
  const queryClient = useQueryClient();
  const { shareTextFile } = useServices();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const journal = await queryClient.fetchQuery(journalQuery);
      if (journal.notes.length === 0) {
        showToast({ message: "There are no notes to export." });
        return;
      }
      const todayKey = getDayKey(new Date());
      await shareTextFile({
        fileName: `ductus-journal-${todayKey}.txt`,
        text: formatJournalText(journal, todayKey),
      });
    },
    onError: () =>
      showToast({
        message:
          "The journal could not be exported. Your notes are unchanged. Try again.",
      }),
  });
  return { exportJournal: () => mutate(), isExporting: isPending };
}
