import { hands } from "@ductus/content";
import { createSheetDocument } from "./createSheetDocument";
import { copyColors, printColors } from "./drawing/printStyle";
import { paginateSheet } from "./paginateSheet";
import { papers } from "./papers";
import { getSizeScale } from "./sizeScale";
import { findSubjects, getHandSubjects, type SheetSubject } from "./subjects";

function createHtml(subject: SheetSubject): string {
  const sizeMm = getSizeScale(subject.hand).defaultSizeMm;
  return createSheetDocument(
    paginateSheet({ subject, paper: papers.a4, sizeMm }),
  ).html;
}

function findAll(html: string, pattern: RegExp): string[] {
  return [...html.matchAll(pattern)].map((match) => match[1]);
}

const [oval] = findSubjects({ exerciseId: "copperplate-oval" });
const [yong] = findSubjects({ exerciseId: "east-asian-letter-yong" });

test.each(hands)(
  "$name defines each figure once, with finite coordinates",
  (hand) => {
    for (const subject of getHandSubjects(hand)) {
      const html = createHtml(subject);

      expect(findAll(html, /<path id="([^"]+)"/g)).toEqual(
        subject.exercises.map(({ id }) => id),
      );
      expect(html).not.toMatch(/NaN|Infinity|undefined/);
    }
  },
);

test("a row of four squares holds an exemplar, two pale copies and a blank", () => {
  const fills = findAll(createHtml(yong), /<use [^>]*fill="([^"]+)"/g);
  const rowCount = 5;

  expect(fills).toEqual([
    ...Array(2 * rowCount).fill(copyColors.brush),
    ...Array(rowCount).fill(printColors.ink),
  ]);
});

test("each row of a stroke has one start dot", () => {
  expect(findAll(createHtml(oval), /<(circle) /g)).toHaveLength(9);
});

test("a large character has one number for each pen-down, in order", () => {
  const numbers = findAll(createHtml(yong), />(\d)<\/text>/g);

  expect(numbers.slice(0, 6)).toEqual(["1", "2", "3", "4", "5", "1"]);
});

test("the header states the measures", () => {
  const [strokes] = findSubjects({ handId: "italic" });

  expect(createHtml(strokes)).toContain(
    ">Nib width 2 mm · x-height 10 mm · Slant 85° · Nib 45°<",
  );
});

test("a row's label states the angles of a stroke that departs from its hand", () => {
  const [strokes] = findSubjects({ handId: "arabic" });

  expect(createHtml(strokes)).toMatch(/>Naskh dot · [^<]*Nib 45°</);
});

test("markup in a title stays text", () => {
  const html = createHtml({ ...oval, title: "<b>R&D</b>" });

  expect(html).toContain("&#60;b&#62;R&#38;D&#60;/b&#62;");
  expect(html).not.toContain("<b>");
});
