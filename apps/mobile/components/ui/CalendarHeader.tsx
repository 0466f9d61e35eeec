import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTodayKey } from "@/lib/useTodayKey";
import { spacing } from "@/theme/tokens";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const WEEKDAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

/** What react-native-calendars passes to its `customHeader`. */
interface CalendarHeaderProps {
  month: Pick<Date, "getFullYear" | "getMonth">;
  addMonth: (monthCount: number) => void;
}

export function CalendarHeader({
  month,
  addMonth,
}: CalendarHeaderProps): ReactNode {
  const todayKey = useTodayKey();
  const firstDay = new Date(month.getFullYear(), month.getMonth());
  const isLastMonth = format(firstDay, "yyyy-MM") >= todayKey.slice(0, 7);
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => addMonth(-1)}
        />
        <Text variant="heading" maxFontSizeMultiplier={1.4} style={styles.cell}>
          {format(firstDay, "MMMM yyyy")}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={isLastMonth}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginBottom: spacing.xs },
  cell: { flex: 1, textAlign: "center" },
});
