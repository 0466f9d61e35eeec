import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { StateMessage } from "@/components/ui";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <Screen>
      <ScrollContent>
        <StateMessage
          title="Something went wrong"
          message="This screen could not be shown. Your saved notes and scores are safe."
          action={{ label: "Try again", onPress: retry }}
        />
      </ScrollContent>
    </Screen>
  );
}
