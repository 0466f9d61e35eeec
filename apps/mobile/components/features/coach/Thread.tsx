import { type ReactElement, type ReactNode, useMemo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import {
  type CoachMessage,
  type Exchange,
  listMessages,
} from "@/coach/exchange";
import { contentColumn } from "@/components/layout";
import { spacing } from "@/theme/tokens";
import { PendingReply } from "./PendingReply";
import { QuestionBubble } from "./QuestionBubble";
import { ReplyCard } from "./ReplyCard";
import type { ThreadScroll } from "./useThreadScroll";

/** A reply fills most of a phone, so a few messages fill the first frame. */
const INITIAL_MESSAGE_COUNT = 6;
/** The mounted range, in viewport heights. */
const WINDOW_SIZE = 7;

interface ThreadProps {
  exchanges: readonly Exchange[];
  scroll: ThreadScroll;
  isBusy: boolean;
  /** Shown above the oldest message. */
  header: ReactElement | null;
  /** Shown below the newest message. */
  footer: ReactNode;
  onRetry: (question: CoachMessage) => void;
}

export function Thread({
  exchanges,
  scroll,
  isBusy,
  header,
  footer,
  onRetry,
}: ThreadProps): ReactNode {
  const { newest, earlier } = useMemo(() => {
    const [newest, ...earlier] = listMessages(exchanges).reverse();
    return { newest, earlier };
  }, [exchanges]);
  if (!newest) return null;

  const renderMessage = (message: CoachMessage): ReactElement =>
    message.role === "coach" ? (
      <ReplyCard reply={message} />
    ) : (
      <QuestionBubble
        question={message}
        isRetryDisabled={isBusy}
        onRetry={onRetry}
      />
    );

  return (
    <FlatList
      ref={scroll.listRef}
      inverted
      data={earlier}
      renderItem={({ item }) => (
        <View style={styles.row}>{renderMessage(item)}</View>
      )}
      // The newest message is outside the virtualized range, so that it is always mounted and measured.
      ListHeaderComponent={
        <View
          key={newest.id}
          style={styles.row}
          onLayout={(event) => {
            if (newest.role === "coach") scroll.onReplyLayout(newest.id, event);
          }}
        >
          {renderMessage(newest)}
          {newest.status === "sending" && <PendingReply />}
          {footer}
        </View>
      }
      ListFooterComponent={header}
      ListFooterComponentStyle={styles.row}
      initialNumToRender={INITIAL_MESSAGE_COUNT}
      windowSize={WINDOW_SIZE}
      // Android's default clipping prevents text selection.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLayout={scroll.onViewportLayout}
      onScrollBeginDrag={scroll.stopFollowing}
      contentContainerStyle={[contentColumn.text, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, flex-end starts a short thread at the top.
  content: { flexGrow: 1, justifyContent: "flex-end" },
  row: { gap: spacing.md, paddingVertical: spacing.md / 2 },
});
