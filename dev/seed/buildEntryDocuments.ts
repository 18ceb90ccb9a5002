import sortBy from "lodash/sortBy";

import {
  AUTO_HIDE_REPORT_COUNT,
  type Comment,
  type Empathy,
  type Entry,
  getEmpathyId,
  getReportId,
  getTargetKey,
  type HiddenTarget,
  type ModerationTarget,
  type Report,
} from "@bandi/domain";

import { buildComment, buildEntry } from "../documentBuilders";
import { getSeedUser, SEED_USERS } from "./data";
import { createSeedId } from "./seedIds";
import { getLocalDate, getResponseTimestamp, getSignUpTimestamp, getTimestamp } from "./seedTimes";
import type { Documents, SeedComment, SeedEntry, SeedReport, SeedUser } from "./seedTypes";

type EntryDocuments = Documents<"entries" | "comments" | "empathies" | "reports" | "hiddenTargets">;

function getStatus(seedReports: SeedReport[] = []): "active" | "hidden" {
  return seedReports.length >= AUTO_HIDE_REPORT_COUNT ? "hidden" : "active";
}

function getModerationTarget(content: Entry | Comment): ModerationTarget {
  const isComment = "entryId" in content;
  return {
    targetType: isComment ? "comment" : "entry",
    targetId: content.id,
    entryId: isComment ? content.entryId : content.id,
    targetAuthorId: content.authorId,
  };
}

function buildModerationDocuments(
  content: Entry | Comment,
  seedReports: SeedReport[],
  now: number,
): Documents<"reports" | "hiddenTargets"> {
  const target = getModerationTarget(content);
  const reports = seedReports.map((seedReport, index): Report => ({
    id: getReportId(target, seedReport.reporterId),
    ...target,
    ...seedReport,
    status: "open",
    createdAt: getResponseTimestamp(content.createdAt, index, now),
  }));
  const hidingReport = reports[AUTO_HIDE_REPORT_COUNT - 1];
  const hiddenTargets: HiddenTarget[] = hidingReport
    ? [
        {
          id: getTargetKey(target),
          ...target,
          isAutomatic: true,
          createdAt: hidingReport.createdAt,
        },
      ]
    : [];
  return { reports, hiddenTargets };
}

function buildComments(entry: Entry, seedComments: SeedComment[], now: number): Comment[] {
  return seedComments.map(({ authorId, body, reports }, index) =>
    buildComment(entry, {
      id: createSeedId("comment", entry.id, index),
      authorId,
      authorNickname: getSeedUser(authorId).nickname,
      body,
      status: getStatus(reports),
      createdAt: getResponseTimestamp(entry.createdAt, index, now),
    }),
  );
}

function buildEmpathies(entry: Entry, now: number): Empathy[] {
  const readers = SEED_USERS.filter(
    (user) => user.id !== entry.authorId && getSignUpTimestamp(user, now) < entry.createdAt,
  );
  // Sorting by a hash is a shuffle that is the same on every run.
  const shuffledReaders = sortBy(readers, (user) => createSeedId(entry.id, user.id));
  return shuffledReaders.slice(0, entry.empathyCount).map((user, index) => ({
    id: getEmpathyId(entry.id, user.id),
    entryId: entry.id,
    userId: user.id,
    createdAt: getResponseTimestamp(entry.createdAt, index, now),
  }));
}

function buildThread(author: SeedUser, seedEntry: SeedEntry, now: number): EntryDocuments {
  const {
    writtenAt,
    comments: seedComments = [],
    reports: seedReports = [],
    ...content
  } = seedEntry;
  const createdAt = getTimestamp(writtenAt, now);
  const entry = buildEntry({
    ...content,
    id: createSeedId("entry", author.id, JSON.stringify(writtenAt)),
    authorId: author.id,
    authorNickname: author.nickname,
    isLocked: !author.sharedEntries.includes(seedEntry),
    status: getStatus(seedReports),
    commentCount: seedComments.filter(({ reports }) => getStatus(reports) === "active").length,
    localDate: getLocalDate(createdAt),
    createdAt,
  });
  const comments = buildComments(entry, seedComments, now);
  const moderationDocuments = [
    buildModerationDocuments(entry, seedReports, now),
    ...comments.map((comment, index) =>
      buildModerationDocuments(comment, seedComments[index]?.reports ?? [], now),
    ),
  ];
  return {
    entries: [entry],
    comments,
    empathies: buildEmpathies(entry, now),
    reports: moderationDocuments.flatMap(({ reports }) => reports),
    hiddenTargets: moderationDocuments.flatMap(({ hiddenTargets }) => hiddenTargets),
  };
}

/** Builds every entry with the comments, empathies and reports that refer to it. */
export function buildEntryDocuments(now: number): EntryDocuments {
  const threads = SEED_USERS.flatMap((author) => {
    const seedEntries = [...author.sharedEntries, ...(author.lockedEntries ?? [])];
    return seedEntries.map((seedEntry) => buildThread(author, seedEntry, now));
  });
  return {
    entries: threads.flatMap(({ entries }) => entries),
    comments: threads.flatMap(({ comments }) => comments),
    empathies: threads.flatMap(({ empathies }) => empathies),
    reports: threads.flatMap(({ reports }) => reports),
    hiddenTargets: threads.flatMap(({ hiddenTargets }) => hiddenTargets),
  };
}
