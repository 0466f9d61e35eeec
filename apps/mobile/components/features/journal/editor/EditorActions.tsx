import type { ReactNode } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionBar } from "@/components/layout";
import { Button, Notice } from "@/components/ui";
import { isCompleteDraft } from "@/journal/NoteDraft";
import type { NoteEditor } from "@/journal/useNoteEditor";
import { useTheme } from "@/theme/ThemeProvider";
import { spacing } from "@/theme/tokens";

interface EditorActionsProps {
  editor: NoteEditor;
  canDelete: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Save, Delete and a failed save's error, kept above the keyboard. */
export function EditorActions({
  editor,
  canDelete,
  onLayout,
}: EditorActionsProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The keyboard covers the home bar, so the padding that clears it slides behind the keyboard.
  const openedOffset = Math.max(insets.bottom - spacing.md, 0);
  return (
    <KeyboardStickyView
      offset={{ opened: openedOffset }}
      onLayout={onLayout}
      style={{ backgroundColor: colors.background }}
    >
      <ActionBar>
        {editor.status === "saveFailed" && (
          <View style={styles.error}>
            <Notice message="The note could not be saved. Your text is still here. Free some space and try again." />
          </View>
        )}
        {canDelete && (
          <Button
            label="Delete"
            variant="destructive"
            onPress={editor.deleteNote}
            style={styles.delete}
          />
        )}
        <Button
          label="Save"
          disabled={!isCompleteDraft(editor.draft)}
          isBusy={editor.status === "saving"}
          onPress={editor.saveNote}
          style={styles.save}
        />
      </ActionBar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  error: { width: "100%" },
  delete: { flexGrow: 1 },
  save: { flexGrow: 4 },
});
