import { buildUser } from "../../../dev/documentBuilders";
import { auth } from "../../src/common/firebase";
import {
  callAddComment,
  callCreateEntry,
  callDeleteAccount,
  callFunction,
  expectRefusal,
  reportAsNewUsers,
} from "../support/callables";
import { MINUTE_MS, NOW, setClock } from "../support/clock";
import { createTestEntry, createTestUser, findDocuments, getDocument } from "../support/database";

let user;

beforeEach(async () => {
  setClock(NOW);
  user = await createTestUser();
});

it("deletes the Firebase Authentication user", async () => {
  await auth.createUser({ uid: user.id });

  await callDeleteAccount(user);

  await expect(auth.getUser(user.id)).rejects.toMatchObject({ code: "auth/user-not-found" });
});

it("replaces the user with a deletion marker", async () => {
  await callDeleteAccount({ ...user, signedInAt: NOW - 5 * MINUTE_MS });

  expect(await getDocument("users", user.id)).toBeUndefined();
  expect(await getDocument("deletedAccounts", user.id)).toEqual({ id: user.id, deletedAt: NOW });
});

it("releases the nickname", async () => {
  await callDeleteAccount(user);

  expect(await findDocuments("nicknames", { userId: user.id })).toEqual([]);
});

it("removes shared entries from the feeds", async () => {
  await createTestEntry(user, { isLocked: false });

  await callDeleteAccount(user);

  expect(await findDocuments("entries", { authorId: user.id, isLocked: false })).toEqual([]);
});

it("removes shared entries from the hashtag counts", async () => {
  await callCreateEntry(await createTestUser(), { hashtags: ["common"], isLocked: false });
  await callCreateEntry(user, { hashtags: ["common"], isLocked: false });
  await callCreateEntry(user, { hashtags: ["common", "personal"], isLocked: false });

  await callDeleteAccount(user);

  expect(await findDocuments("hashtags")).toMatchObject([{ name: "common", postCount: 1 }]);
});

it("subtracts only active comments from the counts of others' entries", async () => {
  const author = await createTestUser();
  const entry = await createTestEntry(author);
  await callAddComment(author, entry);
  await callAddComment(user, entry);
  await callAddComment(user, entry);
  const { comment: hiddenComment } = await callAddComment(user, entry);
  await reportAsNewUsers(hiddenComment, 3);

  await callDeleteAccount(user);

  expect(await getDocument("entries", entry.id)).toMatchObject({ commentCount: 1 });
  expect(await findDocuments("comments", { entryId: entry.id })).toHaveLength(1);
});

it("keeps an unexpired token from creating the user again", async () => {
  await callDeleteAccount(user);

  const createPromise = callFunction("createUser", user, { nickname: "again", interests: ["a"] });

  await expectRefusal(createPromise, "account-deleted");
});

it("accepts an account that never finished onboarding", async () => {
  const account = buildUser();

  await callDeleteAccount(account);

  expect(await getDocument("deletedAccounts", account.id)).toBeDefined();
});

it("accepts a repeat after the sign-in has aged", async () => {
  await callDeleteAccount({ ...user, signedInAt: NOW });
  setClock(NOW + 30 * MINUTE_MS);

  await callDeleteAccount({ ...user, signedInAt: NOW });

  expect(await getDocument("deletedAccounts", user.id)).toMatchObject({ deletedAt: NOW });
});

it("rejects a sign-in that is more than 5 minutes old", async () => {
  const deletePromise = callDeleteAccount({ ...user, signedInAt: NOW - 5 * MINUTE_MS - 1000 });

  await expectRefusal(deletePromise, "recent-sign-in-required");
  expect(await getDocument("users", user.id)).toEqual(user);
});

it("rejects the userId of another account", async () => {
  await expectRefusal(callFunction("deleteAccount", user, { userId: "other" }), "user-mismatch");
});
