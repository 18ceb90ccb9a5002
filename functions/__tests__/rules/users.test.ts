import { arrayUnion, deleteField } from "firebase/firestore";
import times from "lodash/times";

import {
  getAllowedActors,
  getDocumentReaders,
  getQueryReaders,
  isAllowed,
  setUpRulesEnvironment,
  SIGNED_IN_ACTORS,
} from "../support/rulesEnvironment";

setUpRulesEnvironment();

describe("users", () => {
  function updateOwner(changes) {
    return (client) => client.doc("users/owner").update(changes);
  }

  it.each(["owner", "unregistered"])("lets only %s read their own document", async (actor) => {
    expect(await getDocumentReaders(`users/${actor}`)).toEqual([actor]);
  });

  it("cannot be listed", async () => {
    expect(await getQueryReaders("users")).toEqual([]);
  });

  it("lets only the owner update preferences", async () => {
    expect(await getAllowedActors(updateOwner({ reminderTime: "21:00" }))).toEqual(["owner"]);
  });

  it.each([
    [
      "60 interests of 20 characters",
      { interests: times(60, (index) => `${index}`.padEnd(20, "가")) },
    ],
    ["interests in any script", { interests: ["공황", "__a__", "น้ำ", "𠮷".repeat(20)] }],
    ["an interest added with arrayUnion", { interests: arrayUnion("music") }],
    ["100 muted terms of 40 characters", { mutedTerms: times(100, () => "🌙".repeat(40)) }],
    ["a muted hashtag and phrase", { mutedTerms: ["#work", "bad news, again"] }],
    ["no muted terms", { mutedTerms: [] }],
    ["the last minute of the day", { reminderTime: "23:59" }],
    ["no reminder", { reminderTime: null }],
    ["an activityReadAt in milliseconds", { activityReadAt: 1_800_000_000_000 }],
  ])("accepts %s", async (_description, changes) => {
    expect(await isAllowed("owner", updateOwner(changes))).toBe(true);
  });

  it.each([
    ["no interests", { interests: [] }],
    ["61 interests", { interests: times(61, String) }],
    ["an interest of 21 characters", { interests: ["a".repeat(21)] }],
    ["an interest with a symbol", { interests: ["#music"] }],
    ["an interest with a line break", { interests: ["a\nb"] }],
    ["an interest that is a number", { interests: [7] }],
    ["interests that are not a list", { interests: "music" }],
    ["101 muted terms", { mutedTerms: times(101, String) }],
    ["a muted term of 41 characters", { mutedTerms: ["a".repeat(41)] }],
    ["an empty muted term", { mutedTerms: ["news", ""] }],
    ["a reminder at 24:00", { reminderTime: "24:00" }],
    ["a reminder with seconds", { reminderTime: "21:00:00" }],
    ["a deleted preference", { reminderTime: deleteField() }],
    ["a negative activityReadAt", { activityReadAt: -1 }],
    ["a fractional activityReadAt", { activityReadAt: 1.5 }],
  ])("denies %s", async (_description, changes) => {
    expect(await isAllowed("owner", updateOwner(changes))).toBe(false);
  });

  it.each([
    { role: "moderator" },
    { wattBalance: 300 },
    { nickname: "changed" },
    { "dailyRewards.counts.entry": 0 },
    { "dailyActions.date": "2000-01-01" },
    { reminderTime: "08:00", extra: true },
  ])("lets no one write %j", async (changes) => {
    expect(await getAllowedActors(updateOwner(changes))).toEqual([]);
  });
});

describe("accountFlags", () => {
  it.each([
    ["owner", ["owner", "moderator"]],
    ["unregistered", ["moderator", "unregistered"]],
  ])("of %s can be read by %j", async (userId, expectedActors) => {
    expect(await getDocumentReaders(`accountFlags/${userId}`)).toEqual(expectedActors);
  });

  it.each(["isSuspended", "hasRefundFlag"])("lets only moderators query by %s", async (field) => {
    expect(await getQueryReaders("accountFlags", [[field, "==", true]])).toEqual(["moderator"]);
  });
});

describe("nicknames", () => {
  it.each(["nickname_user_owner", "nickname_free"])("lets any account read %s", async (id) => {
    expect(await getDocumentReaders(`nicknames/${id}`)).toEqual(SIGNED_IN_ACTORS);
  });

  it("cannot be listed", async () => {
    expect(await getQueryReaders("nicknames")).toEqual([]);
  });
});
