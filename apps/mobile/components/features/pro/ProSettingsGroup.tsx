import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useCheckout } from "@/billing/useCheckout";
import { useSubscriptionSummary } from "@/billing/useSubscriptionSummary";
import { IconTile, ListGroup, ListRow, useToast } from "@/components/ui";
import { useTheme } from "@/theme/ThemeProvider";

export function ProSettingsGroup(): ReactNode {
  const { colors } = useTheme();
  const showToast = useToast();
  const subscriptionSummary = useSubscriptionSummary();
  const { submitRequest, pendingRequest } = useCheckout((result) =>
    showToast({
      message: "message" in result ? result.message : "Pro is restored.",
    }),
  );
  const isRestoring = pendingRequest === "restore";
  return (
    <ListGroup>
      <ListRow
        title="Ductus Pro"
        subtitle={subscriptionSummary ?? "You are on the free plan"}
        leading={
          <IconTile
            icon="infinite"
            tone={subscriptionSummary ? "success" : "accent"}
          />
        }
        onPress={() => router.navigate("/pro")}
      />
      <ListRow
        title="Restore purchases"
        leading={<IconTile icon="refresh" />}
        trailing={
          isRestoring && <ActivityIndicator color={colors.textPrimary} />
        }
        trailingLabel={isRestoring ? "in progress" : undefined}
        hasChevron={false}
        disabled={pendingRequest !== undefined}
        onPress={() => submitRequest("restore")}
      />
    </ListGroup>
  );
}
