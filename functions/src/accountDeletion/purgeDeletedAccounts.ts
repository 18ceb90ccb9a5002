import * as logger from "firebase-functions/logger";
import { onSchedule } from "firebase-functions/scheduler";

import { purgeAccount } from "./purgeAccount";
import { getCollection } from "../common/documents";
import { DEFAULT_OPTIONS } from "../common/runtimeOptions";

export const purgeDeletedAccounts = onSchedule(
  { ...DEFAULT_OPTIONS, schedule: "every 2 hours", maxInstances: 1, timeoutSeconds: 1800 },
  async () => {
    const { docs } = await getCollection("deletedAccounts").orderBy("deletedAt").get();
    let failureCount = 0;
    for (const snapshot of docs) {
      try {
        await purgeAccount(snapshot.data());
      } catch (error) {
        // One account's failure must not block the accounts after it.
        failureCount += 1;
        logger.error(`Failed to purge account ${snapshot.id}`, error);
      }
    }
    if (failureCount > 0) {
      throw new Error(`Failed to purge ${failureCount} of ${docs.length} accounts`);
    }
  },
);
