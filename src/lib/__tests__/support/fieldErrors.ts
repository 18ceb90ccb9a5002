import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";

/** The first message for each invalid field of `values`. */
export function getFieldErrors(schema, values) {
  const issuesByField = groupBy(schema.safeParse(values).error?.issues, ({ path }) => path[0]);
  return mapValues(issuesByField, ([{ message }]) => message);
}
