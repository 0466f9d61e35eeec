import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { SheetScreen } from "@/components/features/sheets/SheetScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { findSubjects } from "@/sheets/subjects";

export default function SheetRoute(): ReactNode {
  const { handId, exerciseId } = useLocalSearchParams<{
    handId?: string;
    exerciseId?: string;
  }>();
  const subjects = useMemo(
    () => findSubjects({ handId, exerciseId }),
    [handId, exerciseId],
  );
  return subjects ? <SheetScreen subjects={subjects} /> : <NotFoundScreen />;
}
