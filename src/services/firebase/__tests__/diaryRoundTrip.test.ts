import chunk from "lodash/chunk";
import pick from "lodash/pick";
import times from "lodash/times";

import { buildImportedEntries } from "@/lib/diaryTransfer/buildImportedEntries";
import { serializeDiaryJson } from "@/lib/diaryTransfer/exportDiary";
import { parseDiaryFile } from "@/lib/diaryTransfer/parseDiaryFile";
import { EMOTIONS, MAX_IMPORT_BATCH_SIZE } from "@bandi/domain";

import { connectNewUser, setUpClients } from "./support/clients";
import { fetchAllPages, getItems } from "./support/pages";
import { buildEntry } from "../../../../dev/documentBuilders";
import { callFunction } from "../../../../functions/__tests__/support/callables";
import { HOUR_MS } from "../../../../functions/__tests__/support/clock";
import { writeDocuments } from "../../../../functions/__tests__/support/database";

const TEST_TIMEOUT_MS = 180_000;
const NEWEST_TIMESTAMP = Date.parse("2024-06-01T00:00:00.123Z");
const SEOUL_OFFSET_MS = 9 * HOUR_MS;
const TEXTS = ["A quiet day.", "오늘은\n\n괜찮았다 🌙", '=1+1, "quoted" \\ <b>&amp;</b>'];
const HASHTAG_LISTS = [[], ["공황"], ["__a__"], ["sleep", "2024"], ["a", "b", "c", "d", "e"]];

/** Newest first. Every 500th entry has the maximum length. */
function buildDiary(authorId, entryCount) {
  return times(entryCount, (index) => {
    const createdAt = NEWEST_TIMESTAMP - index * 7 * HOUR_MS;
    const text = `${TEXTS[index % TEXTS.length]} ${index}`;
    return buildEntry({
      authorId,
      body: index % 500 === 0 ? "🌙".repeat(3000) : text,
      emotion: EMOTIONS[index % EMOTIONS.length],
      hashtags: HASHTAG_LISTS[index % HASHTAG_LISTS.length],
      isLocked: index % 7 !== 0,
      createdAt,
      localDate: new Date(createdAt + SEOUL_OFFSET_MS).toISOString().slice(0, 10),
    });
  });
}

async function fetchWholeDiary({ entries, userId }) {
  const filter = { scope: "wholeDiary", authorId: userId };
  return getItems(await fetchAllPages((cursor) => entries.fetchEntryPage(filter, cursor)));
}

async function importFile(user, text) {
  const diary = parseDiaryFile({ name: "bandi-diary.json", text }, NEWEST_TIMESTAMP);
  const importedEntries = buildImportedEntries(diary, new Map()).map(({ entry }) => entry);
  for (const entries of chunk(importedEntries, MAX_IMPORT_BATCH_SIZE)) {
    await callFunction("importEntries", user, { userId: user.id, entries });
  }
}

function getContent(entry) {
  return pick(entry, ["body", "emotion", "hashtags", "createdAt", "localDate"]);
}

setUpClients();

it(
  "exports 5,000 entries and imports the same texts, emotions, hashtags and dates into a new account",
  async () => {
    const [oldAccount, newAccount] = await Promise.all([connectNewUser(), connectNewUser()]);
    const diary = buildDiary(oldAccount.userId, 5000);
    await Promise.all(chunk(diary, 500).map((entries) => writeDocuments("entries", entries)));

    const text = serializeDiaryJson(await fetchWholeDiary(oldAccount), NEWEST_TIMESTAMP);
    await importFile(newAccount.user, text);

    const importedDiary = await fetchWholeDiary(newAccount);
    expect(importedDiary.map(getContent)).toEqual(diary.map(getContent));
  },
  TEST_TIMEOUT_MS,
);
