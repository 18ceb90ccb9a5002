import * as z from "zod";

import { clientIdSchema } from "./ids";

export const AUTO_HIDE_REPORT_COUNT = 3;

export const REPORT_REASONS = [
  "self_harm_concern",
  "harassment",
  "dangerous_advice",
  "spam",
  "other",
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const reportTargetSchema = z.object({
  targetType: z.enum(["entry", "comment"]),
  targetId: clientIdSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** Holds no copy of the text, so locking the entry also withdraws it from moderators. */
export interface ModerationTarget extends ReportTarget {
  /** The target itself, or the entry that it comments on. */
  entryId: string;
  targetAuthorId: string;
}

export interface Report extends ModerationTarget {
  id: string;
  reporterId: string;
  reason: ReportReason;
  status: "open" | "actioned" | "dismissed";
  createdAt: number;
}

/** Exists while its target is hidden. */
export interface HiddenTarget extends ModerationTarget {
  id: string;
  /** True from the automatic hide until a moderator confirms it. */
  isAutomatic: boolean;
  createdAt: number;
}

export function getTargetKey({ targetType, targetId }: ReportTarget): string {
  return `${targetType}_${targetId}`;
}

export function getReportId(target: ReportTarget, reporterId: string): string {
  return `${getTargetKey(target)}_${reporterId}`;
}

export const reportRequestSchema = reportTargetSchema.extend({ reason: z.enum(REPORT_REASONS) });

export const resolveReportsRequestSchema = reportTargetSchema.extend({
  action: z.enum(["hide", "dismiss", "restore"]),
});
export type ModerationAction = z.infer<typeof resolveReportsRequestSchema>["action"];
