import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ToastHost } from "@/components/ui/ToastHost";

// Offline, a request must fail or use the pack at once rather than wait for a connection.
// Nothing is kept once off screen, so no account sees another's answers.
const REQUESTS = { networkMode: "always", retry: false, gcTime: 0 } as const;

function createQueryClient(): QueryClient {
  const queries = { ...REQUESTS, refetchOnReconnect: true, refetchOnWindowFocus: false };
  return new QueryClient({ defaultOptions: { queries, mutations: REQUESTS } });
}

/** What every screen relies on: gestures, queries, sheets and toasts. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        <ToastHost />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
