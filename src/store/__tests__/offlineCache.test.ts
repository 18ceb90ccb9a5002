import { onlineManager, QueryObserver } from "@tanstack/react-query";
import noop from "lodash/noop";

import {
  buildDraft,
  buildEntryItem,
  buildPagedData,
  LONGEST_BODY,
} from "@/lib/__tests__/support/builders";
import { ConnectionError } from "@/lib/errors";

import { enqueueOutboxItem } from "../enqueueOutboxItem";
import { saveEntryDraft } from "../slices/draftsSlice";
import { MemoryStorage } from "./support/MemoryStorage";
import { cacheQuery, openScope, readStoredState, setUpScopes } from "./support/scopes";

const DAY_MS = 24 * 60 * 60_000;

let storage;
let scope;

setUpScopes();
beforeEach(async () => {
  storage = new MemoryStorage();
  scope = await openScope(storage);
});
afterEach(() => onlineManager.setOnline(true));

/** Lets the throttled write happen, kills the app, and returns the next launch's query client. */
async function relaunchApp() {
  await jest.advanceTimersByTimeAsync(1100);
  jest.clearAllTimers();
  scope = await openScope(storage);
  return scope.queryClient;
}

describe("at the next launch", () => {
  it("has the data of a query with an offlinePriority, and of no other", async () => {
    await cacheQuery(scope, ["user"], "stored", "essential");
    await cacheQuery(scope, ["wholeDiary"], "in memory", undefined);

    const queryClient = await relaunchApp();

    expect(queryClient.getQueriesData({})).toEqual([[["user"], "stored"]]);
  });

  it("still has a query that an entire launch did not use", async () => {
    await cacheQuery(scope, ["meditations"], "catalogue", "essential");
    await relaunchApp();
    await jest.advanceTimersByTimeAsync(DAY_MS);
    await cacheQuery(scope, ["feed"], "posts", "feed");

    const queryClient = await relaunchApp();

    expect(queryClient.getQueryData(["meditations"])).toBe("catalogue");
  });

  it("has a local change of a restored query", async () => {
    await cacheQuery(scope, ["feed"], ["kept", "locked"], "feed");
    (await relaunchApp()).setQueryData(["feed"], ["kept"]);

    const queryClient = await relaunchApp();

    expect(queryClient.getQueryData(["feed"])).toEqual(["kept"]);
  });

  it("has no query that was removed", async () => {
    await cacheQuery(scope, ["feed"], "posts", "feed");
    (await relaunchApp()).removeQueries({ queryKey: ["feed"] });

    const queryClient = await relaunchApp();

    expect(queryClient.getQueryData(["feed"])).toBeUndefined();
  });

  it("has the last data of a query whose refetch failed", async () => {
    const queryFn = jest.fn().mockResolvedValueOnce("posts").mockRejectedValue(new Error("failed"));
    const meta = { offlinePriority: "feed" };
    await scope.queryClient.query({ queryKey: ["feed"], queryFn, meta });
    await scope.queryClient.refetchQueries();

    const queryState = (await relaunchApp()).getQueryState(["feed"]);

    expect(queryState).toMatchObject({ data: "posts", status: "success", error: null });
  });

  it("shows the stored data while it refetches, whatever the staleTime", async () => {
    await cacheQuery(scope, ["user"], "stored", "essential");
    const options = { queryKey: ["user"], queryFn: () => "fresh", staleTime: Infinity };
    const observer = new QueryObserver(await relaunchApp(), options);

    observer.subscribe(noop);

    expect(observer.getCurrentResult()).toMatchObject({ data: "stored", isFetching: true });
  });
});

describe("after scrolling 12 pages of 3,000-character Hangul posts in each of three feeds", () => {
  const draft = buildDraft();
  const item = buildEntryItem();

  beforeEach(async () => {
    scope.store.dispatch(saveEntryDraft({ draftKey: "new", draft }));
    await enqueueOutboxItem(scope, item);
    await cacheQuery(scope, ["user"], "user", "essential");
    await cacheQuery(scope, ["diary"], buildPagedData(2, LONGEST_BODY), "records");
    for (const feedName of ["oldestFeed", "olderFeed", "newestFeed"]) {
      jest.advanceTimersByTime(1);
      await cacheQuery(scope, [feedName], buildPagedData(12, LONGEST_BODY), "feed");
    }
    await relaunchApp();
  });

  it("has the draft and the outbox", async () => {
    const state = await readStoredState(storage);

    expect(state).toMatchObject({ drafts: { entries: { new: draft } }, outbox: { items: [item] } });
  });

  it("has evicted the older feeds to stay within 1 MB", () => {
    const queryNames = scope.queryClient.getQueriesData({}).map(([[name]]) => name);

    expect(queryNames).toEqual(["user", "diary", "newestFeed"]);
    expect(storage.countBytes("persist:offlineCache:mina")).toBeLessThanOrEqual(1_000_000);
  });
});

describe("the query client", () => {
  it("fails a mutation offline, and does not queue it", async () => {
    onlineManager.setOnline(false);
    const { queryClient } = scope;
    const mutationFn = () => Promise.reject(new ConnectionError("offline"));

    const mutation = queryClient.getMutationCache().build(queryClient, { mutationFn });

    await expect(mutation.execute()).rejects.toBeInstanceOf(ConnectionError);
  });

  it.each([
    ["polls after a timeout", new ConnectionError("timeout"), 15_000],
    ["does not poll after another error", new Error("denied"), false],
    ["does not poll after a success", null, false],
  ])("%s", (_behavior, error, expectedInterval) => {
    const { refetchInterval } = scope.queryClient.getDefaultOptions().queries;

    expect(refetchInterval({ state: { error } })).toBe(expectedInterval);
  });
});
