import type { CoachRequest, CoachResponse } from "@ductus/api-client";
import type { CoachClient } from "@/coach/CoachClient";

export const CANNED_REPLY = "Lighten your pressure on the nib.";

interface FakeCoachOptions {
  text?: string;
  delayMs?: number;
  /** An HTTP status; 400 and above rejects. */
  status?: number;
}

/** Records each call, then returns canned text, optionally after a delay, or an error status. */
export class FakeCoachClient implements CoachClient {
  readonly requests: CoachRequest[] = [];
  readonly signals: AbortSignal[] = [];

  constructor(private readonly options: FakeCoachOptions = {}) {}

  async ask(
    request: CoachRequest,
    signal: AbortSignal,
  ): Promise<CoachResponse> {
    const { text = CANNED_REPLY, delayMs = 0, status = 200 } = this.options;
    this.requests.push(request);
    this.signals.push(signal);
    await new Promise((resolve, reject) => {
      setTimeout(resolve, delayMs);
      signal.addEventListener("abort", () =>
        reject(new Error("Request aborted")),
      );
    });
    if (status >= 400) throw new Error(`HTTP status ${status}`);
    return { text };
  }
}
