import { createContext, use } from "react";
import type { ColorSchemeName } from "react-native";
import type { Billing } from "@/billing/Billing";
import type { CoachClient } from "@/coach/CoachClient";
import type { ConfirmationRequest } from "./requestConfirmation";
import type { PdfDocument } from "./sharePdf";
import type { TextFile } from "./shareTextFile";

/** What an entry point hands to the app. */
export interface Services {
  billing: Billing;
  /** Null when no server address is configured; the coach then answers offline. */
  coachClient: CoachClient | null;
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  setNativeColorScheme(scheme: ColorSchemeName): void;
  sharePdf(document: PdfDocument): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services)
    throw new Error("useServices requires a ServicesContext above it");
  return services;
}
