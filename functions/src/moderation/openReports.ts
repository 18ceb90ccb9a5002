import type { QueryDocumentSnapshot, Transaction } from "firebase-admin/firestore";

import type { Report, ReportTarget } from "@bandi/domain";

import { getCollection } from "../common/documents";

/** Needs no limit: a target with enough open reports is hidden, and then accepts no more. */
export async function readOpenReports(
  transaction: Transaction,
  { targetType, targetId }: ReportTarget,
): Promise<QueryDocumentSnapshot<Report>[]> {
  const query = getCollection("reports")
    .where("targetType", "==", targetType)
    .where("targetId", "==", targetId)
    .where("status", "==", "open");
  return (await transaction.get(query)).docs;
}

export function closeReports(
  transaction: Transaction,
  reports: QueryDocumentSnapshot<Report>[],
  status: Exclude<Report["status"], "open">,
): void {
  reports.forEach(({ ref }) => transaction.update(ref, { status }));
}
