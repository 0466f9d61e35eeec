import { formatRelativeDay } from "./formatDay";

test.each([
  ["2025-03-10", "Today"],
  ["2025-03-09", "Yesterday"],
  ["2025-03-06", "Thursday 6 March"],
  ["2024-12-31", "Tuesday 31 December 2024"],
])("on 10 March 2025, %s reads as %s", (dayKey, expectedText) => {
  expect(formatRelativeDay(dayKey, "2025-03-10")).toBe(expectedText);
});
