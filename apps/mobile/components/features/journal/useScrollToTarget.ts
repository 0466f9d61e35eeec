import { useIsFocused } from "expo-router";
import { type RefObject, useEffect, useRef } from "react";
import type { FlatList } from "react-native";
import type { NoteRow } from "@/journal/buildNoteRows";
import {
  type JournalTarget,
  useSetJournalTarget,
} from "@/journal/useJournalTarget";

/** Returns the list's ref. Once the list is visible, scrolls it to `target` and clears the target. */
export function useScrollToTarget(
  target: JournalTarget | null,
  rows: readonly NoteRow[],
  hasLayout: boolean,
): RefObject<FlatList<NoteRow> | null> {
  const listRef = useRef<FlatList<NoteRow>>(null);
  const setTarget = useSetJournalTarget();
  const isVisible = useIsFocused() && hasLayout;
  useEffect(() => {
    if (!target || !isVisible) return;
    const index =
      target.kind === "note"
        ? rows.findIndex(({ note }) => note.id === target.noteId)
        : 0;
    if (index === -1) return;
    // The native list has its new content size one frame after the rows change.
    const frameId = requestAnimationFrame(() => {
      const list = listRef.current;
      if (index === 0) list?.scrollToOffset({ offset: 0, animated: false });
      else list?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
      setTarget(null);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isVisible, rows, setTarget]);
  return listRef;
}
