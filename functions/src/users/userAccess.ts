import type { AccountFlags, User } from "@bandi/domain";

import type { Caller } from "../common/defineCallable";
import { createRefusal } from "../common/refusals";

/** An ID token outlives its account by up to an hour, so being signed in is not enough. */
export function assertUserExists(user: User | undefined): asserts user is User {
  if (!user) {
    throw createRefusal("user-missing", "The caller has no users document");
  }
}

export function assertModerator(user: User | undefined): void {
  assertUserExists(user);
  if (user.role !== "moderator") {
    throw createRefusal("moderator-required", `role is ${user.role}, expected moderator`);
  }
}

export function assertNotSuspended(accountFlags: AccountFlags | undefined): void {
  if (accountFlags?.isSuspended) {
    throw createRefusal("suspended", `User ${accountFlags.id} is suspended`);
  }
}

/** Keeps a request that was made for one account from being applied to the next that signs in. */
export function assertCallerMatches(caller: Caller, userId: string): void {
  if (caller.id !== userId) {
    throw createRefusal("user-mismatch", `userId ${userId} is not the caller ${caller.id}`);
  }
}
