import { readFileSync } from "node:fs";
import { basename } from "node:path";
import { z } from "zod";

const pointsSchema = z.array(z.object({ x: z.number(), y: z.number() })).min(1);
const pairSchema = z.object({
  guide: pointsSchema,
  attempt: pointsSchema,
  expectedMatch: z.boolean(),
  pairType: z.string(),
});
const fileSchema = z.object({ pairs: z.array(pairSchema) });

export interface Pair extends z.infer<typeof pairSchema> {
  fileName: string;
  split: "tuning" | "held out";
}

/** Reads a pair file. A right pair and the wrong ones after it form a group, and every second group is held out. */
export function readPairs(filePath: string): Pair[] {
  const { pairs } = fileSchema.parse(
    JSON.parse(readFileSync(filePath, "utf8")),
  );
  let groupIndex = -1;
  return pairs.map((pair) => {
    if (pair.expectedMatch) groupIndex++;
    return {
      ...pair,
      fileName: basename(filePath),
      split: groupIndex % 2 === 0 ? "tuning" : "held out",
    };
  });
}
