import { getTargetKey } from "@bandi/domain";

import { closeReports, readOpenReports } from "./openReports";
import { readTarget } from "./readTarget";
import { hideTarget, restoreTarget } from "./targetVisibility";
import { getServerTime } from "../common/clock";
import { defineCallable } from "../common/defineCallable";
import { getRef, readDocuments } from "../common/documents";
import { createRefusal } from "../common/refusals";
import { runTransaction } from "../common/runTransaction";
import { assertModerator } from "../users/userAccess";

export const resolveReports = defineCallable("resolveReports", (request, caller) =>
  runTransaction(async (transaction) => {
    const { action, targetType, targetId } = request;
    const [user, hiddenTarget] = await readDocuments(transaction, [
      getRef("users", caller.id),
      getRef("hiddenTargets", getTargetKey(request)),
    ]);
    assertModerator(user);

    const [target, openReports] = await Promise.all([
      readTarget(transaction, request),
      readOpenReports(transaction, request),
    ]);
    if (!target) {
      throw createRefusal("not-found", `targetId ${targetId} matches no ${targetType}`);
    }

    if (action === "hide") {
      const createdAt = hiddenTarget?.createdAt ?? getServerTime();
      await hideTarget(transaction, target, { isAutomatic: false, createdAt });
    } else if (action === "restore" || hiddenTarget?.isAutomatic) {
      await restoreTarget(transaction, target);
    }
    closeReports(transaction, openReports, action === "hide" ? "actioned" : "dismissed");
  }),
);
