import { useRef } from "react";
import { useToast } from "@/components/ui";
import { usePreferences } from "@/settings/usePreferences";

interface ToolFilter {
  acceptsTool: (isStylus: boolean) => boolean;
  onStrokeRejected: () => void;
}

/** Ignores fingers once a stylus has drawn, or when Settings says so, and offers the way back. */
export function useToolFilter(): ToolFilter {
  const { isStylusOnly } = usePreferences();
  const showToast = useToast();
  // Null until this canvas has seen a stylus, or the learner has asked for a finger.
  const isFingerAllowed = useRef<boolean | null>(null);
  return {
    acceptsTool: (isStylus) => {
      if (isStylus) isFingerAllowed.current = false;
      return isStylus || (isFingerAllowed.current ?? !isStylusOnly);
    },
    onStrokeRejected: () =>
      showToast({
        message: "Only the stylus draws.",
        action: {
          label: "Use finger",
          onPress: () => {
            isFingerAllowed.current = true;
          },
        },
      }),
  };
}
