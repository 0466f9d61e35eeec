import { z } from "zod";

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const textSchema = z.string().trim().min(1);
const fractionSchema = z.number().min(0).max(1);
const angleSchema = z.number().min(0).max(180);
const pairSchema = z.tuple([z.number(), z.number()]);

/** Lengths are in units: one x-height, one side of the square, or one alif. */
export const handSchema = z.strictObject({
  id: idSchema,
  name: textSchema,
  nativeName: textSchema.nullable(),
  /** Other names that learners search for. */
  aliases: z.array(textSchema),
  tool: z.enum(["pointedPen", "broadEdge", "brush", "reed"]),
  slantDeg: angleSchema,
  nibAngleDeg: angleSchema.nullable(),
  nibWidth: z.number().positive(),
  hasThinUpstrokes: z.boolean(),
  gridType: z.enum(["ruled", "square", "dots"]),
  ascenderHeight: z.number().nonnegative(),
  descenderDepth: z.number().nonnegative(),
  /** A learner's unit size on paper. */
  xHeightMm: z.number().positive(),
  isRightToLeft: z.boolean(),
  /** Graphemes, in reading order, shown on the hand's card. */
  specimen: z.array(textSchema).min(1),
  summary: textSchema,
});

const guideOverrides = {
  /** Pairs of [fraction of the path's length, pressure]. */
  pressureProfile: z
    .array(z.tuple([fractionSchema, fractionSchema]))
    .min(1)
    .optional(),
  nibAngleDeg: angleSchema.optional(),
  slantDeg: angleSchema.optional(),
};

export const strokeSchema = z.strictObject({
  id: idSchema,
  handId: idSchema,
  name: textSchema,
  nativeName: textSchema.optional(),
  nib: textSchema,
  ink: textSchema,
  letterforms: z.array(textSchema).min(1),
  character: textSchema,
  useWhere: textSchema,
  avoid: textSchema,
  /** The upright centerline, in units with y up from the baseline. */
  guidePath: textSchema,
  startPoint: z.strictObject({ x: z.number(), y: z.number() }),
  direction: z.enum(["up", "down", "mixed"]),
  ...guideOverrides,
});

/** One pen-down to pen-up: a placed catalog stroke, a variant of one, or a path of its own. */
export const letterPartSchema = z
  .strictObject({
    strokeId: idSchema.optional(),
    guidePath: textSchema.optional(),
    scale: pairSchema.optional(),
    offset: pairSchema.optional(),
    /** True when the pen may run on from the previous part without lifting. */
    joinsPrevious: z.boolean().optional(),
    ...guideOverrides,
  })
  .refine(
    (part) => part.strokeId ?? part.guidePath,
    "Expected strokeId or guidePath",
  );

export const letterSchema = z.strictObject({
  id: idSchema,
  handId: idSchema,
  grapheme: textSchema,
  /** How the letter is called, where the grapheme does not say. */
  name: textSchema.optional(),
  /** The distance from this letter's origin to the next letter's. */
  advance: z.number().positive(),
  parts: z.array(letterPartSchema).min(1),
});

export type Hand = z.infer<typeof handSchema>;
export type Stroke = z.infer<typeof strokeSchema>;
export type LetterPart = z.infer<typeof letterPartSchema>;
export type Letter = z.infer<typeof letterSchema>;
