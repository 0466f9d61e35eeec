import { registerRootComponent } from "expo";
import { storelessBilling } from "./billing/storelessBilling";
import { createHttpCoachClient } from "./coach/createHttpCoachClient";
import { Root } from "./Root";
import { deviceServices } from "./services/deviceServices";
import type { Services } from "./services/ServicesContext";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

const services: Services = {
  ...deviceServices,
  billing: storelessBilling,
  coachClient: apiUrl ? createHttpCoachClient(apiUrl) : null,
};

registerRootComponent(() => <Root services={services} />);
