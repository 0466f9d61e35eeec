import type { ReactNode } from "react";
import { ClearCoachHistoryRow } from "@/components/features/coach/ClearCoachHistoryRow";
import { ExportJournalRow } from "@/components/features/journal/ExportJournalRow";
import { LegalSettingsGroup } from "@/components/features/legal/LegalSettingsGroup";
import { ProSettingsGroup } from "@/components/features/pro/ProSettingsGroup";
import { DrawingSettings } from "@/components/features/settings/DrawingSettings";
import { ThemeSetting } from "@/components/features/settings/ThemeSetting";
import { Screen, ScrollContent, StackHeader } from "@/components/layout";
import { ListGroup, Section } from "@/components/ui";

export default function SettingsRoute(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScrollContent>
        <ProSettingsGroup />
        <ThemeSetting />
        <DrawingSettings />
        <Section title="Your data">
          <ListGroup>
            <ExportJournalRow />
            <ClearCoachHistoryRow />
          </ListGroup>
        </Section>
        <Section title="About">
          <LegalSettingsGroup />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
