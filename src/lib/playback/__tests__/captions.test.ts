import { formatPlaybackTime, getCaptionAt } from "../captions";

const CAPTIONS = [
  { startSec: 2, text: "First" },
  { startSec: 10, text: "Last" },
];

it.each([
  [1.9, undefined],
  [2, "First"],
  [9.9, "First"],
  [10, "Last"],
  [600, "Last"],
])("the caption at %d seconds is %s", (positionSec, expectedText) => {
  expect(getCaptionAt(CAPTIONS, positionSec)?.text).toBe(expectedText);
});

it.each([
  [-0.4, "0:00"],
  [5, "0:05"],
  [59.9, "0:59"],
  [60, "1:00"],
  [3725, "62:05"],
])("formats %d seconds as %s", (timeSec, expectedText) => {
  expect(formatPlaybackTime(timeSec)).toBe(expectedText);
});
