import type { SeedUser } from "../seedTypes";

export const MOSS: SeedUser = {
  id: "moss",
  nickname: "moss",
  interests: ["anxiety", "sleep", "work", "plants"],
  joinedDaysAgo: 4,
  sharedEntries: [
    {
      writtenAt: { daysAgo: 1, time: "18:10" },
      emotion: "lonely",
      hashtags: ["work"],
      body: 'Three months of working from home in a town where I know nobody. The man at the corner shop said "the usual?" today, and I thought about it all afternoon.',
      empathyCount: 4,
      comments: [
        {
          authorId: "theo",
          body: "Being a regular somewhere is how it started for me. It counts for more than it looks.",
        },
        { authorId: "mina", body: "I know that kind of quiet. Glad you're here with us." },
      ],
    },
    {
      writtenAt: { daysAgo: 2, time: "09:20" },
      emotion: "calm",
      hashtags: ["small_wins", "plants"],
      body: "The fern that I'd given up on has put out one tight green curl. All I did was move it away from the radiator and stop checking on it every hour. Taking notes.",
      empathyCount: 3,
      comments: [{ authorId: "juniper", body: "Ferns are very wise and very dramatic." }],
    },
    {
      writtenAt: { daysAgo: 4, time: "22:45" },
      emotion: "anxiety",
      hashtags: ["anxiety", "sleep"],
      body: "New here. I've been reading for an hour and keep thinking, oh, other people do that too. Does it get easier to write these?",
      empathyCount: 2,
      comments: [
        { authorId: "paper-boat", body: "It does. Some of mine are four words long. Welcome!" },
      ],
    },
  ],
};
