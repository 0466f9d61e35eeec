import { letters, strokes } from "@ductus/content";
import { type Page, test } from "@playwright/test";
import { drawWithFinger, getGuidePoints } from "./canvas";
import {
  createCoachThread,
  createNotes,
  createProgress,
  storeRecords,
} from "./storedData";

// Times the production web build through its own controls. It asserts nothing and is not part of `npm test`.

const ROUND_COUNT = 5;
const EXERCISE_IDS = [...strokes, ...letters].map(({ id }) => id);
const DATA_SIZES = [
  {
    name: "small",
    noteCount: 500,
    questionCount: 10,
    exerciseCount: 38,
    dayCount: 6,
    inkStrokeCount: 20,
  },
  {
    name: "large",
    noteCount: 5000,
    questionCount: 100,
    exerciseCount: 380,
    dayCount: 60,
    inkStrokeCount: 200,
  },
];

test.use({ hasTouch: true });
test.setTimeout(600_000);

/** Returns the time from the last input event of `act` to the first frame in which `selector` matches. */
async function measureResponseMs(
  page: Page,
  act: () => Promise<unknown>,
  selector: string,
): Promise<number> {
  const result = await page.evaluateHandle((expectedSelector) => {
    let inputTime: number | null = null;
    for (const type of ["pointerup", "input"]) {
      addEventListener(
        type,
        (event) => {
          inputTime = event.timeStamp;
        },
        { capture: true, once: true },
      );
    }
    const durationMs = new Promise<number>((resolve, reject) => {
      setTimeout(
        () => reject(new Error(`Nothing matched ${expectedSelector}`)),
        15_000,
      );
      const checkFrame = (): void => {
        if (inputTime !== null && document.querySelector(expectedSelector))
          resolve(performance.now() - inputTime);
        else requestAnimationFrame(checkFrame);
      };
      checkFrame();
    });
    return { durationMs };
  }, selector);
  await act();
  return result.evaluate(({ durationMs }) => durationMs);
}

const selectLabel = (prefix: string): string => `[aria-label^="${prefix}"]`;

async function measureRound(page: Page): Promise<Record<string, number>> {
  const press = (label: string) => () =>
    page.locator(selectLabel(label)).locator("visible=true").last().click();
  const type = (label: string, text: string) => () =>
    page.getByLabel(label).fill(text);
  const measure = (
    act: () => Promise<unknown>,
    label: string,
  ): Promise<number> => measureResponseMs(page, act, selectLabel(label));
  const timings: Record<string, number> = {};

  await page.goto("/", { waitUntil: "commit" });
  timings.launch = (await (
    await page.waitForFunction(
      (selector) => document.querySelector(selector) && performance.now(),
      selectLabel("Uncial"),
    )
  ).jsonValue()) as number;
  timings["catalog search"] = await measure(
    type("Search hands and strokes", "o"),
    "Oval",
  );
  await press("Clear search")();
  timings["hand with most strokes"] = await measure(
    press("Arabic"),
    "Naskh alif",
  );
  timings["stroke detail"] = await measure(press("Naskh jīm"), "Diagram");
  await press("Back")();
  timings["practice sheet"] = await measure(
    press("Print a practice sheet"),
    "Share PDF",
  );
  timings["alphabet sheet preview"] = await measure(
    press("Alphabet"),
    "Next page",
  );
  await press("Back")();
  timings["letter canvas"] = await measure(press("Practise shīn"), "Canvas");
  await press("Back")();
  await press("Back")();
  timings["practice tab"] = await measure(press("Practice"), "Practise");
  timings["coach thread"] = await measure(press("Coach"), "Your question");
  timings.journal = await measure(press("Journal"), "Shade, Copperplate");
  timings["journal search"] = await measureResponseMs(
    page,
    type("Search notes", "entry 432."),
    '[aria-label$="Entry 432."]',
  );
  timings.progress = await measure(press("Progress"), "Previous month");
  return timings;
}

async function measureScoringMs(
  page: Page,
  earlierStrokeCount: number,
): Promise<number[]> {
  await page.goto("/practice/copperplate-oval");
  const points = await getGuidePoints(page);
  const sparsePoints = points.filter((_, index) => index % 8 === 0);
  for (let count = 0; count < earlierStrokeCount; count++)
    await drawWithFinger(page, sparsePoints);
  const durations: number[] = [];
  for (let round = 0; round < ROUND_COUNT; round++) {
    await drawWithFinger(page, [...sparsePoints].reverse());
    durations.push(
      await measureResponseMs(
        page,
        () => drawWithFinger(page, points),
        `${selectLabel("Score 100")},${selectLabel("Score 9")}`,
      ),
    );
  }
  return durations;
}

const getMedian = (values: number[]): number =>
  Math.round(
    values.sort((first, second) => first - second)[
      Math.floor(values.length / 2)
    ],
  );

for (const size of DATA_SIZES) {
  test(`${size.name} data`, async ({ page }) => {
    await storeRecords(page, {
      ...createNotes(size.noteCount),
      ...createCoachThread(size.questionCount),
      ...createProgress(
        EXERCISE_IDS.slice(0, size.exerciseCount),
        size.dayCount,
      ),
    });
    const rounds: Record<string, number>[] = [];
    for (let round = 0; round < ROUND_COUNT; round++)
      rounds.push(await measureRound(page));
    const medians = Object.keys(rounds[0]).map((name) => [
      name,
      getMedian(rounds.map((round) => round[name])),
    ]);
    const scoringMs = getMedian(
      await measureScoringMs(page, size.inkStrokeCount),
    );
    console.table({
      ...Object.fromEntries(medians),
      "lift to score": scoringMs,
    });
  });
}
