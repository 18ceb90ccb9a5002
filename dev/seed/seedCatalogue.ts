import { writeDocuments } from "./documentStore";
import { SAMPLE_MEDITATIONS } from "../catalogue/catalogue";
import { getSampleAudio } from "../catalogue/meditationAudio";

export async function seedCatalogue(): Promise<void> {
  await writeDocuments({
    meditations: SAMPLE_MEDITATIONS,
    meditationAudio: SAMPLE_MEDITATIONS.map(({ id }) => getSampleAudio(id)),
  });
}
