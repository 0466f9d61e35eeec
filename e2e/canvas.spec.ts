import { expect, type Page, test } from "@playwright/test";
import {
  drawWithFinger,
  drawWithPen,
  getGuidePoints,
  measureInkWidth,
} from "./canvas";

test.use({ hasTouch: true });

/** Shares of the oval's points: its left side runs down and its right side up. */
const DOWNSTROKE_POSITION = 0.38;
const UPSTROKE_POSITION = 0.82;

const pressFirmly = <Position>(point: Position, index: number) => ({
  ...point,
  force: 0.8 + (index % 3) / 100,
});

async function openOval(page: Page) {
  await page.goto("/");
  await page.getByRole("tab", { name: "Practice" }).click();
  await page.getByRole("button", { name: /^Oval,/ }).click();
  await expect(page.getByTestId("dashed-guide")).toBeVisible();
  return getGuidePoints(page);
}

for (const tool of ["pen", "finger"]) {
  test(`a ${tool} traces the Oval with a hairline upward and a shade downward`, async ({
    page,
  }) => {
    const points = await openOval(page);

    if (tool === "pen") await drawWithPen(page, points.map(pressFirmly));
    else await drawWithFinger(page, points);

    const upstrokeWidth = await measureInkWidth(
      page,
      points,
      Math.round(points.length * UPSTROKE_POSITION),
    );
    const downstrokeWidth = await measureInkWidth(
      page,
      points,
      Math.round(points.length * DOWNSTROKE_POSITION),
    );
    expect(upstrokeWidth).toBeGreaterThan(0.5);
    expect(upstrokeWidth).toBeLessThanOrEqual(1.5);
    expect(downstrokeWidth).toBeGreaterThan(4 * upstrokeWidth);
  });
}

test("the Oval shows its start dot, dashed guide and slant lines", async ({
  page,
}) => {
  await openOval(page);

  for (const testId of ["start-dot", "dashed-guide", "slant-lines"]) {
    await expect(page.getByTestId(testId)).toBeVisible();
  }
});

test("finished ink ends with the live tail that was on screen before the lift", async ({
  page,
}) => {
  const points = await openOval(page);
  let tailPath = "";

  await drawWithPen(page, points.map(pressFirmly), async () => {
    await page.evaluate(
      () =>
        new Promise((resolve) =>
          requestAnimationFrame(() => requestAnimationFrame(resolve)),
        ),
    );
    tailPath =
      (await page.getByTestId("live-ink").locator("path").getAttribute("d")) ??
      "";
  });

  const finishedPath =
    (await page.getByTestId("ink-stroke").getAttribute("d")) ?? "";
  expect(tailPath).not.toBe("");
  expect(finishedPath.slice(-tailPath.length)).toBe(tailPath);
});

test("a resting palm does not disturb the stroke", async ({ page }) => {
  const points = await openOval(page);

  await drawWithFinger(page, points, { x: 350, y: 520 });

  await expect(
    page.getByRole("button", { name: /^Score (9\d|100)\./ }),
  ).toBeVisible();
});

test("a result does not move or resize the canvas", async ({ page }) => {
  const points = await openOval(page);
  const boxBefore = await page.getByTestId("canvas").boundingBox();

  await drawWithFinger(page, points.reverse());

  await expect(page.getByRole("button", { name: /^Score/ })).toBeVisible();
  expect(await page.getByTestId("canvas").boundingBox()).toEqual(boxBefore);
});

test("a score shows in Practice after a reload", async ({ page }) => {
  await drawWithFinger(page, await openOval(page));
  await expect(page.getByText(/attempt 1/)).toBeVisible();

  await page.goto("/practice");

  await expect(
    page.getByRole("button", { name: /^Oval, Today, best score \d+/ }),
  ).toBeVisible();
});

test("the demonstration writes the stroke", async ({ page }) => {
  await page.goto("/stroke/copperplate-oval");

  await page.getByRole("button", { name: "Play demonstration" }).click();

  await expect(
    page.getByTestId("demonstration").locator("path"),
  ).toHaveAttribute("d", /^M.{500,}/);
});
