import { getHandOf } from "@ductus/content";
import { type ReactNode, useMemo, useState } from "react";
import { Keyboard } from "react-native";
import { InkThumbnail } from "@/components/features/ink/InkThumbnail";
import {
  IconTile,
  ListGroup,
  ListRow,
  SearchField,
  Section,
  StateMessage,
} from "@/components/ui";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { getHandName, getStrokeName } from "@/journal/describeNote";
import { findSubject, type NoteSubject } from "@/journal/NoteDraft";
import { searchStrokes } from "@/reference/searchCatalog";

interface StrokeFieldProps {
  subject: NoteSubject | null;
  onChange: (subject: NoteSubject | null) => void;
}

export function StrokeField({
  subject,
  onChange,
}: StrokeFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState("");
  const options = useMemo(
    () =>
      searchStrokes(query).map((stroke) => ({
        value: stroke.id,
        title: stroke.name,
        subtitle: getHandOf(stroke).name,
        leading: <InkThumbnail exerciseId={stroke.id} />,
      })),
    [query],
  );
  const openPicker = (): void => {
    Keyboard.dismiss();
    setQuery("");
    setIsOpen(true);
  };
  return (
    <Section title="Stroke">
      <ListGroup>
        {subject ? (
          <ListRow
            title={getStrokeName(subject.strokeId)}
            subtitle={getHandName(subject.handId)}
            leading={<InkThumbnail exerciseId={subject.strokeId} />}
            trailingLabel="change stroke"
            onPress={openPicker}
          />
        ) : (
          <ListRow
            title="Choose a stroke"
            subtitle="Required"
            leading={<IconTile icon="brush-outline" tone="accent" />}
            onPress={openPicker}
          />
        )}
      </ListGroup>
      <PickerSheet
        title="Choose a stroke"
        isOpen={isOpen}
        options={options}
        selectedValue={subject?.strokeId ?? null}
        header={
          <SearchField
            label="Search strokes"
            value={query}
            onChangeText={setQuery}
          />
        }
        emptyState={
          <StateMessage
            title="No matches"
            message="Try the name of a hand or a stroke, such as Italic or oval."
            action={{ label: "Show all strokes", onPress: () => setQuery("") }}
          />
        }
        onSelect={(strokeId) => onChange(findSubject(strokeId))}
        onClose={() => setIsOpen(false)}
      />
    </Section>
  );
}
