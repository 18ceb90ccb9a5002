import noop from "lodash/noop";

import { openUserScope } from "../../userScope";

const openScopes = [];

/** Freezes the timers, so that only an explicit flush or an advance of the clock writes. */
export function setUpScopes() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(async () => {
    await Promise.all(openScopes.splice(0).map((scope) => scope.closeStorage()));
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}

/** Opening a second scope on the same `storage` is the launch after the app was killed. */
export async function openScope(storage, userId = "mina") {
  const scope = await openUserScope(storage, userId);
  openScopes.push(scope);
  return scope;
}

export async function readStoredState(storage, userId = "mina") {
  return (await openScope(storage, userId)).store.getState();
}

export function failWrites(storage, key) {
  // redux-persist logs every failed write.
  jest.spyOn(console, "error").mockImplementation(noop);
  storage.unwritableKeys.add(key);
}

export function cacheQuery({ queryClient }, queryKey, data, offlinePriority) {
  return queryClient.query({ queryKey, queryFn: () => data, meta: { offlinePriority } });
}
