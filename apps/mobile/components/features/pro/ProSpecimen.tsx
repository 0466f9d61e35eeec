import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { InkVignette } from "@/components/features/ink/InkVignette";
import { useContentWidth } from "@/components/layout";

/** The points that the rest of the offer needs, so that Buy shows without scrolling. */
const OFFER_HEIGHT = 540;
const MIN_HEIGHT = 60;
const MAX_HEIGHT = 240;

export function ProSpecimen(): ReactNode {
  const width = useContentWidth("text");
  const insets = useSafeAreaInsets();
  const availableHeight =
    useWindowDimensions().height - insets.top - insets.bottom - OFFER_HEIGHT;
  if (availableHeight < MIN_HEIGHT) return null;
  return (
    <InkVignette
      handId="copperplate"
      word="unlimited"
      width={width}
      height={Math.min(availableHeight, MAX_HEIGHT)}
    />
  );
}
