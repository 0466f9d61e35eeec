import { expect, type Page, type Response, test } from "@playwright/test";

function waitForCoachResponse(page: Page): Promise<Response> {
  return page.waitForResponse(
    (response) =>
      response.request().method() === "POST" &&
      response.url().endsWith("/coach"),
  );
}

async function submitQuestion(page: Page, question: string): Promise<void> {
  await page.getByLabel("Your question").fill(question);
  await page.getByRole("button", { name: "Send" }).click();
}

/** Returns the first line of the server's reply, once it is on screen without the offline badge. */
async function askServer(page: Page, question: string): Promise<string> {
  const pendingResponse = waitForCoachResponse(page);
  await submitQuestion(page, question);
  const response = await pendingResponse;
  expect(response.status()).toBe(200);
  const { text } = await response.json();
  const [firstLine] = text.split("\n");
  await expect(page.getByText(firstLine).first()).toBeInViewport();
  await expect(page.getByText("Offline answer")).toHaveCount(0);
  return firstLine;
}

test("the server answers a learner's own words, and the thread survives a reload", async ({
  page,
}) => {
  await page.goto("/coach");

  const cause = await askServer(
    page,
    "my thick line splits into two thin lines",
  );
  await page.reload();

  expect(cause).toMatch(/tines/);
  await expect(page.getByText(cause)).toBeVisible();
  await expect(page.getByText("4 of 5 questions left today")).toBeVisible();
});

test("the server accepts an attached stroke, a full history and the longest question", async ({
  page,
}) => {
  await page.goto("/stroke/copperplate-shade");
  await page.getByRole("button", { name: "Ask coach" }).click();

  for (const question of [
    "Which nib?",
    "Why are the edges ragged?",
    "Why does my ink bleed?",
    "Which ink? ".padEnd(500, "✒"),
  ]) {
    await askServer(page, question);
  }
  await page
    .getByRole("button", { name: /^Shade, Practise this/ })
    .first()
    .click();

  await expect(page).toHaveURL("/practice/copperplate-shade");
});

test("the server steers an off-topic question back to calligraphy", async ({
  page,
}) => {
  await page.goto("/coach");

  const reply = await askServer(page, "how do I bake bread?");

  expect(reply).toMatch(/calligraphy/);
  expect(reply).not.toMatch(/flour|yeast|oven/);
});

test("a long offline reply on a small phone is shown from its start", async ({
  page,
  context,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto("/coach");
  await expect(page.getByText("5 of 5 questions left today")).toBeVisible();
  await context.setOffline(true);

  await submitQuestion(page, "why do my upstrokes catch?");

  await expect(page.getByText("Offline answer")).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^Practise this/)).not.toBeInViewport();
});
