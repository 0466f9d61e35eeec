import AsyncStorage from "@react-native-async-storage/async-storage";
import { impactAsync } from "expo-haptics";
import { fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import { exerciseProgressStore } from "@/progress/progressRecords";
import {
  drawStroke,
  getGuidePoints,
  getInkPaths,
  openCanvas,
} from "@/test/canvas";
import { advanceTime, pressButton } from "@/test/renderApp";

jest.mock("expo-haptics");

const getScoreButton = (name = /^Score \d+/) =>
  screen.getByRole("button", { name });

async function drawReversedShade() {
  await openCanvas("copperplate-shade");
  await drawStroke(getGuidePoints().reverse());
}

test("an exact trace scores at least 95", async () => {
  await openCanvas("copperplate-oval");

  await drawStroke(getGuidePoints());

  expect(getScoreButton(/^Score (9[5-9]|100)\./)).toBeOnTheScreen();
});

test("a reversed trace is told to start at the dot", async () => {
  await drawReversedShade();

  expect(getScoreButton(/Start at the dot/)).toBeOnTheScreen();
});

test("a fault is marked on the ink", async () => {
  await drawReversedShade();

  expect(screen.getByTestId("fault-mark")).toBeOnTheScreen();
});

test("a result is announced to a screen reader", async () => {
  await drawReversedShade();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/out of 100.*Start at the dot/),
  );
});

test("a result gives one light haptic", async () => {
  jest.mocked(impactAsync).mockClear();

  await drawReversedShade();

  expect(impactAsync.mock.calls).toEqual([["light"]]);
});

test("a stray tap is not an attempt", async () => {
  await openCanvas("copperplate-oval");

  await drawStroke([{ x: 30, y: 30 }]);

  expect(await exerciseProgressStore.read("copperplate-oval")).toBeNull();
});

test("an attempt stores scores and no points", async () => {
  await drawReversedShade();

  expect(await exerciseProgressStore.read("copperplate-shade")).toEqual({
    exerciseId: "copperplate-shade",
    attemptCount: 1,
    bestScore: expect.any(Number),
    bestMemoryScore: null,
    lastPracticedAt: expect.any(String),
    days: [
      {
        dayKey: expect.any(String),
        attemptCount: 1,
        scoreTotal: expect.any(Number),
      },
    ],
    recentFaults: ["reversedDirection"],
  });
});

test("a score shows when the first read of progress ends after its write", async () => {
  await openCanvas("copperplate-shade");
  jest
    .mocked(AsyncStorage.getAllKeys)
    .mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 500, [])),
    );

  await drawStroke(getGuidePoints());
  await advanceTime(1000);
  await pressButton("Back");
  fireEvent.press(screen.getByLabelText("Practice"));

  expect(
    await screen.findByLabelText(/^Shade, Today, best score/),
  ).toBeOnTheScreen();
});

test("a score that cannot be stored is reported", async () => {
  await openCanvas("copperplate-shade");
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(new Error("SQLITE_FULL"));

  await drawStroke(getGuidePoints());

  expect(screen.getByText("That score could not be saved.")).toBeOnTheScreen();
});

describe("from memory", () => {
  async function drawShiftedFromMemory() {
    await openCanvas("copperplate-shade");
    const points = getGuidePoints().map(({ x, y }) => ({ x: x + 80, y }));
    fireEvent.press(screen.getByRole("switch", { name: "Show guide" }));
    await drawStroke(points);
  }

  test("horizontal position is free", async () => {
    await drawShiftedFromMemory();

    expect(
      (await exerciseProgressStore.read("copperplate-shade")).bestMemoryScore,
    ).toBeGreaterThanOrEqual(95);
  });

  test("earlier ink disappears once the pen is down", async () => {
    await openCanvas("copperplate-shade");
    const points = getGuidePoints();
    await drawStroke(points);
    fireEvent.press(screen.getByRole("switch", { name: "Show guide" }));

    await drawStroke(points.slice(0, 5), { isHeld: true });

    expect(getInkPaths()).toEqual([]);
  });

  test("the exemplar appears afterwards", async () => {
    await drawShiftedFromMemory();

    expect(screen.getByTestId("exemplar")).toBeOnTheScreen();
  });
});

describe("the detail sheet", () => {
  test("says why a finger has no Weight score", async () => {
    await drawReversedShade();

    await pressButton(/^Score \d+/);

    expect(
      screen.getByText(/needs a stylus that senses pressure/),
    ).toBeOnTheScreen();
  });

  test("drafts a question for the coach", async () => {
    await drawReversedShade();
    await pressButton(/^Score \d+/);

    await pressButton("Ask coach");

    expect(screen.getByDisplayValue(/wrong direction/)).toBeOnTheScreen();
  });

  test("leaves the coach a way back to the canvas", async () => {
    const app = await openCanvas("italic-letter-a");
    await drawStroke(getGuidePoints());
    await pressButton(/^Score \d+/);
    await pressButton("Ask coach");

    await pressButton("Back to Letter a");

    expect(app.getPathname()).toBe("/practice/italic-letter-a");
  });

  test("drafts a note with the correction", async () => {
    await drawReversedShade();
    await pressButton(/^Score \d+/);

    await pressButton("Save attempt note");

    expect(
      screen.getByDisplayValue(/^Scored \d+\. Right shape, wrong way round/),
    ).toBeOnTheScreen();
  });
});

describe("a letter", () => {
  test("asks for a failed stroke again instead of moving on", async () => {
    await openCanvas("italic-letter-a");
    const firstGuide = getGuidePoints();

    await drawStroke([...firstGuide].reverse());

    expect(getGuidePoints()).toEqual(firstGuide);
  });

  test("is scored on the stroke that replaced a failed one", async () => {
    await openCanvas("italic-letter-a");
    await drawStroke(getGuidePoints().reverse());

    await drawStroke(getGuidePoints());
    await drawStroke(getGuidePoints());

    expect(
      (await exerciseProgressStore.read("italic-letter-a")).bestScore,
    ).toBeGreaterThanOrEqual(95);
  });

  test("shows only its first start dot once it is finished", async () => {
    await openCanvas("copperplate-letter-i");

    await drawStroke(getGuidePoints());
    await drawStroke(getGuidePoints());

    expect(screen.getAllByTestId("start-dot")).toHaveLength(1);
  });

  test("is stored once, after its last stroke", async () => {
    await openCanvas("italic-letter-a");

    await drawStroke(getGuidePoints());
    const afterFirstStroke =
      await exerciseProgressStore.read("italic-letter-a");
    await drawStroke(getGuidePoints());

    expect(afterFirstStroke).toBeNull();
    expect(await exerciseProgressStore.read("italic-letter-a")).toMatchObject({
      attemptCount: 1,
    });
  });

  test("links to the drill of its weakest stroke", async () => {
    const app = await openCanvas("italic-letter-a");
    await drawStroke(getGuidePoints().map(({ x, y }) => ({ x, y: y + 8 })));
    await drawStroke(getGuidePoints());
    await pressButton(/^Score \d+/);

    await pressButton(/Practise it on its own/);

    expect(app.getPathname()).toBe("/practice/italic-a-bowl");
  });
});
