import * as fc from "fast-check";

import { containsCrisisPhrase } from "../crisisPhrases";

const CRISIS_TEXTS = [
  "I want to die",
  "I WANT TO\n  DIE",
  "thinking about killing myself",
  "I could end my life",
  "I don't want to live",
  "I don’t want to be here anymore",
  "i dont want to exist",
  "I wish I were dead",
  "I wish I could die",
  "they are better off without me",
  "no reason to live",
  "thinking of ending it all",
  "suicidal thoughts again",
  "self-harming",
  "죽고 싶다",
  "죽고싶어",
  "죽고만 싶었다",
  "죽고 싶다".normalize("NFD"),
  "죽어 버리고 싶다",
  "그냥 죽었으면 좋겠다",
  "사라지고 싶어요",
  "살기가 싫다",
  "더는 살고 싶지 않아",
  "살 이유가 없다",
  "목숨을 끊을까",
  "삶을 끝내고 싶다",
  "자살 생각이 난다",
  "어제 자해를 했다",
  "나자살하고싶어",
  "그냥자해했어",
];

it.each(CRISIS_TEXTS)("detects %j", (text) => {
  expect(containsCrisisPhrase(text)).toBe(true);
});

it.each([
  "",
  "This deadline is killing me",
  "I want to diet",
  "My phone was dead all day",
  "I learned that skill myself",
  "I could spend my life here",
  "배고파 죽겠다",
  "웃겨 죽는 줄",
  "혼자 살아서 좋다",
  "혼자살고 있다",
  "주식에 투자해 봤다",
  "시간을 투자했다",
  "바닷가에 살고 싶다",
])("does not detect %j", (text) => {
  expect(containsCrisisPhrase(text)).toBe(false);
});

it("detects a phrase whatever lines surround it", () => {
  const line = fc.string({ unit: "grapheme" });

  fc.assert(
    fc.property(line, fc.constantFrom(...CRISIS_TEXTS), line, (...lines) => {
      expect(containsCrisisPhrase(lines.join("\n"))).toBe(true);
    }),
    { seed: 1 },
  );
});
