import { coachReference, getHandOf, getHandStrokes } from "@ductus/content";
import type { Reference } from "./findReference";

function fillTemplate(
  template: string,
  values: Record<string, string | number>,
): string {
  return template.replace(/\{(\w+)\}/g, (_, name) => String(values[name]));
}

/** Returns the requested facts as sentences, or "" when the subject has none of them. */
export function renderReference({
  handId,
  stroke,
  factIds,
}: Reference): string {
  const hand = getHandOf({ handId });
  const handStrokes = getHandStrokes(handId);
  // A hand's materials are those of its first stroke.
  const { name, nib, ink, letterforms, character, useWhere, avoid } =
    stroke ?? handStrokes[0];
  const nibAngleDeg = stroke?.nibAngleDeg ?? hand.nibAngleDeg;
  const values = {
    hand: hand.name,
    summary: hand.summary,
    strokeNames: handStrokes.map((each) => each.name).join(", "),
    stroke: name,
    nib,
    ink,
    letterforms: letterforms.join(", "),
    character,
    useWhere,
    avoid,
    slantDeg: stroke?.slantDeg ?? hand.slantDeg,
    nibAngle:
      nibAngleDeg === null
        ? coachReference.noNibAngleText
        : fillTemplate(coachReference.nibAngleTemplate, { nibAngleDeg }),
  };
  return coachReference.facts
    .filter((fact) => factIds.includes(fact.id))
    .flatMap((fact) => (stroke ? fact.strokeTemplate : fact.handTemplate) ?? [])
    .map((template) => fillTemplate(template, values))
    .join("\n");
}
