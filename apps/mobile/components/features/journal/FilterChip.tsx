import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { Chip } from "@/components/ui";
import { type PickerOption, PickerSheet } from "@/components/ui/PickerSheet";

interface FilterChipProps {
  title: string;
  /** Names the option that turns the filter off. */
  allLabel: string;
  /** Null when the filter is off. */
  selection: { value: string; title: string } | null;
  options: readonly PickerOption<string>[];
  onSelect: (value: string | null) => void;
}

export function FilterChip({
  title,
  allLabel,
  selection,
  options,
  onSelect,
}: FilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const text = selection?.title ?? allLabel;
  return (
    <>
      <Chip
        text={text}
        label={`${title}: ${text}`}
        isSelected={selection !== null}
        trailingIcon="chevron-down"
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <PickerSheet<string | null>
        title={title}
        isOpen={isOpen}
        options={[{ value: null, title: allLabel }, ...options]}
        selectedValue={selection?.value ?? null}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
