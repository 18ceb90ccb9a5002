// The fixture holds the raw values that version 1 wrote. Phones still have such values, so it must
// never be edited or regenerated: when the stored shape changes, add a migration.
import { QUERY_KEYS } from "@/hooks/app/queryKeys";
import { createDraft } from "@/lib/entryDrafts";
import { REQUEST_SCHEMAS } from "@bandi/domain";

import storedValues from "./fixtures/storage-v1.json";
import { MemoryStorage } from "./support/MemoryStorage";
import { openScope, setUpScopes } from "./support/scopes";

setUpScopes();

describe.each([
  ["the first launch", 0],
  ["a later launch", 1],
])("%s with the storage of version 1", (_name, earlierLaunchCount) => {
  let state;
  let queryClient;

  beforeEach(async () => {
    const storage = new MemoryStorage(storedValues);
    for (let launchIndex = 0; launchIndex < earlierLaunchCount; launchIndex += 1) {
      await (await openScope(storage, "mina")).closeStorage();
    }
    const scope = await openScope(storage, "mina");
    state = scope.store.getState();
    queryClient = scope.queryClient;
  });

  it("has the settings", () => {
    expect(state.settings).toMatchObject({
      colorMode: "dark",
      accent: "violet",
      language: "ko",
      helplineRegionCode: "KR",
      isAppLockEnabled: true,
      hasBreathingHaptics: false,
      areCaptionsVisible: false,
      backgroundSoundId: "soft-rain",
      backgroundVolume: 0.6,
    });
  });

  it("has the entry drafts", () => {
    expect(state.drafts.entries).toMatchObject({
      new: {
        emotion: null,
        body: '쓰다 만 "문장"\n🌙 ',
        hashtags: ["공황"],
        hashtagInput: "#Sle",
        isLocked: false,
        earlierDate: "2026-12-30",
        baseRevision: 0,
      },
      "00000000-0000-4000-8000-000000000001": { body: "An unsaved edit.", baseRevision: 3 },
    });
  });

  it("has every field that the Composer expects in a draft", () => {
    const fieldNames = Object.keys(state.drafts.entries.new);

    expect(fieldNames.sort()).toEqual(Object.keys(createDraft(null)).sort());
  });

  it("has the comment draft", () => {
    expect(state.drafts.comments).toEqual({
      "00000000-0000-4000-8000-000000000002": {
        commentId: "00000000-0000-4000-8000-000000000003",
        body: "With you",
      },
    });
  });

  it("has the outbox, in order", () => {
    expect(state.outbox.items).toMatchObject([
      {
        type: "createEntry",
        request: {
          body: "비행기에서 쓴 글",
          emotion: "tired",
          hashtags: ["travel"],
          isLocked: true,
          revision: 2,
          createdAt: Date.parse("2027-01-01T03:00:00Z"),
          localDate: "2027-01-01",
        },
      },
      { type: "createEntry", request: { body: "A refused post." }, refusalReason: "suspended" },
      { type: "deleteEntry", request: { entryId: "00000000-0000-4000-8000-000000000006" } },
      { type: "completeSession", request: { meditationId: "body-scan", listenedSec: 540 } },
    ]);
  });

  it("has queued requests that the server's schemas accept unchanged", () => {
    const { items } = state.outbox;

    const parsedRequests = items.map(({ type, request }) => REQUEST_SCHEMAS[type].parse(request));

    expect(parsedRequests).toEqual(items.map(({ request }) => request));
  });

  it.each([
    [QUERY_KEYS.user, { nickname: "mina", wattBalance: 40 }],
    [QUERY_KEYS.blocks, [{ blockedUserId: "radio" }]],
    [QUERY_KEYS.meditations, [{ id: "body-scan", priceWatts: 50 }]],
    [QUERY_KEYS.unlockedIds, ["body-scan"]],
    [QUERY_KEYS.meditationAudio("body-scan"), { audioKey: "body-scan.m4a" }],
    [
      QUERY_KEYS.sessionList({ startDate: "2027-01-01", endDate: "2027-01-31" }),
      [{ meditationId: "body-scan" }],
    ],
    [
      QUERY_KEYS.entryList({ scope: "profile", authorId: "mina", isLocked: true }),
      { pages: [{ items: [{ body: "A synced private entry." }] }] },
    ],
    [
      QUERY_KEYS.entryList({ scope: "feed", hashtags: null }),
      { pages: [{ items: [{ body: "A shared post." }] }] },
    ],
  ])("has the cached query %j", (queryKey, expectedData) => {
    expect(queryClient.getQueryData(queryKey)).toMatchObject(expectedData);
  });
});
