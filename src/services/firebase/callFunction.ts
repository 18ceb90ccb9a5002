import { type Functions, httpsCallable } from "firebase/functions";

import type { CallableName, RequestOf, ResponseOf } from "@bandi/domain";

import { sendRequest } from "./sendRequest";

/** Allows for a cold start. */
const CALL_TIMEOUT_MS = 20_000;
const BULK_CALL_TIMEOUT_MS = 120_000;
const BULK_CALLABLES: CallableName[] = ["deleteAccount", "importEntries", "updateNickname"];

export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: RequestOf<Name>,
) => Promise<ResponseOf<Name>>;

export function createFunctionCaller(functions: Functions): CallFunction {
  return async (name, request) => {
    const timeout = BULK_CALLABLES.includes(name) ? BULK_CALL_TIMEOUT_MS : CALL_TIMEOUT_MS;
    const callable = httpsCallable<typeof request, ResponseOf<typeof name>>(functions, name, {
      timeout,
    });
    const { data } = await sendRequest(() => callable(request), timeout);
    return data;
  };
}
