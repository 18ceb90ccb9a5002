import { renderHook } from "@testing-library/react-native";
import { changeLanguage, t } from "i18next";
import * as z from "zod";

import { CancellationError, ConnectionError, RefusalError } from "@/lib/errors";
import { commentBodySchema } from "@bandi/domain";

import { getErrorMessage } from "../errorMessages";
import { initializeI18n, selectLanguage } from "../i18n";
import { getLocalizedCaption, getLocalizedTitle } from "../localizedContent";
import { useDateFormatter } from "../useDateFormatter";

beforeAll(initializeI18n);
beforeEach(() => changeLanguage("en"));

describe("selectLanguage", () => {
  it.each([
    { languageCodes: ["ja", "ko", "en"], expected: "ko" },
    { languageCodes: ["en", "ko"], expected: "en" },
    { languageCodes: ["ja", null], expected: "en" },
  ])("selects $expected from $languageCodes", ({ languageCodes, expected }) => {
    expect(selectLanguage(languageCodes.map((languageCode) => ({ languageCode })))).toBe(expected);
  });
});

describe("getErrorMessage", () => {
  it.each([
    ["a cancellation", new CancellationError("closed"), undefined],
    ["a connection error", new ConnectionError("timeout"), "Needs a connection"],
    ["a refusal", new RefusalError("nickname-taken", "reserved"), "This nickname is taken."],
    ["a validation code", commentBodySchema.safeParse(" ").error, "Write a few words first."],
    ["a schema error without a code", z.string().safeParse(1).error, "Please check this value."],
    ["an unknown error", new Error("internal detail"), "That didn't work. Please try again."],
  ])("translates %s", (_description, error, expectedMessage) => {
    expect(getErrorMessage(error, t)).toBe(expectedMessage);
  });
});

describe("useDateFormatter", () => {
  it.each([
    { language: "en", date: "2027-01-10", expected: "Sunday, 10 Jan" },
    { language: "en", date: "2026-12-31", expected: "31 Dec 2026" },
    { language: "ko", date: "2027-01-10", expected: "1월 10일 일요일" },
  ])("formats $date as $expected in 2027", async ({ language, date, expected }) => {
    await changeLanguage(language);
    jest.useFakeTimers({ now: new Date(2027, 0, 20) });

    const formatDate = renderHook(useDateFormatter).result.current;

    expect(formatDate(date, "day")).toBe(expected);
  });
});

describe.each([
  { language: "en", expected: "Rain" },
  { language: "ko", expected: "비" },
])("catalogue content in $language", ({ language, expected }) => {
  it("has its title", () => {
    expect(getLocalizedTitle({ title: "Rain", titleKo: "비" }, language)).toBe(expected);
  });

  it("has its caption", () => {
    expect(getLocalizedCaption({ text: "Rain", textKo: "비" }, language)).toBe(expected);
  });
});
