import type { Caption } from "@bandi/domain";

export function getLocalizedTitle(
  { title, titleKo }: { title: string; titleKo: string },
  language: string,
): string {
  return language === "ko" ? titleKo : title;
}

export function getLocalizedCaption({ text, textKo }: Caption, language: string): string {
  return language === "ko" ? textKo : text;
}

/** Joins the parts of a detail line, such as `Daily · 10 min`, and skips the absent ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
