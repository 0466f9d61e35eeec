import type { Stroke } from "@ductus/content";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { AdviceCard } from "@/components/features/reference/AdviceCard";
import { spacing } from "@/theme/tokens";

/** The reference's advice on the stroke being written, for the room beside a tablet's canvas. */
export function StrokeAdvice({ stroke }: { stroke: Stroke }): ReactNode {
  return (
    <ScrollView contentContainerStyle={{ gap: spacing.md }}>
      <AdviceCard
        label={stroke.name}
        text={stroke.character}
        icon="eye-outline"
      />
      <AdviceCard
        label="What to avoid"
        text={stroke.avoid}
        icon="alert-circle-outline"
        tone="accent"
      />
    </ScrollView>
  );
}
