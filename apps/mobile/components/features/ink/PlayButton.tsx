import type { ReactNode } from "react";
import { IconButton } from "@/components/ui";
import type { Demonstration } from "./useDemonstration";

export function PlayButton({
  demonstration,
}: {
  demonstration: Demonstration;
}): ReactNode {
  return demonstration.isPlaying ? (
    <IconButton
      icon="stop-circle-outline"
      label="Stop demonstration"
      onPress={demonstration.stop}
    />
  ) : (
    <IconButton
      icon="play-circle-outline"
      label="Play demonstration"
      onPress={demonstration.start}
    />
  );
}
