import { createHash } from "node:crypto";

import { exchangeCodeAsync } from "expo-auth-session";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { CancellationError } from "@/lib/errors";

import appJson from "../../../../app.json";
import { createGoogleCredentialProvider } from "../googleCredentialProvider";

jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: "google-token" })),
}));
jest.mock("expo-constants", () => ({
  expoConfig: jest.requireActual("../../../../app.json").expo,
}));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const provider = createGoogleCredentialProvider("client-id");

function getAuthorizationParameter(name) {
  return new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams.get(name);
}

function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (_url, redirectUri) => {
    const query = new URLSearchParams({ state: getAuthorizationParameter("state"), ...parameters });
    return { type: "success", url: `${redirectUri}?${query}` };
  });
}

it("exchanges the authorization code for a Firebase credential", async () => {
  mockRedirect({ code: "google-code" });

  const { credential } = await provider.requestCredential();

  expect(exchangeCodeAsync.mock.lastCall[0].code).toBe("google-code");
  expect(credential.toJSON()).toMatchObject({ providerId: "google.com", idToken: "google-token" });
});

it("sends the PKCE verifier that matches its challenge", async () => {
  mockRedirect({ code: "google-code" });

  await provider.requestCredential();

  const verifier = exchangeCodeAsync.mock.lastCall[0].extraParams.code_verifier;
  expect(getAuthorizationParameter("code_challenge")).toBe(
    createHash("sha256").update(verifier).digest("base64url"),
  );
});

it("redirects to the scheme that equals the application id", async () => {
  mockRedirect({ code: "google-code" });
  const { android, ios } = appJson.expo;
  const applicationId = Platform.select({ android: android.package, ios: ios.bundleIdentifier });

  await provider.requestCredential();

  expect(getAuthorizationParameter("redirect_uri")).toBe(`${applicationId}:/oauthredirect`);
});

it.each(["cancel", "dismiss"])("treats the browser result %s as a cancellation", async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  await expect(provider.requestCredential()).rejects.toBeInstanceOf(CancellationError);
});

it("treats a denied consent as a cancellation", async () => {
  mockRedirect({ error: "access_denied" });

  await expect(provider.requestCredential()).rejects.toBeInstanceOf(CancellationError);
});

it("rejects a redirect with another request's state", async () => {
  mockRedirect({ code: "google-code", state: "other" });

  await expect(provider.requestCredential()).rejects.toThrow("state_mismatch");
});
