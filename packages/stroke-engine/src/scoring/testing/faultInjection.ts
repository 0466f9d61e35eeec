import type { GuideGeometry } from "../../guide/types";
import type { PointerSample } from "../../types";
import type { FaultCode } from "../types";

/** Produces a clean trace with one fault. */
export interface FaultInjection {
  code: FaultCode;
  /** False when the guide cannot have this fault, or cannot show it apart from another. */
  isApplicable: (guide: GuideGeometry) => boolean;
  /** A `severity` of 1 is a fault that a teacher would mention. */
  inject: (guide: GuideGeometry, severity: number) => PointerSample[];
}
