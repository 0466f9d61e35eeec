import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect } from "react";

export interface DraftPrefill {
  strokeId?: string;
  question?: string;
  /** The canvas that the link came from. */
  exerciseId?: string;
}

/** Returns the params of a link to the Coach tab, then clears them, so that the same link is a change again. */
export function useDraftPrefill(): DraftPrefill {
  const navigation = useNavigation<{ setParams(params: DraftPrefill): void }>();
  const params = useLocalSearchParams();
  // A parameter that a link repeats arrives as an array.
  const strokeId = params.strokeId?.toString();
  const question = params.question?.toString();
  const exerciseId = params.exerciseId?.toString();

  useEffect(() => {
    if (!strokeId && !question) return;
    // The tab navigator overwrites a change made in the commit that delivers the params.
    const timeout = setTimeout(() =>
      navigation.setParams({
        strokeId: undefined,
        question: undefined,
        exerciseId: undefined,
      }),
    );
    return () => clearTimeout(timeout);
  }, [navigation, strokeId, question]);

  return { strokeId, question, exerciseId };
}
