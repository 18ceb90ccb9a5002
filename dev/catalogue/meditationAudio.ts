import type { Caption, MeditationAudio } from "@bandi/domain";

import captions from "./captions.json";
import { getAudioKey } from "./catalogue";

const CAPTIONS_BY_ID: Record<string, Caption[]> = captions;

export function getSampleAudio(meditationId: string): MeditationAudio {
  return {
    id: meditationId,
    audioKey: getAudioKey(meditationId),
    captions: CAPTIONS_BY_ID[meditationId] ?? [],
  };
}
