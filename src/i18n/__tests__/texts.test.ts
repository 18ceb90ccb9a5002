import uniq from "lodash/uniq";

import { REFUSAL_REASONS, VALIDATION_CODES } from "@bandi/domain";

import en from "../en";
import ko from "../ko";

/** Returns `[key, text]` pairs, with keys such as `feed.tabs.all`. */
function flattenTexts(texts, keyPrefix = "") {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[keyPrefix + key, value]]
      : flattenTexts(value, `${keyPrefix}${key}.`),
  );
}

/** Leaves out singular forms, which Korean does not have, and lists, whose lengths may differ. */
function getPlaceholdersByKey(texts) {
  return Object.fromEntries(
    flattenTexts(texts)
      .filter(([key]) => !/_one$|\.\d+$/.test(key))
      .map(([key, text]) => [key, uniq(text.match(/{{.+?}}/g)).sort()]),
  );
}

it("has the same keys and placeholders in English and Korean", () => {
  expect(getPlaceholdersByKey(ko)).toEqual(getPlaceholdersByKey(en));
});

it("has an English singular for every plural", () => {
  const keys = flattenTexts(en).map(([key]) => key);

  const singularKeys = keys.map((key) => key.replace(/_other$/, "_one"));

  expect(keys).toEqual(expect.arrayContaining(singularKeys));
});

describe.each([
  { language: "English", texts: en },
  { language: "Korean", texts: ko },
])("$language", ({ texts }) => {
  it("has a text for every validation code", () => {
    expect(Object.keys(texts.validation)).toEqual(
      expect.arrayContaining(Object.values(VALIDATION_CODES)),
    );
  });

  it("has a text for every refusal reason", () => {
    expect(Object.keys(texts.refusals)).toEqual(expect.arrayContaining(REFUSAL_REASONS));
  });

  it("has no empty text", () => {
    expect(flattenTexts(texts).filter(([, text]) => text.trim() === "")).toEqual([]);
  });
});
