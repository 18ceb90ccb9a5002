import { createHash } from "node:crypto";

import { signInAsync } from "expo-apple-authentication";

import { CancellationError } from "@/lib/errors";

import { createAppleCredentialProvider } from "../appleCredentialProvider";

jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  signInAsync: jest.fn(),
}));
jest.mock("expo-constants", () => ({
  expoConfig: jest.requireActual("../../../../app.json").expo,
}));

const provider = createAppleCredentialProvider("api-key");

beforeEach(() => {
  signInAsync.mockResolvedValue({ identityToken: "apple-token", authorizationCode: "apple-code" });
  globalThis.fetch = jest.fn(async () => ({ ok: true, status: 200 }));
});

it("returns Apple's identity token as a Firebase credential", async () => {
  const { credential } = await provider.requestCredential();

  expect(credential.toJSON()).toMatchObject({ providerId: "apple.com", idToken: "apple-token" });
});

it("gives Apple the SHA-256 hash of the nonce that it gives Firebase", async () => {
  const { credential } = await provider.requestCredential();

  const expectedHash = createHash("sha256").update(credential.toJSON().nonce).digest("hex");
  expect(signInAsync.mock.lastCall[0].nonce).toBe(expectedHash);
});

it("uses a new nonce for each request", async () => {
  const first = await provider.requestCredential();
  const second = await provider.requestCredential();

  expect(second.credential.toJSON().nonce).not.toBe(first.credential.toJSON().nonce);
});

it("rejects with a CancellationError when the prompt is closed", async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error(), { code: "ERR_REQUEST_CANCELED" }));

  await expect(provider.requestCredential()).rejects.toBeInstanceOf(CancellationError);
});

it("rethrows any other error of the prompt", async () => {
  const error = Object.assign(new Error(), { code: "ERR_REQUEST_FAILED" });
  signInAsync.mockRejectedValue(error);

  await expect(provider.requestCredential()).rejects.toBe(error);
});

it("rejects a response without an identity token", async () => {
  signInAsync.mockResolvedValue({ identityToken: null, authorizationCode: "apple-code" });

  await expect(provider.requestCredential()).rejects.toThrow("identityToken");
});

it("revokes the authorization code through Firebase", async () => {
  const { revoke } = await provider.requestCredential();

  await revoke("firebase-token");

  const [url, { body, headers }] = fetch.mock.lastCall;
  expect(url).toMatch(/accounts:revokeToken\?key=api-key$/);
  expect(headers["X-Ios-Bundle-Identifier"]).toBe("app.bandi.diary");
  expect(JSON.parse(body)).toEqual({
    providerId: "apple.com",
    tokenType: "CODE",
    token: "apple-code",
    idToken: "firebase-token",
  });
});

it("rejects when the revocation is refused", async () => {
  fetch.mockResolvedValue({ ok: false, status: 400 });
  const { revoke } = await provider.requestCredential();

  await expect(revoke("firebase-token")).rejects.toThrow("status 400");
});
