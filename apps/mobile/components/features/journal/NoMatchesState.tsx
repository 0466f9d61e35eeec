import { findStroke } from "@ductus/content";
import type { ReactNode } from "react";
import { InkVignette } from "@/components/features/ink/InkVignette";
import { StateMessage } from "@/components/ui";
import type { NoteFilter } from "@/journal/filterNotes";
import { openNewNote } from "@/lib/links";

interface NoMatchesStateProps {
  filter: NoteFilter;
  onClear: () => void;
}

export function NoMatchesState({
  filter,
  onClear,
}: NoMatchesStateProps): ReactNode {
  const picture = <InkVignette handId="italic" word="none" />;
  const stroke = findStroke(filter.strokeId ?? "");
  if (stroke && filter.query.trim() === "") {
    return (
      <StateMessage
        picture={picture}
        title="No notes on this stroke"
        message="Write down what to focus on the next time you practise it."
        action={{
          label: "Add note",
          onPress: () => openNewNote({ strokeId: stroke.id }),
        }}
      />
    );
  }
  return (
    <StateMessage
      picture={picture}
      title="No matching notes"
      message="Try other words, or another hand or stroke."
      action={{ label: "Show all notes", onPress: onClear }}
    />
  );
}
