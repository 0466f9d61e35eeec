import {
  type GuideGeometry,
  type PointerSample,
  scoreLetterStroke,
} from "@ductus/stroke-engine";
import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useRecordAttempt } from "@/progress/useProgress";
import { usePreferences } from "@/settings/usePreferences";
import {
  type Attempt,
  appendInkStroke,
  getOpenAttempt,
  getPartResults,
  isRejectedStroke,
  removeLastInkStroke,
} from "./attempts";
import { describeFeedback } from "./describeFeedback";
import type { Exercise } from "./exercise";
import { type Feedback, getFeedback } from "./getFeedback";

export interface FinishedStroke {
  path: string;
  samples: PointerSample[];
  /** True when a rotation, navigation, backgrounding or a system gesture ended it. It is then not scored. */
  isInterrupted: boolean;
}

export interface PracticeSession {
  attempts: Attempt[];
  feedback: Feedback | null;
  /** The part that the next stroke writes. */
  partIndex: number;
  isGuideVisible: boolean;
  toggleGuide: () => void;
  addStroke: (stroke: FinishedStroke, guides: readonly GuideGeometry[]) => void;
  undo: () => void;
  clear: () => void;
}

/** The ink on one canvas, with its scoring. */
export function usePracticeSession(exercise: Exercise): PracticeSession {
  const { pressureSensitivity } = usePreferences();
  const recordAttempt = useRecordAttempt();
  const [attempts, setAttempts] = useState<Attempt[]>([]);
  const [isGuideVisible, setIsGuideVisible] = useState(true);
  const partCount = exercise.parts.length;
  const openAttempt = getOpenAttempt(attempts, partCount);
  const openResults = getPartResults(openAttempt);

  function reportFeedback(feedback: Feedback): void {
    const { result, isComplete, isFromMemory } = feedback;
    const { title, advice } = describeFeedback(feedback, exercise);
    impactAsync(ImpactFeedbackStyle.Light);
    AccessibilityInfo.announceForAccessibility(
      `${result.score} out of 100. ${title}. ${advice}`,
    );
    if (!isComplete) return;
    const faultCode = result.fault?.code ?? null;
    recordAttempt({
      exerciseId: exercise.id,
      score: result.score,
      faultCode,
      isFromMemory,
      date: new Date(),
    });
  }

  function addStroke(
    { path, samples, isInterrupted }: FinishedStroke,
    guides: readonly GuideGeometry[],
  ): void {
    const results = isInterrupted
      ? null
      : scoreLetterStroke({
          parts: guides.map((guide, index) => ({
            guide,
            joinsPrevious: exercise.parts[index].joinsPrevious,
          })),
          partIndex: openResults.length,
          samples,
          isFromMemory: !isGuideVisible,
          guideOffsetX: openResults.at(0)?.guideOffsetX,
          sensitivity: pressureSensitivity,
        });
    const inkStroke = {
      path,
      transform: guides[0].transform,
      results: results ?? [],
      isRejected: isRejectedStroke(results ?? [], partCount),
    };
    const nextAttempts = appendInkStroke(attempts, inkStroke, {
      partCount,
      isFromMemory: !isGuideVisible,
    });
    setAttempts(nextAttempts);
    const feedback = results && getFeedback(nextAttempts.at(-1), partCount);
    if (feedback) reportFeedback(feedback);
  }

  return {
    attempts,
    feedback: useMemo(
      () => getFeedback(attempts.at(-1), partCount),
      [attempts, partCount],
    ),
    partIndex: openResults.length,
    isGuideVisible,
    toggleGuide: () => setIsGuideVisible(!isGuideVisible),
    addStroke,
    undo: () => setAttempts(removeLastInkStroke),
    clear: () => setAttempts([]),
  };
}
