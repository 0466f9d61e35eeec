import { expect, type Page, test } from "@playwright/test";

const FREE_QUESTION_COUNT = 5;
const DRAFT = "How much ink should my nib hold?";

// A 375 × 667 phone, less its 20 pt status bar.
test.use({ viewport: { width: 375, height: 647 }, locale: "en-GB" });

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

test("prices, renewal terms and legal links fit above Buy on a small phone", async ({
  page,
}) => {
  await page.goto("/pro");
  const buyButton = page.getByRole("button", { name: "Buy", disabled: false });
  await expect(buyButton).toBeInViewport({ ratio: 1 });
  const buyBox = await buyButton.boundingBox();

  for (const element of [
    page.getByRole("radio", { name: /£3\.99 a month\. Renews every month/ }),
    page.getByRole("radio", { name: /£24\.99 a year\. Renews every year/ }),
    page.getByText(/charges you now and at each renewal/),
    page.getByRole("link", { name: "Terms" }),
    page.getByRole("link", { name: "Privacy" }),
  ]) {
    await expect(element).toBeInViewport({ ratio: 1 });
    expect((await element.boundingBox())?.y).toBeLessThan(buyBox?.y ?? 0);
  }
});

test("a purchase from the upsell card keeps the draft and lifts the limit", async ({
  page,
}) => {
  await page.goto("/coach");
  const questionField = page.getByLabel("Your question");
  for (let count = FREE_QUESTION_COUNT - 1; count >= 0; count--) {
    await questionField.fill("Why do my upstrokes catch?");
    await pressButton(page, "Send");
    await expect(page.getByText(`${count} of 5 questions left`)).toBeVisible();
  }
  await questionField.fill(DRAFT);
  await pressButton(page, "Send");

  await pressButton(page, "See Pro plans");
  await pressButton(page, "Buy");

  await expect(page).toHaveURL(/\/coach/);
  await expect(page.getByText(/questions left today/)).toHaveCount(0);
  await expect(questionField).toHaveValue(DRAFT);
  await pressButton(page, "Send");
  await expect(questionField).toHaveValue("");
  await expect(page.getByText(DRAFT)).toBeVisible();
});

test("a purchase survives a reload and can be restored", async ({ page }) => {
  await page.goto("/pro");
  await page.getByRole("radio", { name: /^Yearly/ }).click();
  await pressButton(page, "Buy");
  await expect(page).toHaveURL(/\/coach/);

  await page.goto("/settings");
  await expect(page.getByText(/^Yearly plan, paid until/)).toBeVisible();
  await pressButton(page, "Restore purchases");

  await expect(page.getByText("Pro is restored.")).toBeVisible();
});

test("Back from a legal document returns to the selected plan", async ({
  page,
}) => {
  await page.goto("/pro");
  const yearlyPlan = page.getByRole("radio", { name: /^Yearly/ });
  await yearlyPlan.click();

  for (const name of ["Terms", "Privacy"]) {
    await page.getByRole("link", { name }).click();
    await expect(page.getByRole("heading", { name })).toBeVisible();
    await pressButton(page, "Back");
    await expect(yearlyPlan).toBeChecked();
  }
});
