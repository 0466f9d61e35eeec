import { createURL, openURL } from "expo-linking";
import { useToast } from "@/components/ui";

export type LegalDocumentPath = "terms" | "privacy";

/** Opens a bundled document through the app's own link, such as `ductus://terms`. */
export function useOpenLegalDocument(): (path: LegalDocumentPath) => void {
  const showToast = useToast();
  return (path) => {
    openURL(createURL(path)).catch(() =>
      showToast({ message: "That page could not be opened. Try again." }),
    );
  };
}
