import * as fc from "fast-check";

import { buildEntry } from "../../../dev/documentBuilders";
import { indexEntries, searchEntries } from "../diarySearch";
import { getIds } from "./support/builders";

const DIARY = [
  buildEntry({ id: "walk", body: "A long Walk in the rain.", emotion: "joy", hashtags: ["park"] }),
  buildEntry({ id: "night", body: "Rain (again), can’t sleep", hashtags: ["sleep", "parking"] }),
  buildEntry({ id: "korean", body: "지하철에서 공황이 왔다", emotion: "anxiety" }),
];

function searchDiary(criteria, entries = DIARY) {
  const index = indexEntries(entries);
  return getIds(searchEntries(index, { text: "", emotion: null, hashtag: null, ...criteria }));
}

it.each([
  ["blank text", "  ", ["walk", "night", "korean"]],
  ["a word in another letter case", "RAIN", ["walk", "night"]],
  ["full-width letters", "ｗａｌｋ", ["walk"]],
  ["every word, in any order", " rain  walk ", ["walk"]],
  ["a Korean word before its particle", "공황", ["korean"]],
  ["Korean in NFD", "공황".normalize("NFD"), ["korean"]],
  ["a hashtag with its sign", "#sleep", ["night"]],
  ["a word of the body as a hashtag", "#rain", []],
  ["the other apostrophe", "can't", ["night"]],
  ["a bracket", "(again", ["night"]],
  ["a regular expression as plain text", ".*", []],
])("searches for %s", (_description, text, expectedIds) => {
  expect(searchDiary({ text })).toEqual(expectedIds);
});

it("filters by emotion", () => {
  expect(searchDiary({ emotion: "anxiety" })).toEqual(["korean"]);
});

it("filters by a whole hashtag", () => {
  expect(searchDiary({ hashtag: "park" })).toEqual(["walk"]);
});

it("requires every criterion", () => {
  expect(searchDiary({ text: "rain", emotion: "joy", hashtag: "sleep" })).toEqual([]);
});

it("finds any entry by its own body", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (body) => {
      expect(searchDiary({ text: body }, [buildEntry({ id: "own", body })])).toEqual(["own"]);
    }),
    { seed: 1 },
  );
});
