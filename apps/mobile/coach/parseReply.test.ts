import { parseReply } from "./parseReply";

test("splits paragraphs from numbered steps and drops blank lines", () => {
  expect(parseReply("Cause.\r\n\r\n1. Lift.\n 2) Turn.\nRest.")).toEqual([
    { index: 0, stepNumber: null, text: "Cause." },
    { index: 1, stepNumber: "1", text: "Lift." },
    { index: 2, stepNumber: "2", text: "Turn." },
    { index: 3, stepNumber: null, text: "Rest." },
  ]);
});

test.each(["1.5 mm is a good nib.", "45 degrees is right.", "3."])(
  "keeps %j as a paragraph",
  (text) => {
    expect(parseReply(text)).toEqual([{ index: 0, stepNumber: null, text }]);
  },
);
