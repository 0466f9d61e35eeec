import { z } from "zod";

/** Changing a stored shape takes a new version and a migration from each earlier one. */
const FORMAT_VERSION = 1;

/** Converts between a value and its stored JSON. Both methods throw on invalid input. */
interface RecordCodec<Value> {
  parse(json: string): Value;
  serialize(value: Value): string;
}

export function createRecordCodec<Value>(
  valueSchema: z.ZodType<Value>,
): RecordCodec<Value> {
  const recordSchema = z.object({
    formatVersion: z.literal(FORMAT_VERSION),
    value: valueSchema,
  });
  return {
    parse: (json) => recordSchema.parse(JSON.parse(json)).value,
    serialize: (value) =>
      JSON.stringify(
        recordSchema.parse({ formatVersion: FORMAT_VERSION, value }),
      ),
  };
}
