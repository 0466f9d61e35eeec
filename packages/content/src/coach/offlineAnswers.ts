import arabicReed from "../../data/coach/answers/arabic-reed.json";
import broadEdgeHands from "../../data/coach/answers/broad-edge-hands.json";
import broadEdgeTechnique from "../../data/coach/answers/broad-edge-technique.json";
import brushPenLettering from "../../data/coach/answers/brush-pen-lettering.json";
import consistencyAndLayout from "../../data/coach/answers/consistency-and-layout.json";
import eastAsianBrush from "../../data/coach/answers/east-asian-brush.json";
import holders from "../../data/coach/answers/holders.json";
import inkAndColour from "../../data/coach/answers/ink-and-colour.json";
import inkFlow from "../../data/coach/answers/ink-flow.json";
import learningAndProgress from "../../data/coach/answers/learning-and-progress.json";
import leftHandedWriters from "../../data/coach/answers/left-handed-writers.json";
import paperAndSurfaces from "../../data/coach/answers/paper-and-surfaces.json";
import pointedNibs from "../../data/coach/answers/pointed-nibs.json";
import pointedPenHands from "../../data/coach/answers/pointed-pen-hands.json";
import pointedPenStrokes from "../../data/coach/answers/pointed-pen-strokes.json";
import practisingOnAScreen from "../../data/coach/answers/practising-on-a-screen.json";
import theBody from "../../data/coach/answers/the-body.json";
import writingLetters from "../../data/coach/answers/writing-letters.json";
import type { OfflineAnswer } from "./schemas";

// Tests validate the JSON against the schema, so that launch does not have to.
export const offlineAnswers: readonly OfflineAnswer[] = [
  ...arabicReed,
  ...broadEdgeHands,
  ...broadEdgeTechnique,
  ...brushPenLettering,
  ...consistencyAndLayout,
  ...eastAsianBrush,
  ...holders,
  ...inkAndColour,
  ...inkFlow,
  ...learningAndProgress,
  ...leftHandedWriters,
  ...paperAndSurfaces,
  ...pointedNibs,
  ...pointedPenHands,
  ...pointedPenStrokes,
  ...practisingOnAScreen,
  ...theBody,
  ...writingLetters,
];
