import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { LoadingContent, StateContent } from "@/components/layout";
import { IconTile } from "@/components/ui";

interface PendingStateProps {
  query: Pick<UseQueryResult, "isError" | "refetch">;
  errorTitle: string;
}

/** What a read shows until it has data: a spinner, or its error with Retry. */
export function PendingState({
  query,
  errorTitle,
}: PendingStateProps): ReactNode {
  if (!query.isError) {
    return <LoadingContent />;
  }
  return (
    <StateContent
      picture={<IconTile icon="alert-circle-outline" tone="accent" />}
      title={errorTitle}
      message="Nothing has been changed or deleted. Try again, or restart the app."
      action={{ label: "Retry", onPress: () => query.refetch() }}
    />
  );
}
