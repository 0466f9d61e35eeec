import { findStroke } from "@ductus/content";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StrokeScreen } from "@/components/features/reference/StrokeScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";

export default function StrokeRoute(): ReactNode {
  const { strokeId } = useLocalSearchParams<{ strokeId: string }>();
  const stroke = findStroke(strokeId);
  return stroke ? <StrokeScreen stroke={stroke} /> : <NotFoundScreen />;
}
