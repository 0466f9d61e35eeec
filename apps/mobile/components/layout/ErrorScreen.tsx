import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { Screen } from "./Screen";
import { StateContent } from "./StateContent";

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <Screen>
      <StateContent
        title="Something went wrong"
        message="This screen could not be shown. Your saved notes and scores are safe."
        action={{ label: "Try again", onPress: retry }}
      />
    </Screen>
  );
}
