import type { ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Chip, SearchField } from "@/components/ui";
import { getHandName, getStrokeName } from "@/journal/describeNote";
import type { NoteFilter } from "@/journal/filterNotes";
import { spacing } from "@/theme/tokens";
import type { FilterKind } from "./FilterSheets";

interface FilterBarProps {
  filter: NoteFilter;
  onQueryChange: (query: string) => void;
  onOpenFilter: (kind: FilterKind) => void;
}

export function FilterBar({
  filter: { handId, strokeId, query },
  onQueryChange,
  onOpenFilter,
}: FilterBarProps): ReactNode {
  const renderChip = (
    kind: FilterKind,
    selectedName: string | null,
  ): ReactNode => {
    const text = selectedName ?? `All ${kind}s`;
    return (
      <Chip
        text={text}
        label={`Filter by ${kind}: ${text}`}
        isSelected={selectedName !== null}
        trailingIcon="chevron-down"
        onPress={() => {
          Keyboard.dismiss();
          onOpenFilter(kind);
        }}
      />
    );
  };
  return (
    <View style={styles.bar}>
      <SearchField
        label="Search notes"
        value={query}
        onChangeText={onQueryChange}
      />
      <View style={styles.chips}>
        {renderChip("hand", handId && getHandName(handId))}
        {renderChip("stroke", strokeId && getStrokeName(strokeId))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
