/** Concatenates each stem with the next one. */
export function joinPairs(stems: string[]): string[] {
  return stems.slice(1).map((stem, index) => stems[index] + stem);
}
