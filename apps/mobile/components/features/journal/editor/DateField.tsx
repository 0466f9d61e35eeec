import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Icon, IconTile, ListGroup, ListRow, Section } from "@/components/ui";
import { Calendar } from "@/components/ui/Calendar";
import { formatRelativeDay } from "@/journal/formatDay";
import { useTodayKey } from "@/lib/useTodayKey";
import { spacing } from "@/theme/tokens";

interface DateFieldProps {
  dayKey: string;
  onChange: (dayKey: string) => void;
  /** Called when the opened calendar has been laid out. */
  onExpand: () => void;
}

export function DateField({
  dayKey,
  onChange,
  onExpand,
}: DateFieldProps): ReactNode {
  const todayKey = useTodayKey();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Section title="Date">
      <ListGroup>
        <ListRow
          title={formatRelativeDay(dayKey, todayKey)}
          leading={<IconTile icon="calendar-outline" />}
          trailing={
            <Icon
              name={isExpanded ? "chevron-up" : "chevron-down"}
              size={18}
              color="textMuted"
            />
          }
          trailingLabel={isExpanded ? "hide calendar" : "change date"}
          hasChevron={false}
          onPress={() => {
            Keyboard.dismiss();
            setIsExpanded(!isExpanded);
          }}
        />
        {isExpanded && (
          <View onLayout={onExpand} style={styles.calendar}>
            <Calendar
              selectedDayKey={dayKey}
              onSelectDay={(selectedDayKey) => {
                onChange(selectedDayKey);
                setIsExpanded(false);
              }}
            />
          </View>
        )}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingVertical: spacing.xs },
});
