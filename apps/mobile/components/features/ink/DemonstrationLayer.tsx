import { buildExemplarPieces, getArcLengths } from "@ductus/stroke-engine";
import { type ReactNode, useEffect, useMemo } from "react";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useTheme } from "@/theme/ThemeProvider";
import { AnimatedPath } from "./AnimatedPath";
import { SvgLayer } from "./SvgLayer";
import type { SheetLayout } from "./sheetLayout";

/** A teacher's pace. */
const SPEED_PT_PER_MS = 0.15;
const MIN_PART_DURATION_MS = 400;
const PEN_LIFT_DURATION_MS = 400;

interface Timeline {
  /** Each piece of ink, with the time at which it appears. */
  pieces: { path: string; timeMs: number }[];
  durationMs: number;
}

function buildTimeline(layout: SheetLayout, matchesLiveInk: boolean): Timeline {
  const timeline: Timeline = { pieces: [], durationMs: 0 };
  for (const guide of layout.guides) {
    const arcLengths = getArcLengths(guide.points);
    const totalLength = arcLengths[arcLengths.length - 1];
    const partDurationMs = Math.max(
      totalLength / SPEED_PT_PER_MS,
      MIN_PART_DURATION_MS,
    );
    buildExemplarPieces(guide, { matchesLiveInk }).forEach((path, index) => {
      timeline.pieces.push({
        path,
        timeMs:
          timeline.durationMs +
          (partDurationMs * arcLengths[index]) / totalLength,
      });
    });
    timeline.durationMs += partDurationMs + PEN_LIFT_DURATION_MS;
  }
  return timeline;
}

interface DemonstrationLayerProps {
  layout: SheetLayout;
  matchesLiveInk?: boolean;
  onFinish: () => void;
}

/** Writes the figure once, part by part. Unmounting cancels it. */
export function DemonstrationLayer({
  layout,
  matchesLiveInk = false,
  onFinish,
}: DemonstrationLayerProps): ReactNode {
  const { colors } = useTheme();
  const { pieces, durationMs } = useMemo(
    () => buildTimeline(layout, matchesLiveInk),
    [layout, matchesLiveInk],
  );
  const elapsedMs = useSharedValue(0);

  useEffect(() => {
    // The learner asked for this motion, and it is the content, so Reduce Motion keeps it.
    const timing = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    elapsedMs.value = withTiming(durationMs, timing, (isFinished) => {
      if (isFinished) scheduleOnRN(onFinish);
    });
    return () => cancelAnimation(elapsedMs);
  }, [durationMs, elapsedMs, onFinish]);

  const animatedProps = useAnimatedProps(() => {
    let path = "";
    for (const piece of pieces) {
      if (piece.timeMs <= elapsedMs.value) path += piece.path;
    }
    return { d: path };
  });

  return (
    <SvgLayer size={layout.size} testID="demonstration">
      <AnimatedPath animatedProps={animatedProps} fill={colors.ink} />
    </SvgLayer>
  );
}
