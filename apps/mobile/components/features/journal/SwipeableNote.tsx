import { router } from "expo-router";
import { memo, type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon, Text } from "@/components/ui";
import type { JournalNote } from "@/journal/JournalNote";
import { useDeleteNote } from "@/journal/useDeleteNote";
import { useTheme } from "@/theme/ThemeProvider";
import { radius, spacing } from "@/theme/tokens";
import { NoteCard } from "./NoteCard";

/** Points of leftward travel that delete: more than a slip while scrolling. */
const DELETE_DISTANCE = 110;
/** Slides the card out in about 200 ms. */
const SLIDE_SPRING = { mass: 1, stiffness: 900, damping: 45 };

function DeleteBackdrop(): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.backdrop, { backgroundColor: colors.accent }]}
    >
      <Icon name="trash-outline" size={20} color="textInverse" />
      <Text variant="heading" color="textInverse">
        Delete
      </Text>
    </View>
  );
}

interface SwipeableNoteProps {
  note: JournalNote;
  height: number;
}

/** A note's card, which a leftward swipe deletes. */
export const SwipeableNote = memo(function SwipeableNote({
  note,
  height,
}: SwipeableNoteProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);
  const deleteNote = useDeleteNote();
  const handleOpen = (): void => {
    // The release that ends a mouse drag also counts as a press.
    if (isSwiping.current) return;
    router.navigate({ pathname: "/note", params: { noteId: note.id } });
  };
  const handleDelete = async (): Promise<void> => {
    if (!(await deleteNote(note))) swipeableRef.current?.close();
  };
  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      animationOptions={SLIDE_SPRING}
      renderRightActions={() => <DeleteBackdrop />}
      onSwipeableOpenStartDrag={() => {
        isSwiping.current = true;
      }}
      onSwipeableClose={() => {
        isSwiping.current = false;
      }}
      onSwipeableOpen={handleDelete}
      containerStyle={styles.container}
    >
      <NoteCard
        note={note}
        height={height}
        onOpen={handleOpen}
        onDelete={handleDelete}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { borderRadius: radius.md },
  backdrop: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
});
