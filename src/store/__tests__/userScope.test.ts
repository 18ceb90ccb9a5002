import { buildDraft, buildEntryItem } from "@/lib/__tests__/support/builders";

import { enqueueOutboxItem } from "../enqueueOutboxItem";
import { saveEntryDraft } from "../slices/draftsSlice";
import { selectNextOutboxItem } from "../slices/outboxSlice";
import { setSuggestionEmotion } from "../slices/playerSlice";
import { updateSettings } from "../slices/settingsSlice";
import { MemoryStorage } from "./support/MemoryStorage";
import { cacheQuery, openScope, readStoredState, setUpScopes } from "./support/scopes";

const draft = buildDraft({ body: "private draft" });
const item = buildEntryItem({ body: "private queued entry" });

let storage;
let scope;

setUpScopes();
beforeEach(async () => {
  storage = new MemoryStorage();
  scope = await openScope(storage, "mina");
  scope.store.dispatch(updateSettings({ language: "ko" }));
  scope.store.dispatch(saveEntryDraft({ draftKey: "new", draft }));
  await enqueueOutboxItem(scope, item);
  await cacheQuery(scope, ["diary"], "private cached entry", "records");
  await jest.runAllTimersAsync();
});

async function signOut() {
  scope.clearOfflineCache();
  await scope.closeStorage();
}

it("stores drafts, the outbox and the cache under separate keys of the user", () => {
  expect(storage.findKeysContaining("private").sort()).toEqual([
    "persist:drafts:mina",
    "persist:offlineCache:mina",
    "persist:outbox:mina",
  ]);
});

it("does not store the emotion of a suggestion", async () => {
  scope.store.dispatch(setSuggestionEmotion("anxiety"));

  await scope.closeStorage();

  expect(scope.store.getState().player.suggestionEmotion).toBe("anxiety");
  expect(storage.findKeysContaining("anxiety")).toEqual([]);
});

describe("after a sign-out", () => {
  it.each([
    ["the next user", "theo"],
    ["a visitor", null],
  ])("%s sees and sends nothing of the previous user", async (_name, userId) => {
    await signOut();

    const { store, queryClient } = await openScope(storage, userId);

    expect(JSON.stringify(store.getState())).not.toContain("private");
    expect(selectNextOutboxItem(store.getState())).toBeUndefined();
    expect(queryClient.getQueriesData({})).toEqual([]);
  });

  it("the offline cache is gone, including a change that was not yet written", async () => {
    await cacheQuery(scope, ["feed"], "newly cached entry", "feed");

    await signOut();
    await jest.runAllTimersAsync();

    expect(storage.findKeysContaining("cached entry")).toEqual([]);
  });

  it("a late response is not stored", async () => {
    await signOut();

    await cacheQuery(scope, ["feed"], "late response", "feed");
    await jest.runAllTimersAsync();

    expect(storage.findKeysContaining("late response")).toEqual([]);
  });

  it("the draft and the outbox return at the user's next sign-in", async () => {
    await signOut();
    await (await openScope(storage, "theo")).closeStorage();

    const state = await readStoredState(storage, "mina");

    expect(state).toMatchObject({ drafts: { entries: { new: draft } }, outbox: { items: [item] } });
  });

  it("the phone's settings still apply", async () => {
    await signOut();

    expect((await readStoredState(storage, null)).settings.language).toBe("ko");
  });
});

describe("closeStorage", () => {
  it("finishes the pending writes", async () => {
    scope.store.dispatch(saveEntryDraft({ draftKey: "new", draft: buildDraft({ body: "last" }) }));
    await cacheQuery(scope, ["feed"], "last", "feed");

    await scope.closeStorage();

    expect(storage.findKeysContaining("last").sort()).toEqual([
      "persist:drafts:mina",
      "persist:offlineCache:mina",
    ]);
  });
});

describe("eraseStorage", () => {
  it("leaves nothing on the phone, whatever the closing screens still dispatch", async () => {
    await cacheQuery(scope, ["feed"], "pending write", "feed");

    await scope.eraseStorage();
    scope.store.dispatch(saveEntryDraft({ draftKey: "old", draft }));
    await signOut();
    await jest.runAllTimersAsync();

    expect(storage.values).toEqual({});
  });

  it("keeps the outbox of another user of the phone", async () => {
    await signOut();

    await (await openScope(storage, "theo")).eraseStorage();

    expect((await readStoredState(storage, "mina")).outbox.items).toEqual([item]);
  });
});
