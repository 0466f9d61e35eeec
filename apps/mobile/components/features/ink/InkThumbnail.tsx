import type { ReactNode } from "react";
import { IconTile } from "@/components/ui";
import { findExercise } from "@/practice/exercise";
import { radius } from "@/theme/tokens";
import { InkPicture } from "./InkPicture";

interface InkThumbnailProps {
  /** A stroke id or a letter id. An unknown one shows a plain tile. */
  exerciseId: string;
  size?: number;
}

export function InkThumbnail({
  exerciseId,
  size = 54,
}: InkThumbnailProps): ReactNode {
  const exercise = findExercise(exerciseId);
  if (!exercise) return <IconTile icon="help-outline" />;
  return (
    <InkPicture
      figure={exercise}
      width={size}
      height={size}
      style={{ borderRadius: radius.sm }}
    />
  );
}
