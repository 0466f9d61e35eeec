import { askCoach, type HistoryMessage } from "@ductus/api-client";
import {
  coachMessages,
  offlineAnswers,
  systemInstruction,
} from "@ductus/content";
import MiniSearch from "minisearch";
import { getOfflineReply } from "../../apps/mobile/coach/getOfflineReply";

/** Returns the text of the reply. */
export type Coach = (
  question: string,
  messages: HistoryMessage[],
) => Promise<string>;

export function createOnlineCoach(baseUrl: string): Coach {
  return async (question, messages) => {
    const { data } = await askCoach({
      baseUrl,
      body: { system: systemInstruction, messages, question },
      throwOnError: true,
    });
    return data.text;
  };
}

export function createOfflineCoach(): Coach {
  return async (question, messages) =>
    getOfflineReply({ question, strokeId: null, messages }).text;
}

/** The baseline: MiniSearch with its defaults, redirecting when nothing matches. */
export function createPlainSearchCoach(): Coach {
  const index = new MiniSearch({
    fields: ["title", "keywords", "text"],
    storeFields: ["text"],
  });
  index.addAll(offlineAnswers);
  return async (question) =>
    index.search(question)[0]?.text ?? coachMessages.redirect;
}
