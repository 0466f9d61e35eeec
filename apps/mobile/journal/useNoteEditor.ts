import { useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";
import { useToast } from "@/components/ui";
import { navigateBack } from "@/lib/navigateBack";
import type { JournalNote } from "./JournalNote";
import {
  createDraft,
  getNoteDraft,
  hasUnsavedChanges,
  isCompleteDraft,
  type NoteDraft,
  type NotePrefill,
} from "./NoteDraft";
import { writeNote } from "./noteMutations";
import { useDeleteNote } from "./useDeleteNote";
import { useDiscardConfirmation } from "./useDiscardConfirmation";
import { useSetJournalTarget } from "./useJournalTarget";

type EditorStatus = "editing" | "saving" | "saveFailed" | "finished";

export interface NoteEditor {
  draft: NoteDraft;
  status: EditorStatus;
  updateDraft: (changes: Partial<NoteDraft>) => void;
  saveNote: () => Promise<void>;
  deleteNote: () => Promise<void>;
}

/** Edits `storedNote`, or a new note when it is null. Goes back after a save or a delete. */
export function useNoteEditor(
  storedNote: JournalNote | null,
  prefill: NotePrefill,
): NoteEditor {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const deleteWithUndo = useDeleteNote();
  const setJournalTarget = useSetJournalTarget();
  const [noteId] = useState(() => storedNote?.id ?? randomUUID());
  const [draft, setDraft] = useState(() =>
    storedNote ? getNoteDraft(storedNote) : createDraft(prefill),
  );
  const [status, setStatus] = useState<EditorStatus>("editing");
  // A ref, because the second press of a double tap can arrive before the next render.
  const isLocked = useRef(false);

  useDiscardConfirmation(
    status !== "finished" && hasUnsavedChanges(draft, storedNote),
  );
  // An effect, so that the discard confirmation is off before the screen closes.
  useEffect(() => {
    if (status === "finished") navigateBack();
  }, [status]);

  const saveNote = async (): Promise<void> => {
    if (isLocked.current || !isCompleteDraft(draft)) return;
    isLocked.current = true;
    setStatus("saving");
    const timestamp = new Date().toISOString();
    try {
      await writeNote(queryClient, {
        id: noteId,
        ...draft.subject,
        focusText: draft.focusText.trim(),
        rating: draft.rating,
        practiceDate: draft.practiceDate,
        createdAt: storedNote?.createdAt ?? timestamp,
        updatedAt: timestamp,
      });
    } catch {
      isLocked.current = false;
      setStatus("saveFailed");
      return;
    }
    setJournalTarget({ kind: "note", noteId });
    showToast({ message: "Note saved" });
    setStatus("finished");
  };

  const deleteNote = async (): Promise<void> => {
    if (isLocked.current || !storedNote) return;
    isLocked.current = true;
    if (await deleteWithUndo(storedNote)) setStatus("finished");
    else isLocked.current = false;
  };

  return {
    draft,
    status,
    updateDraft: (changes) =>
      setDraft((current) => ({ ...current, ...changes })),
    saveNote,
    deleteNote,
  };
}
