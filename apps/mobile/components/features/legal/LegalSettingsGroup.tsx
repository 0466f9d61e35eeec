import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconTile, ListGroup, ListRow } from "@/components/ui";
import { useOpenLegalDocument } from "./useOpenLegalDocument";

export function LegalSettingsGroup(): ReactNode {
  const openLegalDocument = useOpenLegalDocument();
  return (
    <ListGroup>
      <ListRow
        title="About Ductus"
        leading={<IconTile icon="information-circle-outline" />}
        onPress={() => router.navigate("/about")}
      />
      <ListRow
        title="Terms"
        leading={<IconTile icon="document-text-outline" />}
        onPress={() => openLegalDocument("terms")}
      />
      <ListRow
        title="Privacy"
        leading={<IconTile icon="lock-closed-outline" />}
        onPress={() => openLegalDocument("privacy")}
      />
    </ListGroup>
  );
}
