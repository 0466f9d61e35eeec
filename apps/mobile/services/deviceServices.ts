import { Appearance } from "react-native";
import { requestConfirmation } from "./requestConfirmation";
import type { Services } from "./ServicesContext";
import { sharePdf } from "./sharePdf";
import { shareTextFile } from "./shareTextFile";

export type DeviceServices = Omit<Services, "billing" | "coachClient">;

export const deviceServices: DeviceServices = {
  requestConfirmation,
  setNativeColorScheme: Appearance.setColorScheme,
  sharePdf,
  shareTextFile,
};
