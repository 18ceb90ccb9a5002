import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import { discovery } from "expo-auth-session/providers/google";
import Constants from "expo-constants";
import { GoogleAuthProvider } from "firebase/auth";

import { CancellationError } from "@/lib/errors";

import type { CredentialProvider } from "../Services";

/** Uses the authorization code flow with PKCE, which needs no client secret. */
export function createGoogleCredentialProvider(clientId: string): CredentialProvider {
  return {
    name: "google",
    async requestCredential() {
      // Google requires the scheme to equal the bundle identifier or package name.
      const redirectUri = `${Constants.expoConfig?.scheme}:/oauthredirect`;
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ["openid", "email"],
        prompt: Prompt.SelectAccount,
        usePKCE: true,
      });

      const result = await request.promptAsync(discovery);
      if (result.type === "error" && result.params.error !== "access_denied") {
        throw new Error(`Google authorization failed with error ${result.error?.code}`);
      }
      if (result.type !== "success") {
        throw new CancellationError(`Google authorization ended with type ${result.type}`);
      }

      const { idToken } = await exchangeCodeAsync(
        {
          clientId,
          redirectUri,
          code: result.params.code ?? "",
          extraParams: { code_verifier: request.codeVerifier ?? "" },
        },
        discovery,
      );
      return { credential: GoogleAuthProvider.credential(idToken) };
    },
  };
}
