import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { type Services, ServicesContext } from "./services/ServicesContext";
import { createQueryClient } from "./storage/createQueryClient";
import { ThemeProvider } from "./theme/ThemeProvider";

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({
  services,
  children,
}: AppProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
