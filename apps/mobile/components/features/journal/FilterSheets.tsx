import { findStroke } from "@ductus/content";
import { type ReactNode, useMemo } from "react";
import { InkThumbnail } from "@/components/features/ink/InkThumbnail";
import { type PickerOption, PickerSheet } from "@/components/ui/PickerSheet";
import { countNotesBy } from "@/journal/countNotesBy";
import { getHandName, getStrokeName } from "@/journal/describeNote";
import {
  EMPTY_FILTER,
  filterNotes,
  type NoteFilter,
} from "@/journal/filterNotes";
import type { IndexedNote } from "@/journal/Journal";
import { formatCount } from "@/lib/formatCount";

export type FilterKind = "hand" | "stroke";

function getHandOptions(notes: readonly IndexedNote[]): PickerOption<string>[] {
  return [...countNotesBy(notes, "handId")].map(([handId, noteCount]) => ({
    value: handId,
    title: getHandName(handId),
    subtitle: formatCount(noteCount, "note"),
  }));
}

function getStrokeOptions(
  notes: readonly IndexedNote[],
): PickerOption<string>[] {
  return [...countNotesBy(notes, "strokeId")].map(([strokeId, noteCount]) => {
    const stroke = findStroke(strokeId);
    const countText = formatCount(noteCount, "note");
    return {
      value: strokeId,
      title: getStrokeName(strokeId),
      subtitle: stroke
        ? `${getHandName(stroke.handId)} · ${countText}`
        : countText,
      leading: <InkThumbnail exerciseId={strokeId} />,
    };
  });
}

interface FilterSheetsProps {
  notes: readonly IndexedNote[];
  filter: NoteFilter;
  openKind: FilterKind | null;
  onChange: (filter: NoteFilter) => void;
  onClose: () => void;
}

/** The pickers of the hands and strokes that have notes. */
export function FilterSheets({
  notes,
  filter,
  openKind,
  onChange,
  onClose,
}: FilterSheetsProps): ReactNode {
  const { handId, strokeId } = filter;
  const handOptions = useMemo(() => getHandOptions(notes), [notes]);
  const strokeOptions = useMemo(
    () => getStrokeOptions(filterNotes(notes, { ...EMPTY_FILTER, handId })),
    [notes, handId],
  );
  return (
    <>
      <PickerSheet
        title="Filter by hand"
        isOpen={openKind === "hand"}
        options={[{ value: null, title: "All hands" }, ...handOptions]}
        selectedValue={handId}
        onSelect={(value) => {
          if (value !== handId)
            onChange({ ...filter, handId: value, strokeId: null });
        }}
        onClose={onClose}
      />
      <PickerSheet
        title="Filter by stroke"
        isOpen={openKind === "stroke"}
        options={[{ value: null, title: "All strokes" }, ...strokeOptions]}
        selectedValue={strokeId}
        onSelect={(value) => onChange({ ...filter, strokeId: value })}
        onClose={onClose}
      />
    </>
  );
}
