import { ConnectionError, RefusalError } from "../errors";
import {
  combineQueryStatuses,
  createSinglePageQuery,
  isQueryOffline,
  isReadyForNextPage,
} from "../queryStatus";

function buildStatus(overrides = {}) {
  return { error: null, isFetching: false, isPaused: false, refetch: jest.fn(), ...overrides };
}

describe("isQueryOffline", () => {
  it.each([
    [true, "a paused fetch", { isPaused: true }],
    [true, "a timeout", { error: new ConnectionError("timeout") }],
    [false, "a refusal", { error: new RefusalError("permission-denied", "denied") }],
    [false, "a running fetch", { isFetching: true }],
  ])("is %s for %s", (expected, _description, overrides) => {
    expect(isQueryOffline(buildStatus(overrides))).toBe(expected);
  });
});

describe("isReadyForNextPage", () => {
  it.each([
    [true, "an idle query with a next page", {}],
    [false, "the last page", { hasNextPage: false }],
    [false, "a running fetch", { isFetching: true }],
    [false, "a paused fetch", { isPaused: true }],
    [false, "a failed fetch", { error: new Error("failed") }],
  ])("is %s for %s", (expected, _description, overrides) => {
    expect(isReadyForNextPage(buildStatus({ hasNextPage: true, ...overrides }))).toBe(expected);
  });
});

describe("combineQueryStatuses", () => {
  it.each([
    ["error", new Error("failed")],
    ["isFetching", true],
    ["isPaused", true],
  ])("takes %s from any of the queries", (field, value) => {
    const status = combineQueryStatuses([buildStatus(), buildStatus({ [field]: value })]);

    expect(status).toEqual(buildStatus({ [field]: value, refetch: expect.any(Function) }));
  });

  it("refetches every query", async () => {
    const queries = [1, 2].map((result) => buildStatus({ refetch: async () => result }));

    expect(await combineQueryStatuses(queries).refetch()).toEqual([1, 2]);
  });
});

describe("createSinglePageQuery", () => {
  it("has the status and the items, and no next page", () => {
    const status = buildStatus({ isFetching: true });

    const query = createSinglePageQuery(status, ["item"]);

    expect(query).toMatchObject({ ...status, items: ["item"], hasNextPage: false });
  });
});
