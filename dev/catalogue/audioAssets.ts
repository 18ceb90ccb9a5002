import bodyScan from "./audio/body-scan.m4a";
import deepNight from "./audio/deep-night.m4a";
import driftingOff from "./audio/drifting-off.m4a";
import firstLight from "./audio/first-light.m4a";
import forestStream from "./audio/forest-stream.m4a";
import gentleStart from "./audio/gentle-start.m4a";
import goodCompany from "./audio/good-company.m4a";
import kinderVoice from "./audio/kinder-voice.m4a";
import lastTrain from "./audio/last-train.m4a";
import lookingBack from "./audio/looking-back.m4a";
import lowTide from "./audio/low-tide.m4a";
import oneSmallThing from "./audio/one-small-thing.m4a";
import panicGrounding from "./audio/panic-grounding.m4a";
import roadSoFar from "./audio/road-so-far.m4a";
import slowExhale from "./audio/slow-exhale.m4a";
import softRain from "./audio/soft-rain.m4a";
import stillWater from "./audio/still-water.m4a";
import windowSeat from "./audio/window-seat.m4a";

/** The Metro asset of each `audioKey`. */
export const AUDIO_ASSETS: Record<string, number> = {
  "body-scan.m4a": bodyScan,
  "deep-night.m4a": deepNight,
  "drifting-off.m4a": driftingOff,
  "first-light.m4a": firstLight,
  "forest-stream.m4a": forestStream,
  "gentle-start.m4a": gentleStart,
  "good-company.m4a": goodCompany,
  "kinder-voice.m4a": kinderVoice,
  "last-train.m4a": lastTrain,
  "looking-back.m4a": lookingBack,
  "low-tide.m4a": lowTide,
  "one-small-thing.m4a": oneSmallThing,
  "panic-grounding.m4a": panicGrounding,
  "road-so-far.m4a": roadSoFar,
  "slow-exhale.m4a": slowExhale,
  "soft-rain.m4a": softRain,
  "still-water.m4a": stillWater,
  "window-seat.m4a": windowSeat,
};
