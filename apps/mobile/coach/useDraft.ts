import { findStroke, type Stroke } from "@ductus/content";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { mergePrefill } from "./draft";
import type { DraftPrefill } from "./useDraftPrefill";

export interface Draft {
  text: string;
  stroke: Stroke | null;
  setText(text: string): void;
  detachStroke(): void;
}

/** Holds the unsent question and its attached stroke. */
export function useDraft({ strokeId, question }: DraftPrefill): Draft {
  const [text, setText] = useState("");
  const [stroke, setStroke] = useState<Stroke | null>(null);
  const previousPrefill = useRef("");

  const applyPrefill = useEffectEvent((prefill: DraftPrefill) => {
    setStroke(findStroke(prefill.strokeId ?? "") ?? null);
    if (prefill.question) {
      setText(mergePrefill(text, prefill.question, previousPrefill.current));
      previousPrefill.current = prefill.question;
    }
  });
  useEffect(() => {
    if (strokeId || question) applyPrefill({ strokeId, question });
  }, [strokeId, question]);

  return { text, stroke, setText, detachStroke: () => setStroke(null) };
}
