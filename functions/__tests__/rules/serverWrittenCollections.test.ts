import { buildComment, buildEntry, buildUser } from "../../../dev/documentBuilders";
import { createTestMeditation, writeDocuments } from "../support/database";
import {
  getAllowedActors,
  getDocumentReaders,
  getQueryReaders,
  REGISTERED_ACTORS,
  setUpRulesEnvironment,
  SIGNED_IN_ACTORS,
} from "../support/rulesEnvironment";

setUpRulesEnvironment();

const OWNED_COLLECTIONS = ["purchases", "sessions", "unlocks", "wattTransactions"];

describe.each(OWNED_COLLECTIONS)("%s", (collectionName) => {
  it.each([
    ["owner", ["owner"]],
    ["unregistered", []],
  ])("of %s can be read by %j", async (userId, expectedActors) => {
    await writeDocuments(collectionName, [{ id: "stored", userId }]);

    expect(await getDocumentReaders(`${collectionName}/stored`)).toEqual(expectedActors);
  });

  it("can be queried only by the owner", async () => {
    expect(await getQueryReaders(collectionName, [["userId", "==", "owner"]])).toEqual(["owner"]);
  });
});

it.each([
  ["hashtags", SIGNED_IN_ACTORS],
  ["meditations", REGISTERED_ACTORS],
  ["reports", ["moderator"]],
  ["hiddenTargets", ["moderator"]],
  ["meditationAudio", []],
  ["deletedAccounts", []],
  ["processedEvents", []],
])("lets all of %s be listed by %j", async (collectionName, expectedActors) => {
  expect(await getQueryReaders(collectionName)).toEqual(expectedActors);
});

it("hides a report from its reporter and from the author of its target", async () => {
  await writeDocuments("reports", [
    { id: "stored", reporterId: "member", targetAuthorId: "owner" },
  ]);

  expect(await getDocumentReaders("reports/stored")).toEqual(["moderator"]);
});

describe("meditationAudio", () => {
  async function createTestAudio(meditationOverrides) {
    const { id } = await createTestMeditation(meditationOverrides);
    await writeDocuments("meditationAudio", [{ id, audioKey: "rain.m4a", captions: [] }]);
    return id;
  }

  it.each([
    [0, REGISTERED_ACTORS],
    [50, ["moderator"]],
  ])("with priceWatts %i can be read by %j", async (priceWatts, expectedActors) => {
    const meditationId = await createTestAudio({ priceWatts });

    expect(await getDocumentReaders(`meditationAudio/${meditationId}`)).toEqual(expectedActors);
  });

  it.each([true, false])("with isActive %s can be read after an unlock", async (isActive) => {
    const id = await createTestAudio({ priceWatts: 50, isActive });
    await writeDocuments("unlocks", [{ id: `owner_${id}`, userId: "owner", meditationId: id }]);

    expect(await getDocumentReaders(`meditationAudio/${id}`)).toEqual(["owner", "moderator"]);
  });
});

describe.each([
  ...OWNED_COLLECTIONS,
  "accountFlags",
  "comments",
  "deletedAccounts",
  "entries",
  "hashtags",
  "hiddenTargets",
  "meditationAudio",
  "meditations",
  "nicknames",
  "processedEvents",
  "reports",
  "users",
])("a document of %s", (collectionName) => {
  /** Names `userId` in every field by which a rule could recognize an owner. */
  function buildOwnedDocument(userId) {
    const entry = buildEntry({ authorId: userId });
    const comment = buildComment(entry, { authorId: userId });
    return { ...entry, ...comment, ...buildUser({ id: userId }), userId, reporterId: userId };
  }

  function getWriters(write) {
    return getAllowedActors((client) => write(client.doc(`${collectionName}/owner`)));
  }

  beforeAll(() => writeDocuments(collectionName, [buildOwnedDocument("owner")]));

  it("cannot be created by a client", async () => {
    const allowedActors = await getAllowedActors((client, actor) =>
      client.doc(`${collectionName}/unregistered`).set(buildOwnedDocument(actor)),
    );

    expect(allowedActors).toEqual([]);
  });

  it("cannot have a server field updated by a client", async () => {
    expect(await getWriters((ref) => ref.update({ createdAt: 1 }))).toEqual([]);
  });

  it("cannot be deleted by a client", async () => {
    expect(await getWriters((ref) => ref.delete())).toEqual([]);
  });
});
