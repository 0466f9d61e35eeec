import { QueryClient } from "@tanstack/react-query";

/** Queries read the device's own storage: they work offline and change only through mutations. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        structuralSharing: false,
      },
      mutations: { networkMode: "always" },
    },
  });
}
