import { buildEntry } from "../../../dev/documentBuilders";
import { matchesEntryFilter } from "../entryFilters";

const authorId = "author";

const FILTERS = {
  allPosts: { scope: "feed", hashtags: null },
  interests: { scope: "feed", hashtags: ["music", "sleep"] },
  noInterests: { scope: "feed", hashtags: [] },
  sharedPosts: { scope: "profile", authorId, isLocked: false },
  privateDiary: { scope: "profile", authorId, isLocked: true },
  january: { scope: "dateRange", authorId, startDate: "2027-01-01", endDate: "2027-01-31" },
  wholeDiary: { scope: "wholeDiary", authorId },
};

it.each([
  ["allPosts", { authorId: "other" }],
  ["interests", { hashtags: ["love", "sleep"] }],
  ["sharedPosts", { status: "hidden" }],
  ["privateDiary", { isLocked: true }],
  ["january", { localDate: "2027-01-01" }],
  ["january", { localDate: "2027-01-31" }],
  ["wholeDiary", { isLocked: true, status: "hidden" }],
])("%s includes an entry with %j", (filterName, overrides) => {
  expect(matchesEntryFilter(buildEntry(overrides), FILTERS[filterName])).toBe(true);
});

it.each([
  ["allPosts", { isLocked: true }],
  ["allPosts", { status: "hidden" }],
  ["interests", { hashtags: ["love"] }],
  ["interests", { hashtags: ["sleep"], isLocked: true }],
  ["noInterests", { hashtags: ["sleep"] }],
  ["sharedPosts", { isLocked: true }],
  ["sharedPosts", { authorId: "other" }],
  ["privateDiary", { isLocked: false }],
  ["january", { localDate: "2026-12-31" }],
  ["january", { localDate: "2027-02-01" }],
  ["wholeDiary", { authorId: "other" }],
])("%s excludes an entry with %j", (filterName, overrides) => {
  expect(matchesEntryFilter(buildEntry(overrides), FILTERS[filterName])).toBe(false);
});
