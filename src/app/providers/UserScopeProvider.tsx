import { type QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import type { PropsWithChildren, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Provider as StoreProvider } from "react-redux";

import { useOpenUserScope } from "@/hooks/app/useOpenUserScope";
import { UserScopeContext } from "@/hooks/app/useUserScope";
import { FONT_FILES } from "@/ui/theme/fonts";

import CrashScreen from "../screens/CrashScreen";

/** A cached document that caused a crash would otherwise cause it again at every launch. */
function evictNonEssentialQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({ predicate: (query) => query.meta?.offlinePriority !== "essential" });
}

/** The splash screen stays until this renders. A change of user mounts `children` anew. */
export default function UserScopeProvider({ children }: PropsWithChildren): ReactNode {
  const scope = useOpenUserScope();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  if (!scope || (!areFontsLoaded && !fontError)) {
    return null;
  }
  return (
    <UserScopeContext key={scope.userId} value={scope}>
      <StoreProvider store={scope.store}>
        <QueryClientProvider client={scope.queryClient}>
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={() => evictNonEssentialQueries(scope.queryClient)}
          >
            {children}
          </ErrorBoundary>
        </QueryClientProvider>
      </StoreProvider>
    </UserScopeContext>
  );
}
