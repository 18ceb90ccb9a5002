import { type Emotion, type Entry, foldText } from "@bandi/domain";

export interface IndexedEntry {
  entry: Entry;
  /** The folded body, followed by the hashtags with their `#`. */
  searchText: string;
}

export interface SearchCriteria {
  text: string;
  emotion: Emotion | null;
  hashtag: string | null;
}

/** Folds each text once, so that a keystroke costs only substring searches. */
export function indexEntries(entries: Entry[]): IndexedEntry[] {
  return entries.map((entry) => ({
    entry,
    searchText: foldText([entry.body, ...entry.hashtags].join(" #")),
  }));
}

/** An entry matches when it contains every word of `text`, in any order. */
export function searchEntries(
  index: IndexedEntry[],
  { text, emotion, hashtag }: SearchCriteria,
): Entry[] {
  const words = foldText(text).trim().split(/\s+/);
  return index
    .filter(
      ({ entry, searchText }) =>
        (emotion === null || entry.emotion === emotion) &&
        (hashtag === null || entry.hashtags.includes(hashtag)) &&
        words.every((word) => searchText.includes(word)),
    )
    .map(({ entry }) => entry);
}
