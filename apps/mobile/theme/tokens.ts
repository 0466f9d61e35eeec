const light = {
  background: "#FAF8F4",
  surface: "#FFFFFF",
  border: "#E6E0D6",
  textPrimary: "#26211C",
  textSecondary: "#5C554C",
  textMuted: "#6F675C",
  /** Text and icons on a `textPrimary` fill. */
  textInverse: "#FAF8F4",
  canvasBackground: "#F5EEDF",
  ink: "#1E1813",
  gridLine: "#D9CDB6",
  guide: "#8F836E",
  accent: "#B93A1E",
  accentBackground: "#FBE6DF",
  success: "#43701A",
  successBackground: "#E8F3DA",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: "#0C0B0A",
  surface: "#191715",
  border: "#2E2A26",
  textPrimary: "#F3EEE5",
  textSecondary: "#BDB5A9",
  textMuted: "#938B80",
  textInverse: "#191715",
  canvasBackground: "#211E1A",
  ink: "#F6EEDD",
  gridLine: "#453F37",
  guide: "#9A9183",
  accent: "#F2795B",
  accentBackground: "#3D2019",
  success: "#9CCB6B",
  successBackground: "#27331C",
};

export const palettes = { light, dark };

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = { sm: 8, md: 12, lg: 18, full: 999 } as const;

export const fontFamily = {
  regular: "LeagueSpartan_400Regular",
  bold: "LeagueSpartan_700Bold",
} as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** Content widths on a tablet: one column of prose, or a grid of cards. */
export const maxContentWidth = { text: 720, grid: 1120 } as const;
