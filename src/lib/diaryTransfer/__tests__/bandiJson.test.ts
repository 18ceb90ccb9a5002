import pick from "lodash/pick";

import { EMOTIONS } from "@bandi/domain";

import { buildEntry } from "../../../../dev/documentBuilders";
import { serializeDiaryJson } from "../exportDiary";
import { parseDiaryFile } from "../parseDiaryFile";
import version1Export from "./fixtures/bandi-diary-v1.json";
import { buildEntries, createRefusalMatcher, NOW, parseJson } from "./support/importHelpers";

const [validEntry] = version1Export.entries;

function parseExport(overrides = {}) {
  return parseJson(JSON.stringify({ ...version1Export, ...overrides }));
}

function pickContent(entry) {
  return pick(entry, ["body", "emotion", "hashtags", "localDate", "createdAt"]);
}

it("restores the texts, emotions, hashtags and dates of 5,000 entries", () => {
  const entries = Array.from({ length: 5000 }, (_, index) => {
    const createdAt = Date.UTC(2012, 0, 1 + index, 23, 30);
    return buildEntry({
      body: `Day ${index}: "괜찮아" 🌙\n\n=1+1 <b>&amp;</b>`,
      emotion: EMOTIONS[index % EMOTIONS.length],
      hashtags: ["산책", `day_${index}`],
      localDate: new Date(createdAt).toISOString().slice(0, 10),
      createdAt,
    });
  });

  const importedEntries = buildEntries(parseJson(serializeDiaryJson(entries, NOW)));

  expect(importedEntries.map(pickContent)).toEqual(entries.map(pickContent));
});

it("restores a text that contains U+FFFD", () => {
  const json = serializeDiaryJson([buildEntry({ body: "pasted \uFFFD" })], NOW);

  expect(parseJson(json).rows[0].text).toBe("pasted \uFFFD");
});

// Users hold files like this fixture. Never edit it: add a fixture for each new version.
it("opens a version 1 export", () => {
  expect(buildEntries(parseExport())).toEqual([
    {
      sourceKey: "bandi:3f6c1f0e-8a52-4d0b-9c41-7b2e5d9a1c01",
      originalEntryId: "3f6c1f0e-8a52-4d0b-9c41-7b2e5d9a1c01",
      localDate: "2026-12-30",
      createdAt: 1798632000000,
      emotion: "gratitude",
      hashtags: ["가족", "winter"],
      body: '엄마가 귤을 보내 주셨다. 🍊\n\nThe note said "eat <b>well</b>".',
    },
    {
      sourceKey: "bandi:b1d4e7a2-05c9-4f36-8e1a-2c7f9d3b6e02",
      originalEntryId: "b1d4e7a2-05c9-4f36-8e1a-2c7f9d3b6e02",
      localDate: "2026-12-31",
      createdAt: 1798718400000,
      emotion: "tired",
      hashtags: [],
      body: "A long year.",
    },
  ]);
});

it("has no moods to map", () => {
  expect(parseExport()).toMatchObject({ source: "bandi", moods: [] });
});

it("recognizes an export whose name has no extension", () => {
  const file = { name: "backup", text: JSON.stringify(version1Export) };

  expect(parseDiaryFile(file, NOW).rows).toHaveLength(2);
});

it("accepts a byte order mark", () => {
  expect(parseJson(`\uFEFF${JSON.stringify(version1Export)}`).rows).toHaveLength(2);
});

describe("skipped entries", () => {
  it.each([
    ["an unknown emotion", { ...validEntry, emotion: "bored" }, "bored"],
    ["an invalid hashtag", { ...validEntry, hashtags: ["ok", "not ok"] }, "not ok"],
    ["a missing body", { ...validEntry, body: undefined }, ""],
    ["a value that is no object", null, "null"],
    ["a repeated id", validEntry, validEntry.id],
  ])("reports %s with its 1-based index", (_description, invalidEntry, value) => {
    expect(parseExport({ entries: [validEntry, invalidEntry] })).toMatchObject({
      rows: [{ lineNumber: 1 }],
      skippedRows: [{ lineNumber: 2, reason: "invalid-entry", value }],
    });
  });

  it("skips an entry created after now", () => {
    const diary = parseExport({ entries: [{ ...validEntry, createdAt: NOW + 1 }] });

    expect(diary.skippedRows).toMatchObject([{ reason: "future-date" }]);
  });
});

describe("refusals", () => {
  it("refuses a later version, whatever its structure", () => {
    expect(() => parseExport({ version: 2, entries: undefined })).toThrow(
      createRefusalMatcher("unsupported-version", { value: "2" }),
    );
  });

  it.each([
    "[]",
    '{"format":"other","version":1,"entries":[]}',
    '{"format":"bandi-diary","version":1}',
    '{"format":"bandi-diary","version":1,"entries":[{"bo',
  ])("refuses %s as unreadable", (text) => {
    expect(() => parseJson(text)).toThrow(createRefusalMatcher("unreadable-file"));
  });

  it("quotes no diary text in the message of a syntax error", () => {
    expect(() => parseJson('{"body": secret}')).toThrow(
      /^text is not JSON with format bandi-diary$/,
    );
  });

  it("refuses an export without entries", () => {
    expect(() => parseExport({ entries: [] })).toThrow(createRefusalMatcher("no-entries"));
  });

  it("refuses 200,001 entries", () => {
    expect(() => parseExport({ entries: Array(200_001).fill({}) })).toThrow(
      createRefusalMatcher("too-many-rows", { limit: 200_000 }),
    );
  });
});
