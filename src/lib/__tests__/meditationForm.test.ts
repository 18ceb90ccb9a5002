import * as fc from "fast-check";
import omit from "lodash/omit";

import { buildMeditation } from "../../../dev/documentBuilders";
import { createBlankFormValues, createFormValues, meditationFormSchema } from "../meditationForm";
import { getFieldErrors } from "./support/fieldErrors";

const audioKey = "guided/quiet-hour.m4a";

function buildValues(changes) {
  return { ...createFormValues(buildMeditation(), { audioKey, captions: [] }), ...changes };
}

it("reports each required field of a blank form", () => {
  expect(getFieldErrors(meditationFormSchema, createBlankFormValues("new"))).toEqual({
    title: "title-empty",
    titleKo: "title-empty",
    durationSec: "duration-out-of-range",
    audioKey: "audio-key-invalid",
  });
});

it.each([
  buildMeditation({ kind: "deep", topic: "life", priceWatts: 200 }),
  buildMeditation({ kind: "music", genre: "hip_hop", composerName: "Bandi", isActive: false }),
])("saves an unedited item of kind $kind unchanged", (meditation) => {
  const captions = [{ startSec: 65.5, text: "Breathe out.", textKo: "숨을 내쉬세요." }];

  const request = meditationFormSchema.parse(createFormValues(meditation, { audioKey, captions }));

  expect(request).toEqual({ ...omit(meditation, "createdAt"), audioKey, captions });
});

it("reads a price of full-width digits", () => {
  expect(meditationFormSchema.parse(buildValues({ priceWatts: " ５０ " })).priceWatts).toBe(50);
});

it.each(["", "-1", "201", "1.5", "1e2", "free"])("refuses the price %j", (priceWatts) => {
  const errors = getFieldErrors(meditationFormSchema, buildValues({ priceWatts }));

  expect(errors).toEqual({ priceWatts: "price-out-of-range" });
});

it("requires a composer for music", () => {
  const values = buildValues({ kind: "music", genre: "new_age", composerName: " " });

  const errors = getFieldErrors(meditationFormSchema, values);

  expect(errors).toEqual({ composerName: "composer-name-empty" });
});

describe("captions", () => {
  it("are read from pasted lines in any order", () => {
    const captions = "1:05 | Later | 나중\r\n\r\n 0:02.5|First|처음 \r\n";

    expect(meditationFormSchema.parse(buildValues({ captions })).captions).toEqual([
      { startSec: 2.5, text: "First", textKo: "처음" },
      { startSec: 65, text: "Later", textKo: "나중" },
    ]);
  });

  it.each(["Text", "0:05 | English", "0:60 | a | 가", "0:05 | | 가", "0:05 | a | 가 | b"])(
    "are refused with the line %j",
    (line) => {
      const values = buildValues({ captions: `0:01 | Valid | 유효\n${line}` });

      expect(Object.keys(getFieldErrors(meditationFormSchema, values))).toEqual(["captions"]);
    },
  );

  it("keep any start time to a tenth of a second", () => {
    const startTimes = fc.nat({ max: 1_440_000 }).map((hundredths) => hundredths / 100);

    fc.assert(
      fc.property(startTimes, (startSec) => {
        const audio = { audioKey, captions: [{ startSec, text: "a", textKo: "가" }] };

        const { captions } = meditationFormSchema.parse(createFormValues(buildMeditation(), audio));

        expect(Math.abs(captions[0].startSec - startSec)).toBeLessThan(0.051);
      }),
      { seed: 1, examples: [[59.96]] },
    );
  });
});
