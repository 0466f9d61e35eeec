import { fireEvent, render, screen } from "@testing-library/react-native";
import { Calendar } from "./Calendar";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2025, 2, 10, 23, 30) });
});

test("a day of an earlier month is selected by its day key", () => {
  const selectDay = jest.fn();
  render(<Calendar selectedDayKey="2025-03-10" onSelectDay={selectDay} />);

  fireEvent.press(screen.getByRole("button", { name: "Previous month" }));
  fireEvent.press(
    screen.getByRole("button", { name: "Saturday 1 February 2025" }),
  );

  expect(selectDay).toHaveBeenCalledWith("2025-02-01");
});

test("today is the last day that can be selected", () => {
  render(<Calendar onSelectDay={jest.fn()} />);

  expect(
    screen.getByRole("button", { name: /^Today, Monday 10/ }),
  ).toBeEnabled();
  expect(screen.getByRole("button", { name: /^Tuesday 11/ })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
});

test("a read-only calendar follows its marked days and has no day buttons", () => {
  render(<Calendar markedLabel="practised" />);

  screen.rerender(
    <Calendar markedDayKeys={["2025-03-06"]} markedLabel="practised" />,
  );

  expect(
    screen.getByLabelText("Thursday 6 March 2025, practised"),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /March/ })).toBeNull();
});
