import { fireEvent, screen } from "expo-router/testing-library";
import {
  completeExchange,
  createExchange,
  type Exchange,
} from "@/coach/exchange";
import { writeExchange } from "@/coach/history";
import { CANNED_REPLY } from "./FakeCoachClient";
import { pressButton } from "./renderApp";

export function getQuestionField(): ReturnType<typeof screen.getByLabelText> {
  return screen.getByLabelText("Your question");
}

export async function askQuestion(text: string): Promise<void> {
  fireEvent.changeText(getQuestionField(), text);
  await pressButton("Send");
}

export async function exhaustFreeQuestions(): Promise<void> {
  for (let index = 0; index < 5; index++)
    await askQuestion(`Question ${index}`);
}

/** Returns answered exchanges, oldest first, whose questions are "Question 0" and onward. */
export function createExchanges(
  count: number,
  replyText = CANNED_REPLY,
): Exchange[] {
  const exchanges: Exchange[] = [];
  for (let index = 0; index < count; index++) {
    const pending = createExchange(
      { text: `Question ${index}`, strokeId: null },
      exchanges.at(-1),
    );
    exchanges.push(
      completeExchange(pending, {
        text: replyText,
        strokeId: null,
        source: "online",
      }),
    );
  }
  return exchanges;
}

export async function storeExchanges(count: number): Promise<void> {
  await Promise.all(createExchanges(count).map(writeExchange));
}
