import { getHashtagId } from "@bandi/domain";

import { buildEntry } from "../../../dev/documentBuilders";
import {
  callCreateEntry,
  callDeleteEntry,
  callSetEntryLock,
  callUpdateEntry,
  expectRefusal,
} from "../support/callables";
import { NOW, setClock } from "../support/clock";
import { createTestEntry, createTestUser, getDocument } from "../support/database";

let user;

beforeEach(async () => {
  setClock(NOW);
  user = await createTestUser();
});

describe("updateEntry", () => {
  it("replaces the content, and keeps the counts and the date", async () => {
    const entry = await createTestEntry(user, { empathyCount: 3, commentCount: 2 });
    const edit = { body: "Edited.", emotion: "joy", hashtags: ["walk"], revision: 2 };

    await callUpdateEntry(user, entry, edit);

    expect(await getDocument("entries", entry.id)).toEqual({ ...entry, ...edit, updatedAt: NOW });
  });

  it("returns the first response when repeated", async () => {
    const entry = await createTestEntry(user);
    const firstResponse = await callUpdateEntry(user, entry, { body: "Edited." });
    setClock(NOW + 1000);

    expect(await callUpdateEntry(user, entry, { body: "Edited." })).toEqual(firstResponse);
  });

  it("rejects other content at the stored revision", async () => {
    const entry = await createTestEntry(user);
    await callUpdateEntry(user, entry, { body: "From one phone." });

    await expectRefusal(callUpdateEntry(user, entry, { body: "From another." }), "stale-revision");
  });

  it("does not republish an entry that was locked during the edit", async () => {
    const entry = await createTestEntry(user, { isLocked: false });
    await callSetEntryLock(user, entry, true);

    await expectRefusal(callUpdateEntry(user, entry, { body: "Edited." }), "stale-revision");
    expect(await getDocument("entries", entry.id)).toMatchObject({ isLocked: true });
  });

  it("keeps a hidden entry hidden", async () => {
    const entry = await createTestEntry(user, { status: "hidden" });

    await callUpdateEntry(user, entry, { body: "Edited.", status: "active" });

    expect(await getDocument("entries", entry.id)).toMatchObject({ status: "hidden" });
  });

  it("rejects the entry of another user", async () => {
    const entry = await createTestEntry(await createTestUser());

    await expectRefusal(callUpdateEntry(user, entry), "not-found");
  });

  it("rejects a deleted entry", async () => {
    const entry = await createTestEntry(user);
    await callDeleteEntry(user, entry);

    await expectRefusal(callUpdateEntry(user, entry), "not-found");
  });
});

describe("setEntryLock", () => {
  it.each([true, false])("raises the revision when isLocked becomes %s", async (isLocked) => {
    const entry = await createTestEntry(user, { isLocked: !isLocked, revision: 4 });

    await callSetEntryLock(user, entry, isLocked);

    expect(await getDocument("entries", entry.id)).toMatchObject({ isLocked, revision: 5 });
  });

  it("changes nothing when isLocked already has the value", async () => {
    const entry = await createTestEntry(user, { isLocked: true });

    expect(await callSetEntryLock(user, entry, true)).toEqual({ entry });
  });

  it("keeps a hidden entry hidden through locking and unlocking", async () => {
    const entry = await createTestEntry(user, { status: "hidden" });

    await callSetEntryLock(user, entry, true);
    await callSetEntryLock(user, entry, false);

    expect(await getDocument("entries", entry.id)).toMatchObject({ status: "hidden" });
  });

  it("rejects a missing entry", async () => {
    await expectRefusal(callSetEntryLock(user, buildEntry(), true), "not-found");
  });
});

describe("a suspended user", () => {
  beforeEach(async () => {
    user = await createTestUser({ isSuspended: true });
  });

  it("cannot edit a shared entry", async () => {
    const entry = await createTestEntry(user, { isLocked: false });

    await expectRefusal(callUpdateEntry(user, entry, { body: "Edited." }), "suspended");
  });

  it("cannot unlock an entry", async () => {
    const entry = await createTestEntry(user, { isLocked: true });

    await expectRefusal(callSetEntryLock(user, entry, false), "suspended");
  });

  it("can edit a locked entry", async () => {
    const entry = await createTestEntry(user, { isLocked: true });

    await callUpdateEntry(user, entry, { body: "Edited." });

    expect(await getDocument("entries", entry.id)).toMatchObject({ body: "Edited." });
  });

  it("can lock a shared entry", async () => {
    const entry = await createTestEntry(user, { isLocked: false });

    await callSetEntryLock(user, entry, true);

    expect(await getDocument("entries", entry.id)).toMatchObject({ isLocked: true });
  });

  it("can delete a shared entry", async () => {
    const entry = await createTestEntry(user, { isLocked: false });

    await callDeleteEntry(user, entry);

    expect(await getDocument("entries", entry.id)).toMatchObject({ status: "deleted" });
  });
});

describe("hashtag counts", () => {
  async function shareEntry(hashtags) {
    return (await callCreateEntry(user, { hashtags, isLocked: false })).entry;
  }

  function getHashtag(name) {
    return getDocument("hashtags", getHashtagId(name));
  }

  it("count the NFC and NFD forms as one hashtag", async () => {
    await shareEntry(["공황"]);
    await shareEntry(["공황".normalize("NFD")]);

    expect(await getHashtag("공황")).toEqual({ id: "tag_공황", name: "공황", postCount: 2 });
  });

  it("accept a name that is a reserved document id", async () => {
    await shareEntry(["__a__"]);

    expect(await getHashtag("__a__")).toMatchObject({ postCount: 1 });
  });

  it("include an entry once it is unlocked", async () => {
    const { entry } = await callCreateEntry(user, { hashtags: ["unlocked"], isLocked: true });

    await callSetEntryLock(user, entry, false);

    expect(await getHashtag("unlocked")).toMatchObject({ postCount: 1 });
  });

  it("exclude an entry once it is locked", async () => {
    await shareEntry(["locked"]);
    const entry = await shareEntry(["locked"]);

    await callSetEntryLock(user, entry, true);

    expect(await getHashtag("locked")).toMatchObject({ postCount: 1 });
  });

  it("follow an edit of the hashtags", async () => {
    const entry = await shareEntry(["removed", "kept"]);

    await callUpdateEntry(user, entry, { hashtags: ["kept", "added"] });

    expect(await getHashtag("removed")).toBeUndefined();
    expect(await getHashtag("kept")).toMatchObject({ postCount: 1 });
    expect(await getHashtag("added")).toMatchObject({ postCount: 1 });
  });

  it("lose their document when the last shared entry is deleted", async () => {
    const entry = await shareEntry(["deleted"]);

    await callDeleteEntry(user, entry);

    expect(await getHashtag("deleted")).toBeUndefined();
  });
});
