import { findHand, findStroke } from "@ductus/content";
import { formatCount } from "@/lib/formatCount";

/** Falls back to the id for a stroke that is not in the catalog. */
export function getStrokeName(strokeId: string): string {
  return findStroke(strokeId)?.name ?? strokeId;
}

/** Falls back to the id for a hand that is not in the catalog. */
export function getHandName(handId: string): string {
  return findHand(handId)?.name ?? handId;
}

export function describeUnreadableNotes(unreadableCount: number): string {
  return `${formatCount(unreadableCount, "note")} could not be read.`;
}
