import { createNib, getNibWidth, type Size } from "@ductus/stroke-engine";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { DemonstrationLayer } from "@/components/features/ink/DemonstrationLayer";
import { GridLayer } from "@/components/features/ink/GridLayer";
import type { Demonstration } from "@/components/features/ink/useDemonstration";
import { useIsScreenVisible } from "@/lib/useIsScreenVisible";
import type { Exercise } from "@/practice/exercise";
import type { PracticeSession } from "@/practice/usePracticeSession";
import { usePreferences } from "@/settings/usePreferences";
import { CueLayer } from "./CueLayer";
import { ExemplarLayer } from "./ExemplarLayer";
import { FaultLayer } from "./FaultLayer";
import { FinishedInkLayer } from "./FinishedInkLayer";
import { LiveInkLayer } from "./LiveInkLayer";
import { layOutCanvas } from "./layOutCanvas";
import { useInkInput } from "./useInkInput";
import { useToolFilter } from "./useToolFilter";

interface CanvasSheetProps {
  exercise: Exercise;
  size: Size;
  session: PracticeSession;
  demonstration: Demonstration;
  hasSlantLines: boolean;
}

/** The sheet that the learner writes on: its layers, from the paper up. */
export function CanvasSheet({
  exercise,
  size,
  session,
  demonstration,
  hasSlantLines,
}: CanvasSheetProps): ReactNode {
  const { pressureSensitivity } = usePreferences();
  const { attempts, feedback, partIndex, isGuideVisible } = session;
  const layout = useMemo(() => layOutCanvas(exercise, size), [exercise, size]);
  const { unitSize } = layout.transform;
  const nib = createNib(layout.guides[partIndex].hand, {
    unitSize,
    sensitivity: pressureSensitivity,
  });
  const inkWidth = getNibWidth(nib);
  const isVisible = useIsScreenVisible();
  const input = useInkInput({
    ...useToolFilter(),
    nib,
    interruptionKey: `${size.width}x${size.height} ${isVisible}`,
    onStrokeStart: demonstration.stop,
    onStrokeEnd: (stroke) => session.addStroke(stroke, layout.guides),
  });

  const isWriting = input.chunks !== null || demonstration.isPlaying;
  const shownFeedback = isWriting ? null : feedback;
  return (
    <GestureDetector gesture={input.gesture}>
      <View
        collapsable={false}
        testID="canvas"
        accessible
        role="img"
        aria-label={`Canvas for ${exercise.name}`}
        style={[{ position: "absolute" }, size]}
      >
        <GridLayer
          layout={layout}
          hasSlantLines={hasSlantLines}
          hasMeasure={exercise.hand.gridType === "dots"}
        />
        {isGuideVisible && (
          <ExemplarLayer layout={layout} partIndex={partIndex} />
        )}
        {!isGuideVisible && shownFeedback?.isComplete && (
          <ExemplarLayer
            layout={layout}
            partIndex={null}
            offsetX={
              (shownFeedback.result.guideOffsetX * unitSize) /
              shownFeedback.transform.unitSize
            }
          />
        )}
        <FinishedInkLayer
          layout={layout}
          attempts={attempts}
          hasEarlierAttempts={isGuideVisible}
          isLatestDimmed={
            demonstration.isPlaying || (isWriting && partIndex === 0)
          }
        />
        <LiveInkLayer size={size} input={input} />
        {demonstration.isPlaying && (
          <DemonstrationLayer
            layout={layout}
            matchesLiveInk
            onFinish={demonstration.stop}
          />
        )}
        {isGuideVisible && (
          <CueLayer
            layout={layout}
            partIndex={partIndex}
            inkWidth={inkWidth}
            hasLaterDots={!shownFeedback?.isComplete}
          />
        )}
        {shownFeedback?.result.fault && (
          <FaultLayer
            layout={layout}
            fault={shownFeedback.result.fault}
            transform={shownFeedback.transform}
            inkWidth={inkWidth}
          />
        )}
      </View>
    </GestureDetector>
  );
}
