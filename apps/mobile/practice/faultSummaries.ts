import type { FaultCode } from "@ductus/stroke-engine";

/** Each fault's name in Progress, and the question that it drafts for the coach. */
export const FAULT_SUMMARIES: Record<
  FaultCode,
  { name: string; question: string }
> = {
  reversedDirection: {
    name: "starting at the wrong end",
    question:
      "I keep writing this stroke in the wrong direction. Where should I start?",
  },
  shapeMismatch: {
    name: "losing the shape",
    question: "How should I practise the shape of this stroke?",
  },
  startOffset: {
    name: "missing the start",
    question:
      "I keep starting this stroke in the wrong place. Where should I start?",
  },
  incompletePath: {
    name: "stopping short",
    question: "My stroke stops short of the line. How do I fix it?",
  },
  endOvershoot: {
    name: "running past the end",
    question: "I overshoot and go past the line. How do I stop in time?",
  },
  unclosedPath: {
    name: "leaving it open",
    question: "My oval is not closed. How do I make the ends meet?",
  },
  baselineOffset: {
    name: "sitting too high or low",
    question:
      "My stroke misses the lines and sits too high or low. How do I fix it?",
  },
  widthDeviation: {
    name: "too wide or narrow",
    question: "My stroke comes out too wide or too narrow. How do I fix it?",
  },
  heightDeviation: {
    name: "too tall or short",
    question:
      "My stroke stops short of the lines or overshoots them. How do I fix it?",
  },
  slantDeviation: {
    name: "drifting off the slant",
    question: "My slant wanders. How do I keep it consistent?",
  },
  shapeDeviation: {
    name: "straying from the line",
    question: "How should I practise the shape of this stroke?",
  },
  excessUpstrokePressure: {
    name: "pressing on the way up",
    question: "My upstrokes are too heavy. How do I make them thin?",
  },
  earlyPressureOnset: {
    name: "pressing too soon",
    question: "I add weight too soon in the stroke. When should I press?",
  },
  latePressureRelease: {
    name: "releasing too late",
    question:
      "I carry the weight too far into the turn. When should I release?",
  },
  pressureVariance: {
    name: "uneven weight",
    question: "This stroke has uneven weight. How do I keep a steady pressure?",
  },
  jitter: {
    name: "a shaky line",
    question: "My line is shaky and wobbly. How do I make it smoother?",
  },
};
