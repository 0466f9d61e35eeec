import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  GENERAL_EXAMPLE_QUESTIONS,
  STROKE_EXAMPLE_QUESTIONS,
} from "@/coach/exampleQuestions";
import { MAX_MESSAGE_COUNT } from "@/coach/requestLimits";
import { InkVignette } from "@/components/features/ink/InkVignette";
import { Chip, Text } from "@/components/ui";
import { spacing } from "@/theme/tokens";

/** In a shorter window, in points, the picture would push the examples out of view. */
const MIN_WINDOW_HEIGHT_FOR_PICTURE = 720;

interface EmptyThreadProps {
  hasStroke: boolean;
  onAsk: (question: string) => void;
}

export function EmptyThread({ hasStroke, onAsk }: EmptyThreadProps): ReactNode {
  const { height } = useWindowDimensions();
  const examples = hasStroke
    ? STROKE_EXAMPLE_QUESTIONS
    : GENERAL_EXAMPLE_QUESTIONS;
  return (
    <View style={styles.container}>
      {height >= MIN_WINDOW_HEIGHT_FOR_PICTURE && (
        <View style={styles.picture}>
          <InkVignette handId="copperplate" word="ask" />
        </View>
      )}
      <Text variant="title" role="heading" style={styles.text}>
        What do you see on the page?
      </Text>
      <View style={styles.examples}>
        {examples.map((example) => (
          <Chip key={example} text={example} onPress={() => onAsk(example)} />
        ))}
      </View>
      <Text variant="caption" color="textMuted" style={styles.text}>
        Your question, the last {MAX_MESSAGE_COUNT} messages and any attached
        stroke are sent to the coach’s server, which does not store them.
        Nothing that identifies you is added.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
  },
  picture: { marginBottom: spacing.sm },
  examples: { alignSelf: "stretch", alignItems: "center" },
  text: { textAlign: "center", maxWidth: 340 },
});
