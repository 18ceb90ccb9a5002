import { onlineManager } from "@tanstack/react-query";
import { FirebaseError } from "firebase/app";
import { FunctionsError } from "firebase/functions";

import { ConnectionError, RefusalError } from "@/lib/errors";

import { sendRequest } from "../sendRequest";

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  onlineManager.setOnline(true);
});

function sendFailingRequest(error) {
  return sendRequest(() => Promise.reject(error));
}

it("returns the result, and leaves no timer behind", async () => {
  expect(await sendRequest(async () => "result")).toBe("result");
  expect(jest.getTimerCount()).toBe(0);
});

it("does not start a request while offline", async () => {
  const request = jest.fn();
  onlineManager.setOnline(false);

  await expect(sendRequest(request)).rejects.toBeInstanceOf(ConnectionError);
  expect(request).not.toHaveBeenCalled();
});

it("accepts a response that arrives just within 10 seconds", async () => {
  const resultPromise = sendRequest(() => new Promise((resolve) => setTimeout(resolve, 9999, 1)));

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await resultPromise).toBe(1);
});

it("times out a stalled request after 10 seconds", async () => {
  const resultPromise = sendRequest(() => new Promise(() => {}));

  jest.advanceTimersByTime(10_000);

  await expect(resultPromise).rejects.toBeInstanceOf(ConnectionError);
});

it.each(["auth/network-request-failed", "functions/deadline-exceeded", "unavailable"])(
  "converts the code %s to a ConnectionError",
  async (code) => {
    const resultPromise = sendFailingRequest(new FirebaseError(code, "failed"));

    await expect(resultPromise).rejects.toBeInstanceOf(ConnectionError);
  },
);

// Production answers with these codes, which the Auth emulator does not.
it.each([
  ["auth/invalid-credential", "wrong-credentials"],
  ["auth/too-many-requests", "too-many-attempts"],
  ["auth/account-exists-with-different-credential", "email-in-use"],
])("converts the code %s to the refusal %s", async (code, reason) => {
  const resultPromise = sendFailingRequest(new FirebaseError(code, "failed"));

  await expect(resultPromise).rejects.toBeInstanceOf(RefusalError);
  await expect(resultPromise).rejects.toMatchObject({ reason });
});

it.each([
  ["no code", new TypeError("failed")],
  ["an unknown code", new FirebaseError("data-loss", "failed")],
  ["an unknown reason", new FunctionsError("failed-precondition", "failed", { reason: "new" })],
])("passes on an error with %s", async (_description, error) => {
  await expect(sendFailingRequest(error)).rejects.toBe(error);
});
