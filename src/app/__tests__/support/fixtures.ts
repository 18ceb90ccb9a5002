import { getLocalDate } from "@/lib/localDates";

import { buildEntry, buildMeditation, buildUser } from "../../../../dev/documentBuilders";

export { buildComment, buildSession } from "../../../../dev/documentBuilders";

/** Wednesday 20 January 2027, 19:00 in the time zone of the test run. */
export const NOW = new Date(2027, 0, 20, 19).getTime();
const DAY_MS = 86_400_000;

export const MEMBER = buildUser({ id: "mina", nickname: "mina", wattBalance: 40 });
export const MODERATOR = { ...MEMBER, role: "moderator" };

export const GROUNDING = buildMeditation({
  id: "grounding",
  title: "Solid ground",
  topic: "panic",
  durationSec: 60,
});
export const LONG_VIEW = buildMeditation({
  id: "long-view",
  title: "The long view",
  kind: "deep",
  priceWatts: 50,
});
export const RAIN = buildMeditation({
  id: "rain",
  title: "Soft rain",
  kind: "nature",
  genre: "nature",
  durationSec: 60,
});

export function getDates(daysAgo) {
  const createdAt = NOW - daysAgo * DAY_MS;
  return { createdAt, localDate: getLocalDate(createdAt) };
}

/** Another user's shared entry, which matches the member's interests. */
export function buildPost(overrides = {}) {
  return buildEntry({ body: "Awake again.", hashtags: ["sleep"], ...getDates(0), ...overrides });
}

/** The member's own locked entry. */
export function buildDiaryEntry(overrides = {}) {
  return buildPost({
    authorId: MEMBER.id,
    authorNickname: MEMBER.nickname,
    body: "A private line.",
    isLocked: true,
    ...overrides,
  });
}
