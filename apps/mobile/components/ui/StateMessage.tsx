import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { Button } from "./Button";
import { Text } from "./Text";

interface StateMessageProps {
  picture?: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An empty, no-matches or error state, with the way forward. */
export function StateMessage({
  picture,
  title,
  message,
  action,
}: StateMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      {picture && <View style={styles.picture}>{picture}</View>}
      <Text variant="title" role="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.lg,
  },
  picture: { marginBottom: spacing.md },
  text: { textAlign: "center", maxWidth: 340 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
