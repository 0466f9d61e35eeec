import { askCoach } from "@ductus/api-client";
import type { CoachClient } from "./CoachClient";

export function createHttpCoachClient(baseUrl: string): CoachClient {
  return {
    async ask(body, signal) {
      const { data } = await askCoach({
        baseUrl,
        body,
        signal,
        throwOnError: true,
      });
      return data;
    },
  };
}
