import { collection, doc, type Firestore, orderBy, query, where } from "firebase/firestore";

import type { DateRange } from "@/lib/entryFilters";
import type { Meditation, MeditationAudio, Session, Unlock } from "@bandi/domain";

import { restrictToDateRange } from "./constraints";
import { fetchDocument, fetchDocuments } from "./documents";

export class MeditationRepository {
  constructor(private readonly firestore: Firestore) {}

  /** Includes deactivated items, which stay playable for those who unlocked them. */
  fetchMeditations(): Promise<Meditation[]> {
    return fetchDocuments(query(collection(this.firestore, "meditations"), orderBy("createdAt")));
  }

  async fetchAudio(meditationId: string): Promise<MeditationAudio> {
    const audio = await fetchDocument<MeditationAudio>(
      doc(this.firestore, "meditationAudio", meditationId),
    );
    if (!audio) {
      throw new Error(`The audio of meditationId ${meditationId} is missing or locked`);
    }
    return audio;
  }

  async fetchUnlockedIds(userId: string): Promise<string[]> {
    const unlocks = await fetchDocuments<Unlock>(
      query(collection(this.firestore, "unlocks"), where("userId", "==", userId)),
    );
    return unlocks.map(({ meditationId }) => meditationId);
  }

  fetchSessions(userId: string, dateRange: DateRange): Promise<Session[]> {
    const sessionQuery = query(
      collection(this.firestore, "sessions"),
      where("userId", "==", userId),
    );
    return fetchDocuments(restrictToDateRange(sessionQuery, dateRange));
  }
}
