import { join } from "node:path";
import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from "expo-router/testing-library";
import { AppState, type AppStateStatus } from "react-native";
import { AppProviders } from "@/AppProviders";
import { storelessBilling } from "@/billing/storelessBilling";
import type { Services } from "@/services/ServicesContext";

const ROUTES_DIRECTORY = join(__dirname, "../app");
/** Long enough for storage reads and the renders that follow them. */
const SETTLE_TIME_MS = 50;

const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** Advances the fake clock, running timers and the promises between them. */
export async function advanceTime(durationMs = SETTLE_TIME_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime();
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  await act(async () => {
    AppState.currentState = status;
    for (const listener of [...appStateListeners]) listener(status);
  });
}

/** Launches the whole app at `initialUrl` under fake timers. Storage persists between calls in one test. */
export async function renderApp(
  initialUrl = "/",
  overrides: Partial<Services> = {},
) {
  jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const services: Services = {
    billing: storelessBilling,
    coachClient: null,
    requestConfirmation: jest.fn().mockResolvedValue(true),
    setNativeColorScheme: jest.fn(),
    sharePdf: jest.fn().mockResolvedValue(undefined),
    shareTextFile: jest.fn().mockResolvedValue(undefined),
    ...overrides,
  };
  const app = renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  await advanceTime();
  await advanceTime();
  return Object.assign(app, { services });
}
