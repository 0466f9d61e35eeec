import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  ActionBar,
  Screen,
  ScrollContent,
  StackHeader,
} from "@/components/layout";
import { Button, Notice, SegmentedControl } from "@/components/ui";
import { useServices } from "@/services/ServicesContext";
import { createSheetDocument } from "@/sheets/createSheetDocument";
import { paginateSheet } from "@/sheets/paginateSheet";
import { papers } from "@/sheets/papers";
import type { SheetSubject } from "@/sheets/subjects";
import { useSheetSettings } from "@/sheets/useSheetSettings";
import { spacing } from "@/theme/tokens";
import { SheetPreview } from "./SheetPreview";
import { SizeStepper } from "./SizeStepper";
import { SIDE_CONTROLS_WIDTH, usePreviewLayout } from "./usePreviewLayout";

const paperOptions = Object.values(papers).map(({ id, name }) => ({
  value: id,
  label: name,
}));

export function SheetScreen({
  subjects,
}: {
  subjects: SheetSubject[];
}): ReactNode {
  const [subjectId, setSubjectId] = useState(subjects[0].id);
  const subject = subjects.find(({ id }) => id === subjectId) ?? subjects[0];
  const { hand } = subject;
  const { paper, sizeMm, setPaperId, setSizeMm } = useSheetSettings(hand);
  const sheet = useMemo(
    () => paginateSheet({ subject, paper, sizeMm }),
    [subject, paper, sizeMm],
  );
  const { isSideBySide, size } = usePreviewLayout();
  const { sharePdf } = useServices();
  const sharing = useMutation({
    mutationFn: () => sharePdf(createSheetDocument(sheet)),
  });
  return (
    <Screen>
      <StackHeader title="Practice sheet" subtitle={hand.name} />
      <ScrollContent column={isSideBySide ? "grid" : "text"}>
        <View style={[styles.content, isSideBySide && styles.sideBySide]}>
          <SheetPreview sheet={sheet} size={size} />
          <View style={[styles.controls, isSideBySide && styles.sideControls]}>
            <SegmentedControl
              label="What to practise"
              options={subjects.map(({ id, label }) => ({ value: id, label }))}
              value={subject.id}
              onChange={setSubjectId}
            />
            <SizeStepper hand={hand} sizeMm={sizeMm} onChange={setSizeMm} />
            <SegmentedControl
              label="Paper"
              options={paperOptions}
              value={paper.id}
              onChange={setPaperId}
            />
          </View>
        </View>
      </ScrollContent>
      <ActionBar>
        <View style={styles.actions}>
          {sharing.isError && (
            <Notice message="The PDF could not be shared. Check that your device has free space, then try again." />
          )}
          <Button
            label={sharing.isPending ? "Preparing PDF…" : "Share PDF"}
            icon="share-outline"
            isBusy={sharing.isPending}
            onPress={() => sharing.mutate()}
          />
        </View>
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  sideBySide: { flexDirection: "row", alignItems: "center" },
  controls: { gap: spacing.sm },
  sideControls: { width: SIDE_CONTROLS_WIDTH, paddingLeft: spacing.lg },
  actions: { flex: 1, gap: spacing.sm },
});
