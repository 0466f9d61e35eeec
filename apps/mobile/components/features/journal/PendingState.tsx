import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { ScrollContent } from "@/components/layout";
import { IconTile, StateMessage } from "@/components/ui";
import { useTheme } from "@/theme/ThemeProvider";

interface PendingStateProps {
  query: Pick<UseQueryResult, "isError" | "refetch">;
  errorTitle: string;
}

/** What a read shows until it has data: a spinner, or its error with Retry. */
export function PendingState({
  query,
  errorTitle,
}: PendingStateProps): ReactNode {
  const { colors } = useTheme();
  if (!query.isError) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={colors.textMuted}
        style={styles.spinner}
      />
    );
  }
  return (
    <ScrollContent>
      <StateMessage
        picture={<IconTile icon="alert-circle-outline" tone="accent" />}
        title={errorTitle}
        message="Nothing has been changed or deleted. Try again, or restart the app."
        action={{ label: "Retry", onPress: () => query.refetch() }}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
