import type { ReactNode } from "react";
import { LegalScreen } from "@/components/features/legal/LegalScreen";
import { termsDocument } from "@/components/features/legal/termsDocument";

export default function TermsRoute(): ReactNode {
  return <LegalScreen document={termsDocument} />;
}
