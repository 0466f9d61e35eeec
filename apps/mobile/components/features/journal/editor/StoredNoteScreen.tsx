import { router } from "expo-router";
import type { ReactNode } from "react";
import { InkVignette } from "@/components/features/ink/InkVignette";
import { Screen, ScrollContent, StackHeader } from "@/components/layout";
import { StateMessage } from "@/components/ui";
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
        <ScrollContent>
          <StateMessage
            picture={<InkVignette handId="italic" word="none" />}
            title="Note not found"
            message="This note is no longer in your journal."
            action={{
              label: "Open Journal",
              onPress: () => router.dismissTo("/journal"),
            }}
          />
        </ScrollContent>
      ) : (
        <PendingState query={query} errorTitle="This note could not be read" />
      )}
    </Screen>
  );
}
