import sortBy from "lodash/sortBy";
import * as z from "zod";

import {
  type Caption,
  type Meditation,
  type MeditationAudio,
  saveMeditationRequestSchema,
} from "@bandi/domain";

/** A meditation as its editor holds it, with numbers and captions as typed text. */
export interface MeditationFormValues extends Omit<
  Meditation,
  "createdAt" | "composerName" | "durationSec" | "priceWatts"
> {
  composerName: string;
  durationSec: string;
  priceWatts: string;
  audioKey: string;
  /** One caption a line, as `m:ss | English | Korean`. */
  captions: string;
}

/** NaN, which the schema refuses, for anything but digits. `Number` would read "" as 0. */
function parseInteger(text: string): number {
  const digits = text.normalize("NFKC").trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function parseCaptionLine(line: string): Partial<Caption> {
  const [, minutes, seconds, text, textKo] =
    /^\s*(\d+):([0-5]\d(?:\.\d+)?)\s*\|([^|]*)\|([^|]*)$/.exec(line) ?? [];
  return {
    startSec: Number(minutes) * 60 + Number(seconds),
    text: text?.trim(),
    textKo: textKo?.trim(),
  };
}

function serializeCaption({ startSec, text, textKo }: Caption): string {
  const tenths = Math.round(startSec * 10);
  const seconds = ((tenths % 600) / 10).toFixed(1).padStart("00.0".length, "0");
  return `${Math.floor(tenths / 600)}:${seconds} | ${text} | ${textKo}`;
}

export const meditationFormSchema = z
  .custom<MeditationFormValues>()
  .transform((values): unknown => ({
    ...values,
    composerName: values.composerName.trim() || null,
    durationSec: parseInteger(values.durationSec),
    priceWatts: parseInteger(values.priceWatts),
    captions: sortBy(
      values.captions
        .split("\n")
        .filter((line) => line.trim() !== "")
        .map(parseCaptionLine),
      "startSec",
    ),
  }))
  .pipe(saveMeditationRequestSchema);

export function createBlankFormValues(id: string): MeditationFormValues {
  return {
    id,
    title: "",
    titleKo: "",
    kind: "daily",
    genre: null,
    topic: null,
    composerName: "",
    coverKey: "dawn",
    durationSec: "",
    priceWatts: "0",
    isActive: true,
    audioKey: "",
    captions: "",
  };
}

export function createFormValues(
  meditation: Meditation,
  audio: MeditationAudio,
): MeditationFormValues {
  return {
    ...meditation,
    composerName: meditation.composerName ?? "",
    durationSec: String(meditation.durationSec),
    priceWatts: String(meditation.priceWatts),
    audioKey: audio.audioKey,
    captions: audio.captions.map(serializeCaption).join("\n"),
  };
}
