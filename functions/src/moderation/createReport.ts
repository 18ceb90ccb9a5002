import { AUTO_HIDE_REPORT_COUNT, getReportId } from "@bandi/domain";

import { readOpenReports } from "./openReports";
import { readTarget } from "./readTarget";
import { hideTarget } from "./targetVisibility";
import { getServerTime } from "../common/clock";
import { defineCallable } from "../common/defineCallable";
import { getRef, readDocuments } from "../common/documents";
import { createRefusal } from "../common/refusals";
import { runTransaction } from "../common/runTransaction";
import { isEntryVisibleTo } from "../entries/entryAccess";
import { consumeDailyLimit } from "../users/consumeDailyLimit";
import { assertNotSuspended, assertUserExists } from "../users/userAccess";

export const createReport = defineCallable("report", (request, caller) =>
  runTransaction(async (transaction) => {
    const reportRef = getRef("reports", getReportId(request, caller.id));
    const [user, accountFlags, storedReport] = await readDocuments(transaction, [
      getRef("users", caller.id),
      getRef("accountFlags", caller.id),
      reportRef,
    ]);
    assertUserExists(user);
    if (storedReport) {
      return;
    }
    assertNotSuspended(accountFlags);

    const [target, openReports] = await Promise.all([
      readTarget(transaction, request),
      readOpenReports(transaction, request),
    ]);
    if (target?.status !== "active" || !isEntryVisibleTo(target.entry, user.id)) {
      throw createRefusal("not-found", `targetId matches nothing visible to user ${user.id}`);
    }
    if (target.descriptor.targetAuthorId === user.id) {
      throw createRefusal("own-content", `User ${user.id} wrote target ${request.targetId}`);
    }

    const createdAt = getServerTime();
    if (openReports.length + 1 >= AUTO_HIDE_REPORT_COUNT) {
      await hideTarget(transaction, target, { isAutomatic: true, createdAt });
    }
    consumeDailyLimit(transaction, user, "report");
    transaction.create(reportRef, {
      id: reportRef.id,
      ...target.descriptor,
      reporterId: user.id,
      reason: request.reason,
      status: "open",
      createdAt,
    });
  }),
);
