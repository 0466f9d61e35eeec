import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { type ColorName, radius } from "@/theme/tokens";

/** A bar filled to `fraction`, from 0 to 1. The text beside it gives the value. */
export function ProgressBar({
  fraction,
  color,
}: {
  fraction: number;
  color: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <View
        style={[
          styles.track,
          { width: `${fraction * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radius.full },
});
