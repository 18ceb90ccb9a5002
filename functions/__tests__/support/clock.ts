import * as clock from "../../src/common/clock";

/** Noon in Seoul. Tests freeze the clock, so that none can straddle midnight. */
export const NOW = Date.parse("2027-01-10T12:00:00+09:00");
export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Leaves `Date` alone, because the Firestore client computes its deadlines from it. */
export function setClock(time) {
  jest.spyOn(clock, "getServerTime").mockReturnValue(new Date(time).getTime());
}
