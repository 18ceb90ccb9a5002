import { randomUUID } from "node:crypto";

import times from "lodash/times";

import { buildEntry } from "../../../dev/documentBuilders";
import {
  callAddComment,
  callDeleteEntry,
  callFunction,
  expectRefusal,
  getOutcome,
} from "../support/callables";
import { NOW, setClock } from "../support/clock";
import {
  createTestEntry,
  createTestUser,
  createTestUserBlock,
  findDocuments,
  getDocument,
  writeDocuments,
} from "../support/database";

function callCreateUser(id, overrides) {
  return callFunction("createUser", { id }, { interests: ["sleep"], ...overrides });
}

function callUpdateNickname(user, nickname) {
  return callFunction("updateNickname", user, { nickname });
}

beforeEach(() => setClock(NOW));

describe("createUser", () => {
  it("stores a member with a normalized nickname and interests", async () => {
    const id = randomUUID();

    await callCreateUser(id, { nickname: " Mina ", interests: ["#Music", " music "] });

    expect(await getDocument("users", id)).toMatchObject({
      id,
      authId: id,
      nickname: "Mina",
      interests: ["music"],
      guidelinesAcceptedAt: NOW,
    });
  });

  it("creates the account flags", async () => {
    const id = randomUUID();

    await callCreateUser(id, { nickname: "flagless" });

    expect(await getDocument("accountFlags", id)).toEqual({
      id,
      nickname: "flagless",
      isSuspended: false,
      hasRefundFlag: false,
      createdAt: NOW,
    });
  });

  it("ignores a role and a balance in the request", async () => {
    const id = randomUUID();

    await callCreateUser(id, { nickname: "climber", role: "moderator", wattBalance: 900 });

    expect(await getDocument("users", id)).toMatchObject({ role: "member", wattBalance: 0 });
  });

  it("changes nothing when repeated", async () => {
    const user = await createTestUser({ wattBalance: 40 });

    await callCreateUser(user.id, { nickname: user.nickname });

    expect(await getDocument("users", user.id)).toEqual(user);
  });

  it.each([
    ["letter case", "Willow", "wILLOW"],
    ["composition", "공황", "공황".normalize("NFD")],
    ["width", "fern", "ｆｅｒｎ"],
  ])("rejects a nickname that differs from a taken one in %s", async (_kind, taken, nickname) => {
    await callCreateUser(randomUUID(), { nickname: taken });

    await expectRefusal(callCreateUser(randomUUID(), { nickname }), "nickname-taken");
  });

  it.each(["__a__", "a/b", ".."])(
    "accepts %s, which is not a valid document id",
    async (nickname) => {
      const id = randomUUID();

      await callCreateUser(id, { nickname });

      expect(await getDocument("users", id)).toMatchObject({ nickname });
    },
  );

  it("gives a nickname to one of two concurrent callers", async () => {
    const outcomes = await Promise.all(
      times(2, () => getOutcome(callCreateUser(randomUUID(), { nickname: "contested" }))),
    );

    expect(outcomes.sort()).toEqual(["accepted", "nickname-taken"]);
    expect(await findDocuments("users", { nickname: "contested" })).toHaveLength(1);
  });
});

describe("updateNickname", () => {
  it("updates every copy of the nickname", async () => {
    const user = await createTestUser();
    const entry = await createTestEntry(user);
    const { comment } = await callAddComment(user, entry);
    const userBlock = await createTestUserBlock(await createTestUser(), user);

    await callUpdateNickname(user, "heron");

    expect(await getDocument("users", user.id)).toMatchObject({ nickname: "heron" });
    expect(await getDocument("accountFlags", user.id)).toMatchObject({ nickname: "heron" });
    expect(await getDocument("entries", entry.id)).toMatchObject({ authorNickname: "heron" });
    expect(await getDocument("comments", comment.id)).toMatchObject({ authorNickname: "heron" });
    expect(await getDocument("userBlocks", userBlock.id)).toMatchObject({
      blockedNickname: "heron",
    });
  });

  it("releases the previous nickname", async () => {
    const user = await createTestUser({ nickname: "previous" });

    await callUpdateNickname(user, "current");

    expect(await findDocuments("nicknames", { userId: user.id })).toEqual([
      { id: "nickname_current", userId: user.id },
    ]);
  });

  it("keeps the reservation when only the letter case changes", async () => {
    const user = await createTestUser({ nickname: "otter" });

    await callUpdateNickname(user, "Otter");

    expect(await getDocument("nicknames", "nickname_otter")).toMatchObject({ userId: user.id });
  });

  it("rejects the nickname of another user", async () => {
    const [user, otherUser] = await Promise.all([createTestUser(), createTestUser()]);

    await expectRefusal(callUpdateNickname(user, otherUser.nickname), "nickname-taken");
  });

  it("writes no nickname to a tombstone", async () => {
    const user = await createTestUser();
    const entry = await createTestEntry(user);
    await callDeleteEntry(user, entry);

    await callUpdateNickname(user, "crane");

    expect(await getDocument("entries", entry.id)).not.toHaveProperty("authorNickname");
  });

  it("finishes an interrupted rename when repeated", async () => {
    const user = await createTestUser({ nickname: "renamed" });
    const entry = await createTestEntry(user, { authorNickname: "outdated" });

    await callUpdateNickname(user, "renamed");

    expect(await getDocument("entries", entry.id)).toMatchObject({ authorNickname: "renamed" });
  });

  it("updates a diary of several pages", async () => {
    const user = await createTestUser();
    await writeDocuments(
      "entries",
      times(650, () => buildEntry({ authorId: user.id })),
    );

    await callUpdateNickname(user, "prolific");

    expect(await findDocuments("entries", { authorNickname: "prolific" })).toHaveLength(650);
  });
});
