import * as fc from "fast-check";

import { mutedTermsSchema } from "@bandi/domain";

import { createContentFilter } from "../contentFilter";

function isVisible(content, options) {
  const filter = createContentFilter({
    userId: "mina",
    blockedUserIds: [],
    mutedTerms: [],
    ...options,
  });
  return filter({ authorId: "theo", body: "A quiet day.", ...content });
}

it("hides the content of a blocked user only", () => {
  expect(isVisible({ authorId: "radio" }, { blockedUserIds: ["radio"] })).toBe(false);
  expect(isVisible({ authorId: "theo" }, { blockedUserIds: ["radio"] })).toBe(true);
});

it("shows the user's own content with a muted word", () => {
  expect(isVisible({ authorId: "mina", body: "My ex" }, { mutedTerms: ["ex"] })).toBe(true);
});

it.each([
  ["ex", { body: "My EX, again." }],
  ["ex", { body: "오늘 ex를 만났다" }],
  ["diet", { hashtags: ["diet"] }],
  ["#diet", { hashtags: ["sleep", "diet"] }],
  ["＃diet", { hashtags: ["diet"] }],
  ["panic attack", { body: "a panic\n  attack" }],
  ["can't sleep", { body: "I can’t sleep" }],
  ["can’t sleep", { body: "I can't sleep" }],
  ["c++", { body: "Learning C++ today" }],
  ["공황", { body: "오늘도공황이 왔다" }],
  ["공황".normalize("NFD"), { body: "공황" }],
])("the muted term %j hides %j", (term, content) => {
  expect(isVisible(content, { mutedTerms: ["other", term] })).toBe(false);
});

it.each([
  ["ex", { body: "The next exam is complex" }],
  ["#diet", { body: "A new diet" }],
  ["#diet", { hashtags: ["dieting"] }],
  ["a.c", { body: "abc" }],
  ["panic attack", { body: "No panic, no attack" }],
])("the muted term %j does not hide %j", (term, content) => {
  expect(isVisible(content, { mutedTerms: [term] })).toBe(true);
});

it("hides a body that contains any word that the form accepts", () => {
  const words = fc
    .oneof(fc.string(), fc.string({ unit: "grapheme" }))
    .filter((word) => mutedTermsSchema.safeParse([word]).success && !word.includes("#"));

  fc.assert(
    fc.property(words, (word) => {
      const mutedTerms = mutedTermsSchema.parse([word]);

      expect(isVisible({ body: `before ${word} after` }, { mutedTerms })).toBe(false);
    }),
    { seed: 1 },
  );
});
