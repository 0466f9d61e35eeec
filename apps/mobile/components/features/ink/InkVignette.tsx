import { getHandOf } from "@ductus/content";
import type { ReactNode } from "react";
import { getWordFigure } from "@/practice/exercise";
import { radius } from "@/theme/tokens";
import { InkPicture } from "./InkPicture";

interface InkVignetteProps {
  handId: string;
  /** Graphemes that the hand has. */
  word: string;
  width?: number;
  height?: number;
}

/** A word on ruled paper, the picture of an empty state. */
export function InkVignette({
  handId,
  word,
  width = 220,
  height = 120,
}: InkVignetteProps): ReactNode {
  const figure = getWordFigure(getHandOf({ handId }), [...word]);
  return (
    <InkPicture
      figure={figure}
      width={width}
      height={height}
      hasRules
      style={{ borderRadius: radius.md }}
    />
  );
}
