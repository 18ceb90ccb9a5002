import { OAuthProvider } from "firebase/auth";

import { CancellationError } from "@/lib/errors";
import { MemoryStorage } from "@/store/__tests__/support/MemoryStorage";

import { recordValues } from "./support/listeners";
import {
  buildCredentials,
  closeClients,
  connectNewAccount,
  connectVisitor,
} from "./support/sharedProject";
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../../../../dev/backendConfig";

afterEach(closeClients);

/** The Auth emulator accepts the claims as JSON in place of a signed token. */
function createProvider(name, revoke = undefined) {
  const { email } = buildCredentials();
  const idToken = JSON.stringify({ sub: email, email, email_verified: true });
  const credential = new OAuthProvider(`${name}.com`).credential({ idToken });
  return { name, requestCredential: async () => ({ credential, revoke }) };
}

function recordUserIds({ auth }) {
  return recordValues((listener) => auth.subscribeToUserId(listener));
}

describe("e-mail and password", () => {
  it("signs in to the account that was created on another phone", async () => {
    const { credentials, userId } = await connectNewAccount();
    const { auth, firebaseAuth } = connectVisitor();

    await auth.signInWithEmail(credentials);

    expect(firebaseAuth.currentUser.uid).toBe(userId);
  });

  it.each([
    ["signInWithEmail", { password: "wrong password" }, "wrong-credentials"],
    ["signInWithEmail", { email: "nobody@example.com" }, "wrong-credentials"],
    ["signUpWithEmail", {}, "email-in-use"],
    ["signUpWithEmail", { email: "mina" }, "invalid-email"],
    ["signUpWithEmail", { email: "nobody@example.com", password: "short" }, "weak-password"],
  ])("refuses %s with the changes %j as %s", async (methodName, changes, reason) => {
    const { credentials } = await connectNewAccount();

    const resultPromise = connectVisitor().auth[methodName]({ ...credentials, ...changes });

    await expect(resultPromise).rejects.toMatchObject({ reason });
  });

  it("reauthenticates with the account's password", async () => {
    const { auth, credentials } = await connectNewAccount();

    await expect(auth.reauthenticateWithPassword(credentials.password)).resolves.toBeUndefined();
  });

  it.each(["wrong password", ""])("refuses to reauthenticate with %j", async (password) => {
    const { auth } = await connectNewAccount();

    const resultPromise = auth.reauthenticateWithPassword(password);

    await expect(resultPromise).rejects.toMatchObject({ reason: "wrong-credentials" });
  });

  it("rejects a reauthentication before the stored sign-in has loaded", async () => {
    const resultPromise = connectVisitor().auth.reauthenticateWithPassword("correct horse");

    await expect(resultPromise).rejects.toThrow("auth.currentUser is null");
  });
});

describe("sendPasswordReset", () => {
  async function fetchSentMailTypes(email) {
    const response = await fetch(
      `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
    );
    const { oobCodes } = await response.json();
    return oobCodes.filter((code) => code.email === email).map(({ requestType }) => requestType);
  }

  it("sends a reset link to an account", async () => {
    const { credentials } = await connectNewAccount();

    await connectVisitor().auth.sendPasswordReset(credentials.email, "ko");

    expect(await fetchSentMailTypes(credentials.email)).toEqual(["PASSWORD_RESET"]);
  });

  it("does not reveal that an address has no account", async () => {
    const resetPromise = connectVisitor().auth.sendPasswordReset("nobody@example.com", "en");

    await expect(resetPromise).resolves.toBeUndefined();
  });
});

describe("Apple and Google", () => {
  it.each([
    ["apple", "google"],
    ["google", "apple"],
  ])("links a sign-in with %s to that provider and not to %s", async (name, otherName) => {
    const { auth } = connectVisitor();

    await auth.signInWithProvider(createProvider(name));

    expect(auth.isLinkedToProvider({ name })).toBe(true);
    expect(auth.isLinkedToProvider({ name: otherName })).toBe(false);
  });

  it("passes on a cancellation", async () => {
    const cancellation = new CancellationError();
    const provider = { name: "apple", requestCredential: () => Promise.reject(cancellation) };

    await expect(connectVisitor().auth.signInWithProvider(provider)).rejects.toBe(cancellation);
  });

  it("revokes the provider's token with the user's ID token", async () => {
    const revoke = jest.fn();
    const provider = createProvider("apple", revoke);
    const { auth, firebaseAuth } = connectVisitor();
    await auth.signInWithProvider(provider);

    await auth.reauthenticateAndRevokeProvider(provider);

    expect(revoke.mock.calls).toEqual([[await firebaseAuth.currentUser.getIdToken()]]);
  });

  it("revokes nothing when the user confirms with another account", async () => {
    const revoke = jest.fn();
    const { auth } = connectVisitor();
    await auth.signInWithProvider(createProvider("apple"));

    const resultPromise = auth.reauthenticateAndRevokeProvider(createProvider("apple", revoke));

    await expect(resultPromise).rejects.toMatchObject({ reason: "user-mismatch" });
    expect(revoke).not.toHaveBeenCalled();
  });
});

describe("subscribeToUserId", () => {
  it("reports the user's id, and null after a sign-out", async () => {
    const client = await connectNewAccount();
    const userIds = recordUserIds(client);
    await userIds.waitForValue();

    await client.auth.signOut();
    await userIds.waitForValue((userId) => userId === null);

    expect(userIds.values).toEqual([client.userId, null]);
  });

  it("reports the last user at the next launch, until Firebase knows better", async () => {
    const storage = new MemoryStorage();
    const client = await connectNewAccount(storage);
    await recordUserIds(client).waitForValue();

    const userIds = recordUserIds(connectVisitor(storage));
    await userIds.waitForValue((userId) => userId === null);

    expect(userIds.values).toEqual([client.userId, null]);
  });

  it("keeps no id on the phone after a sign-out", async () => {
    const storage = new MemoryStorage();
    const client = await connectNewAccount(storage);
    const userIds = recordUserIds(client);
    await userIds.waitForValue();

    await client.auth.signOut();
    await userIds.waitForValue((userId) => userId === null);

    expect(storage.findKeysContaining(client.userId)).toEqual([]);
  });

  it("reports Firebase's state when the last user cannot be read", async () => {
    const storage = new MemoryStorage({ lastUserId: "mina" });
    storage.unreadableKeys.add("lastUserId");

    expect(await recordUserIds(connectVisitor(storage)).waitForValue()).toBeNull();
  });

  it("ignores a last user that is read after Firebase has answered", async () => {
    let finishRead;
    const readPromise = new Promise((resolve) => (finishRead = resolve));
    const storage = new MemoryStorage();
    jest.spyOn(storage, "getItem").mockReturnValue(readPromise);
    const userIds = recordUserIds(connectVisitor(storage));
    await userIds.waitForValue();

    finishRead("mina");
    await readPromise;

    expect(userIds.values).toEqual([null]);
  });

  it("reports nothing once it is unsubscribed", async () => {
    const client = connectVisitor(new MemoryStorage({ lastUserId: "mina" }));
    const userIds = recordUserIds(client);

    userIds.unsubscribe();
    await client.firebaseAuth.authStateReady();

    expect(userIds.values).toEqual([]);
  });
});
