import * as fc from "fast-check";
import times from "lodash/times";

import { selectQueriesToStore } from "../offlineCache";

function buildQuery(name, offlinePriority, data, dataUpdatedAt = 0) {
  return { queryKey: [name], meta: { offlinePriority }, state: { data, dataUpdatedAt } };
}

function buildText(kilobyteCount) {
  return "x".repeat(kilobyteCount * 1000);
}

function buildPages(pageCount, pageKilobyteCount) {
  const pages = times(pageCount, () => buildText(pageKilobyteCount));
  return { pages, pageParams: times(pageCount) };
}

function selectNames(queries) {
  return selectQueriesToStore(queries).map(({ queryKey }) => queryKey[0]);
}

it("stores no query without an offlinePriority", () => {
  expect(selectNames([buildQuery("reports", undefined, "text")])).toEqual([]);
});

it("evicts a feed before older records", () => {
  const queries = [
    buildQuery("feed", "feed", buildText(400), 3),
    buildQuery("diary", "records", buildText(400), 2),
    buildQuery("catalogue", "essential", buildText(400), 1),
  ];

  expect(selectNames(queries)).toEqual(["catalogue", "diary"]);
});

it("evicts the least recently updated query of a priority", () => {
  const queries = [2, 1, 3].map((time) => buildQuery(`feed${time}`, "feed", buildText(400), time));

  expect(selectNames(queries)).toEqual(["feed3", "feed2"]);
});

it("never evicts an essential query", () => {
  const queries = [
    buildQuery("catalogue", "essential", buildText(1100)),
    buildQuery("user", "essential", "user"),
    buildQuery("diary", "records", "diary"),
  ];

  expect(selectNames(queries)).toEqual(["catalogue", "user"]);
});

it("counts three bytes for a Hangul syllable, and goes on after a query that is too large", () => {
  const queries = [
    buildQuery("diary", "records", "가".repeat(340_000)),
    buildQuery("feed", "feed", "posts"),
  ];

  expect(selectNames(queries)).toEqual(["feed"]);
});

it("keeps today's feed after the statistics were opened on each of 60 days", () => {
  const dayMs = 24 * 60 * 60_000;
  const statisticsQueries = times(60, (day) =>
    buildQuery(`statistics${day}`, "records", buildText(25), day * dayMs),
  );
  const feedQuery = buildQuery("feed", "feed", buildPages(1, 30), 59 * dayMs);

  expect(selectNames([...statisticsQueries, feedQuery])).toContain("feed");
});

it("keeps the private diary after a year of the calendar was paged through", () => {
  const monthQueries = times(12, (month) => [
    buildQuery(`entries${month}`, "records", buildText(20), 1000 + month),
    buildQuery(`sessions${month}`, "records", buildText(2), 1000 + month),
  ]);
  const diaryQuery = buildQuery("diary", "records", buildPages(1, 15), 0);

  expect(selectNames([diaryQuery, ...monthQueries.flat()])).toContain("diary");
});

it.each([
  { pageKilobyteCount: 1, expectedPageCount: 3 },
  { pageKilobyteCount: 400, expectedPageCount: 1 },
])(
  "keeps $expectedPageCount of 5 pages of $pageKilobyteCount KB",
  ({ pageKilobyteCount, expectedPageCount }) => {
    const query = buildQuery("feed", "feed", buildPages(5, pageKilobyteCount));

    const [{ state }] = selectQueriesToStore([query]);

    expect(state.data.pages).toHaveLength(expectedPageCount);
    expect(state.data.pageParams).toEqual(times(expectedPageCount));
  },
);

it("selects at most 1 MB of evictable queries", () => {
  const query = fc
    .tuple(fc.constantFrom("records", "feed"), fc.integer({ min: 1, max: 4 }), fc.nat({ max: 200 }))
    .map(([priority, pageCount, size]) =>
      buildQuery("list", priority, buildPages(pageCount, size)),
    );

  fc.assert(
    fc.property(fc.array(query, { minLength: 5, maxLength: 10 }), (queries) => {
      const json = JSON.stringify(selectQueriesToStore(queries));

      expect(Buffer.byteLength(json)).toBeLessThanOrEqual(1_000_000);
    }),
    { seed: 1, numRuns: 10 },
  );
});
