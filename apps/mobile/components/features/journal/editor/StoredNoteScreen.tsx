import { router } from "expo-router";
import type { ReactNode } from "react";
import { InkVignette } from "@/components/features/ink/InkVignette";
import { Screen, StackHeader, StateContent } from "@/components/layout";
import { useStoredNote } from "@/journal/useStoredNote";
import { PendingState } from "../PendingState";
import { NoteEditorScreen } from "./NoteEditorScreen";

/** Opens the editor only once the note has been read, so that a failed read cannot overwrite it. */
export function StoredNoteScreen({ noteId }: { noteId: string }): ReactNode {
  const query = useStoredNote(noteId);
  if (query.data) return <NoteEditorScreen storedNote={query.data} />;
  return (
    <Screen>
      <StackHeader title="Edit note" />
      {query.isSuccess ? (
        <StateContent
          picture={<InkVignette handId="italic" word="none" />}
          title="Note not found"
          message="This note is no longer in your journal."
          action={{
            label: "Open Journal",
            onPress: () => router.dismissTo("/journal"),
          }}
        />
      ) : (
        <PendingState query={query} errorTitle="This note could not be read" />
      )}
    </Screen>
  );
}
