import type { CoachRequest, CoachResponse } from "@ductus/api-client";

export interface CoachClient {
  /** Rejects on a network failure, an error status, an invalid body or `signal`. */
  ask(request: CoachRequest, signal: AbortSignal): Promise<CoachResponse>;
}
