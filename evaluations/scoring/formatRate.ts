/** Returns text such as "9/10 (90.0%)". */
export function formatRate(outcomes: readonly boolean[]): string {
  const count = outcomes.filter(Boolean).length;
  return `${count}/${outcomes.length} (${((100 * count) / outcomes.length).toFixed(1)}%)`;
}
