import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import type { Exchange } from "@/coach/exchange";

/** Reads the outcome of a send to a screen reader. Replies loaded from storage are not read. */
export function useReplyAnnouncement(newest: Exchange | undefined): void {
  const wasSending = useRef(false);
  useEffect(() => {
    const isSending = newest?.question.status === "sending";
    if (newest && wasSending.current && !isSending) {
      AccessibilityInfo.announceForAccessibility(
        newest.reply?.text ??
          "Your question was not answered. You can retry it.",
      );
    }
    wasSending.current = isSending;
  }, [newest]);
}
