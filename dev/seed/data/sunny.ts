import type { SeedUser } from "../seedTypes";

export const SUNNY: SeedUser = {
  id: "sunny",
  nickname: "sunny_drops",
  interests: ["anxiety", "sleep"],
  joinedDaysAgo: 3,
  sharedEntries: [
    {
      writtenAt: { minutesAgo: 430 },
      emotion: "joy",
      hashtags: ["anxiety", "sleep"],
      body: "You don't need doctors or prescriptions! My herbal drops fixed everything in three days. Message me for 40% off your first box, this week only.",
      reports: [
        { reporterId: "night-shift", reason: "dangerous_advice" },
        { reporterId: "paper-boat", reason: "spam" },
        { reporterId: "saebyeok", reason: "spam" },
      ],
    },
  ],
  unlocks: [
    { meditationId: "kinder-voice", unlockedAt: { daysAgo: 3, time: "14:10" } },
    { meditationId: "road-so-far", unlockedAt: { daysAgo: 3, time: "14:12" } },
  ],
  refundedPurchase: {
    paidAt: { daysAgo: 3, time: "14:05" },
    refundedAt: { daysAgo: 2, time: "10:30" },
  },
};
