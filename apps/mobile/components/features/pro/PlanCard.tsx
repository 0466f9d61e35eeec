import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Plan } from "@/billing/Billing";
import { PLAN_LABELS } from "@/billing/planLabels";
import { Card, Icon, Text, Touchable } from "@/components/ui";
import { useTheme } from "@/theme/ThemeProvider";
import { spacing } from "@/theme/tokens";

/** Two cards share a row of a 320 pt screen, and stack under large fonts. */
const MIN_WIDTH = 136;

interface PlanCardProps {
  plan: Plan;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PlanCard({
  plan,
  isSelected,
  disabled,
  onPress,
}: PlanCardProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { name, period } = PLAN_LABELS[plan.id];
  return (
    <Touchable
      role="radio"
      label={`${name}, ${plan.price} ${period}. ${plan.renewalText}`}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={{ flexGrow: 1, flexBasis: MIN_WIDTH * fontScale }}
    >
      <Card
        style={[styles.card, isSelected && { borderColor: colors.textPrimary }]}
      >
        <View style={styles.header}>
          <Text variant="label" color="textSecondary">
            {name}
          </Text>
          <Icon
            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
            color={isSelected ? "textPrimary" : "textMuted"}
          />
        </View>
        <View style={styles.price}>
          <Text variant="title">{plan.price}</Text>
          <Text variant="caption" color="textSecondary">
            {period}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {plan.renewalText}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  price: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.xs,
  },
});
