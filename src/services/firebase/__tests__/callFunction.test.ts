import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";

import { connectFunctionsEmulator, getFunctions } from "firebase/functions";

import { ConnectionError } from "@/lib/errors";
import { FUNCTIONS_REGION } from "@bandi/domain";

import { closeClients, connectNewAccount, connectVisitor } from "./support/sharedProject";
import { LOOPBACK_HOST } from "../../../../dev/backendConfig";

afterAll(closeClients);

/** Locked, so that it appears in no feed of the shared project. */
function buildEntryRequest(userId, overrides = {}) {
  return {
    userId,
    entryId: randomUUID(),
    revision: 1,
    body: "오늘은 괜찮았다 🌙",
    emotion: "calm",
    hashtags: ["sleep"],
    isLocked: true,
    createdAt: Date.parse("2024-06-01T03:00:00Z"),
    localDate: "2024-06-01",
    timeZone: "Asia/Seoul",
    ...overrides,
  };
}

describe("with the Functions emulator", () => {
  let userId;
  let callFunction;
  let entries;

  beforeAll(async () => {
    ({ userId, callFunction, entries } = await connectNewAccount());
    await callFunction("createUser", { nickname: randomUUID().slice(0, 16), interests: ["sleep"] });
  });

  it("calls as the signed-in user, and returns the response", async () => {
    const request = buildEntryRequest(userId);

    const { entry } = await callFunction("createEntry", request);

    expect(entry).toMatchObject({ authorId: userId, body: "오늘은 괜찮았다 🌙" });
    expect(await entries.fetchEntry(request.entryId)).toEqual(entry);
  });

  it.each([
    ["invalid-request", { body: " " }],
    ["user-mismatch", { userId: "previous-user" }],
  ])("passes on the refusal %s", async (reason, overrides) => {
    const callPromise = callFunction("createEntry", buildEntryRequest(userId, overrides));

    await expect(callPromise).rejects.toMatchObject({ reason });
  });

  it("refuses a visitor", async () => {
    const callPromise = connectVisitor().callFunction("createEntry", buildEntryRequest(userId));

    await expect(callPromise).rejects.toMatchObject({ reason: "unauthenticated" });
  });
});

describe("with a server that fails", () => {
  let server;
  let callFunction;

  beforeEach(async () => {
    server = createServer().listen(0, LOOPBACK_HOST);
    await once(server, "listening");
    const client = connectVisitor();
    const functions = getFunctions(client.firebaseAuth.app, FUNCTIONS_REGION);
    connectFunctionsEmulator(functions, LOOPBACK_HOST, server.address().port);
    callFunction = client.callFunction;
  });
  afterEach(() => {
    jest.useRealTimers();
    server.close();
    server.closeAllConnections();
  });

  it.each([
    ["drops the connection", (response) => response.destroy()],
    ["responds with status 503", (response) => response.writeHead(503).end()],
  ])("rejects with a ConnectionError when it %s", async (_failure, respond) => {
    server.on("request", (_request, response) => respond(response));

    await expect(callFunction("createEntry", {})).rejects.toBeInstanceOf(ConnectionError);
  });

  it.each([
    ["createEntry", 20_000],
    ["importEntries", 120_000],
  ])("times out a stalled %s after %i ms", async (name, timeoutMs) => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
    const handleError = jest.fn();
    callFunction(name, {}).catch(handleError);
    await once(server, "request");

    await jest.advanceTimersByTimeAsync(timeoutMs - 1);
    expect(handleError).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(handleError).toHaveBeenCalledWith(expect.any(ConnectionError));
  });
});
