import times from "lodash/times";

import { buildDraft, buildEntryItem } from "@/lib/__tests__/support/builders";

import { enqueueOutboxItem } from "../enqueueOutboxItem";
import { createPersistedReducer } from "../persistence";
import {
  clearCommentDraft,
  clearEntryDraft,
  saveCommentDraft,
  saveEntryDraft,
} from "../slices/draftsSlice";
import { DEFAULT_SETTINGS, updateSettings } from "../slices/settingsSlice";
import { MemoryStorage } from "./support/MemoryStorage";
import { openScope, readStoredState, setUpScopes } from "./support/scopes";

let storage;

setUpScopes();
beforeEach(() => {
  storage = new MemoryStorage();
});

it("starts empty, with the default settings, at the first launch", async () => {
  const state = await readStoredState(storage);

  expect(state.settings).toMatchObject(DEFAULT_SETTINGS);
  expect(state.drafts.entries).toEqual({});
  expect(state.outbox.items).toEqual([]);
});

describe("drafts", () => {
  const draft = buildDraft({ body: " 쓰다 만 ㅁ", hashtagInput: "#Mu", isLocked: false });

  it("restores a draft exactly as typed when the app is killed right after a flush", async () => {
    const { store, persistor } = await openScope(storage);

    store.dispatch(saveEntryDraft({ draftKey: "new", draft }));
    await persistor.flush();

    expect((await readStoredState(storage)).drafts.entries).toEqual({ new: draft });
  });

  it("writes a draft within 50 ms without a flush", async () => {
    const { store } = await openScope(storage);

    store.dispatch(saveEntryDraft({ draftKey: "new", draft }));
    await jest.advanceTimersByTimeAsync(50);

    expect((await readStoredState(storage)).drafts.entries).toEqual({ new: draft });
  });

  it("keeps a new draft and the draft of an edit apart", async () => {
    const { store, persistor } = await openScope(storage);
    const editDraft = buildDraft({ body: "An edit", baseRevision: 2 });

    store.dispatch(saveEntryDraft({ draftKey: "new", draft }));
    store.dispatch(saveEntryDraft({ draftKey: "old", draft: editDraft }));
    await persistor.flush();

    expect((await readStoredState(storage)).drafts.entries).toEqual({ new: draft, old: editDraft });
  });

  it.each([
    ["entries", saveEntryDraft, clearEntryDraft, draft],
    ["comments", saveCommentDraft, clearCommentDraft, { commentId: "comment", body: "With you" }],
  ])("clears one draft of the %s", async (kind, saveDraft, clearDraft, savedDraft) => {
    const { store, persistor } = await openScope(storage);
    store.dispatch(saveDraft({ draftKey: "cleared", draft: savedDraft }));
    store.dispatch(saveDraft({ draftKey: "kept", draft: savedDraft }));
    await persistor.flush();

    store.dispatch(clearDraft("cleared"));
    await persistor.flush();

    expect((await readStoredState(storage)).drafts[kind]).toEqual({ kept: savedDraft });
  });
});

describe("a launch with three queued entries", () => {
  const items = times(3, () => buildEntryItem());

  beforeEach(async () => {
    const scope = await openScope(storage);
    scope.store.dispatch(updateSettings({ isAppLockEnabled: true }));
    scope.store.dispatch(saveEntryDraft({ draftKey: "new", draft: buildDraft() }));
    await Promise.all(items.map((item) => enqueueOutboxItem(scope, item)));
    await scope.closeStorage();
  });

  it.each(["persist:outbox:mina", "persist:drafts:mina", "persist:settings"])(
    "fails and writes nothing when %s cannot be read",
    async (key) => {
      const storedValues = { ...storage.values };
      storage.unreadableKeys.add(key);

      await expect(openScope(storage)).rejects.toThrow(key);
      await jest.runAllTimersAsync();

      expect(storage.values).toEqual(storedValues);
    },
  );

  it("has all three at the launch after a failed read", async () => {
    storage.unreadableKeys.add("persist:outbox:mina");
    await expect(openScope(storage)).rejects.toThrow();
    await jest.runAllTimersAsync();

    storage.unreadableKeys.clear();

    expect((await readStoredState(storage)).outbox.items).toEqual(items);
  });

  it("does not overwrite an outbox that it cannot parse", async () => {
    const truncatedValue = storage.values["persist:outbox:mina"].slice(0, -10);
    storage.values["persist:outbox:mina"] = truncatedValue;

    await expect(openScope(storage)).rejects.toThrow(SyntaxError);
    await jest.runAllTimersAsync();

    expect(storage.values["persist:outbox:mina"]).toBe(truncatedValue);
  });

  it("waits for a read that takes a minute", async () => {
    jest
      .spyOn(storage, "getItem")
      .mockImplementation(
        (key) => new Promise((resolve) => setTimeout(resolve, 60_000, storage.values[key])),
      );

    const statePromise = readStoredState(storage);
    await jest.advanceTimersByTimeAsync(60_000);

    expect((await statePromise).outbox.items).toEqual(items);
  });

  it("continues without an offline cache that cannot be read", async () => {
    storage.unreadableKeys.add("persist:offlineCache:mina");

    const state = await readStoredState(storage);

    expect(state).toMatchObject({ outbox: { items }, offlineCache: { queries: [] } });
  });
});

it("rejects when a migration fails, so that the old state is not overwritten", async () => {
  storage.values["persist:slice"] = JSON.stringify({ _persist: '{"version":0}' });
  const migrations = {
    1: () => {
      throw new Error("migration 1 failed");
    },
  };

  const reducerPromise = createPersistedReducer(() => ({}), { storage, key: "slice", migrations });

  await expect(reducerPromise).rejects.toThrow("migration 1 failed");
});
