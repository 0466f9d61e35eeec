import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { Keyboard } from "react-native";
import { useToast } from "@/components/ui";
import { useServices } from "@/services/ServicesContext";
import type { JournalNote } from "./JournalNote";
import { eraseNote, writeNote } from "./noteMutations";

// A dialog, not a toast: the note now exists only in memory, so the retry must not expire.
const RESTORE_FAILURE_DIALOG = {
  title: "The note could not be restored",
  message: "Free some space on this device, then try again.",
  confirmLabel: "Discard note",
  cancelLabel: "Try again",
};

/** Returns a function that deletes a note at once, offers Undo and resolves to whether it was deleted. */
export function useDeleteNote(): (note: JournalNote) => Promise<boolean> {
  const queryClient = useQueryClient();
  const { requestConfirmation } = useServices();
  const showToast = useToast();
  return useCallback(
    async (note) => {
      const restoreNote = async (): Promise<void> => {
        try {
          await writeNote(queryClient, note);
        } catch {
          const isDiscarded = await requestConfirmation(RESTORE_FAILURE_DIALOG);
          if (!isDiscarded) await restoreNote();
        }
      };
      // The keyboard would cover the toast and its Undo.
      Keyboard.dismiss();
      try {
        await eraseNote(queryClient, note.id);
      } catch {
        showToast({ message: "The note could not be deleted. Try again." });
        return false;
      }
      showToast({
        message: "Note deleted",
        action: { label: "Undo", onPress: restoreNote },
      });
      return true;
    },
    [queryClient, requestConfirmation, showToast],
  );
}
