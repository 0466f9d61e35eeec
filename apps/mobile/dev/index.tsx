import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createHttpCoachClient } from "../coach/createHttpCoachClient";
import { Root } from "../Root";
import { deviceServices } from "../services/deviceServices";
import type { Services } from "../services/ServicesContext";
import { browserServices } from "./browserServices";
import { FakeBilling } from "./FakeBilling";
import { prepareBrowser } from "./prepareBrowser";

const DEV_API_PORT = 8000;

// On a phone, the Metro runtime sets `location` to the developer's computer.
const apiUrl =
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${window.location.hostname}:${DEV_API_PORT}`;

const isBrowser = Platform.OS === "web";
if (isBrowser) prepareBrowser();

const services: Services = {
  ...(isBrowser ? browserServices : deviceServices),
  billing: new FakeBilling(),
  coachClient: createHttpCoachClient(apiUrl),
};

registerRootComponent(() => <Root services={services} />);
