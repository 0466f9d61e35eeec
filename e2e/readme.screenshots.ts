import { getHandStrokes } from "@ductus/content";
import { expect, type Page, test } from "@playwright/test";
import { drawWithPen, getGuidePoints } from "./canvas";
import { createProgress, storeRecords } from "./storedData";

test.use({ deviceScaleFactor: 1.5 });

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

test.describe("dark", () => {
  test.use({ colorScheme: "dark" });

  test("reference", async ({ page }) => {
    await page.goto("/");
    await expect(page.getByText("Copperplate")).toBeVisible();
    await saveScreenshot(page, "reference");
  });

  test("canvas", async ({ page }) => {
    await page.goto("/practice/copperplate-compound-curve");
    const points = await getGuidePoints(page);
    // Holds the pressure into the lower turn, which earns a correction.
    const getForce = (position: number): number =>
      (position > 0.4 && position < 0.67 ? 0.75 : 0.1) + position / 30;
    await drawWithPen(
      page,
      points.map((point, index) => ({
        ...point,
        force: getForce(index / points.length),
      })),
    );
    await expect(page.getByText(/attempt 1/)).toBeVisible();
    await saveScreenshot(page, "canvas");
  });
});

test("practice", async ({ page }) => {
  const strokeIds = getHandStrokes("copperplate").map((stroke) => stroke.id);
  await storeRecords(page, createProgress(strokeIds.slice(0, 4), 6));
  await page.goto("/practice");
  await expect(page.getByText("Up next")).toBeVisible();
  await saveScreenshot(page, "practice");
});

test("coach", async ({ page }) => {
  await page.goto("/coach");
  await page
    .getByRole("button", { name: "Why do my upstrokes catch?" })
    .click();
  await expect(page.getByText(/^Practise this/)).toBeInViewport();
  await saveScreenshot(page, "coach");
});
