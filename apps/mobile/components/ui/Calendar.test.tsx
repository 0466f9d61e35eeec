import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Calendar } from "./Calendar";

/** Renders and waits for the icon font to load. */
async function renderWithIcons(element: ReactElement): Promise<void> {
  render(element);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2025, 2, 10, 23, 30) });
});

test("a day of an earlier month is selected by its day key", async () => {
  const selectDay = jest.fn();
  await renderWithIcons(
    <Calendar selectedDayKey="2025-03-10" onSelectDay={selectDay} />,
  );

  fireEvent.press(screen.getByRole("button", { name: "Previous month" }));
  fireEvent.press(
    screen.getByRole("button", { name: "Saturday 1 February 2025" }),
  );

  expect(selectDay).toHaveBeenCalledWith("2025-02-01");
});

test("today is the last day that can be selected", async () => {
  await renderWithIcons(<Calendar onSelectDay={jest.fn()} />);

  expect(
    screen.getByRole("button", { name: /^Today, Monday 10/ }),
  ).toBeEnabled();
  expect(screen.getByRole("button", { name: /^Tuesday 11/ })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
});

test("a read-only calendar follows its marked days and has no day buttons", async () => {
  await renderWithIcons(<Calendar markedLabel="practised" />);

  screen.rerender(
    <Calendar markedDayKeys={["2025-03-06"]} markedLabel="practised" />,
  );

  expect(
    screen.getByLabelText("Thursday 6 March 2025, practised"),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /March/ })).toBeNull();
});
