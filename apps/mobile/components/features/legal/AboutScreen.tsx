import type { ReactNode } from "react";
import { View } from "react-native";
import { InkVignette } from "@/components/features/ink/InkVignette";
import {
  Screen,
  ScrollContent,
  StackHeader,
  useContentWidth,
} from "@/components/layout";
import { Card, Section, Text } from "@/components/ui";
import { version } from "@/package.json";
import { FontLicenseCard } from "./FontLicenseCard";
import fontLicenses from "./fontLicenses.json";

const SPECIMEN_HEIGHT = 140;

export function AboutScreen(): ReactNode {
  const width = useContentWidth("text");
  return (
    <Screen>
      <StackHeader title="About" />
      <ScrollContent>
        <InkVignette
          handId="italic"
          word="ductus"
          width={width}
          height={SPECIMEN_HEIGHT}
        />
        <View>
          <Text variant="display" role="heading">
            Ductus
          </Text>
          <Text variant="secondary" color="textSecondary">
            Version {version}
          </Text>
        </View>
        <Text>
          A letter’s ductus is the number, order and direction of its strokes.
          This app teaches the basic strokes of ten calligraphy hands, with a
          reference, a canvas to trace on, a coach and a journal.
        </Text>
        <Section title="Who wrote it">
          <Card>
            <Text>
              The stroke drawings, the reference and the coach’s answers were
              written by an AI model. No practising calligrapher has reviewed
              them. Where your teacher or exemplar differs, follow them.
            </Text>
          </Card>
        </Section>
        <Section title="Font licences">
          {fontLicenses.map((license) => (
            <FontLicenseCard key={license.fontName} {...license} />
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
