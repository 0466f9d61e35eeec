import { fireEvent, screen } from "expo-router/testing-library";
import { FlatList } from "react-native";
import { MAX_EXCHANGE_COUNT } from "@/coach/history";
import { storeExchanges } from "@/test/coachHelpers";
import { CANNED_REPLY } from "@/test/FakeCoachClient";
import { renderApp } from "@/test/renderApp";

const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset");

function createLayoutEvent(height: number): object {
  return { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } };
}

function resizeViewport(height: number): void {
  fireEvent(
    screen.UNSAFE_getByType(FlatList),
    "layout",
    createLayoutEvent(height),
  );
}

async function renderReply(replyHeight: number): Promise<void> {
  await storeExchanges(1);
  await renderApp("/coach");
  resizeViewport(300);
  fireEvent(
    screen.getByText(CANNED_REPLY),
    "layout",
    createLayoutEvent(replyHeight),
  );
}

function getLastOffset(): number | undefined {
  return scrollToOffset.mock.lastCall?.[0].offset;
}

test("a full history mounts only its newest messages", async () => {
  await storeExchanges(MAX_EXCHANGE_COUNT);

  await renderApp("/coach");

  expect(
    screen.getByText(`Question ${MAX_EXCHANGE_COUNT - 1}`),
  ).toBeOnTheScreen();
  expect(screen.getAllByText(CANNED_REPLY).length).toBeLessThan(10);
});

test("a short reply leaves the thread at its end", async () => {
  await renderReply(100);

  expect(getLastOffset()).toBe(0);
});

test("a long reply is scrolled to its start, below one line of the question", async () => {
  await renderReply(900);

  expect(getLastOffset()).toBe(900 + 64 - 300);
});

test("the start of a long reply stays in place as the keyboard closes", async () => {
  await renderReply(900);

  resizeViewport(600);

  expect(getLastOffset()).toBe(900 + 64 - 600);
});

test("the thread does not move after the learner scrolls", async () => {
  await renderReply(900);
  fireEvent(screen.UNSAFE_getByType(FlatList), "scrollBeginDrag");
  scrollToOffset.mockClear();

  resizeViewport(600);

  expect(scrollToOffset).not.toHaveBeenCalled();
});
