import { buildEntry } from "../../../dev/documentBuilders";
import { createDraft, entryDraftSchema, hasUnsavedChanges } from "../entryDrafts";
import { buildDraft } from "./support/builders";
import { getFieldErrors } from "./support/fieldErrors";

const entry = buildEntry({ body: "Shared.", emotion: "joy", hashtags: ["music"], revision: 4 });

describe("createDraft", () => {
  it("starts a new entry locked and empty", () => {
    expect(createDraft(null)).toMatchObject({ isLocked: true, emotion: null, body: "" });
  });

  it("starts an edit from the entry's content and revision", () => {
    expect(createDraft(entry)).toMatchObject({
      body: "Shared.",
      emotion: "joy",
      hashtags: ["music"],
      isLocked: false,
      baseRevision: 4,
    });
  });
});

describe("hasUnsavedChanges", () => {
  it.each([
    [{ body: "ㅁ" }, true],
    [{ hashtagInput: "mu" }, true],
    [{ hashtags: ["music"] }, true],
    [{ emotion: "joy", isLocked: false }, false],
  ])("of a new entry with %j is %s", (changes, expected) => {
    expect(hasUnsavedChanges({ ...createDraft(null), ...changes }, null)).toBe(expected);
  });

  it.each([
    [{}, false],
    [{ body: "" }, true],
    [{ emotion: "calm" }, true],
    [{ isLocked: true }, true],
    [{ hashtagInput: "lo" }, true],
  ])("of an edit with %j is %s", (changes, expected) => {
    expect(hasUnsavedChanges({ ...createDraft(entry), ...changes }, entry)).toBe(expected);
  });
});

describe("entryDraftSchema", () => {
  it("returns only the entry's content, normalized", () => {
    const draft = buildDraft({ body: " 공황 \n".normalize("NFD"), earlierDate: "2027-01-01" });

    expect(entryDraftSchema.parse(draft)).toEqual({
      body: "공황",
      emotion: "calm",
      hashtags: [],
      isLocked: true,
    });
  });

  it.each([
    ["sleep", ["music", "sleep"]],
    ["#Music  music ＃music", ["music"]],
    ["__a__", ["music", "__a__"]],
    [`공황,${"공황".normalize("NFD")}`, ["music", "공황"]],
    [" # ", ["music"]],
  ])("includes the unconfirmed hashtag input %j", (hashtagInput, expectedHashtags) => {
    const draft = buildDraft({ hashtags: ["music"], hashtagInput });

    expect(entryDraftSchema.parse(draft).hashtags).toEqual(expectedHashtags);
  });

  it("accepts 3,000 emoji", () => {
    expect(getFieldErrors(entryDraftSchema, buildDraft({ body: "🌙".repeat(3000) }))).toEqual({});
  });

  it.each([
    [{ emotion: "emotion-missing" }, { emotion: null }],
    [{ body: "entry-body-empty" }, { body: " \n " }],
    [{ body: "entry-body-too-long" }, { body: "가".repeat(3001) }],
    [{ hashtags: "hashtag-invalid-characters" }, { hashtagInput: "what?" }],
    [{ hashtags: "hashtags-too-many" }, { hashtags: [..."abcde"], hashtagInput: "f" }],
  ])("reports %j", (expectedErrors, changes) => {
    expect(getFieldErrors(entryDraftSchema, buildDraft(changes))).toEqual(expectedErrors);
  });
});
