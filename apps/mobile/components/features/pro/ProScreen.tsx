import type { ReactNode } from "react";
import { useCheckout } from "@/billing/useCheckout";
import { useSubscriptionSummary } from "@/billing/useSubscriptionSummary";
import { Screen, ScrollContent, StackHeader } from "@/components/layout";
import { Button, IconTile, Text } from "@/components/ui";
import { openCoach } from "@/lib/links";
import { ProBenefits } from "./ProBenefits";
import { ProFooter } from "./ProFooter";
import { ProOffer } from "./ProOffer";
import { ProSpecimen } from "./ProSpecimen";
import { StatusCard } from "./StatusCard";

export function ProScreen(): ReactNode {
  const subscriptionSummary = useSubscriptionSummary();
  const checkout = useCheckout(({ status }) => {
    if (status === "success") openCoach({});
  });
  return (
    <Screen>
      <StackHeader title="Ductus Pro" />
      <ScrollContent>
        <ProSpecimen />
        <ProBenefits />
        {subscriptionSummary ? (
          <>
            <StatusCard
              icon={<IconTile icon="checkmark" tone="success" />}
              title="You have Pro"
              message={subscriptionSummary}
            />
            <Text
              variant="caption"
              color="textSecondary"
              style={{ textAlign: "center" }}
            >
              Change or cancel your plan in your app store’s settings.
            </Text>
            <ProFooter>
              <Button label="Ask coach" onPress={() => openCoach({})} />
            </ProFooter>
          </>
        ) : (
          <ProOffer checkout={checkout} />
        )}
      </ScrollContent>
    </Screen>
  );
}
