import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { radius } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { type Tone, tones } from "./tones";

export function IconTile({
  icon,
  tone = "neutral",
}: {
  icon: IconName;
  tone?: Tone;
}): ReactNode {
  const { colors } = useTheme();
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={20} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: radius.sm,
    alignItems: "center",
    justifyContent: "center",
  },
});
