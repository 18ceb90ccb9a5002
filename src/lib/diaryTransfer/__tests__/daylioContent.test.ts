import { parseRow, parseRows } from "./support/importHelpers";

describe("notes", () => {
  it.each([
    ["<B>Bold</B> and <u>clear</u>", "Bold and clear"],
    ["one<br/>two<BR />three", "one\ntwo\nthree"],
    ['<p dir="ltr">one</p><p>two</p>', "one\ntwo"],
    ["Buy<ul><li>tea</li><li>rice</li></ul>today", "Buy\n• tea\n• rice\ntoday"],
    ["<ol><li>wake</li><li>stretch</li></ol>", "1. wake\n2. stretch"],
    ["&lt;b&gt; &amp;amp; &#128522;", "<b> &amp; 😊"],
  ])("converts the markup in %j", (note, expectedText) => {
    expect(parseRow({ note, mood: "good" }).text).toBe(`${expectedText}\n\nDaylio: good`);
  });

  it.each([
    "<3 and >_<",
    "<sigh>",
    "<i miss you>",
    "a<b and c>d",
    "<기생충>을 봤다",
    "?a=1&copy=2",
  ])("keeps %j, which is not markup", (note) => {
    expect(parseRow({ note, mood: "good" }).text).toBe(`${note}\n\nDaylio: good`);
  });

  it("keeps a title that has no note", () => {
    expect(parseRow({ note_title: "Moving day", mood: "meh" }).text).toBe(
      "Moving day\n\nDaylio: meh",
    );
  });

  it("keeps the cell of an unknown column in the last line", () => {
    expect(parseRow({ mood: "meh", Weather: "sleet" }).text).toBe("Daylio: meh · Weather: sleet");
  });
});

describe("activities", () => {
  it.each([
    ["Good Meal", "good_meal"],
    ["self-care", "self_care"],
    ["rest & relax", "rest_relax"],
    ["집 청소", "집_청소"],
  ])("converts %j to the hashtag %j", (activities, expectedHashtag) => {
    expect(parseRow({ activities }).hashtags).toEqual([expectedHashtag]);
  });

  it.each(["C#", "C++", "🏃", "mum's house", "a very long evening walk", "-"])(
    "keeps %j in the text, as it is no valid hashtag",
    (activities) => {
      expect(parseRow({ activities, mood: "good" })).toMatchObject({
        hashtags: [],
        text: `Daylio: good · ${activities}`,
      });
    },
  );

  it("counts a repeated activity once", () => {
    expect(parseRow({ activities: "a | A | b | c | d | e" }).hashtags).toEqual([
      "a",
      "b",
      "c",
      "d",
      "e",
    ]);
  });
});

describe("moods", () => {
  it("counts the rows of each mood, most frequent first", () => {
    const diary = parseRows([{ mood: "rad" }, { mood: "foggy " }, { mood: "foggy" }]);

    expect(diary.moods).toEqual([
      { name: "foggy", rowCount: 2, suggestedEmotion: null },
      { name: "rad", rowCount: 1, suggestedEmotion: "joy" },
    ]);
  });

  it("merges the composed and decomposed spellings of a mood", () => {
    const diary = parseRows([{ mood: "불안".normalize("NFD") }, { mood: "불안" }]);

    expect(diary.moods).toEqual([{ name: "불안", rowCount: 2, suggestedEmotion: "anxiety" }]);
  });

  it.each([
    ["good", "calm"],
    ["meh", "tired"],
    ["bad", "sadness"],
    ["awful", "sadness"],
    ["GRATEFUL", "gratitude"],
    ["외로움", "lonely"],
    ["not happy", null],
    ["__proto__", null],
  ])("suggests for %j the emotion %j", (mood, expectedEmotion) => {
    expect(parseRows([{ mood }]).moods[0].suggestedEmotion).toBe(expectedEmotion);
  });
});
