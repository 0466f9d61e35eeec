import type { AttachedStroke, CoachRequest } from "@ductus/api-client";
import {
  findStroke,
  getHandOf,
  type Stroke,
  systemInstruction,
} from "@ductus/content";
import { type Exchange, listMessages, type QuestionInput } from "./exchange";
import { MAX_MESSAGE_COUNT, MAX_MESSAGE_LENGTH } from "./requestLimits";

function describeStroke(stroke: Stroke): AttachedStroke {
  const hand = getHandOf(stroke);
  return {
    name: stroke.name,
    hand: hand.name,
    nib: stroke.nib,
    slantDeg: stroke.slantDeg ?? hand.slantDeg,
  };
}

/** Returns everything that leaves the device. It contains no id, timestamp or unanswered question. */
export function buildCoachRequest(
  { text: question, strokeId }: QuestionInput,
  exchanges: readonly Exchange[],
): CoachRequest {
  const stroke = strokeId === null ? undefined : findStroke(strokeId);
  const messages = listMessages(exchanges)
    .filter(({ status }) => status === "sent")
    .slice(-MAX_MESSAGE_COUNT)
    .map(({ role, text }) => ({
      role,
      text: [...text].slice(0, MAX_MESSAGE_LENGTH).join(""),
    }));
  return {
    system: systemInstruction,
    messages,
    stroke: stroke && describeStroke(stroke),
    question,
  };
}
