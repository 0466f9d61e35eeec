import { hands } from "@ductus/content";
import { type ReactNode, useDeferredValue, useState } from "react";
import { CatalogSearchResults } from "@/components/features/reference/CatalogSearchResults";
import { HandGrid } from "@/components/features/reference/HandGrid";
import { Screen, ScrollContent, TabHeader } from "@/components/layout";
import { SearchField } from "@/components/ui";

export default function ReferenceRoute(): ReactNode {
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query).trim();
  return (
    <Screen>
      <TabHeader
        title="Reference"
        subtitle="Ten hands, stroke by stroke"
        column="grid"
      />
      <ScrollContent column="grid">
        <SearchField
          label="Search hands and strokes"
          value={query}
          onChangeText={setQuery}
        />
        {deferredQuery === "" ? (
          <HandGrid hands={hands} />
        ) : (
          <CatalogSearchResults
            query={deferredQuery}
            onClear={() => setQuery("")}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
