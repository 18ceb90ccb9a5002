import {
  hasMinimumListeningTime,
  hasReachedCompletionPosition,
  isLooping,
  saveMeditationRequestSchema,
} from "..";
import { buildMeditation } from "../../../dev/documentBuilders";

it.each([
  [539, false],
  [540, true],
])("positionSec %i of 600 completes a session: %s", (positionSec, expected) => {
  expect(hasReachedCompletionPosition(positionSec, 600)).toBe(expected);
});

it.each([
  [299, false],
  [300, true],
])("listenedSec %i of 600 is enough listening time: %s", (listenedSec, expected) => {
  expect(hasMinimumListeningTime(listenedSec, 600)).toBe(expected);
});

it.each([
  ["nature", true],
  ["sleep", true],
  ["new_age", false],
  [null, false],
])("genre %s loops: %s", (genre, expected) => {
  expect(isLooping({ genre })).toBe(expected);
});

describe("saveMeditationRequestSchema", () => {
  function getValidationCodes(overrides) {
    const request = { ...buildMeditation(), audioKey: "guided/rain.m4a", captions: null };
    const { error } = saveMeditationRequestSchema.safeParse({ ...request, ...overrides });
    return error?.issues.map(({ message }) => message) ?? [];
  }

  it.each([
    { priceWatts: 200 },
    { topic: "panic", priceWatts: 0 },
    { kind: "music", genre: "hip_hop", composerName: "Bandi" },
  ])("accepts %j", (overrides) => {
    expect(getValidationCodes(overrides)).toEqual([]);
  });

  it.each([
    [{ title: " " }, "title-empty"],
    [{ priceWatts: -1 }, "price-out-of-range"],
    [{ priceWatts: 201 }, "price-out-of-range"],
    [{ durationSec: 29 }, "duration-out-of-range"],
    [{ audioKey: "../rain.m4a" }, "audio-key-invalid"],
    [{ audioKey: "/rain.m4a" }, "audio-key-invalid"],
    [{ kind: "daily", genre: "hip_hop" }, "genre-invalid-for-kind"],
    [{ kind: "music", genre: "new_age", composerName: null }, "composer-name-empty"],
    [{ topic: "panic", priceWatts: 10 }, "panic-meditation-not-free"],
  ])("rejects %j with %s", (overrides, expectedCode) => {
    expect(getValidationCodes(overrides)).toEqual([expectedCode]);
  });
});
