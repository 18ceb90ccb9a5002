import { splitEntryText } from "../splitEntryText";

it("does not split 3,000 code points that take 6,000 UTF-16 units", () => {
  expect(splitEntryText("🌙".repeat(3000))).toEqual(["🌙".repeat(3000)]);
});

it("splits text without a boundary after 3,000 code points", () => {
  expect(splitEntryText("🌙".repeat(3001))).toEqual(["🌙".repeat(3000), "🌙"]);
});

it.each([
  ["a paragraph to a line", "\n\n", "\n"],
  ["a line to a sentence", "\n", ". "],
  ["a sentence to a word", ". ", " "],
  ["a word to a character", " ", ""],
])("prefers the end of %s", (_description, preferredBoundary, laterBoundary) => {
  const firstPart = "a".repeat(2000) + preferredBoundary;
  const secondPart = "b".repeat(500) + laterBoundary + "c".repeat(1000);

  expect(splitEntryText(firstPart + secondPart)).toEqual([firstPart.trim(), secondPart]);
});

it("does not split off a short title", () => {
  expect(splitEntryText(`Title\n${"a".repeat(3000)}`)).toEqual([
    `Title\n${"a".repeat(2994)}`,
    "aaaaaa",
  ]);
});

it.each(["👨‍👩‍👧", "🇰🇷", "👍🏽"])("keeps the emoji sequence %s whole", (emoji) => {
  expect(splitEntryText("a".repeat(2999) + emoji)).toEqual(["a".repeat(2999), emoji]);
});

it("returns no blank part for a long run of whitespace", () => {
  expect(splitEntryText(`start${" ".repeat(10_000)}end`)).toEqual(["start", "end"]);
});
