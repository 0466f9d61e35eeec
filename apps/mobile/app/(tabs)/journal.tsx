import type { ReactNode } from "react";
import { Screen, TabHeader } from "@/components/layout";

export default function JournalRoute(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Journal" subtitle="" />
    </Screen>
  );
}
