import { readFile } from "node:fs/promises";
import { expect, type Page, test } from "@playwright/test";
import { type PdfPageGeometry, readPdfPages } from "./readPdfPages";

const A4 = { name: "A4", widthMm: 210, heightMm: 297 };
const US_LETTER = { name: "US Letter", widthMm: 215.9, heightMm: 279.4 };
/** Pages are whole points, and a point is 0.35 mm. */
const PAGE_TOLERANCE_MM = 0.2;
/** 0.2%: a tenth of a millimeter on the scale bar. */
const RELATIVE_TOLERANCE = 0.002;
/** Only the solid rules are longer than this. */
const MIN_RULE_LENGTH_MM = 150;
/** WebKit prints a CSS pixel at 0.8 pt, and Chromium at 0.75 pt. */
const WEBKIT_PIXEL_SCALE = 0.8 / 0.75;

/** Takes the HTML that a phone would hand to expo-print, and prints it without margins. */
async function printSheet(
  page: Page,
  paper: typeof A4,
  scale = 1,
): Promise<PdfPageGeometry[]> {
  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: "Share PDF" }).click();
  const download = await downloadEvent;
  const printPage = await page.context().newPage();
  await printPage.setContent(await readFile(await download.path(), "utf8"));
  const [width, height] = [paper.widthMm, paper.heightMm].map(
    (lengthMm) => `${Math.round((lengthMm / 25.4) * 72) / 72}in`,
  );
  return readPdfPages(await printPage.pdf({ width, height, scale }));
}

function expectLength(actualMm: number, expectedMm: number): void {
  expect(
    Math.abs(actualMm / expectedMm - 1),
    `${actualMm} mm should be ${expectedMm} mm`,
  ).toBeLessThan(RELATIVE_TOLERANCE);
}

function expectTrueSize(
  pdfPage: PdfPageGeometry,
  paper: typeof A4,
  xHeightMm: number,
): void {
  const lines = pdfPage.horizontalLines.toSorted(
    (first, second) => first.yMm - second.yMm,
  );
  const [scaleBar] = lines;
  const [baseline, waistline] = lines.filter(
    ({ lengthMm }) => lengthMm > MIN_RULE_LENGTH_MM,
  );
  expect(Math.abs(pdfPage.widthMm - paper.widthMm)).toBeLessThan(
    PAGE_TOLERANCE_MM,
  );
  expect(Math.abs(pdfPage.heightMm - paper.heightMm)).toBeLessThan(
    PAGE_TOLERANCE_MM,
  );
  expectLength(scaleBar.lengthMm, 50);
  expectLength(waistline.yMm - baseline.yMm, xHeightMm);
}

for (const paper of [A4, US_LETTER]) {
  for (const [engineName, scale] of [
    ["Chromium", 1],
    ["WebKit", WEBKIT_PIXEL_SCALE],
  ] as const) {
    test(`an alphabet prints true to size on ${paper.name} at ${engineName}'s pixel size`, async ({
      page,
    }) => {
      await page.goto("/hand/copperplate");
      await page
        .getByRole("button", { name: "Print a practice sheet" })
        .click();
      await page.getByRole("radio", { name: "Alphabet" }).click();
      await page.getByRole("radio", { name: paper.name }).click();
      await expect(
        page.getByText("Page 1 of 4", { exact: true }),
      ).toBeVisible();

      const pdfPages = await printSheet(page, paper, scale);

      expect(pdfPages).toHaveLength(4);
      for (const pdfPage of pdfPages) expectTrueSize(pdfPage, paper, 6);
    });
  }
}

test("a 2.4 mm nib gives an Italic stroke one page with a 12 mm x-height", async ({
  page,
}) => {
  await page.goto("/sheet?exerciseId=italic-minim");
  await page.getByRole("button", { name: "Larger nib width" }).click();
  await expect(page.getByText("2.4 mm", { exact: true })).toBeVisible();

  const pdfPages = await printSheet(page, A4);

  expect(pdfPages).toHaveLength(1);
  expectTrueSize(pdfPages[0], A4, 12);
});
