import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, Touchable } from "@/components/ui";
import { MIN_TOUCH_SIZE, spacing } from "@/theme/tokens";
import { useOpenLegalDocument } from "./useOpenLegalDocument";

const LINKS = [
  { label: "Terms", path: "terms" },
  { label: "Privacy", path: "privacy" },
] as const;

export function LegalLinks(): ReactNode {
  const openLegalDocument = useOpenLegalDocument();
  return (
    <View style={styles.links}>
      {LINKS.map(({ label, path }) => (
        <Touchable
          key={path}
          role="link"
          label={label}
          onPress={() => openLegalDocument(path)}
          style={styles.link}
        >
          <Text variant="secondary" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
  },
  label: { textDecorationLine: "underline" },
});
