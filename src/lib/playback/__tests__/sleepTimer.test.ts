import { createSleepTimer, getFadeGain } from "../sleepTimer";

const NOW = Date.parse("2027-01-01T23:00Z");

it.each([
  [0, 1],
  [870, 1],
  [885, 0.5],
  [900, 0],
  [5000, 0],
])("%i seconds into a 15-minute timer the gain is %d", (elapsedSec, expectedGain) => {
  expect(getFadeGain(createSleepTimer(15, NOW), NOW + elapsedSec * 1000)).toBe(expectedGain);
});

it("does not fade without a timer", () => {
  expect(getFadeGain(null, NOW)).toBe(1);
});
