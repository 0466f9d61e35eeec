import type { HandMetrics } from "@ductus/stroke-engine";

/** Returns "Slant 85° · Nib 45°", leaving out an upright slant and an absent nib angle. */
export function describeAngles({ slantDeg, nibAngleDeg }: HandMetrics): string {
  return [
    slantDeg !== 90 && `Slant ${slantDeg}°`,
    nibAngleDeg !== null && `Nib ${nibAngleDeg}°`,
  ]
    .filter(Boolean)
    .join(" · ");
}
