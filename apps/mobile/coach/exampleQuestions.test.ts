import { offlineAnswers, strokes } from "@ductus/content";
import {
  GENERAL_EXAMPLE_QUESTIONS,
  STROKE_EXAMPLE_QUESTIONS,
} from "./exampleQuestions";
import { getOfflineReply } from "./getOfflineReply";

test.each(GENERAL_EXAMPLE_QUESTIONS)("%j gets a written answer", (question) => {
  const reply = getOfflineReply({ question, strokeId: null, messages: [] });

  expect(offlineAnswers.map(({ text }) => text)).toContain(reply.text);
});

test.each(STROKE_EXAMPLE_QUESTIONS)(
  "%j gets an answer that names the attached stroke",
  (question) => {
    for (const { id, name } of strokes) {
      const reply = getOfflineReply({ question, strokeId: id, messages: [] });

      expect(reply.text).toContain(name);
    }
  },
);
