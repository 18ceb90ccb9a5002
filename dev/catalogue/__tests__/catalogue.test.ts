import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import uniq from "lodash/uniq";

import { saveMeditationRequestSchema } from "@bandi/domain";

import { getAudioKey, SAMPLE_MEDITATIONS } from "../catalogue";
import { parseScript } from "../guidanceScript";
import { getSampleAudio } from "../meditationAudio";

const AUDIO_DIRECTORY = join(__dirname, "../audio");
const AUDIO_KEYS = SAMPLE_MEDITATIONS.map(({ id }) => getAudioKey(id));
const GUIDED_MEDITATIONS = SAMPLE_MEDITATIONS.filter(({ genre }) => genre === null);

/** Reads the `timescale` and `duration` fields of an MP4 file's version 0 movie header. */
function readDurationSec(audioKey) {
  const bytes = readFileSync(join(AUDIO_DIRECTORY, audioKey));
  const headerOffset = bytes.indexOf("mvhd");
  return bytes.readUInt32BE(headerOffset + 20) / bytes.readUInt32BE(headerOffset + 16);
}

describe("the catalogue", () => {
  it("is ordered by ascending createdAt", () => {
    const timestamps = SAMPLE_MEDITATIONS.map(({ createdAt }) => createdAt);

    expect(timestamps).toEqual(sortBy(uniq(timestamps)));
  });

  it("has exactly one audio file for each item", () => {
    expect(sortBy(readdirSync(AUDIO_DIRECTORY))).toEqual(sortBy(AUDIO_KEYS));
  });

  it("maps each audioKey to the asset of the same name", () => {
    // Only Metro can load an audio file as a module.
    AUDIO_KEYS.forEach((audioKey) => jest.doMock(`../audio/${audioKey}`, () => audioKey));

    const { AUDIO_ASSETS } = jest.requireActual("../audioAssets");

    expect(AUDIO_ASSETS).toEqual(Object.fromEntries(AUDIO_KEYS.map((key) => [key, key])));
  });

  it("has at most 20 MB of audio", () => {
    const byteCount = sumBy(AUDIO_KEYS, (key) => statSync(join(AUDIO_DIRECTORY, key)).size);

    expect(byteCount).toBeLessThanOrEqual(20_000_000);
  });
});

describe.each(SAMPLE_MEDITATIONS)("$id", (meditation) => {
  const audio = getSampleAudio(meditation.id);

  it("passes saveMeditationRequestSchema", () => {
    const result = saveMeditationRequestSchema.safeParse({ ...meditation, ...audio });

    expect(result.error).toBeUndefined();
  });

  it("lists the duration of its file", () => {
    expect(readDurationSec(audio.audioKey)).toBeCloseTo(meditation.durationSec, 1);
  });
});

describe.each(GUIDED_MEDITATIONS)("the captions of $id", ({ id, durationSec }) => {
  const { captions } = getSampleAudio(id);
  const startTimes = captions.map(({ startSec }) => startSec);

  it("are ordered by startSec", () => {
    expect(startTimes).toEqual(sortBy(uniq(startTimes)));
  });

  it("start before durationSec", () => {
    expect(startTimes.at(-1)).toBeLessThan(durationSec);
  });

  it("have at most 90 characters each", () => {
    const texts = captions.flatMap(({ text, textKo }) => [text, textKo]);

    expect(texts.filter((text) => text.length > 90)).toEqual([]);
  });

  it("have the texts of the script", () => {
    const script = parseScript(readFileSync(join(__dirname, `../sources/${id}.txt`), "utf8"));

    expect(captions).toMatchObject(script.map(({ text, textKo }) => ({ text, textKo })));
  });
});
