import { randomUUID } from "node:crypto";
import { offlineAnswers } from "@ductus/content";
import type { Page } from "@playwright/test";

const DAY_MS = 24 * 60 * 60 * 1000;

/** Stored values by key, such as "note/<id>". */
type Records = Record<string, unknown>;

const getTimestamp = (daysAgo: number): string =>
  new Date(Date.now() - daysAgo * DAY_MS).toISOString();
const getDayKey = (daysAgo: number): string =>
  getTimestamp(daysAgo).slice(0, 10);

/** Puts `records` in the preview's storage before its first load. */
export async function storeRecords(
  page: Page,
  records: Records,
): Promise<void> {
  await page.addInitScript((entries) => {
    if (localStorage.length > 0) return;
    for (const [key, value] of entries) {
      localStorage.setItem(
        `ductus/${key}`,
        JSON.stringify({ formatVersion: 1, value }),
      );
    }
  }, Object.entries(records));
}

/** Returns notes "Entry 0." and onward, two a day, newest first. */
export function createNotes(noteCount: number): Records {
  const notes = Array.from({ length: noteCount }, (_, index) => ({
    id: randomUUID(),
    strokeId: "copperplate-shade",
    handId: "copperplate",
    focusText: `Entry ${index}.`,
    rating: null,
    practiceDate: getDayKey(2 + index / 2),
    createdAt: getTimestamp(2 + index / 2),
    updatedAt: getTimestamp(2 + index / 2),
  }));
  return Object.fromEntries(notes.map((note) => [`note/${note.id}`, note]));
}

/** Returns `dayCount` days of rising scores for each exercise. */
export function createProgress(
  exerciseIds: readonly string[],
  dayCount: number,
): Records {
  const records: Records = {};
  exerciseIds.forEach((exerciseId, index) => {
    const bestScore = 94 - (index % 5) * 6;
    const days = Array.from({ length: dayCount }, (_, dayIndex) => ({
      dayKey: getDayKey((index % 5) + dayCount - 1 - dayIndex),
      attemptCount: 1,
      scoreTotal: Math.round(
        bestScore - (25 * (dayCount - dayIndex)) / dayCount,
      ),
    }));
    records[`exercise-progress/${exerciseId}`] = {
      exerciseId,
      attemptCount: dayCount,
      bestScore,
      bestMemoryScore: bestScore - 5,
      lastPracticedAt: getTimestamp(index % 5),
      days,
      recentFaults: ["slantDeviation"],
    };
    for (const { dayKey } of days)
      records[`practice-day/${dayKey}`] = {
        dayKey,
        attemptCount: exerciseIds.length,
      };
  });
  return records;
}

export function createCoachThread(questionCount: number): Records {
  const exchanges = offlineAnswers
    .slice(0, questionCount)
    .map((answer, index) => {
      const message = {
        strokeId: answer.strokeIds[0] ?? null,
        createdAt: getTimestamp(questionCount - index),
        status: "sent",
      };
      return {
        question: {
          ...message,
          id: randomUUID(),
          role: "user",
          text: answer.title,
          source: null,
        },
        reply: {
          ...message,
          id: randomUUID(),
          role: "coach",
          text: answer.text,
          source: "online",
        },
      };
    });
  return Object.fromEntries(
    exchanges.map((exchange) => [
      `coach-exchange/${exchange.question.id}`,
      exchange,
    ]),
  );
}
