import { askCoach, zCoachResponse } from "@ductus/api-client";
import type { CoachClient } from "./CoachClient";

export function createHttpCoachClient(apiUrl: string): CoachClient {
  const baseUrl = apiUrl.replace(/\/+$/, "");
  return {
    async ask(body, signal) {
      const { data } = await askCoach({
        baseUrl,
        body,
        signal,
        // A cookie set by a proxy would identify the device.
        credentials: "omit",
        throwOnError: true,
      });
      // The generated client does not validate an empty or non-JSON body.
      return zCoachResponse.parse(data);
    },
  };
}
