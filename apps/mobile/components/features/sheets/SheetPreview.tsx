import type { Size } from "@ductus/stroke-engine";
import { type ReactNode, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "@/components/ui";
import type { Sheet } from "@/sheets/paginateSheet";
import { MIN_TOUCH_SIZE, spacing } from "@/theme/tokens";
import { PagePreview } from "./PagePreview";

interface SheetPreviewProps {
  sheet: Sheet;
  /** The space for the page, without the buttons below it. */
  size: Size;
}

export function SheetPreview({
  sheet: latestSheet,
  size,
}: SheetPreviewProps): ReactNode {
  // The controls respond first, and the page follows.
  const sheet = useDeferredValue(latestSheet);
  const [position, setPosition] = useState({ subjectId: "", pageIndex: 0 });
  const subjectId = sheet.subject.id;
  const pageCount = sheet.pages.length;
  const pageIndex =
    position.subjectId === subjectId
      ? Math.min(position.pageIndex, pageCount - 1)
      : 0;
  const { width, height } = sheet.paper.sizeMm;
  return (
    <View>
      <View style={[styles.stage, size]}>
        <PagePreview
          sheet={sheet}
          pageIndex={pageIndex}
          width={Math.min(size.width, (size.height * width) / height)}
        />
      </View>
      <View style={styles.pager}>
        {pageCount > 1 && (
          <IconButton
            icon="chevron-back"
            label="Previous page"
            disabled={pageIndex === 0}
            onPress={() => setPosition({ subjectId, pageIndex: pageIndex - 1 })}
          />
        )}
        <Text variant="secondary" color="textSecondary" aria-live="polite">
          {pageCount > 1 ? `Page ${pageIndex + 1} of ${pageCount}` : "1 page"}
        </Text>
        {pageCount > 1 && (
          <IconButton
            icon="chevron-forward"
            label="Next page"
            disabled={pageIndex === pageCount - 1}
            onPress={() => setPosition({ subjectId, pageIndex: pageIndex + 1 })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: "center", justifyContent: "center" },
  pager: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
});
