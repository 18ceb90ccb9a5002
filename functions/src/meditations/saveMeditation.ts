import sortBy from "lodash/sortBy";

import { getServerTime } from "../common/clock";
import { defineCallable } from "../common/defineCallable";
import { getRef, readDocuments } from "../common/documents";
import { runTransaction } from "../common/runTransaction";
import { assertModerator } from "../users/userAccess";

export const saveMeditation = defineCallable("saveMeditation", (request, caller) =>
  runTransaction(async (transaction) => {
    const { audioKey, captions, ...meditation } = request;
    const meditationRef = getRef("meditations", meditation.id);
    const audioRef = getRef("meditationAudio", meditation.id);
    const [user, storedMeditation, storedAudio] = await readDocuments(transaction, [
      getRef("users", caller.id),
      meditationRef,
      audioRef,
    ]);
    assertModerator(user);

    // Captions are timed to one recording.
    const retainedCaptions = storedAudio?.audioKey === audioKey ? storedAudio.captions : [];
    transaction.set(audioRef, {
      id: meditation.id,
      audioKey,
      captions: sortBy(captions ?? retainedCaptions, "startSec"),
    });
    transaction.set(meditationRef, {
      ...meditation,
      createdAt: storedMeditation?.createdAt ?? getServerTime(),
    });
  }),
);
