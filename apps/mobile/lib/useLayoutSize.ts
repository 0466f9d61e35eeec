import type { Size } from "@ductus/stroke-engine";
import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Returns a view's size, null until it is first laid out, and its `onLayout` handler. */
export function useLayoutSize(): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    const width = Math.round(nativeEvent.layout.width);
    const height = Math.round(nativeEvent.layout.height);
    // A hidden screen can report an empty layout.
    if (width === 0 || height === 0) return;
    setSize((current) =>
      current?.width === width && current.height === height
        ? current
        : { width, height },
    );
  };
  return [size, handleLayout];
}
