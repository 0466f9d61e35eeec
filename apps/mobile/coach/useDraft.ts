import { findStroke, type Stroke } from "@ductus/content";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { mergePrefill } from "./draft";

/** What a link to the Coach tab carries. */
export interface DraftPrefill {
  strokeId?: string;
  question?: string;
}

export interface Draft {
  text: string;
  stroke: Stroke | null;
  setText(text: string): void;
  detachStroke(): void;
}

/** Holds the unsent question. `onPrefillApplied` must clear `prefill`, so that the same link applies again. */
export function useDraft(
  { strokeId, question }: DraftPrefill,
  onPrefillApplied: () => void,
): Draft {
  const [text, setText] = useState("");
  const [stroke, setStroke] = useState<Stroke | null>(null);
  const previousPrefill = useRef("");

  const applyPrefill = useEffectEvent((prefill: DraftPrefill) => {
    setStroke(findStroke(prefill.strokeId ?? "") ?? null);
    if (prefill.question) {
      setText(mergePrefill(text, prefill.question, previousPrefill.current));
      previousPrefill.current = prefill.question;
    }
    onPrefillApplied();
  });
  useEffect(() => {
    if (strokeId || question) applyPrefill({ strokeId, question });
  }, [strokeId, question]);

  return { text, stroke, setText, detachStroke: () => setStroke(null) };
}
