import { useCallback } from "react";

import type { CredentialProvider } from "@/services/Services";

import { useServices } from "../app/useServices";
import { useUserId, useUserScope } from "../app/useUserScope";

interface AccountDeletion {
  /** The provider that confirms the user's identity. Without one, the password does. */
  provider: CredentialProvider | undefined;
  deleteAccount: (password: string) => Promise<void>;
}

export function useEraseLocalAccount(): () => Promise<void> {
  const { auth } = useServices();
  const { eraseStorage } = useUserScope();
  return useCallback(() => eraseStorage().finally(() => auth.signOut()), [auth, eraseStorage]);
}

export function useDeleteAccount(): AccountDeletion {
  const { auth, callFunction, credentialProviders } = useServices();
  const userId = useUserId();
  const eraseLocalAccount = useEraseLocalAccount();
  const provider = credentialProviders.find((candidate) => auth.isLinkedToProvider(candidate));

  async function deleteAccount(password: string): Promise<void> {
    await (provider
      ? auth.reauthenticateAndRevokeProvider(provider)
      : auth.reauthenticateWithPassword(password));
    await callFunction("deleteAccount", { userId });
    await eraseLocalAccount();
  }

  return { provider, deleteAccount };
}
