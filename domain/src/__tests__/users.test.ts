import * as fc from "fast-check";
import times from "lodash/times";

import { getNicknameId, interestsSchema, mutedTermsSchema, nicknameSchema } from "..";

fc.configureGlobal({ seed: 2027 });

describe("nicknameSchema", () => {
  it.each(["달빛", "a".repeat(16), "🌙🌙", "mina❤️"])("accepts %s", (nickname) => {
    expect(nicknameSchema.parse(nickname)).toBe(nickname);
  });

  it("collapses white space", () => {
    expect(nicknameSchema.parse(" paper \n boat ")).toBe("paper boat");
  });

  it.each(["a", " a ", "🌙", "a".repeat(17)])("rejects the length of %j", (nickname) => {
    expect(() => nicknameSchema.parse(nickname)).toThrow("nickname-length-out-of-range");
  });

  it.each([
    ["Hangul fillers", "\u3164\u3164"],
    ["a zero-width space", "mi\u200Bna"],
    ["a direction override", "mina\u202E"],
    ["a lone surrogate", "mina\uD83C"],
  ])("rejects %s", (_description, nickname) => {
    expect(() => nicknameSchema.parse(nickname)).toThrow("nickname-invisible-characters");
  });
});

describe("getNicknameId", () => {
  it.each([
    ["Mina", "ｍｉｎａ"],
    ["공황", "공황".normalize("NFD")],
    ["mina\u2764", "mina\u2764\uFE0F"],
  ])("is the same for %s and %s", (nickname, variant) => {
    expect(getNicknameId(variant)).toBe(getNicknameId(nickname));
  });

  it("is a valid document id for every valid nickname", () => {
    const nicknameArbitrary = fc
      .oneof(fc.string(), fc.string({ unit: "grapheme" }))
      .filter((text) => nicknameSchema.safeParse(text).success);

    fc.assert(
      fc.property(nicknameArbitrary, (nickname) => {
        expect(getNicknameId(nickname)).toMatch(/^nickname_[^/]{1,1491}$/);
      }),
    );
  });
});

describe("interestsSchema", () => {
  it.each([1, 60])("accepts %i interests", (interestCount) => {
    expect(interestsSchema.parse(times(interestCount, String))).toHaveLength(interestCount);
  });

  it.each([
    [0, "interests-empty"],
    [61, "interests-too-many"],
  ])("rejects %i interests", (interestCount, expectedCode) => {
    expect(() => interestsSchema.parse(times(interestCount, String))).toThrow(expectedCode);
  });
});

describe("mutedTermsSchema", () => {
  it("merges terms that differ in case or spacing", () => {
    expect(mutedTermsSchema.parse(["Bad  News", " bad news", "#Work"])).toEqual([
      "bad news",
      "#work",
    ]);
  });

  it.each([
    ["muted-term-empty", [" "]],
    ["muted-term-too-long", ["a".repeat(41)]],
    ["muted-terms-too-many", times(101, String)],
  ])("reports %s", (expectedCode, terms) => {
    expect(() => mutedTermsSchema.parse(terms)).toThrow(expectedCode);
  });
});

it("getNicknameId stays within Firestore's 1,500 bytes for the longest NFKC expansion", () => {
  expect(Buffer.byteLength(getNicknameId("\uFDFA".repeat(16)))).toBeLessThanOrEqual(1500);
});
