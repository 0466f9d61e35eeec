import { getHandOf, getHandStrokes, hands } from "@ductus/content";
import { parseISO } from "date-fns/parseISO";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { InkThumbnail } from "@/components/features/ink/InkThumbnail";
import {
  describeBestScore,
  ScoreBadge,
} from "@/components/features/progress/ScoreBadge";
import { AlphabetSection } from "@/components/features/reference/AlphabetSection";
import { ScrollContent } from "@/components/layout";
import { Button, ListGroup, ListRow, Notice } from "@/components/ui";
import { useTodayKey } from "@/lib/useTodayKey";
import { findExercise } from "@/practice/exercise";
import { formatLastPractice } from "@/progress/formatLastPractice";
import { getUpNext } from "@/progress/getUpNext";
import { sortByLatestPractice } from "@/progress/progressMetrics";
import type { ExerciseProgress } from "@/progress/progressRecords";
import { useProgress } from "@/progress/useProgress";
import { HandChips } from "./HandChips";
import { UpNextCard } from "./UpNextCard";

const NO_PROGRESS = new Map<string, ExerciseProgress>();

export function PracticePicker(): ReactNode {
  const { data, isPending, isError, refetch } = useProgress();
  const todayKey = useTodayKey();
  const [chosenHandId, setChosenHandId] = useState<string | null>(null);
  // The default hand depends on the scores, which load within a frame or two.
  if (isPending) return null;

  const exercises = data?.exercises ?? NO_PROGRESS;
  const latestRecord = sortByLatestPractice(exercises.values()).at(0);
  const defaultHand =
    (latestRecord && findExercise(latestRecord.exerciseId)?.hand) ?? hands[0];
  const hand = chosenHandId ? getHandOf({ handId: chosenHandId }) : defaultHand;
  const strokes = getHandStrokes(hand.id);
  return (
    <ScrollContent>
      {isError && (
        <>
          <Notice message="Your scores could not be read. You can still practise." />
          <Button label="Retry" variant="secondary" onPress={() => refetch()} />
        </>
      )}
      <UpNextCard {...getUpNext(strokes, exercises, parseISO(todayKey))} />
      <HandChips selectedHandId={hand.id} onSelect={setChosenHandId} />
      <ListGroup>
        {strokes.map((stroke) => {
          const progress = exercises.get(stroke.id);
          return (
            <ListRow
              key={stroke.id}
              title={stroke.name}
              subtitle={
                isError ? undefined : formatLastPractice(progress, todayKey)
              }
              leading={<InkThumbnail exerciseId={stroke.id} />}
              trailing={progress && <ScoreBadge progress={progress} />}
              trailingLabel={progress && describeBestScore(progress)}
              onPress={() => router.push(`/practice/${stroke.id}`)}
            />
          );
        })}
      </ListGroup>
      <AlphabetSection key={hand.id} hand={hand} />
    </ScrollContent>
  );
}
