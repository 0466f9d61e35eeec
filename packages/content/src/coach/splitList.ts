/** Splits one of the comma-separated lists in the coach's JSON files. */
export function splitList(list: string): string[] {
  return list.split(", ");
}
