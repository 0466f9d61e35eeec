import { getHandOf, type Stroke, strokes } from "@ductus/content";
import {
  faultCodes,
  type GuideGeometry,
  measureSlantDeg,
  sampleGuide,
  scoreAttempt,
  transformGuide,
} from "@ductus/stroke-engine";
import {
  CAREFUL_FINGER,
  createRandom,
  drawGaussian,
  getQuantile,
  LIGHT_STYLUS,
  placeGuides,
  runInjections,
  SLOPPY_FINGER,
  simulateTrace,
  type Writer,
} from "@ductus/stroke-engine/simulation";
import { formatRate } from "./formatRate";

const TRIALS_PER_STROKE = 10;
const QUANTILES = { min: 0, "5%": 0.05, median: 0.5, "95%": 0.95, max: 1 };
/** Standard deviations of a learner's errors without a guide. */
const RECALL_ERROR = { widthShare: 0.15, heightShare: 0.06, slantDeg: 4 };

interface Trial {
  stroke: Stroke;
  guide: GuideGeometry;
  seed: number;
}

const strokeGuides = strokes.map((stroke) => ({
  stroke,
  guide: placeGuides([stroke], getHandOf(stroke))[0],
}));
const trials = strokeGuides.flatMap((entry, index) =>
  Array.from({ length: TRIALS_PER_STROKE }, (_, trial) => ({
    ...entry,
    seed: index * TRIALS_PER_STROKE + trial,
  })),
);

function printQuantiles(title: string, rows: Record<string, number[]>): void {
  const summarize = (values: number[]): object =>
    Object.fromEntries([
      ["count", values.length],
      ...Object.entries(QUANTILES).map(([name, rank]) => [
        name,
        Number(getQuantile(values, rank).toFixed(2)),
      ]),
    ]);
  console.log(title);
  console.table(
    Object.fromEntries(
      Object.entries(rows).map(([name, values]) => [name, summarize(values)]),
    ),
  );
}

function scoreTrace({ guide, seed }: Trial, writer: Writer): number {
  return (
    scoreAttempt({
      guide,
      samples: simulateTrace(guide.points, { ...writer, seed }),
    })?.score ?? 0
  );
}

function scoreRecall({ stroke, guide, seed }: Trial): number {
  const random = createRandom(seed);
  const recalled = sampleGuide(
    {
      ...stroke,
      scale: [
        1 + drawGaussian(random) * RECALL_ERROR.widthShare,
        1 + drawGaussian(random) * RECALL_ERROR.heightShare,
      ],
      slantDeg:
        guide.hand.slantDeg + drawGaussian(random) * RECALL_ERROR.slantDeg,
    },
    guide.hand,
  );
  const samples = simulateTrace(
    transformGuide(recalled, guide.transform).points,
    { ...CAREFUL_FINGER, seed },
  );
  return scoreAttempt({ guide, samples, isFromMemory: true })?.score ?? 0;
}

function measureRateGaps(writer: Writer): number[] {
  return trials.map((trial) =>
    Math.abs(
      scoreTrace(trial, { ...writer, rateHz: 60 }) -
        scoreTrace(trial, { ...writer, rateHz: 240 }),
    ),
  );
}

/** Compares the slant under jitter with the clean guide's, on strokes that have a slant score. */
function measureSlantErrors(): number[] {
  return trials.flatMap(({ guide, seed }) => {
    if (
      scoreAttempt({ guide, samples: simulateTrace(guide.points) })
        ?.slantScore === undefined
    )
      return [];
    const expectedDeg = measureSlantDeg(guide.points);
    const actualDeg = measureSlantDeg(
      simulateTrace(guide.points, { jitterPt: 1, seed }),
    );
    return expectedDeg === null || actualDeg === null
      ? []
      : [Math.abs(actualDeg - expectedDeg)];
  });
}

function printInjections(): void {
  const allSeries = strokeGuides.flatMap(({ guide }) => runInjections(guide));
  const groups = [
    ...faultCodes.map((code) => ({
      name: code,
      series: allSeries.filter((series) => series.code === code),
    })),
    { name: "all", series: allSeries },
  ];
  console.log("One injected fault");
  console.table(
    groups
      .filter(({ series }) => series.length > 0)
      .map(({ name, series }) => ({
        fault: name,
        named: formatRate(series.flatMap(({ outcomes }) => outcomes)),
        "series where a larger fault scored higher": formatRate(
          series.map(({ hasScoreRise }) => hasScoreRise),
        ),
      })),
  );
}

/** Prints the figures of simulated writers on every catalog stroke. */
export function reportCatalog(): void {
  const scoreTraces = (writer: Writer): number[] =>
    trials.map((trial) => scoreTrace(trial, writer));
  printQuantiles(`Scores over ${strokes.length} strokes`, {
    "exact finger": scoreTraces({}),
    "exact stylus": scoreTraces(LIGHT_STYLUS),
    "careful finger": scoreTraces(CAREFUL_FINGER),
    "sloppy finger": scoreTraces(SLOPPY_FINGER),
    "from memory": trials.map(scoreRecall),
  });
  printQuantiles("Score gap between 60 and 240 Hz", {
    "careful stylus, no sensor noise": measureRateGaps({
      ...CAREFUL_FINGER,
      ...LIGHT_STYLUS,
      jitterPt: 0,
    }),
    "sloppy finger, no sensor noise": measureRateGaps({
      ...SLOPPY_FINGER,
      jitterPt: 0,
    }),
    "careful finger": measureRateGaps(CAREFUL_FINGER),
    "sloppy finger": measureRateGaps(SLOPPY_FINGER),
    "1 pt of jitter": measureRateGaps({ jitterPt: 1 }),
  });
  printQuantiles("Slant error in degrees", {
    "1 pt of jitter": measureSlantErrors(),
  });
  printInjections();
}
