import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Plan } from "@/billing/Billing";
import type { Checkout } from "@/billing/useCheckout";
import { Button, Text } from "@/components/ui";
import { spacing } from "@/theme/tokens";
import { CheckoutActions } from "./CheckoutActions";
import { PlanCard } from "./PlanCard";

interface PlanPickerProps {
  /** At least one. */
  plans: Plan[];
  checkout: Checkout;
}

export function PlanPicker({ plans, checkout }: PlanPickerProps): ReactNode {
  const [selectedPlanId, setSelectedPlanId] = useState(plans[0].id);
  const { pendingRequest, submitRequest } = checkout;
  const isPending = pendingRequest !== undefined;
  const isRestoring = pendingRequest === "restore";
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {plans.map((plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            isSelected={plan.id === selectedPlanId}
            disabled={isPending}
            onPress={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary" style={styles.terms}>
        Your app store charges you now and at each renewal. Cancel in its
        settings at any time, and keep Pro to the end of the period you paid
        for.
      </Text>
      <CheckoutActions checkout={checkout}>
        <Button
          label="Buy"
          isBusy={isPending && !isRestoring}
          disabled={isRestoring}
          onPress={() => submitRequest(selectedPlanId)}
        />
      </CheckoutActions>
    </>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  terms: { textAlign: "center" },
});
