import * as fc from "fast-check";

import {
  commentBodySchema,
  countCharacters,
  entryContentSchema,
  foldText,
  normalizeText,
} from "..";

fc.configureGlobal({ seed: 2027 });

const textArbitrary = fc.string({ unit: "grapheme" });

describe("normalizeText", () => {
  it("trims the ends and keeps inner line breaks", () => {
    expect(normalizeText("\n One.\n\nTwo. ")).toBe("One.\n\nTwo.");
  });

  it("is idempotent", () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      }),
    );
  });

  it("gives the same result for the composed and the decomposed form", () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(normalizeText(text.normalize("NFD"))).toBe(normalizeText(text.normalize("NFC")));
      }),
    );
  });
});

it.each([
  ["🌙", 1],
  ["공황".normalize("NFD"), 2],
  ["  a b  ", 3],
])("countCharacters counts %j as %i", (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

it("foldText removes differences of case and width", () => {
  expect(foldText("Ｍｏｓｓ")).toBe("moss");
});

describe.each([
  ["entry-body", 3000, entryContentSchema.shape.body],
  ["comment-body", 500, commentBodySchema],
])("the %s schema", (codePrefix, maxLength, schema) => {
  it.each(["a", "가", "🌙"])(`accepts ${maxLength} times %s`, (character) => {
    expect(schema.parse(` ${character.repeat(maxLength)} `)).toBe(character.repeat(maxLength));
  });

  it("replaces a lone surrogate", () => {
    expect(schema.parse("🌙 \uD83C")).toBe("🌙 \uFFFD");
  });

  it("rejects one character more", () => {
    expect(() => schema.parse("a".repeat(maxLength + 1))).toThrow(`${codePrefix}-too-long`);
  });

  it.each(["", " \n", "\u3164", "\u200B", "\u2800"])("rejects the blank text %j", (text) => {
    expect(() => schema.parse(text)).toThrow(`${codePrefix}-empty`);
  });

  it("keeps all that lies between the first and the last visible character", () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(schema.parse(`(${text})`)).toBe(`(${text})`.normalize("NFC"));
      }),
    );
  });
});
