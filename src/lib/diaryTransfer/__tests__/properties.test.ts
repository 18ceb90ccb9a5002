import * as fc from "fast-check";

import { EMOTIONS, entryContentSchema, importedEntrySchema } from "@bandi/domain";

import { buildEntry } from "../../../../dev/documentBuilders";
import { serializeDiaryJson } from "../exportDiary";
import { buildEntries, NOW, parseCsv, parseJson, parseRows } from "./support/importHelpers";

fc.configureGlobal({ seed: 1, numRuns: 100 });

const unicodeText = fc.string({ unit: "grapheme", maxLength: 30 });
const fragment = fc.constantFrom(
  "word",
  "마음",
  "🌙",
  "👨‍👩‍👧",
  "e\u0301",
  ". ",
  " ",
  "\n",
  '"',
  ",",
  "<3",
);
const longNote = fc
  .array(fc.tuple(fragment, fc.integer({ min: 1, max: 1200 })), { minLength: 3, maxLength: 12 })
  .map((runs) => runs.map(([text, count]) => text.repeat(count)).join(""));
const activities = fc
  .array(fc.oneof(unicodeText, fc.string(), fc.lorem({ maxCount: 3 })), { maxLength: 12 })
  .map((names) => names.join(" | "));
const daylioRows = fc.array(
  fc.record({ time: fc.constantFrom("09:30", "9:30 AM", "21:00"), note: longNote, activities }),
  { minLength: 1, maxLength: 3 },
);

function removeWhitespace(text) {
  return text.replace(/\s/g, "");
}

it("loses nothing but whitespace when it splits a note", () => {
  fc.assert(
    fc.property(longNote, (note) => {
      const bodies = buildEntries(parseRows([{ note, mood: "good" }])).map((entry) => entry.body);

      expect(removeWhitespace(bodies.join(""))).toBe(
        removeWhitespace(`${note.normalize("NFC")}Daylio: good`),
      );
    }),
  );
});

it("builds bodies and hashtags that importedEntrySchema accepts unchanged", () => {
  fc.assert(
    fc.property(daylioRows, (rows) => {
      const entries = buildEntries(parseRows(rows));

      expect(importedEntrySchema.array().min(rows.length).parse(entries)).toEqual(entries);
    }),
  );
});

it("gives each entry of a file a unique sourceKey", () => {
  fc.assert(
    fc.property(daylioRows, (rows) => {
      const sourceKeys = buildEntries(parseRows(rows)).map((entry) => entry.sourceKey);

      expect(new Set(sourceKeys).size).toBe(sourceKeys.length);
    }),
  );
});

it("imports or reports every line, wherever a quote is broken", () => {
  const rawNote = fc.constantFrom(
    "plain",
    '"quoted"',
    '"unclosed',
    '"stray"quote"',
    "surplus,cell",
  );

  fc.assert(
    fc.property(fc.array(rawNote, { minLength: 1 }), (rawNotes) => {
      const lines = rawNotes.map((note) => `2025-06-14,09:30,good,${note}`);

      const diary = parseCsv(["full_date,time,mood,note", ...lines].join("\n"));

      expect(diary.rows.length + diary.skippedRows.length).toBe(lines.length);
    }),
  );
});

it("restores any valid entry from its JSON export", () => {
  const validContent = fc
    .record({
      body: fc.string({ unit: "binary", maxLength: 3000, size: "max" }),
      emotion: fc.constantFrom(...EMOTIONS),
      hashtags: fc.subarray(["sleep", "산책", "good_meal", "__a__", "2027"]),
      isLocked: fc.boolean(),
    })
    .map((content) => entryContentSchema.safeParse(content).data)
    .filter((content) => content !== undefined);

  fc.assert(
    fc.property(validContent, fc.integer({ min: 0, max: NOW }), (content, createdAt) => {
      const { body, emotion, hashtags } = content;

      const json = serializeDiaryJson([buildEntry({ ...content, createdAt })], NOW);

      expect(buildEntries(parseJson(json))).toMatchObject([{ body, emotion, hashtags, createdAt }]);
    }),
  );
});
