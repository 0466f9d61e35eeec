import type { ReactNode } from "react";
import { PracticePicker } from "@/components/features/practice/PracticePicker";
import { Screen, TabHeader } from "@/components/layout";

export default function PracticeRoute(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Practice" subtitle="A few careful minutes a day" />
      <PracticePicker />
    </Screen>
  );
}
