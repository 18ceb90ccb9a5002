import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import type { PropsWithChildren, ReactNode } from "react";
import { Provider as StoreProvider } from "react-redux";

import { useOpenUserScope } from "@/hooks/app/useOpenUserScope";
import { UserScopeContext } from "@/hooks/app/useUserScope";
import { FONT_FILES } from "@/ui/theme/fonts";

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
        <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </UserScopeContext>
  );
}
