import compact from "lodash/compact";

import { hashtagSchema, MAX_ENTRY_HASHTAG_COUNT, normalizeText } from "@bandi/domain";

import { convertNoteMarkup } from "./convertNoteMarkup";
import type { DaylioRecord } from "./readDaylioRecords";
import type { ImportRow } from "./types";

const WORD_SEPARATOR = /[\s/&,·-]+/;

function splitListCell(cell: string): string[] {
  return compact(cell.split("|").map((item) => item.trim()));
}

/**
 * Maps each activity that fits as a hashtag to that hashtag. An activity does not fit if it would
 * lose more than its word separators, as `C#` would.
 */
export function mapActivitiesToHashtags(records: DaylioRecord[]): Map<string, string> {
  const activities = new Set(records.flatMap((record) => splitListCell(record.activities)));
  const hashtagByActivity = new Map<string, string>();
  for (const activity of activities) {
    const words = compact(activity.toLowerCase().split(WORD_SEPARATOR));
    const hashtag = normalizeText(words.join("_"));
    if (hashtagSchema.safeParse(hashtag).data === hashtag) hashtagByActivity.set(activity, hashtag);
  }
  return hashtagByActivity;
}

/** The text is the title, the note, and a last line with all that an entry has no field for. */
export function buildDaylioContent(
  record: DaylioRecord,
  hashtagByActivity: Map<string, string>,
): Pick<ImportRow, "text" | "hashtags"> {
  const hashtags = new Set<string>();
  const remainingActivities: string[] = [];
  for (const activity of splitListCell(record.activities)) {
    const hashtag = hashtagByActivity.get(activity);
    if (hashtag !== undefined && hashtags.size < MAX_ENTRY_HASHTAG_COUNT) hashtags.add(hashtag);
    else remainingActivities.push(activity);
  }

  const scales = splitListCell(record.scales);
  const details = [record.mood, ...remainingActivities, ...scales, ...record.extraCells];
  const titleAndNote = compact([record.title, convertNoteMarkup(record.note)]).join("\n");
  return {
    text: normalizeText(`${titleAndNote}\n\nDaylio: ${details.join(" · ")}`),
    hashtags: Array.from(hashtags),
  };
}
