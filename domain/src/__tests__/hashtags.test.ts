import * as fc from "fast-check";

import { entryContentSchema, hashtagSchema, normalizeHashtag, splitHashtagInput } from "..";

fc.configureGlobal({ seed: 2027 });

it("normalizeHashtag is idempotent, so the app and the server agree on a name", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(normalizeHashtag(normalizeHashtag(text))).toBe(normalizeHashtag(text));
    }),
  );
});

it.each([
  ["#Music, love", ["music", "love"]],
  ["#a＃b#A", ["a", "b"]],
  [" , # ", []],
])("splitHashtagInput splits %j into %j", (input, expectedNames) => {
  expect(splitHashtagInput(input)).toEqual(expectedNames);
});

describe("hashtagSchema", () => {
  it.each(["#Music", " music ", "＃music"])("normalizes %j", (text) => {
    expect(hashtagSchema.parse(text)).toBe("music");
  });

  it.each(["공황", "__a__", "2027", "น้ำ", "a".repeat(20)])("accepts %s", (name) => {
    expect(hashtagSchema.parse(name)).toBe(name);
  });

  it.each(["", "#", "a b", "a/b", "🌙", "\u3164"])("rejects %j", (name) => {
    expect(() => hashtagSchema.parse(name)).toThrow("hashtag-invalid-characters");
  });

  it("rejects 21 characters", () => {
    expect(() => hashtagSchema.parse("a".repeat(21))).toThrow("hashtag-too-long");
  });
});

describe("the hashtags of an entry", () => {
  const schema = entryContentSchema.shape.hashtags;

  it("are counted after duplicates are removed", () => {
    expect(schema.parse(["a", "b", "c", "d", "e", "#A"])).toEqual(["a", "b", "c", "d", "e"]);
  });

  it("are limited to five", () => {
    expect(() => schema.parse(["a", "b", "c", "d", "e", "f"])).toThrow("hashtags-too-many");
  });
});
