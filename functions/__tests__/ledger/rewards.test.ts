import {
  callAddComment,
  callCompleteSession,
  callCreateEntry,
  callDeleteEntry,
  callUnlockMeditation,
} from "../support/callables";
import { DAY_MS, NOW, setClock } from "../support/clock";
import {
  createTestEntry,
  createTestMeditation,
  createTestUser,
  findDocuments,
  getTransactionAmounts,
  getWattBalance,
} from "../support/database";

let user;

async function getEntryRewardAt(time, timeZone = "Asia/Seoul") {
  setClock(time);
  return (await callCreateEntry(user, { timeZone })).earnedWatts;
}

async function collectRewards(callCount, call) {
  const rewards = [];
  for (let index = 0; index < callCount; index += 1) {
    rewards.push((await call(index)).earnedWatts);
  }
  return rewards;
}

beforeEach(async () => {
  setClock(NOW);
  user = await createTestUser();
});

describe("rewards", () => {
  it("are recorded once for two entries of one day", async () => {
    const { entry } = await callCreateEntry(user);
    await callCreateEntry(user);

    expect(await findDocuments("wattTransactions", { userId: user.id })).toEqual([
      {
        id: `${user.id}_entry_${entry.id}_credit`,
        userId: user.id,
        amount: 10,
        reason: "entry",
        refId: entry.id,
        rewardDate: "2027-01-10",
        createdAt: NOW,
      },
    ]);
  });

  it("reset at midnight in Seoul, and not at midnight UTC", async () => {
    const rewards = [
      await getEntryRewardAt("2027-01-09T23:50:00+09:00"),
      await getEntryRewardAt("2027-01-10T00:10:00+09:00"),
      await getEntryRewardAt("2027-01-10T08:50:00+09:00"),
      await getEntryRewardAt("2027-01-10T09:10:00+09:00"),
    ];

    expect(rewards).toEqual([10, 10, 0, 0]);
  });

  it("do not reopen a day when the time zone changes back and forth", async () => {
    const rewards = [
      await getEntryRewardAt(NOW, "Asia/Seoul"),
      await getEntryRewardAt(NOW, "America/Los_Angeles"),
      await getEntryRewardAt(NOW, "Asia/Seoul"),
    ];

    expect(rewards).toEqual([10, 0, 0]);
  });

  it("are granted once for entries of three days that sync together", async () => {
    const rewards = await collectRewards(3, (index) =>
      callCreateEntry(user, {
        createdAt: NOW - (3 - index) * DAY_MS,
        localDate: `2027-01-0${7 + index}`,
      }),
    );

    expect(rewards).toEqual([10, 0, 0]);
  });

  it("stop after five comments", async () => {
    const entry = await createTestEntry(await createTestUser());

    expect(await collectRewards(6, () => callAddComment(user, entry))).toEqual([2, 2, 2, 2, 2, 0]);
    expect(await getWattBalance(user)).toBe(10);
  });

  it("stop after three sessions", async () => {
    const meditation = await createTestMeditation();

    const rewards = await collectRewards(4, () => callCompleteSession(user, meditation));

    expect(rewards).toEqual([5, 5, 5, 0]);
  });
});

describe("deleting a rewarded entry", () => {
  let entry;

  beforeEach(async () => {
    ({ entry } = await callCreateEntry(user));
  });

  it("reverses the reward once on the same day", async () => {
    await callDeleteEntry(user, entry);

    expect(await callDeleteEntry(user, entry)).toEqual({ reversedWatts: 10 });
    expect(await getTransactionAmounts(user)).toEqual([-10, 10]);
  });

  it("reopens the day's reward after a full reversal", async () => {
    await callDeleteEntry(user, entry);

    expect(await getEntryRewardAt(NOW)).toBe(10);
  });

  it("reverses nothing on the next day", async () => {
    setClock("2027-01-11T00:00:00+09:00");

    expect(await callDeleteEntry(user, entry)).toEqual({ reversedWatts: 0 });
    expect(await getWattBalance(user)).toBe(10);
  });

  it("reverses no more than the balance", async () => {
    await callUnlockMeditation(user, await createTestMeditation({ priceWatts: 6 }));

    expect(await callDeleteEntry(user, entry)).toEqual({ reversedWatts: 4 });
    expect(await getWattBalance(user)).toBe(0);
  });

  it.each([6, 10])("allows no second reward after %i watts were spent", async (priceWatts) => {
    await callUnlockMeditation(user, await createTestMeditation({ priceWatts }));

    await callDeleteEntry(user, entry);

    expect(await getEntryRewardAt(NOW)).toBe(0);
    expect(await getWattBalance(user)).toBe(0);
  });
});

it("reverses nothing for the deletion of an unrewarded entry", async () => {
  await callCreateEntry(user);
  const { entry } = await callCreateEntry(user);

  await callDeleteEntry(user, entry);

  expect(await getWattBalance(user)).toBe(10);
});
