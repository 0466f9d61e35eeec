import { useIsFocused } from "expo-router";
import { useIsAppActive } from "./useIsAppActive";

export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsAppActive() && isFocused;
}
