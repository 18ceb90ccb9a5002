import {
  type AppleAuthenticationCredential,
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import Constants from "expo-constants";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { OAuthProvider } from "firebase/auth";

import { CancellationError } from "@/lib/errors";

import type { CredentialProvider } from "../Services";
import { createId } from "./ids";

const REVOKE_TOKEN_URL = "https://identitytoolkit.googleapis.com/v2/accounts:revokeToken";

async function showApplePrompt(rawNonce: string): Promise<AppleAuthenticationCredential> {
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  try {
    return await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] });
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED") {
      throw new CancellationError("Sign in with Apple was cancelled");
    }
    throw error;
  }
}

/**
 * The request of `revokeToken(withAuthorizationCode:)` in Firebase's iOS SDK. The JavaScript SDK's
 * `revokeAccessToken` needs an access token, which Apple's native prompt does not return.
 */
async function revokeAuthorizationCode(
  apiKey: string,
  token: string,
  idToken: string,
): Promise<void> {
  const response = await fetch(`${REVOKE_TOKEN_URL}?key=${apiKey}`, {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      "X-Ios-Bundle-Identifier": Constants.expoConfig?.ios?.bundleIdentifier ?? "",
    },
    body: JSON.stringify({ providerId: "apple.com", tokenType: "CODE", token, idToken }),
  });
  if (!response.ok) {
    throw new Error(`accounts:revokeToken responded with status ${response.status}`);
  }
}

export function createAppleCredentialProvider(firebaseApiKey: string): CredentialProvider {
  return {
    name: "apple",
    async requestCredential() {
      const rawNonce = createId();
      const { identityToken, authorizationCode } = await showApplePrompt(rawNonce);
      if (!identityToken || !authorizationCode) {
        throw new Error("Apple's credential has no identityToken or no authorizationCode");
      }
      return {
        credential: new OAuthProvider("apple.com").credential({ idToken: identityToken, rawNonce }),
        revoke: (firebaseIdToken) =>
          revokeAuthorizationCode(firebaseApiKey, authorizationCode, firebaseIdToken),
      };
    },
  };
}
