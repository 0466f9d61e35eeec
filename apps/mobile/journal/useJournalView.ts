import { findStroke } from "@ductus/content";
import { useState } from "react";
import { EMPTY_FILTER, filterNotes, type NoteFilter } from "./filterNotes";
import type { IndexedNote } from "./Journal";
import { type JournalTarget, useJournalTarget } from "./useJournalTarget";

export type JournalSegment = "notes" | "progress";

interface JournalView {
  segment: JournalSegment;
  setSegment: (segment: JournalSegment) => void;
  filter: NoteFilter;
  setFilter: (filter: NoteFilter) => void;
  /** For the list to scroll to. Passed down, so that the list never sees it before the notes and filter that show it. */
  target: JournalTarget | null;
}

function getTargetFilter(
  target: JournalTarget,
  filter: NoteFilter,
  notes: readonly IndexedNote[],
): NoteFilter {
  if (target.kind === "stroke") {
    const { strokeId } = target;
    const handId = findStroke(strokeId)?.handId ?? null;
    return { ...EMPTY_FILTER, handId, strokeId };
  }
  const isShown = filterNotes(notes, filter).some(
    ({ id }) => id === target.noteId,
  );
  return isShown ? filter : EMPTY_FILTER;
}

/** Holds the Journal tab's segment and filter, and adjusts both to show each new target. */
export function useJournalView(notes: readonly IndexedNote[]): JournalView {
  const [segment, setSegment] = useState<JournalSegment>("notes");
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const target = useJournalTarget();
  const [appliedTarget, setAppliedTarget] = useState<JournalTarget | null>(
    null,
  );
  if (target && target !== appliedTarget) {
    setAppliedTarget(target);
    setSegment("notes");
    setFilter(getTargetFilter(target, filter, notes));
  }
  return { segment, setSegment, filter, setFilter, target };
}
