import type { Size } from "@ductus/stroke-engine";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useContentWidth } from "@/components/layout";

/** The width of the controls when they stand beside the page. */
export const SIDE_CONTROLS_WIDTH = 360;
/** The height of everything but the page: header, page buttons, action bar and, when stacked, the controls. */
const RESERVED_HEIGHT = { stacked: 368, sideBySide: 200 };
/** On a small phone the page stays this tall, and the screen scrolls. */
const MIN_PAGE_HEIGHT = 200;

/** Gives the page the space that the controls leave, so that a change is seen as it is made. */
export function usePreviewLayout(): { isSideBySide: boolean; size: Size } {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isSideBySide = window.width > window.height;
  const contentWidth = useContentWidth("text");
  const wideContentWidth = useContentWidth("grid");
  const freeHeight =
    window.height -
    insets.top -
    insets.bottom -
    RESERVED_HEIGHT[isSideBySide ? "sideBySide" : "stacked"];
  return {
    isSideBySide,
    size: {
      width: isSideBySide
        ? wideContentWidth - SIDE_CONTROLS_WIDTH
        : contentWidth,
      height: Math.max(freeHeight, MIN_PAGE_HEIGHT),
    },
  };
}
