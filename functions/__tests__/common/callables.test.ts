import { REQUEST_SCHEMAS } from "@bandi/domain";

import {
  buildComment,
  buildEntry,
  buildMeditation,
  buildUser,
} from "../../../dev/documentBuilders";
import * as functions from "../../src";
import {
  callAddComment,
  callCompleteSession,
  callCreateEntry,
  callDeleteComment,
  callDeleteEntry,
  callFunction,
  callImportEntries,
  callReport,
  callResolveReports,
  callSaveMeditation,
  callSetEntryLock,
  callUnlockMeditation,
  callUpdateEntry,
  expectRefusal,
} from "../support/callables";
import { createTestUser } from "../support/database";

const entry = buildEntry();
const meditation = buildMeditation();

const MODERATOR_CALLS = {
  clearRefundFlag: (user) => callFunction("clearRefundFlag", user, { userId: user.id }),
  resolveReports: (user) => callResolveReports(user, entry, "hide"),
  saveMeditation: (user) => callSaveMeditation(user, meditation),
  setUserSuspension: (user) =>
    callFunction("setUserSuspension", user, { userId: user.id, isSuspended: false }),
};

const MEMBER_CALLS = {
  addComment: (user) => callAddComment(user, entry),
  completeSession: (user) => callCompleteSession(user, meditation),
  createEntry: (user) => callCreateEntry(user),
  deleteComment: (user) => callDeleteComment(user, buildComment(entry)),
  deleteEntry: (user) => callDeleteEntry(user, entry),
  importEntries: (user) => callImportEntries(user, [{}]),
  report: (user) => callReport(user, entry),
  setEntryLock: (user) => callSetEntryLock(user, entry, true),
  unlockMeditation: (user) => callUnlockMeditation(user, meditation),
  updateEntry: (user) => callUpdateEntry(user, entry),
  updateNickname: (user) => callFunction("updateNickname", user, { nickname: "moss" }),
  verifyPurchase: (user) => callFunction("verifyPurchase", user, { receipt: "receipt" }),
};

describe.each(Object.keys(REQUEST_SCHEMAS))("%s", (name) => {
  it("rejects a visitor", async () => {
    await expectRefusal(functions[name].run({ data: {} }), "unauthenticated");
  });

  it.each([null, "text", {}])("rejects the malformed request %j", async (data) => {
    await expectRefusal(callFunction(name, buildUser(), data), "invalid-request");
  });
});

it.each(Object.entries({ ...MEMBER_CALLS, ...MODERATOR_CALLS }))(
  "%s rejects a caller without a users document",
  async (_name, call) => {
    await expectRefusal(call(buildUser()), "user-missing");
  },
);

it.each(Object.entries(MODERATOR_CALLS))("%s rejects a member", async (_name, call) => {
  const member = await createTestUser({ role: "member" });

  await expectRefusal(call(member), "moderator-required");
});

it("names the invalid fields of a request without quoting their values", async () => {
  const request = { body: "secret ".repeat(500), emotion: "secret", hashtags: ["secret!"] };

  await expect(callCreateEntry(buildUser(), request)).rejects.toMatchObject({
    message:
      "Invalid createEntry request. data.emotion: emotion-missing; " +
      "data.body: entry-body-too-long; data.hashtags.0: hashtag-invalid-characters",
  });
});

it.each(Object.keys(functions))("%s declares its region, instance limit and timeout", (name) => {
  expect(functions[name].__endpoint).toMatchObject({
    region: ["asia-northeast3"],
    maxInstances: expect.any(Number),
    timeoutSeconds: expect.any(Number),
  });
});
