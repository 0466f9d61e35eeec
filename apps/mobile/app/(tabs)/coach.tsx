import type { ReactNode } from "react";
import { useDraftPrefill } from "@/coach/useDraftPrefill";
import { CoachScreen } from "@/components/features/coach/CoachScreen";

export default function CoachRoute(): ReactNode {
  return <CoachScreen prefill={useDraftPrefill()} />;
}
