import type { ReactNode } from "react";
import { Screen, TabHeader } from "@/components/layout";

export default function PracticeRoute(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Practice" subtitle="" />
    </Screen>
  );
}
