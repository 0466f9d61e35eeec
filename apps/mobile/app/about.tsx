import type { ReactNode } from "react";
import { AboutScreen } from "@/components/features/legal/AboutScreen";

export default function AboutRoute(): ReactNode {
  return <AboutScreen />;
}
