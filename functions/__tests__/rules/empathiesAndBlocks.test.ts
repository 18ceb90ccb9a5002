import { randomUUID } from "node:crypto";

import times from "lodash/times";

import { buildEntry, buildUser } from "../../../dev/documentBuilders";
import {
  createTestEntry,
  createTestUser,
  createTestUserBlock,
  writeDocuments,
} from "../support/database";
import {
  getAllowedActors,
  getQueryReaders,
  isAllowed,
  REGISTERED_ACTORS,
  setUpRulesEnvironment,
} from "../support/rulesEnvironment";

setUpRulesEnvironment();

function setDocument(collectionName, document, overrides = {}) {
  return (client) =>
    client.doc(`${collectionName}/${document.id}`).set({ ...document, ...overrides });
}

function deleteDocument(collectionName, document) {
  return (client) => client.doc(`${collectionName}/${document.id}`).delete();
}

describe("empathies", () => {
  const author = buildUser({ id: "member" });
  let entry;
  let empathy;

  function buildEmpathy({ id: entryId }, userId) {
    return { id: `${entryId}_${userId}`, entryId, userId, createdAt: 1 };
  }

  function createOwnEmpathy(targetEntry) {
    return (client, actor) => setDocument("empathies", buildEmpathy(targetEntry, actor))(client);
  }

  beforeEach(async () => {
    entry = await createTestEntry(author);
    empathy = buildEmpathy(entry, "owner");
  });

  it.each([
    [{ isLocked: false }, REGISTERED_ACTORS],
    [{ isLocked: true }, [author.id]],
    [{ status: "hidden" }, [author.id]],
  ])("on an entry with %j can be created by %j", async (overrides, expectedActors) => {
    const targetEntry = await createTestEntry(author, overrides);

    expect(await getAllowedActors(createOwnEmpathy(targetEntry))).toEqual(expectedActors);
  });

  it("cannot be created on a missing entry", async () => {
    expect(await getAllowedActors(createOwnEmpathy(buildEntry()))).toEqual([]);
  });

  it("cannot be created in the name of another user", async () => {
    expect(await isAllowed("moderator", setDocument("empathies", empathy))).toBe(false);
  });

  it("cannot be created by a suspended user", async () => {
    const user = await createTestUser({ isSuspended: true });

    expect(await isAllowed(user.id, createOwnEmpathy(entry))).toBe(false);
  });

  it("cannot be created by a user whom the author has blocked", async () => {
    const user = await createTestUser();
    await createTestUserBlock(author, user);

    expect(await isAllowed(user.id, createOwnEmpathy(entry))).toBe(false);
  });

  it("cannot be duplicated under another id", async () => {
    const duplicate = { ...empathy, id: "another_owner" };

    expect(await isAllowed("owner", setDocument("empathies", duplicate))).toBe(false);
  });

  it.each([{ id: "another" }, { createdAt: "now" }, { extra: 1 }])(
    "cannot hold %j",
    async (fields) => {
      expect(await isAllowed("owner", setDocument("empathies", empathy, fields))).toBe(false);
    },
  );

  it("can be written again only by the owner", async () => {
    await writeDocuments("empathies", [empathy]);

    const retry = setDocument("empathies", empathy, { createdAt: 2 });

    expect(await getAllowedActors(retry)).toEqual(["owner"]);
  });

  it("cannot be moved to another entry", async () => {
    await writeDocuments("empathies", [empathy]);

    const move = setDocument("empathies", empathy, { entryId: randomUUID() });

    expect(await isAllowed("owner", move)).toBe(false);
  });

  it("can be deleted only by the owner", async () => {
    const allowedActors = await getAllowedActors(async (client) => {
      await writeDocuments("empathies", [empathy]);
      await deleteDocument("empathies", empathy)(client);
    });

    expect(allowedActors).toEqual(["owner"]);
  });

  it("can be deleted while missing only by the owner", async () => {
    expect(await getAllowedActors(deleteDocument("empathies", empathy))).toEqual(["owner"]);
  });

  it("can be queried only by the owner", async () => {
    const filters = [
      ["userId", "==", "owner"],
      ["entryId", "in", times(30, () => randomUUID())],
    ];

    expect(await getQueryReaders("empathies", filters)).toEqual(["owner"]);
  });

  it("cannot be listed by entry", async () => {
    expect(await getQueryReaders("empathies", [["entryId", "==", entry.id]])).toEqual([]);
  });
});

describe("userBlocks", () => {
  function buildUserBlock(userId = "owner", blockedUserId = randomUUID()) {
    const id = `${userId}_${blockedUserId}`;
    return { id, userId, blockedUserId, blockedNickname: "🌙".repeat(16), createdAt: 1 };
  }

  it("can be created by every registered user", async () => {
    const allowedActors = await getAllowedActors((client, actor) =>
      setDocument("userBlocks", buildUserBlock(actor))(client),
    );

    expect(allowedActors).toEqual(REGISTERED_ACTORS);
  });

  it("cannot be created in the name of another user", async () => {
    expect(await isAllowed("moderator", setDocument("userBlocks", buildUserBlock()))).toBe(false);
  });

  it("cannot be created under the id of another user's block", async () => {
    const userBlock = { ...buildUserBlock("owner", "member"), id: "moderator_member" };

    expect(await isAllowed("owner", setDocument("userBlocks", userBlock))).toBe(false);
  });

  it("cannot name their owner as the blocked user", async () => {
    const userBlock = buildUserBlock("owner", "owner");

    expect(await isAllowed("owner", setDocument("userBlocks", userBlock))).toBe(false);
  });

  it.each([
    { id: "another" },
    { blockedNickname: "a".repeat(17) },
    { createdAt: -1 },
    { extra: 1 },
  ])("cannot hold %j", async (fields) => {
    const create = setDocument("userBlocks", buildUserBlock(), fields);

    expect(await isAllowed("owner", create)).toBe(false);
  });

  it("can be written again only by the owner", async () => {
    const userBlock = await createTestUserBlock({ id: "owner" }, buildUser());

    expect(await getAllowedActors(setDocument("userBlocks", userBlock))).toEqual(["owner"]);
  });

  it("can be deleted by the owner, and not by the blocked user", async () => {
    const userBlock = buildUserBlock("owner", "member");

    const allowedActors = await getAllowedActors(async (client) => {
      await writeDocuments("userBlocks", [userBlock]);
      await deleteDocument("userBlocks", userBlock)(client);
    });

    expect(allowedActors).toEqual(["owner"]);
  });

  it("can be deleted while missing", async () => {
    expect(await isAllowed("owner", deleteDocument("userBlocks", buildUserBlock()))).toBe(true);
  });

  it.each([
    ["userId", ["owner"]],
    ["blockedUserId", []],
  ])("with %s == owner can be queried by %j", async (field, expectedActors) => {
    expect(await getQueryReaders("userBlocks", [[field, "==", "owner"]])).toEqual(expectedActors);
  });
});
