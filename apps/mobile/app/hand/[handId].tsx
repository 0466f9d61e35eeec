import { findHand } from "@ductus/content";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { HandScreen } from "@/components/features/reference/HandScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";

export default function HandRoute(): ReactNode {
  const { handId } = useLocalSearchParams<{ handId: string }>();
  const hand = findHand(handId);
  return hand ? <HandScreen hand={hand} /> : <NotFoundScreen />;
}
