import type { Fault, HandMetrics } from "@ductus/stroke-engine";

export type FaultValues = Pick<Fault, "code" | "amount" | "expectedSlantDeg">;

export interface Correction {
  /** A few words, written beside the ink. */
  label: string;
  message: string;
}

const MOSTLY_MISSING_SHARE = 0.75;

function describeSlant(
  { amount, expectedSlantDeg = 90 }: FaultValues,
  hand: HandMetrics,
): Correction {
  const hasSlantLines =
    hand.gridType !== "square" &&
    Math.round(expectedSlantDeg) === hand.slantDeg;
  const cure = hasSlantLines
    ? "Pull along the slant lines."
    : "Match the angle of the model.";
  const degrees = `${Math.max(Math.round(Math.abs(amount)), 1)}°`;
  if (Math.round(expectedSlantDeg) === 90) {
    const side = amount > 0 ? "left" : "right";
    return {
      label: "Keep it upright",
      message: `It leans ${degrees} to the ${side}. Pull straight towards you.`,
    };
  }
  const isTooUpright = amount > 0 === expectedSlantDeg < 90;
  return isTooUpright
    ? {
        label: "Lean it more",
        message: `It stands ${degrees} too upright. ${cure}`,
      }
    : {
        label: "Lean it less",
        message: `It leans ${degrees} too far. ${cure}`,
      };
}

/** Words a fault as the teacher of `hand` would. */
export function describeFault(
  fault: FaultValues,
  hand: HandMetrics,
): Correction {
  const isPositive = fault.amount > 0;
  const percent = `${Math.round(Math.abs(fault.amount) * 100)}%`;
  const tool = {
    pointedPen: "nib",
    broadEdge: "nib",
    brush: "brush",
    reed: "reed",
  }[hand.tool];
  const weight = hand.tool === "pointedPen" ? "shade" : "weight";
  const frame =
    hand.gridType === "square" ? "in the square" : "against the lines";
  switch (fault.code) {
    case "reversedDirection":
      return {
        label: "Start at the dot",
        message:
          "Right shape, wrong way round. Start at the dot and follow the arrow.",
      };
    case "shapeMismatch":
      return {
        label: "Follow the guide",
        message:
          "That is a different shape. Press play to watch it, then trace it slowly.",
      };
    case "startOffset":
      return {
        label: "Start on the dot",
        message: `You set off away from the start. Place the ${tool} first, then move.`,
      };
    case "incompletePath":
      if (fault.amount > MOSTLY_MISSING_SHARE) {
        return {
          label: "Pull it further",
          message: `A touch is not enough. Pull the ${tool} the whole way along the model.`,
        };
      }
      return {
        label: "Keep going",
        message:
          "You stopped short. Carry the stroke to its end before you lift.",
      };
    case "endOvershoot":
      return {
        label: "Stop sooner",
        message:
          "The stroke runs past its end. Slow down as you arrive, then lift.",
      };
    case "unclosedPath":
      return {
        label: "Close it",
        message:
          "There is a gap. Carry on round until you meet your starting point.",
      };
    case "baselineOffset":
      return {
        label: isPositive ? "Sit it lower" : "Sit it higher",
        message: `The stroke sits too ${isPositive ? "high" : "low"} ${frame}. Find its height before you start.`,
      };
    case "widthDeviation":
      return isPositive
        ? {
            label: "Make it narrower",
            message: `It is ${percent} too wide. Give it less room from side to side.`,
          }
        : {
            label: "Make it wider",
            message: `It is ${percent} too narrow. Give it more room from side to side.`,
          };
    case "heightDeviation":
      return isPositive
        ? {
            label: "Make it shorter",
            message: `It is ${percent} too tall. Let the lines set its height.`,
          }
        : {
            label: "Make it taller",
            message: `It is ${percent} too short. Reach for its full height.`,
          };
    case "slantDeviation":
      return describeSlant(fault, hand);
    case "shapeDeviation":
      return {
        label: "Strays here",
        message: `The ink strays from the model at the mark. Look ahead of the ${tool}.`,
      };
    case "excessUpstrokePressure":
      return {
        label: "Lighter going up",
        message: `You press on the way up. Let the ${tool} just skim the page.`,
      };
    case "earlyPressureOnset":
      return {
        label: "Press later",
        message: `The ${weight} starts too soon. Stay light for longer, then press.`,
      };
    case "latePressureRelease":
      return {
        label: "Release earlier",
        message: `The ${weight} runs on too long. Ease off before you reach the mark.`,
      };
    case "pressureVariance":
      return isPositive
        ? {
            label: "Too heavy here",
            message: `The ${weight} bulges at the mark. Change pressure gradually.`,
          }
        : {
            label: "Too light here",
            message: `The ${weight} thins at the mark. Hold your pressure through it.`,
          };
    case "jitter":
      return {
        label: "Steady here",
        message:
          "The line trembles. Loosen your grip and move from the arm, a little faster.",
      };
  }
}
