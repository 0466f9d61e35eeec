import type { ReactNode } from "react";
import { Section, SegmentedControl } from "@/components/ui";
import { usePreferences } from "@/settings/usePreferences";
import { useSetPreference } from "@/settings/useSetPreference";

const THEME_OPTIONS = [
  { value: "system", label: "System" },
  { value: "dark", label: "Dark" },
  { value: "light", label: "Light" },
] as const;

export function ThemeSetting(): ReactNode {
  const { theme } = usePreferences();
  const setPreference = useSetPreference();
  return (
    <Section title="Theme">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => setPreference("theme", value)}
      />
    </Section>
  );
}
