import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NoteEditorScreen } from "@/components/features/journal/editor/NoteEditorScreen";
import { StoredNoteScreen } from "@/components/features/journal/editor/StoredNoteScreen";

export default function NoteRoute(): ReactNode {
  const { noteId, strokeId, focusText } = useLocalSearchParams<{
    noteId?: string;
    strokeId?: string;
    focusText?: string;
  }>();
  return noteId ? (
    <StoredNoteScreen key={noteId} noteId={noteId} />
  ) : (
    <NoteEditorScreen prefill={{ strokeId, focusText }} />
  );
}
