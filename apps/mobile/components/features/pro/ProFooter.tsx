import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LegalLinks } from "@/components/features/legal/LegalLinks";
import { spacing } from "@/theme/tokens";

interface ProFooterProps {
  notice?: ReactNode;
  children: ReactNode;
}

/** The legal links, then the buttons. It scrolls with the page, so Buy never shows before the terms. */
export function ProFooter({ notice, children }: ProFooterProps): ReactNode {
  return (
    <View style={styles.footer}>
      {notice}
      <LegalLinks />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: "auto", gap: spacing.sm },
});
