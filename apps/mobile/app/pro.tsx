import type { ReactNode } from "react";
import { ProScreen } from "@/components/features/pro/ProScreen";

export default function ProRoute(): ReactNode {
  return <ProScreen />;
}
