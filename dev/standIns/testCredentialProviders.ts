import { OAuthProvider } from "firebase/auth";

import type { CredentialProvider } from "@/services/Services";

import { promptForChoice } from "./ChoicePrompt";

function createTestCredentialProvider(name: CredentialProvider["name"]): CredentialProvider {
  return {
    name,
    async requestCredential() {
      const email = await promptForChoice("Choose a test account", [`${name}-user@example.com`]);
      // The Auth emulator accepts the claims as JSON in place of a signed token.
      const idToken = JSON.stringify({ sub: email, email, email_verified: true });
      return { credential: new OAuthProvider(`${name}.com`).credential({ idToken }) };
    },
  };
}

export const testCredentialProviders = [
  createTestCredentialProvider("apple"),
  createTestCredentialProvider("google"),
];
