import { getDoc, getDocFromServer, getDocs, getDocsFromServer } from "firebase/firestore";
import sumBy from "lodash/sumBy";
import times from "lodash/times";

import { getEmpathyId } from "@bandi/domain";

import { connectClient, setUpClients } from "./support/clients";
import { buildComment, buildEntry } from "../../../../dev/documentBuilders";
import { writeDocuments } from "../../../../functions/__tests__/support/database";

// The SDK's exports are read-only, so the spies are installed here. They call the real functions.
jest.mock("firebase/firestore", () => {
  const sdk = jest.requireActual("firebase/firestore");
  return {
    ...sdk,
    getDoc: jest.fn(sdk.getDoc),
    getDocFromServer: jest.fn(sdk.getDocFromServer),
    getDocs: jest.fn(sdk.getDocs),
    getDocsFromServer: jest.fn(sdk.getDocsFromServer),
  };
});

const { userId, comments, empathies, entries } = connectClient("member");

setUpClients();

async function countReads(operation) {
  jest.clearAllMocks();
  await operation();
  const spies = [getDoc, getDocFromServer, getDocs, getDocsFromServer];
  const results = spies.flatMap((spy) => spy.mock.results);
  const snapshots = await Promise.all(results.map(({ value }) => value));
  return {
    queryCount: snapshots.length,
    documentCount: sumBy(snapshots, (snapshot) => snapshot.size ?? 1),
  };
}

function fetchEmpathies(entryList) {
  return Promise.all(entryList.map(({ id }) => empathies.fetchHasEmpathy(userId, id)));
}

describe("a feed of 100 posts, a quarter of them with the reader's empathy", () => {
  const posts = times(100, (index) =>
    buildEntry({ createdAt: 1000 - index, hashtags: [index % 2 === 0 ? "tag0" : "tag30"] }),
  );

  beforeAll(async () => {
    const empathyDocuments = posts
      .filter((_post, index) => index % 4 === 0)
      .map(({ id }) => ({ id: getEmpathyId(id, userId), entryId: id, userId, createdAt: 0 }));
    await writeDocuments("entries", posts);
    await writeDocuments("empathies", empathyDocuments);
  });

  async function loadFeedPage(hashtags, cursor) {
    const page = await entries.fetchEntryPage({ scope: "feed", hashtags }, cursor);
    await fetchEmpathies(page.items);
  }

  it.each([
    { interestCount: 1, chunkCount: 1 },
    { interestCount: 30, chunkCount: 1 },
    { interestCount: 31, chunkCount: 2 },
    { interestCount: 60, chunkCount: 2 },
  ])(
    "takes one query for each chunk of $interestCount interests and one more for empathies",
    async ({ interestCount, chunkCount }) => {
      const interests = times(interestCount, (index) => `tag${index}`);

      const { queryCount } = await countReads(() => loadFeedPage(interests, null));

      expect(queryCount).toBe(chunkCount + 1);
    },
  );

  it("reads 25 documents for a further page of all posts", async () => {
    const reads = await countReads(() => loadFeedPage(null, posts[19]));

    expect(reads).toEqual({ queryCount: 2, documentCount: 25 });
  });

  it("looks up the empathies of three cached pages in two queries", async () => {
    const reads = await countReads(() => fetchEmpathies(posts.slice(0, 60)));

    expect(reads).toEqual({ queryCount: 2, documentCount: 15 });
  });
});

describe("opening a post", () => {
  it.each([20, 2000])("reads 21 documents when it has %i comments", async (commentCount) => {
    const post = buildEntry({ commentCount, createdAt: 0 });
    await writeDocuments("entries", [post]);
    await writeDocuments(
      "comments",
      times(commentCount, (createdAt) => buildComment(post, { createdAt })),
    );

    const reads = await countReads(async () => {
      await entries.fetchEntry(post.id);
      await comments.fetchCommentPage(post.id, userId, null);
    });

    expect(reads).toEqual({ queryCount: 3, documentCount: 21 });
  });
});
