import * as fc from "fast-check";

import {
  addDailyCount,
  advanceDailyCounts,
  getRefundShortfall,
  getReversalAmount,
  getRewardAmount,
  REWARD_REASONS,
} from "..";

fc.configureGlobal({ seed: 2027 });

describe("daily counts", () => {
  const dailyCounts = { date: "2027-01-10", counts: { entry: 1 } };

  it("reset on a later date", () => {
    expect(advanceDailyCounts(dailyCounts, "2027-01-11")).toEqual({
      date: "2027-01-11",
      counts: {},
    });
  });

  it.each(["2027-01-10", "2027-01-09"])("are unchanged by the date %s", (date) => {
    expect(advanceDailyCounts(dailyCounts, date)).toEqual(dailyCounts);
  });

  it("are separate for each key", () => {
    expect(addDailyCount(dailyCounts, "comment", 2).counts).toEqual({ entry: 1, comment: 2 });
  });
});

describe("getRewardAmount", () => {
  it.each([
    ["entry", 0, 10],
    ["entry", 1, 0],
    ["comment", 4, 2],
    ["comment", 5, 0],
    ["meditation", 2, 5],
    ["meditation", 3, 0],
  ])("for %s after %i rewards is %i", (reason, rewardCount, expectedAmount) => {
    const dailyRewards = { date: "2027-01-10", counts: { [reason]: rewardCount } };

    expect(getRewardAmount(dailyRewards, reason)).toBe(expectedAmount);
  });

  it("yields at most 35 watts for each date, in whatever order the dates occur", () => {
    const actionArbitrary = fc.record({
      date: fc.constantFrom("2027-01-09", "2027-01-10"),
      reason: fc.constantFrom(...REWARD_REASONS),
    });

    fc.assert(
      fc.property(fc.array(actionArbitrary, { minLength: 40 }), (actions) => {
        let dailyRewards = { date: "1970-01-01", counts: {} };
        let earnedWatts = 0;
        for (const { date, reason } of actions) {
          dailyRewards = advanceDailyCounts(dailyRewards, date);
          earnedWatts += getRewardAmount(dailyRewards, reason);
          dailyRewards = addDailyCount(dailyRewards, reason, 1);
        }

        expect(earnedWatts).toBeLessThanOrEqual(2 * 35);
      }),
    );
  });
});

it("a reversal lowers the balance by the reward, and stops at 0", () => {
  fc.assert(
    fc.property(fc.nat(10), fc.nat(20), (rewardAmount, wattBalance) => {
      const finalBalance = wattBalance - getReversalAmount(rewardAmount, wattBalance);

      expect(finalBalance).toBe(Math.max(0, wattBalance - rewardAmount));
    }),
  );
});

it("a refund with its shortfall lowers the balance by the pack, and stops at 0", () => {
  fc.assert(
    fc.property(fc.nat(600), (wattBalance) => {
      const finalBalance = wattBalance - 300 + getRefundShortfall(300, wattBalance);

      expect(finalBalance).toBe(Math.max(0, wattBalance - 300));
    }),
  );
});
