import { createContext, type ReactNode, use } from "react";
import { StyleSheet } from "react-native";
import { type DateData, Calendar as MonthGrid } from "react-native-calendars";
import { useTodayKey } from "@/lib/useTodayKey";
import { CalendarDay } from "./CalendarDay";
import { CalendarHeader } from "./CalendarHeader";

const MONDAY = 1;
// The library reads its theme once, so every color is drawn by the header and the days.
const GRID_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

interface CalendarProps {
  selectedDayKey?: string;
  /** Omit for a read-only calendar. */
  onSelectDay?: (dayKey: string) => void;
  markedDayKeys?: Iterable<string>;
  /** What a screen reader adds to a marked day. */
  markedLabel?: string;
}

// The library memoizes its days and passes them none of the caller's props.
const RenderDayContext = createContext<(dayKey: string) => ReactNode>(
  () => null,
);

function GridDay({ date }: { date?: DateData }): ReactNode {
  const renderDay = use(RenderDayContext);
  return date && renderDay(date.dateString);
}

/** One month at a time, up to today. Day keys are device-local YYYY-MM-DD. */
export function Calendar({
  selectedDayKey,
  onSelectDay,
  markedDayKeys = [],
  markedLabel = "marked",
}: CalendarProps): ReactNode {
  const todayKey = useTodayKey();
  const markedKeySet = new Set(markedDayKeys);
  const renderDay = (dayKey: string): ReactNode => {
    const unselectedVariant = markedKeySet.has(dayKey) ? "marked" : "plain";
    return (
      <CalendarDay
        dayKey={dayKey}
        todayKey={todayKey}
        variant={dayKey === selectedDayKey ? "selected" : unselectedVariant}
        markedLabel={markedLabel}
        onSelect={onSelectDay}
      />
    );
  };
  return (
    <RenderDayContext value={renderDay}>
      <MonthGrid
        initialDate={selectedDayKey ?? todayKey}
        firstDay={MONDAY}
        hideExtraDays
        theme={GRID_THEME}
        customHeader={CalendarHeader}
        dayComponent={GridDay}
        style={styles.grid}
      />
    </RenderDayContext>
  );
}

const styles = StyleSheet.create({ grid: { paddingLeft: 0, paddingRight: 0 } });
