import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import {
  type ColorName,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  radius,
} from "@/theme/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const DISC_SIZE = 36;

const variants = {
  plain: { fill: null, text: "textPrimary" },
  marked: { fill: "accent", text: "textInverse" },
  selected: { fill: "textPrimary", text: "textInverse" },
} satisfies Record<string, { fill: ColorName | null; text: ColorName }>;

export type CalendarDayVariant = keyof typeof variants;

interface CalendarDayProps {
  dayKey: string;
  todayKey: string;
  variant: CalendarDayVariant;
  markedLabel: string;
  onSelect?: (dayKey: string) => void;
}

export function CalendarDay({
  dayKey,
  todayKey,
  variant,
  markedLabel,
  onSelect,
}: CalendarDayProps): ReactNode {
  const { colors } = useTheme();
  const { fill, text } = variants[variant];
  const date = parseISO(dayKey);
  const isToday = dayKey === todayKey;
  const isFuture = dayKey > todayKey;
  const label = [
    isToday && "Today",
    format(date, "EEEE d MMMM yyyy"),
    variant === "marked" && markedLabel,
  ]
    .filter(Boolean)
    .join(", ");
  const disc = (
    <View
      style={[
        styles.disc,
        fill && { backgroundColor: colors[fill] },
        isToday && { borderWidth: 1.5, borderColor: colors.textPrimary },
      ]}
    >
      <Text
        variant={fill || isToday ? "secondaryBold" : "secondary"}
        color={text}
        maxFontSizeMultiplier={1.4}
      >
        {date.getDate()}
      </Text>
    </View>
  );
  if (!onSelect) {
    return (
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.cell, isFuture && styles.future]}
      >
        {disc}
      </View>
    );
  }
  return (
    <Touchable
      label={label}
      aria-selected={variant === "selected"}
      disabled={isFuture}
      onPress={() => onSelect(dayKey)}
      style={styles.cell}
    >
      {disc}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: "stretch",
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center",
  },
  future: { opacity: DISABLED_OPACITY },
});
