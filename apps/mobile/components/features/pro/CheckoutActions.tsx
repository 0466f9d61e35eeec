import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Checkout } from "@/billing/useCheckout";
import { Button, Notice } from "@/components/ui";
import { spacing } from "@/theme/tokens";
import { ProFooter } from "./ProFooter";

interface CheckoutActionsProps {
  checkout: Checkout;
  /** The main button, beside Restore. */
  children: ReactNode;
}

export function CheckoutActions({
  checkout: { pendingRequest, result, submitRequest },
  children,
}: CheckoutActionsProps): ReactNode {
  const isRestoring = pendingRequest === "restore";
  return (
    <ProFooter
      notice={
        result &&
        "message" in result && (
          <Notice
            message={result.message}
            tone={result.status === "error" ? "accent" : "neutral"}
          />
        )
      }
    >
      <View style={styles.buttons}>
        <View style={styles.mainButton}>{children}</View>
        <Button
          label="Restore"
          variant="secondary"
          isBusy={isRestoring}
          disabled={pendingRequest !== undefined && !isRestoring}
          onPress={() => submitRequest("restore")}
          style={styles.restoreButton}
        />
      </View>
    </ProFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  mainButton: { flexGrow: 4 },
  restoreButton: { flexGrow: 1 },
});
