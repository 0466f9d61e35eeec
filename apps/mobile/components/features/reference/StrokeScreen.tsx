import type { Stroke } from "@ductus/content";
import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";
import { Diagram } from "@/components/features/ink/Diagram";
import { PlayButton } from "@/components/features/ink/PlayButton";
import { useDemonstration } from "@/components/features/ink/useDemonstration";
import { StrokeNotesRow } from "@/components/features/journal/StrokeNotesRow";
import {
  ActionBar,
  Screen,
  ScrollContent,
  StackHeader,
} from "@/components/layout";
import { Button, IconTile, ListGroup, ListRow } from "@/components/ui";
import { openCoach, openNewNote, openPracticeSheet } from "@/lib/links";
import { getStrokeExercise } from "@/practice/exercise";
import { spacing } from "@/theme/tokens";
import { PageTitle } from "./PageTitle";
import { StrokeFacts } from "./StrokeFacts";

export function StrokeScreen({ stroke }: { stroke: Stroke }): ReactNode {
  const exercise = useMemo(() => getStrokeExercise(stroke), [stroke]);
  const demonstration = useDemonstration();
  return (
    <Screen>
      <StackHeader
        title={exercise.hand.name}
        action={<PlayButton demonstration={demonstration} />}
      />
      <ScrollContent>
        <Diagram
          figure={exercise}
          label={`Diagram of ${stroke.name}, with its start dot and direction`}
          demonstration={demonstration}
        />
        <PageTitle name={stroke.name} nativeName={stroke.nativeName} />
        <StrokeFacts stroke={stroke} />
        <ListGroup>
          <StrokeNotesRow strokeId={stroke.id} />
          <ListRow
            title="Print a practice sheet"
            leading={<IconTile icon="print-outline" />}
            onPress={() => openPracticeSheet({ exerciseId: stroke.id })}
          />
        </ListGroup>
      </ScrollContent>
      <ActionBar>
        <Button
          label="Practise"
          onPress={() => router.push(`/practice/${stroke.id}`)}
          style={styles.mainAction}
        />
        <Button
          label="Ask coach"
          variant="secondary"
          onPress={() => openCoach({ strokeId: stroke.id })}
          style={styles.action}
        />
        <Button
          label="Add note"
          variant="secondary"
          onPress={() => openNewNote({ strokeId: stroke.id })}
          style={styles.action}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mainAction: { flexGrow: 3, paddingHorizontal: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
