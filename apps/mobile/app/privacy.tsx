import type { ReactNode } from "react";
import { LegalScreen } from "@/components/features/legal/LegalScreen";
import { privacyDocument } from "@/components/features/legal/privacyDocument";

export default function PrivacyRoute(): ReactNode {
  return <LegalScreen document={privacyDocument} />;
}
