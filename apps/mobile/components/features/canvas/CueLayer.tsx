import { getDistance } from "@ductus/stroke-engine";
import { memo, type ReactNode } from "react";
import { DirectionMarks, StartDot } from "@/components/features/ink/StartMarks";
import { SvgLayer } from "@/components/features/ink/SvgLayer";
import type { SheetLayout } from "@/components/features/ink/sheetLayout";

/** A later start dot this close to an earlier one waits for its turn. */
const MIN_DOT_DISTANCE_PT = 20;

interface CueLayerProps {
  layout: SheetLayout;
  partIndex: number;
  inkWidth: number;
  /** False over a finished letter, whose dots they would hide. */
  hasLaterDots: boolean;
}

/** The start dots and direction arrows, which lie over the ink. */
export const CueLayer = memo(function CueLayer({
  layout,
  partIndex,
  inkWidth,
  hasLaterDots,
}: CueLayerProps): ReactNode {
  const { guides } = layout;
  const isLetter = guides.length > 1;
  const upcoming = guides
    .map((guide, index) => ({ guide, number: index + 1 }))
    .slice(partIndex, hasLaterDots ? undefined : partIndex + 1);
  const visibleDots = upcoming.filter(({ guide }, index) =>
    upcoming
      .slice(0, index)
      .every(
        (earlier) =>
          getDistance(earlier.guide.points[0], guide.points[0]) >=
          MIN_DOT_DISTANCE_PT,
      ),
  );
  return (
    <SvgLayer size={layout.size}>
      <DirectionMarks guide={guides[partIndex]} inkWidth={inkWidth} />
      {visibleDots.map(({ guide, number }) => (
        <StartDot
          key={number}
          guide={guide}
          number={isLetter ? number : undefined}
          isCurrent={number === partIndex + 1}
        />
      ))}
    </SvgLayer>
  );
});
