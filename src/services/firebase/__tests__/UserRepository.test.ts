import { disableNetwork } from "firebase/firestore";
import times from "lodash/times";

import { ConnectionError } from "@/lib/errors";
import { getUserBlockId, userPreferencesSchema } from "@bandi/domain";

import { connectClient, connectNewUser, setUpClients } from "./support/clients";
import { recordValues } from "./support/listeners";
import { fetchAllPages, getItems } from "./support/pages";
import {
  createTestUser,
  getDocument,
  writeDocuments,
} from "../../../../functions/__tests__/support/database";
import { firestore } from "../../../../functions/src/common/firebase";

const DENIAL = { reason: "permission-denied" };

let user;
let users;

setUpClients();
beforeEach(async () => {
  ({ user, users } = await connectNewUser());
});

describe("fetchUser", () => {
  it("returns the user's own document", async () => {
    expect(await users.fetchUser(user.id)).toEqual(user);
  });

  it("returns null for an account that has not finished onboarding", async () => {
    expect(await connectClient("unregistered").users.fetchUser("unregistered")).toBeNull();
  });

  it("rejects a denied read, so that it does not open onboarding", async () => {
    await expect(users.fetchUser("member")).rejects.toMatchObject(DENIAL);
  });

  it("rejects without a connection, so that it does not open onboarding", async () => {
    const client = connectClient(user.id);
    await disableNetwork(client.firestore);

    await expect(client.users.fetchUser(user.id)).rejects.toBeInstanceOf(ConnectionError);
  });
});

describe("subscribeToUser", () => {
  let liveUser;

  beforeEach(async () => {
    liveUser = recordValues((listener) => users.subscribeToUser(user.id, listener));
    await liveUser.waitForValue();
  });

  it("reports a balance that the server has changed", async () => {
    await writeDocuments("users", [{ ...user, wattBalance: 10 }]);
    await liveUser.waitForValue(({ wattBalance }) => wattBalance > 0);

    expect(liveUser.values).toEqual([user, { ...user, wattBalance: 10 }]);
  });

  it("reports null when the account is deleted", async () => {
    await firestore.doc(`users/${user.id}`).delete();
    await liveUser.waitForValue((value) => value === null);

    expect(liveUser.values).toEqual([user, null]);
  });
});

describe("updatePreferences", () => {
  it("changes only the given preference", async () => {
    await users.updatePreferences(user.id, { reminderTime: "21:00" });

    expect(await getDocument("users", user.id)).toEqual({ ...user, reminderTime: "21:00" });
  });

  it("stores the largest preferences that the forms accept", async () => {
    const preferences = userPreferencesSchema.parse({
      interests: times(60, (index) => `${10 + index}${"공".repeat(18)}`),
      mutedTerms: times(100, (index) => `${100 + index}${"🌙".repeat(37)}`),
      reminderTime: "23:59",
      activityReadAt: 1_800_000_000_000,
    });

    await users.updatePreferences(user.id, preferences);

    expect(await getDocument("users", user.id)).toEqual({ ...user, ...preferences });
  });

  it("refuses a field that only the server writes", async () => {
    const updatePromise = users.updatePreferences(user.id, { wattBalance: 300 });

    await expect(updatePromise).rejects.toMatchObject(DENIAL);
  });
});

describe("fetchNicknameReservation", () => {
  it.each([
    ["in another letter case", "Moss", "mOSS"],
    ["in NFD", "공황", "공황".normalize("NFD")],
    ["with a slash", "a/b", "a/b"],
  ])("finds a taken nickname %s during onboarding", async (_form, nickname, typedNickname) => {
    const owner = await createTestUser({ nickname });
    const client = connectClient("unregistered");

    const reservation = await client.users.fetchNicknameReservation(typedNickname);

    expect(reservation.userId).toBe(owner.id);
  });

  it("returns null for a free nickname", async () => {
    expect(await users.fetchNicknameReservation("nobody")).toBeNull();
  });
});

describe("blocks", () => {
  function buildBlock(userId, blockedUserId) {
    const id = getUserBlockId(userId, blockedUserId);
    return { id, userId, blockedUserId, blockedNickname: "radio", createdAt: 1 };
  }

  it("lists the blocks that the user has created, and none against the user", async () => {
    const block = buildBlock(user.id, "member");
    await writeDocuments("userBlocks", [buildBlock("member", user.id)]);

    await users.createBlock(block);

    expect(await users.fetchBlocks(user.id)).toEqual([block]);
  });

  it("deletes a block", async () => {
    const block = buildBlock(user.id, "member");
    await users.createBlock(block);

    await users.deleteBlock(block.id);

    expect(await users.fetchBlocks(user.id)).toEqual([]);
  });

  it("refuses to delete a block against the user", async () => {
    const block = buildBlock("member", user.id);
    await writeDocuments("userBlocks", [block]);

    await expect(users.deleteBlock(block.id)).rejects.toMatchObject(DENIAL);
  });
});

describe("fetchTransactionPage", () => {
  function buildTransaction(userId, createdAt) {
    return { id: `${userId}-${createdAt}`, userId, amount: 10, reason: "entry", createdAt };
  }

  it("pages the user's own transactions, newest first", async () => {
    const transactions = times(21, (index) => buildTransaction(user.id, 99 - index));
    await writeDocuments("wattTransactions", [...transactions, buildTransaction("member", 90)]);

    const pages = await fetchAllPages((cursor) => users.fetchTransactionPage(user.id, cursor));

    expect(getItems(pages)).toEqual(transactions);
    expect(pages).toHaveLength(2);
  });
});
