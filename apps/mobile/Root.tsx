import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { AppProviders } from "./AppProviders";
import type { Services } from "./services/ServicesContext";

const routes = require.context("./app", true, /\.tsx$/);

preventAutoHideAsync();

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
