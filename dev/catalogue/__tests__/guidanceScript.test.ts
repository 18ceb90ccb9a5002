import { parseScript } from "../guidanceScript";

it("parses a line with a fixed pause", () => {
  expect(parseScript("2.5 | Breathe in. | 들이쉽니다.\n")).toEqual([
    { pauseSec: 2.5, isPauseFlexible: false, text: "Breathe in.", textKo: "들이쉽니다." },
  ]);
});

it("marks a pause that starts with ~ as flexible", () => {
  expect(parseScript("~10 | Rest. | 쉬세요.")).toMatchObject([
    { pauseSec: 10, isPauseFlexible: true },
  ]);
});

it("names the line that has no Korean caption", () => {
  expect(() => parseScript("2 | Rest. | 쉬세요.\n2 | Rest.")).toThrow("Line 2");
});
