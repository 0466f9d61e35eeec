import { getHandOf, hands } from "@ductus/content";
import {
  type Bounds,
  getInkBounds,
  transformGuide,
} from "@ductus/stroke-engine";
import { getFigureGuides } from "@/practice/exercise";
import { layOutRow } from "./layOutRow";
import { paginateSheet, type Sheet, type SheetRow } from "./paginateSheet";
import { papers } from "./papers";
import { getSizeScale } from "./sizeScale";
import { findSubjects, getHandSubjects } from "./subjects";

const TOLERANCE_MM = 1e-6;

/** Returns the box of the figure's ink in each slot of `row`. */
function getSlotBounds(
  sheet: Sheet,
  { exercise, baselineY }: SheetRow,
): Bounds[] {
  if (!exercise) return [];
  const guides = getFigureGuides(exercise);
  return layOutRow(sheet, exercise).slotXs.map((originX) => {
    const transform = { unitSize: sheet.unitSizeMm, originX, baselineY };
    return getInkBounds(
      guides.map((guide) => transformGuide(guide, transform)),
    );
  });
}

describe.each(hands)("$name at every size on both papers", (hand) => {
  const sheets = getHandSubjects(hand).flatMap((subject) =>
    Object.values(papers).flatMap((paper) =>
      getSizeScale(hand).sizesMm.map((sizeMm) =>
        paginateSheet({ subject, paper, sizeMm }),
      ),
    ),
  );
  const rows = sheets.flatMap((sheet) =>
    sheet.pages
      .flat()
      .filter(({ exercise }) => exercise)
      .map((row) => ({
        name: `${row.exercise.id} ${sheet.sizeMm} mm ${sheet.paper.id}`,
        body: sheet.body,
        slots: getSlotBounds(sheet, row),
      })),
  );

  test("lists each exercise once, in order", () => {
    for (const { pages, subject } of sheets) {
      const ids = pages.flat().flatMap(({ exercise }) => exercise?.id ?? []);
      expect(ids).toEqual(subject.exercises.map(({ id }) => id));
    }
  });

  test("has room in each row for an exemplar, a copy and a blank", () => {
    expect(
      rows.filter(({ slots }) => slots.length < 3).map(({ name }) => name),
    ).toEqual([]);
  });

  test("keeps all ink between the margins", () => {
    // An exemplar may touch its square's border, and ink bounds include half a nib on every side.
    const toleranceMm = hand.gridType === "square" ? 2 : TOLERANCE_MM;
    const overflowingRows = rows.filter(({ slots, body }) =>
      slots.some(
        (slot) =>
          Math.max(
            body.minX - slot.minX,
            slot.maxX - body.maxX,
            body.minY - slot.minY,
            slot.maxY - body.maxY,
          ) > toleranceMm,
      ),
    );

    expect(overflowingRows.map(({ name }) => name)).toEqual([]);
  });

  test("sets figures side by side in the writing direction, without overlap", () => {
    const overlappingRows = rows.filter(({ slots: [first, second] }) =>
      hand.isRightToLeft ? second.maxX > first.minX : first.maxX > second.minX,
    );

    expect(overlappingRows.map(({ name }) => name)).toEqual([]);
  });
});

test("a single exercise fills every row of one page", () => {
  const [subject] = findSubjects({ exerciseId: "copperplate-oval" });

  const { pages } = paginateSheet({ subject, paper: papers.a4, sizeMm: 6 });

  expect(pages.map((rows) => rows.map(({ exercise }) => exercise.id))).toEqual([
    Array(9).fill("copperplate-oval"),
  ]);
});

test("lines alone take one page of blank rows", () => {
  const subject = getHandSubjects(getHandOf({ handId: "east-asian" })).at(-1);

  const { pages } = paginateSheet({ subject, paper: papers.a4, sizeMm: 45 });

  expect(pages.map((rows) => rows.map(({ exercise }) => exercise))).toEqual([
    Array(5).fill(null),
  ]);
});
