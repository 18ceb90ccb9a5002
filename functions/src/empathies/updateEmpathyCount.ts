import { FieldValue, GrpcStatus, Timestamp } from "firebase-admin/firestore";
import { onDocumentWritten } from "firebase-functions/firestore";

import { getServerTime } from "../common/clock";
import { getRef } from "../common/documents";
import { firestore } from "../common/firebase";
import { hasErrorCode } from "../common/hasErrorCode";
import { DEFAULT_OPTIONS } from "../common/runtimeOptions";
import { hasContent } from "../common/tombstones";

/** Longer than the 24 hours for which a failed event is redelivered. */
const EVENT_MARKER_TTL_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Uses a batch, because transactions would contend for a popular entry. Creating the marker fails
 * for a redelivered event, and the increment fails with it.
 */
async function incrementOncePerEvent(
  eventId: string,
  entryId: string,
  delta: number,
): Promise<void> {
  // A TTL policy requires a Timestamp.
  const expiresAt = Timestamp.fromMillis(getServerTime() + EVENT_MARKER_TTL_MS);
  try {
    await firestore
      .batch()
      .create(firestore.collection("processedEvents").doc(eventId), { id: eventId, expiresAt })
      .update(getRef("entries", entryId), { empathyCount: FieldValue.increment(delta) })
      .commit();
  } catch (error) {
    if (!hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) {
      throw error;
    }
  }
}

export const updateEmpathyCount = onDocumentWritten(
  { ...DEFAULT_OPTIONS, document: "empathies/{empathyId}", retry: true },
  async ({ id: eventId, data: change }) => {
    // A client's retry overwrites its empathy, which is already counted.
    if (!change || change.before.exists === change.after.exists) {
      return;
    }
    const isCreation = change.after.exists;
    const entryId: string = (isCreation ? change.after : change.before).get("entryId");
    const entrySnapshot = await getRef("entries", entryId).get();
    if (hasContent(entrySnapshot.data())) {
      await incrementOncePerEvent(eventId, entryId, isCreation ? 1 : -1);
    }
  },
);
