import { transformGuide } from "@ductus/stroke-engine";
import { describeAngles } from "@/components/features/ink/describeAngles";
import { type Exercise, getFigureGuides } from "@/practice/exercise";
import { layOutRow } from "../layOutRow";
import type { Sheet, SheetRow } from "../paginateSheet";
import { drawStartMarks } from "./drawStartMarks";
import { drawText } from "./drawText";
import { copyColors, printColors } from "./printStyle";
import type { Shape } from "./shapes";

export interface RowDrawing {
  /** The pale copies, painted under the rules. */
  copies: Shape[];
  /** The exemplar with its start marks and label, painted over the rules. */
  exemplar: Shape[];
}

/** Names the exercise, with the angles of a stroke that departs from its hand's. */
function formatLabel(exercise: Exercise): string {
  const angles = describeAngles(getFigureGuides(exercise)[0].hand);
  const hasOwnAngles =
    exercise.kind === "stroke" && angles !== describeAngles(exercise.hand);
  return [exercise.name, hasOwnAngles && angles].filter(Boolean).join(" · ");
}

/** Fills the first slot with the exemplar and half of all slots with copies, leaving the rest blank. */
export function drawRow(
  sheet: Sheet,
  { exercise, baselineY, labelY }: SheetRow,
  resolution: number,
): RowDrawing {
  if (!exercise) return { copies: [], exemplar: [] };

  const { tool, isRightToLeft } = exercise.hand;
  const { minX, maxX, slotXs } = layOutRow(sheet, exercise);
  const drawFigure = (originX: number, fill: string): Shape => ({
    tag: "use",
    attributes: {
      href: `#${exercise.id}`,
      transform: `translate(${originX.toFixed(2)} ${baselineY.toFixed(2)}) scale(${1 / resolution})`,
      fill,
    },
  });
  const [originX, ...otherXs] = slotXs;
  const transform = { unitSize: sheet.unitSizeMm, originX, baselineY };
  // A part that joins the previous one continues its stroke, and has no start of its own.
  const startingGuides = getFigureGuides(exercise)
    .filter((_, index) => !exercise.parts[index].joinsPrevious)
    .map((guide) => transformGuide(guide, transform));
  const exemplar = [
    drawFigure(originX, printColors.ink),
    ...drawStartMarks(startingGuides),
  ];
  if (labelY !== null)
    exemplar.push(
      drawText(formatLabel(exercise), isRightToLeft ? maxX : minX, labelY, {
        textAnchor: isRightToLeft ? "end" : "start",
      }),
    );
  const copies = otherXs
    .slice(0, Math.floor(slotXs.length / 2))
    .map((copyX) => drawFigure(copyX, copyColors[tool]));
  return { copies, exemplar };
}
