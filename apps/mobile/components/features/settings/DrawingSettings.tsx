import { DEFAULT_SENSITIVITY } from "@ductus/stroke-engine";
import type { ReactNode } from "react";
import { ListGroup, Section, SegmentedControl, Text } from "@/components/ui";
import { usePreferences } from "@/settings/usePreferences";
import { useSetPreference } from "@/settings/useSetPreference";
import { PressurePad } from "./PressurePad";
import { SwitchRow } from "./SwitchRow";

const SENSITIVITY_OPTIONS = [
  { value: 0, label: "Low" },
  { value: DEFAULT_SENSITIVITY, label: "Medium" },
  { value: 1, label: "High" },
];

export function DrawingSettings(): ReactNode {
  const { pressureSensitivity, isStylusOnly, isLeftHanded } = usePreferences();
  const setPreference = useSetPreference();
  return (
    <>
      <Section title="Pressure sensitivity">
        <SegmentedControl
          label="Pressure sensitivity"
          options={SENSITIVITY_OPTIONS}
          value={pressureSensitivity}
          onChange={(value) => setPreference("pressureSensitivity", value)}
        />
        <PressurePad sensitivity={pressureSensitivity} />
        <Text variant="caption" color="textMuted">
          High gives a full shade from a light stylus. With a finger, the line
          swells on slow pulls down the slant.
        </Text>
      </Section>
      <Section title="Canvas">
        <ListGroup>
          <SwitchRow
            title="Stylus only"
            subtitle="A finger or palm on its own leaves no mark"
            icon="pencil-outline"
            value={isStylusOnly}
            onChange={(value) => setPreference("isStylusOnly", value)}
          />
          <SwitchRow
            title="Left-handed layout"
            subtitle="Moves the controls. Letters stay as they are"
            icon="hand-left-outline"
            value={isLeftHanded}
            onChange={(value) => setPreference("isLeftHanded", value)}
          />
        </ListGroup>
      </Section>
    </>
  );
}
