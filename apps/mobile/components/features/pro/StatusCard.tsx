import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card, Text } from "@/components/ui";

/** The height of the plans and their terms, in points, so that the page stays still when they load. */
const MIN_HEIGHT = 186;

interface StatusCardProps {
  icon: ReactNode;
  title: string;
  message?: string;
}

/** Takes the place of the plans while there are none to choose from. */
export function StatusCard({
  icon,
  title,
  message,
}: StatusCardProps): ReactNode {
  return (
    <Card accessible aria-live="polite" style={styles.card}>
      {icon}
      <Text variant="heading" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" color="textSecondary" style={styles.text}>
          {message}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { textAlign: "center" },
});
