import { readFile } from "node:fs/promises";
import { expect, type Locator, type Page, test } from "@playwright/test";
import { createNotes, storeRecords } from "./storedData";

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

function getFocusField(page: Page): Locator {
  return page.getByRole("textbox", { name: "Focus next time" });
}

async function openJournal(page: Page, noteCount: number): Promise<void> {
  await storeRecords(page, createNotes(noteCount));
  await page.goto("/journal");
}

async function dragLeft(card: Locator, distance: number): Promise<void> {
  const { mouse } = card.page();
  await card.hover({ position: { x: 300, y: 40 } });
  const { x, y } = await card.evaluate((element) =>
    element.getBoundingClientRect(),
  );
  await mouse.down();
  await mouse.move(x + 300 - distance, y + 40, { steps: 20 });
  await mouse.up();
}

test("a note is written, survives a restart and is exported", async ({
  page,
}) => {
  const focusText = "Très léger, 要慢 🖋️";
  await page.goto("/journal");
  await getButton(page, "New note").click();
  await getButton(page, /^Choose a stroke/).click();
  await page.getByLabel("Search strokes").fill("italic minim");
  await getButton(page, "Minim, Italic").click();
  await getFocusField(page).fill(focusText);
  await page.getByRole("radio", { name: "4 of 5, Good" }).click();
  await getButton(page, "Save").click();
  await expect(page.getByText("Note saved")).toBeVisible();

  await page.reload();
  await expect(
    getButton(page, `Minim, Italic, rated 4 of 5, ${focusText}`),
  ).toBeVisible();

  await getButton(page, "Settings").click();
  const download = page.waitForEvent("download");
  await getButton(page, /^Export journal/).click();
  expect(await readFile(await (await download).path(), "utf8")).toContain(
    `Minim (Italic)\nHow it went: 4 of 5\n${focusText}`,
  );
});

test("a swipe deletes a note and Undo restores it", async ({ page }) => {
  await openJournal(page, 2);
  const card = getButton(page, /Entry 0\.$/);

  await dragLeft(card, 200);
  await expect(page.getByText("1 note", { exact: true })).toBeVisible();

  await getButton(page, "Undo").click();
  await expect(card).toBeInViewport({ ratio: 0.9 });
});

test("a short drag leaves the note, which still opens", async ({ page }) => {
  await openJournal(page, 1);
  const card = getButton(page, /Entry 0\.$/);

  await dragLeft(card, 30);
  await card.click();

  await expect(getFocusField(page)).toHaveValue("Entry 0.");
});

test("a save clears the search and scrolls to a note far down 5,000", async ({
  page,
}) => {
  await openJournal(page, 5000);
  await page.getByLabel("Search notes").fill("entry 4321");
  await getButton(page, /Entry 4321\.$/).click();

  await getFocusField(page).fill("Rewritten");
  await getButton(page, "Save").click();

  await expect(getButton(page, /Rewritten$/)).toBeInViewport({ ratio: 0.9 });
  await expect(getButton(page, /Entry 4322\.$/)).toBeInViewport();
});
