import type { SeedUser } from "../seedTypes";

export const MODERATOR: SeedUser = {
  id: "moderator",
  nickname: "lamplighter",
  role: "moderator",
  interests: ["small_wins", "grief", "작은성취"],
  joinedDaysAgo: 90,
  sharedEntries: [
    {
      writtenAt: { daysAgo: 5, time: "19:00" },
      emotion: "gratitude",
      hashtags: ["small_wins"],
      body: "I read a lot of what gets shared here. What stays with me is how often someone having a terrible day stops to be gentle with a stranger. I hope you keep a little of that for yourselves.",
      empathyCount: 2,
    },
  ],
};
