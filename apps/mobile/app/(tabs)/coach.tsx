import type { ReactNode } from "react";
import { Screen, TabHeader } from "@/components/layout";

export default function CoachRoute(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Coach" subtitle="" />
    </Screen>
  );
}
