import type { CoachRequest } from "@ductus/api-client";
import { containsCalligraphyTerm, offlineAnswers } from "@ductus/content";
import { getNetworkStateAsync } from "expo-network";
import type { CoachClient } from "./CoachClient";
import type { ReplyContent } from "./exchange";
import { getOfflineReply } from "./getOfflineReply";

const COACH_TIMEOUT_MS = 20_000;

async function askIfConnected(
  client: CoachClient,
  request: CoachRequest,
  signal: AbortSignal,
): Promise<string | null> {
  // `isInternetReachable` is false on a LAN where the server is reachable.
  const { isConnected } = await getNetworkStateAsync();
  if (isConnected === false) return null;
  return (await client.ask(request, signal)).text;
}

/** Resolves to null without a connection, on any error and after `COACH_TIMEOUT_MS`. */
function fetchOnlineText(
  client: CoachClient,
  request: CoachRequest,
): Promise<string | null> {
  return new Promise((resolve) => {
    const controller = new AbortController();
    const timeout = setTimeout(() => {
      controller.abort();
      resolve(null);
    }, COACH_TIMEOUT_MS);
    askIfConnected(client, request, controller.signal)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeout));
  });
}

/** Resolves to the server's reply if it is about calligraphy, and otherwise to the offline answer. */
export async function fetchReply(
  client: CoachClient | null,
  request: CoachRequest,
  strokeId: string | null,
): Promise<ReplyContent> {
  const text = client && (await fetchOnlineText(client, request));
  if (text !== null && containsCalligraphyTerm(text)) {
    // The response has no stroke ids, but a written answer is also bundled with its own.
    const answer = offlineAnswers.find((candidate) => candidate.text === text);
    return {
      text,
      source: "online",
      strokeId: strokeId ?? answer?.strokeIds[0] ?? null,
    };
  }
  const { question, messages } = request;
  const offlineReply = getOfflineReply({ question, strokeId, messages });
  return {
    text: offlineReply.text,
    source: "offline",
    strokeId: strokeId ?? offlineReply.strokeIds[0] ?? null,
  };
}
