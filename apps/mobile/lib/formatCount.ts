/** Returns "1 note" or "2 notes". */
export function formatCount(count: number, singular: string): string {
  return `${count.toLocaleString("en-GB")} ${singular}${count === 1 ? "" : "s"}`;
}
