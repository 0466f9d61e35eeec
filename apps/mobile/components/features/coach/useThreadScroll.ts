import { type RefObject, useRef } from "react";
import type { FlatList, LayoutChangeEvent } from "react-native";
import type { CoachMessage } from "@/coach/exchange";

/** Points left above a long reply, enough to show a one-line question. */
const QUESTION_PREVIEW_HEIGHT = 64;

export interface ThreadScroll {
  listRef: RefObject<FlatList<CoachMessage> | null>;
  onViewportLayout(event: LayoutChangeEvent): void;
  onReplyLayout(messageId: string, event: LayoutChangeEvent): void;
  stopFollowing(): void;
  scrollToEnd(): void;
}

/**
 * Keeps the start of the newest reply in view until the learner scrolls.
 * The list is inverted: offset 0 shows the end of the thread.
 */
export function useThreadScroll(): ThreadScroll {
  const listRef = useRef<FlatList<CoachMessage>>(null);
  const viewportHeight = useRef(0);
  const newest = useRef({ messageId: "", height: 0 });
  const isFollowing = useRef(true);

  const scrollToReply = (): void => {
    if (!isFollowing.current || viewportHeight.current === 0) return;
    const overflow =
      newest.current.height + QUESTION_PREVIEW_HEIGHT - viewportHeight.current;
    listRef.current?.scrollToOffset({
      offset: Math.max(overflow, 0),
      animated: false,
    });
  };

  return {
    listRef,
    onViewportLayout({ nativeEvent: { layout } }) {
      // A hidden screen can report an empty layout.
      if (layout.height === 0) return;
      // A reply often arrives while the keyboard is still closing.
      const hasGrown = layout.height > viewportHeight.current;
      viewportHeight.current = layout.height;
      if (hasGrown) scrollToReply();
    },
    onReplyLayout(messageId, { nativeEvent: { layout } }) {
      if (layout.height === 0) return;
      if (messageId !== newest.current.messageId) isFollowing.current = true;
      newest.current = { messageId, height: layout.height };
      scrollToReply();
    },
    stopFollowing() {
      isFollowing.current = false;
    },
    scrollToEnd() {
      isFollowing.current = false;
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    },
  };
}
