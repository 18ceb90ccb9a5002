import { type Query, query, where } from "firebase/firestore";

import type { DateRange } from "@/lib/entryFilters";

/** Firestore's limit on the values of an `in` or `array-contains-any` filter. */
export const MAX_DISJUNCTION_COUNT = 30;

export function restrictToDateRange(baseQuery: Query, { startDate, endDate }: DateRange): Query {
  return query(baseQuery, where("localDate", ">=", startDate), where("localDate", "<=", endDate));
}
