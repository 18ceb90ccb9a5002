import uniqBy from "lodash/uniqBy";
import type { FieldValues, Resolver } from "react-hook-form";
import type { ZodType } from "zod";

/** Reports an invalid list element on its field, because one control edits the whole list. */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const firstIssues = uniqBy(result.error.issues, ({ path }) => path[0]);
    const errors = firstIssues.map(({ path, code, message }) => [path[0], { type: code, message }]);
    return { values: {}, errors: Object.fromEntries(errors) };
  };
}
