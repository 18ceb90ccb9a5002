import times from "lodash/times";

import { createTestEntry, writeDocuments } from "../support/database";
import {
  getAllowedActors,
  getDocumentReaders,
  getQueryReaders,
  REGISTERED_ACTORS,
  setUpRulesEnvironment,
} from "../support/rulesEnvironment";

setUpRulesEnvironment();

const IS_UNLOCKED = ["isLocked", "==", false];
const IS_LOCKED = ["isLocked", "==", true];
const IS_ACTIVE = ["status", "==", "active"];
const IS_BY_OWNER = ["authorId", "==", "owner"];
const HAS_ANY_HASHTAG = ["hashtags", "array-contains-any", times(30, String)];

it.each([
  [{ isLocked: false, status: "active" }, REGISTERED_ACTORS],
  [{ isLocked: false, status: "hidden" }, ["owner", "moderator"]],
  [{ isLocked: true, status: "active" }, ["owner"]],
  [{ isLocked: true, status: "hidden" }, ["owner"]],
  [{ isLocked: true, authorId: "unregistered" }, []],
])("lets an entry with %j be read by %j", async (overrides, expectedActors) => {
  const entry = await createTestEntry({ id: "owner", nickname: "moss" }, overrides);

  expect(await getDocumentReaders(`entries/${entry.id}`)).toEqual(expectedActors);
});

it("lets only the author read a tombstone", async () => {
  await writeDocuments("entries", [{ id: "deleted", authorId: "owner", status: "deleted" }]);

  expect(await getDocumentReaders("entries/deleted")).toEqual(["owner"]);
});

it("denies a missing entry, as it denies a locked one", async () => {
  expect(await getDocumentReaders("entries/missing")).toEqual([]);
});

it.each([
  ["the feed", REGISTERED_ACTORS, [IS_UNLOCKED, IS_ACTIVE]],
  ["an interest feed", REGISTERED_ACTORS, [IS_UNLOCKED, IS_ACTIVE, HAS_ANY_HASHTAG]],
  ["the owner's whole diary", ["owner"], [IS_BY_OWNER]],
  ["the owner's locked entries", ["owner"], [IS_BY_OWNER, IS_LOCKED]],
  ["the owner's unlocked entries", ["owner", "moderator"], [IS_BY_OWNER, IS_UNLOCKED]],
  ["unlocked entries of any status", ["moderator"], [IS_UNLOCKED]],
  ["all entries", [], []],
  ["all locked entries", [], [IS_LOCKED]],
  ["a hashtag, locked or not,", [], [IS_ACTIVE, HAS_ANY_HASHTAG]],
])("lets %s be queried by %j", async (_description, expectedActors, filters) => {
  expect(await getQueryReaders("entries", filters, ["createdAt", "desc"])).toEqual(expectedActors);
});

it("lets only the author query a month of entries", async () => {
  const filters = [
    IS_BY_OWNER,
    ["localDate", ">=", "2027-01-01"],
    ["localDate", "<=", "2027-01-31"],
  ];

  expect(await getQueryReaders("entries", filters)).toEqual(["owner"]);
});

it("denies a collection group query", async () => {
  expect(await getAllowedActors((client) => client.collectionGroup("entries").get())).toEqual([]);
});
