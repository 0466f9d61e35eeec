import { router } from "expo-router";
import type { ReactNode } from "react";
import { InkVignette } from "@/components/features/ink/InkVignette";
import { Screen } from "./Screen";
import { StateContent } from "./StateContent";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <StateContent
        picture={<InkVignette handId="copperplate" word="oh" />}
        title="Page not found"
        message="That link does not lead to anything in Ductus."
        action={{
          label: "Open Reference",
          onPress: () => router.dismissTo("/"),
        }}
      />
    </Screen>
  );
}
