import { offlineAnswers } from "@ductus/content";
import { getNetworkStateAsync } from "expo-network";
import { CANNED_REPLY, FakeCoachClient } from "@/test/FakeCoachClient";
import type { CoachClient } from "./CoachClient";
import type { ReplyContent } from "./exchange";
import { fetchReply } from "./fetchReply";
import { getOfflineReply } from "./getOfflineReply";

const request = {
  system: "",
  messages: [],
  question: "why do my upstrokes catch?",
};
const { text, strokeIds } = getOfflineReply({ ...request, strokeId: null });
const offlineReply = { text, source: "offline", strokeId: strokeIds[0] };

async function resolveReply(
  client: CoachClient | null,
  strokeId: string | null = null,
): Promise<ReplyContent> {
  const reply = fetchReply(client, request, strokeId);
  await jest.runAllTimersAsync();
  return reply;
}

beforeEach(() => jest.useFakeTimers());

test("returns a server reply that arrives just before 20 s", async () => {
  expect(await resolveReply(new FakeCoachClient({ delayMs: 19_999 }))).toEqual({
    text: CANNED_REPLY,
    source: "online",
    strokeId: null,
  });
});

test.each<[string, CoachClient | null]>([
  ["no server address", null],
  ["status 500", new FakeCoachClient({ status: 500 })],
  ["a delay past 20 s", new FakeCoachClient({ delayMs: 20_001 })],
  ["a client that ignores the abort", { ask: () => new Promise(() => {}) }],
  ["an empty reply", new FakeCoachClient({ text: "" })],
  ["a reply with no term", new FakeCoachClient({ text: "I think so." })],
])("falls back to the offline answer on %s", async (_, client) => {
  expect(await resolveReply(client)).toEqual(offlineReply);
});

test("aborts the request at the timeout", async () => {
  const client = new FakeCoachClient({ delayMs: 20_001 });

  await resolveReply(client);

  expect(client.signals[0]?.aborted).toBe(true);
});

test("asks the server on a network without internet access", async () => {
  jest
    .mocked(getNetworkStateAsync)
    .mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect((await resolveReply(new FakeCoachClient())).source).toBe("online");
});

test.each([
  ["online", new FakeCoachClient({ text })],
  ["offline", null],
])("an %s reply links to the attached stroke", async (_, client) => {
  expect((await resolveReply(client, "italic-minim")).strokeId).toBe(
    "italic-minim",
  );
});

test("a written answer from the server links to its own stroke", async () => {
  const answer = offlineAnswers.findLast(
    ({ strokeIds }) => strokeIds.length > 0,
  );

  const reply = await resolveReply(new FakeCoachClient({ text: answer?.text }));

  expect(reply).toMatchObject({
    source: "online",
    strokeId: answer?.strokeIds[0],
  });
});
