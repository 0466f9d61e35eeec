import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import type { Checkout } from "@/billing/useCheckout";
import { usePlans } from "@/billing/usePlans";
import { Button, IconTile } from "@/components/ui";
import { navigateBack } from "@/lib/navigateBack";
import { useTheme } from "@/theme/ThemeProvider";
import { CheckoutActions } from "./CheckoutActions";
import { PlanPicker } from "./PlanPicker";
import { ProFooter } from "./ProFooter";
import { StatusCard } from "./StatusCard";

export function ProOffer({ checkout }: { checkout: Checkout }): ReactNode {
  const { colors } = useTheme();
  const { data: plans, status, refetch } = usePlans();

  if (status === "pending")
    return (
      <>
        <StatusCard
          icon={<ActivityIndicator color={colors.textPrimary} />}
          title="Loading plans"
        />
        <CheckoutActions checkout={checkout}>
          <Button label="Buy" disabled />
        </CheckoutActions>
      </>
    );
  if (status === "error")
    return (
      <>
        <StatusCard
          icon={<IconTile icon="cloud-offline-outline" tone="accent" />}
          title="The plans could not be loaded"
          message="Check your connection, then try again."
        />
        <CheckoutActions checkout={checkout}>
          <Button label="Retry" onPress={() => refetch()} />
        </CheckoutActions>
      </>
    );
  if (plans.length === 0)
    return (
      <>
        <StatusCard
          icon={<IconTile icon="storefront-outline" />}
          title="Subscriptions are not available in this version"
          message="Your free questions start again every midnight."
        />
        <ProFooter>
          <Button label="Go back" variant="secondary" onPress={navigateBack} />
        </ProFooter>
      </>
    );
  return <PlanPicker plans={plans} checkout={checkout} />;
}
