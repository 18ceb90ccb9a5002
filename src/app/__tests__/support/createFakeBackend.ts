import mapValues from "lodash/mapValues";
import remove from "lodash/remove";

import { matchesEntryFilter } from "@/lib/entryFilters";
import { compareNewestFirst, createPage, PAGE_SIZE } from "@/lib/paging";
import { sendRequest } from "@/services/firebase/sendRequest";
import { REQUEST_SCHEMAS } from "@bandi/domain";

import { buildComment, buildDiaryEntry, GROUNDING, LONG_VIEW, MEMBER, RAIN } from "./fixtures";

const CAPTIONS = [
  { startSec: 0, text: "Settle in.", textKo: "편히 앉으세요." },
  { startSec: 10, text: "Feel the floor.", textKo: "바닥을 느껴 보세요." },
];

/** Makes each function a mock that, like the real one, fails offline and times out. */
function mockRequests(implementations) {
  return mapValues(implementations, (implementation) =>
    jest.fn((...parameters) => sendRequest(async () => implementation(...parameters))),
  );
}

function findById(documents, documentId) {
  return documents.find(({ id }) => id === documentId) ?? null;
}

function getPage(documents, cursor = null) {
  const remainingDocuments = documents
    .filter((document) => !cursor || compareNewestFirst(document, cursor) > 0)
    .sort(compareNewestFirst);
  return createPage(remainingDocuments.slice(0, PAGE_SIZE), PAGE_SIZE);
}

/** Applies each request as it is. The server's rules have their own tests. */
function createCallables(database, updateDatabase) {
  function storeEntry({ entryId, ...fields }) {
    const [storedEntry] = remove(database.entries, { id: entryId });
    const entry = buildDiaryEntry({ ...storedEntry, ...fields, id: entryId });
    database.entries.push(entry);
    return { entry };
  }

  const implementations = {
    addComment: ({ commentId: id, entryId, body }) => ({
      comment: buildComment(findById(database.entries, entryId), { id, body, authorId: MEMBER.id }),
      earnedWatts: 2,
    }),
    completeSession: () => ({ earnedWatts: 5 }),
    createEntry: (request) => ({ ...storeEntry(request), earnedWatts: 10 }),
    createUser: (request) => updateDatabase({ user: { ...MEMBER, ...request } }),
    deleteComment: () => ({ reversedWatts: 0 }),
    deleteEntry: ({ entryId }) => {
      remove(database.entries, { id: entryId });
      return { reversedWatts: 10 };
    },
    importEntries: ({ entries }) => ({ outcomes: entries.map(() => "imported") }),
    setEntryLock: storeEntry,
    updateEntry: storeEntry,
    updateNickname: (request) => updateDatabase({ user: { ...database.user, ...request } }),
    verifyPurchase: () => ({ status: "paid" }),
  };
  return mapValues(REQUEST_SCHEMAS, (_schema, name) => jest.fn(implementations[name]));
}

/** The Firebase services over in-memory documents. `updateDatabase` notifies every listener. */
export function createFakeBackend(documents) {
  const database = {
    user: MEMBER,
    meditations: [GROUNDING, LONG_VIEW, RAIN],
    accountFlags: [],
    blocks: [],
    comments: [],
    hiddenTargets: [],
    reports: [],
    sessions: [],
    transactions: [],
    ...documents,
    entries: [...(documents.entries ?? [])],
  };
  const observers = new Set();

  function updateDatabase(changes) {
    Object.assign(database, changes);
    observers.forEach((observer) => observer());
  }

  function createSubscription(readValue) {
    return (key, listener) => {
      const observer = () => listener(readValue(key));
      observers.add(observer);
      return () => void observers.delete(observer);
    };
  }

  function getEntryPage(filter, cursor) {
    const entries = database.entries.filter((entry) => matchesEntryFilter(entry, filter));
    return getPage(entries, cursor);
  }

  const getEntry = (entryId) => findById(database.entries, entryId);
  const callables = createCallables(database, updateDatabase);

  return {
    callables,
    updateDatabase,
    callFunction: (name, request) =>
      sendRequest(async () => callables[name](REQUEST_SCHEMAS[name].parse(request))),
    comments: {
      ...mockRequests({
        fetchActivityPage: (_userId, cursor) => getPage(database.comments, cursor),
        fetchComment: (commentId) => findById(database.comments, commentId),
        fetchCommentPage: () => getPage(database.comments),
        updateCommentBody: () => {},
      }),
      subscribeToLatestActivity: createSubscription(() => database.comments),
    },
    empathies: mockRequests({ fetchHasEmpathy: () => false, setHasEmpathy: () => {} }),
    entries: {
      ...mockRequests({
        countEntries: () => database.entries.length,
        fetchEntry: getEntry,
        fetchEntryPage: getEntryPage,
        fetchPopularHashtags: () => ["walks"],
      }),
      subscribeToEntry: createSubscription(getEntry),
      subscribeToFirstFeedPage: createSubscription(getEntryPage),
    },
    meditations: mockRequests({
      fetchAudio: (id) => ({ id, audioKey: `${id}.m4a`, captions: CAPTIONS }),
      fetchMeditations: () => database.meditations,
      fetchSessions: () => database.sessions,
      fetchUnlockedIds: () => [],
    }),
    moderation: mockRequests({
      fetchAccountFlags: (userId) => findById(database.accountFlags, userId),
      fetchFlaggedAccounts: () => database.accountFlags,
      fetchHiddenTargetPage: () => getPage(database.hiddenTargets),
      fetchOpenReports: () => database.reports,
    }),
    users: {
      ...mockRequests({
        createBlock: (block) => updateDatabase({ blocks: [...database.blocks, block] }),
        deleteBlock: (blockId) =>
          updateDatabase({ blocks: database.blocks.filter(({ id }) => id !== blockId) }),
        fetchBlocks: () => database.blocks,
        fetchNicknameReservation: () => null,
        fetchTransactionPage: () => getPage(database.transactions),
        fetchUser: () => database.user,
        updatePreferences: (_userId, preferences) =>
          updateDatabase({ user: { ...database.user, ...preferences } }),
      }),
      subscribeToUser: createSubscription(() => database.user),
    },
  };
}
