import { useLocalSearchParams, useNavigation } from "expo-router";
import type { ReactNode } from "react";
import type { DraftPrefill } from "@/coach/useDraft";
import { CoachScreen } from "@/components/features/coach/CoachScreen";

export default function CoachRoute(): ReactNode {
  const { strokeId, question } = useLocalSearchParams();
  const navigation = useNavigation<{ setParams(params: DraftPrefill): void }>();
  return (
    <CoachScreen
      // A parameter that a link repeats arrives as an array.
      prefill={{
        strokeId: strokeId?.toString(),
        question: question?.toString(),
      }}
      onPrefillApplied={() =>
        navigation.setParams({ strokeId: undefined, question: undefined })
      }
    />
  );
}
