import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { maxContentWidth, spacing } from "@/theme/tokens";

/** Returns the width inside a screen's content column, known before layout. */
export function useContentWidth(column: keyof typeof maxContentWidth): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    Math.min(width - insets.left - insets.right, maxContentWidth[column]) -
    2 * spacing.lg
  );
}

/** Returns the width of the equal cells, each at least `minCellWidth`, that fill a row. */
export function getCellWidth(
  rowWidth: number,
  minCellWidth: number,
  gap: number,
): number {
  const columnCount = Math.max(
    Math.floor((rowWidth + gap) / (minCellWidth + gap)),
    1,
  );
  return Math.floor((rowWidth + gap) / columnCount - gap);
}
