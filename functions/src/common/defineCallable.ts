import { type CallableFunction, onCall } from "firebase-functions/https";

import { type CallableName, REQUEST_SCHEMAS, type RequestOf, type ResponseOf } from "@bandi/domain";

import { createRefusal } from "./refusals";
import { DEFAULT_OPTIONS } from "./runtimeOptions";

const MAX_REPORTED_ISSUE_COUNT = 5;

export interface Caller {
  id: string;
  /** When the user last presented a credential, in epoch milliseconds. */
  signedInAt: number;
}

function parseRequest<Name extends CallableName>(name: Name, data: unknown): RequestOf<Name> {
  const result = REQUEST_SCHEMAS[name].safeParse(data);
  if (!result.success) {
    const descriptions = result.error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(({ path, message }) => `${["data", ...path].join(".")}: ${message}`);
    throw createRefusal("invalid-request", `Invalid ${name} request. ${descriptions.join("; ")}`);
  }
  return result.data as RequestOf<Name>;
}

/** `handleRequest` runs only for a signed-in caller, with a validated and normalized request. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handleRequest: (request: RequestOf<Name>, caller: Caller) => Promise<ResponseOf<Name>>,
  options = DEFAULT_OPTIONS,
): CallableFunction<unknown, Promise<ResponseOf<Name>>> {
  return onCall<unknown, Promise<ResponseOf<Name>>>(options, async ({ auth, data }) => {
    if (!auth) {
      throw createRefusal("unauthenticated", `${name} requires a signed-in caller`);
    }
    const caller = { id: auth.uid, signedInAt: auth.token.auth_time * 1000 };
    return handleRequest(parseRequest(name, data), caller);
  });
}
