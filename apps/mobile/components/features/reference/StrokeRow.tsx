import type { Stroke } from "@ductus/content";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { InkThumbnail } from "@/components/features/ink/InkThumbnail";
import { ListRow } from "@/components/ui";

export function StrokeRow({
  stroke,
  subtitle,
}: {
  stroke: Stroke;
  subtitle: string;
}): ReactNode {
  return (
    <ListRow
      title={stroke.name}
      subtitle={subtitle}
      subtitleLineCount={2}
      leading={<InkThumbnail exerciseId={stroke.id} />}
      onPress={() => router.push(`/stroke/${stroke.id}`)}
    />
  );
}
