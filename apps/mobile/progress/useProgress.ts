import {
  queryOptions,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useToast } from "@/components/ui";
import { getDayKey } from "@/lib/dayKey";
import { type AttemptSummary, addAttempt } from "./addAttempt";
import {
  type ExerciseProgress,
  exerciseProgressStore,
  practiceDayStore,
} from "./progressRecords";

export interface Progress {
  exercises: ReadonlyMap<string, ExerciseProgress>;
  attemptCountByDay: ReadonlyMap<string, number>;
  unreadableCount: number;
}

async function readProgress(): Promise<Progress> {
  const [exercises, days] = await Promise.all([
    exerciseProgressStore.readAll(),
    practiceDayStore.readAll(),
  ]);
  return {
    exercises: new Map(
      exercises.values.map((record) => [record.exerciseId, record]),
    ),
    attemptCountByDay: new Map(
      days.values.map((day) => [day.dayKey, day.attemptCount]),
    ),
    unreadableCount: exercises.unreadableCount + days.unreadableCount,
  };
}

const progressQuery = queryOptions({
  queryKey: ["progress"],
  queryFn: readProgress,
});

export function useProgress(): UseQueryResult<Progress> {
  return useQuery(progressQuery);
}

/** Returns a function that stores an attempt's score, and tells the learner if it could not. */
export function useRecordAttempt(): (attempt: AttemptSummary) => void {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { mutate } = useMutation({
    // Each write follows its own read, so attempts are stored one at a time.
    scope: { id: "progress" },
    mutationFn: async (attempt: AttemptSummary) => {
      const record = addAttempt(
        await exerciseProgressStore.read(attempt.exerciseId),
        attempt,
      );
      await exerciseProgressStore.write(attempt.exerciseId, record);
      const dayKey = getDayKey(attempt.date);
      const attemptCount =
        ((await practiceDayStore.read(dayKey))?.attemptCount ?? 0) + 1;
      await practiceDayStore.write(dayKey, { dayKey, attemptCount });
      // A read that began before the writes must finish first, or its result would replace the update.
      await queryClient.prefetchQuery(progressQuery);
      queryClient.setQueryData(
        progressQuery.queryKey,
        (progress) =>
          progress && {
            ...progress,
            exercises: new Map(progress.exercises).set(
              record.exerciseId,
              record,
            ),
            attemptCountByDay: new Map(progress.attemptCountByDay).set(
              dayKey,
              attemptCount,
            ),
          },
      );
    },
    onError: () => showToast({ message: "That score could not be saved." }),
  });
  return mutate;
}
