import countBy from "lodash/countBy";
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

import { getTargetKey, type ModerationTarget, type Report, type ReportReason } from "@bandi/domain";

export interface ReportGroup extends ModerationTarget {
  id: string;
  reasonCounts: Partial<Record<ReportReason, number>>;
}

/** One group for each target: self-harm concerns first, then the oldest report first. */
export function groupReports(reports: Report[]): ReportGroup[] {
  const oldestFirst = sortBy(uniqBy(reports, "id"), "createdAt");
  const reportsByTarget = groupBy(oldestFirst, getTargetKey);
  const groups = uniqBy(oldestFirst, getTargetKey).map((report): ReportGroup => {
    const { targetType, targetId, entryId, targetAuthorId } = report;
    const id = getTargetKey(report);
    return {
      id,
      targetType,
      targetId,
      entryId,
      targetAuthorId,
      reasonCounts: countBy(reportsByTarget[id], "reason"),
    };
  });
  return sortBy(groups, ({ reasonCounts }) => (reasonCounts.self_harm_concern ? 0 : 1));
}
