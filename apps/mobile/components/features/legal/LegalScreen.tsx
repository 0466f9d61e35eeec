import type { ReactNode } from "react";
import { Screen, ScrollContent, StackHeader } from "@/components/layout";
import { Card, Section, Text } from "@/components/ui";
import type { LegalDocument } from "./LegalDocument";

export function LegalScreen({
  document,
}: {
  document: LegalDocument;
}): ReactNode {
  return (
    <Screen>
      <StackHeader title={document.title} />
      <ScrollContent>
        <Text variant="title">{document.summary}</Text>
        {document.sections.map(({ title, paragraphs }) => (
          <Section key={title} title={title}>
            <Card>
              {paragraphs.map((paragraph) => (
                <Text key={paragraph}>{paragraph}</Text>
              ))}
            </Card>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
