import { findStroke } from "@ductus/content";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { InkThumbnail } from "@/components/features/ink/InkThumbnail";
import { SearchField } from "@/components/ui";
import type { PickerOption } from "@/components/ui/PickerSheet";
import { countNotesBy } from "@/journal/countNotesBy";
import { getHandName, getStrokeName } from "@/journal/describeNote";
import {
  EMPTY_FILTER,
  filterNotes,
  type NoteFilter,
} from "@/journal/filterNotes";
import type { IndexedNote } from "@/journal/Journal";
import { formatCount } from "@/lib/formatCount";
import { spacing } from "@/theme/tokens";
import { FilterChip } from "./FilterChip";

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

interface FilterBarProps {
  notes: readonly IndexedNote[];
  filter: NoteFilter;
  onChange: (filter: NoteFilter) => void;
}

/** The search field, and filters that list the hands and strokes that have notes. */
export function FilterBar({
  notes,
  filter,
  onChange,
}: FilterBarProps): ReactNode {
  const { handId, strokeId } = filter;
  const handOptions = useMemo(() => getHandOptions(notes), [notes]);
  const strokeOptions = useMemo(
    () => getStrokeOptions(filterNotes(notes, { ...EMPTY_FILTER, handId })),
    [notes, handId],
  );
  return (
    <View style={styles.bar}>
      <SearchField
        label="Search notes"
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <View style={styles.chips}>
        <FilterChip
          title="Filter by hand"
          allLabel="All hands"
          selection={
            handId ? { value: handId, title: getHandName(handId) } : null
          }
          options={handOptions}
          onSelect={(value) => {
            if (value !== handId)
              onChange({ ...filter, handId: value, strokeId: null });
          }}
        />
        <FilterChip
          title="Filter by stroke"
          allLabel="All strokes"
          selection={
            strokeId
              ? { value: strokeId, title: getStrokeName(strokeId) }
              : null
          }
          options={strokeOptions}
          onSelect={(value) => onChange({ ...filter, strokeId: value })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
