import type { ColorName } from "@/theme/tokens";

export const tones = {
  neutral: { fill: "border", text: "textSecondary" },
  accent: { fill: "accentBackground", text: "accent" },
  success: { fill: "successBackground", text: "success" },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type Tone = keyof typeof tones;
