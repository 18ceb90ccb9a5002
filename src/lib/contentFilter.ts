import escapeRegExp from "lodash/escapeRegExp";

import { foldText } from "@bandi/domain";

export interface FilterableContent {
  authorId: string;
  body: string;
  hashtags?: string[];
}

export type ContentFilter = (content: FilterableContent) => boolean;

interface ContentFilterOptions {
  userId: string;
  blockedUserIds: string[];
  mutedTerms: string[];
}

/**
 * A Latin term matches whole words, so `ex` does not mute `next`. Other terms match anywhere,
 * because Korean attaches particles to its words.
 */
function createWordPattern(term: string): RegExp {
  const startBoundary = /^\w/.test(term) ? "\\b" : "";
  const endBoundary = /\w$/.test(term) ? "\\b" : "";
  return new RegExp(startBoundary + escapeRegExp(term).replaceAll(" ", "\\s+") + endBoundary);
}

/** Returns a predicate that is true for the entries and comments that `userId` should see. */
export function createContentFilter({
  userId,
  blockedUserIds,
  mutedTerms,
}: ContentFilterOptions): ContentFilter {
  const blockedIds = new Set(blockedUserIds);
  const terms = mutedTerms.map(foldText);
  const wordPatterns = terms.filter((term) => !term.startsWith("#")).map(createWordPattern);

  function isMuted({ body, hashtags = [] }: FilterableContent): boolean {
    const text = foldText([body, ...hashtags].join("\n"));
    return (
      hashtags.some((hashtag) => terms.includes(foldText(`#${hashtag}`))) ||
      wordPatterns.some((pattern) => pattern.test(text))
    );
  }

  return (content) => {
    if (content.authorId === userId) {
      return true;
    }
    return !blockedIds.has(content.authorId) && (terms.length === 0 || !isMuted(content));
  };
}
