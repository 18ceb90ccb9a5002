import noop from "lodash/noop";
import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";

import { subscribeToAppState } from "@/services/device/deviceState";
import type { Services } from "@/services/Services";
import { openUserScope, type UserScope } from "@/store/userScope";

import { useServices } from "./useServices";

/** Runs for every end of a sign-in, including one that the server caused. */
async function clearSignedOutData(scope: UserScope, services: Services): Promise<void> {
  scope.clearOfflineCache();
  await services.reminderScheduler.cancelReminder();
  services.mediaStore.clearCache();
  services.fileExchange.deleteTemporaryFiles();
}

/** Opens the scope of whoever is signed in. Undefined until the first scope has been read. */
export function useOpenUserScope(): UserScope | undefined {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [scope, setScope] = useState<UserScope>();

  useEffect(() => {
    let currentScope: UserScope | undefined;
    let pendingSwitch = Promise.resolve();

    async function switchScope(userId: string | null): Promise<void> {
      if (currentScope?.userId === userId) {
        return;
      }
      if (currentScope?.userId) {
        clearSignedOutData(currentScope, services).catch(noop);
      }
      await currentScope?.closeStorage();
      currentScope = await openUserScope(services.storage, userId);
      setScope(currentScope);
    }

    // Switches run in sequence, so that two scopes never write the same storage key.
    const unsubscribe = services.auth.subscribeToUserId((userId) => {
      pendingSwitch = pendingSwitch.then(() => switchScope(userId)).catch(showBoundary);
    });
    return () => {
      unsubscribe();
      void pendingSwitch.then(() => currentScope?.closeStorage());
    };
  }, [services, showBoundary]);

  // redux-persist writes on a timer, which may never fire once the app is in the background.
  useEffect(() => subscribeToAppState(() => scope?.persistor.flush()), [scope]);

  return scope;
}
