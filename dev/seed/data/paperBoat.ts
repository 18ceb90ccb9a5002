import type { SeedUser } from "../seedTypes";

export const PAPER_BOAT: SeedUser = {
  id: "paper-boat",
  nickname: "paper_boat",
  interests: ["study", "anxiety", "panic"],
  joinedDaysAgo: 75,
  sharedEntries: [
    {
      writtenAt: { minutesAgo: 4 },
      emotion: "joy",
      hashtags: ["study", "small_wins"],
      body: 'Opened the e-mail from my supervisor that I\'d been avoiding for nine days. It said, "Looks good, two small comments." Nine days! I have aged like a president.',
      empathyCount: 3,
      comments: [
        {
          authorId: "night-shift",
          body: "The unopened ones weigh the most. Well done for lifting it.",
        },
      ],
    },
    {
      writtenAt: { minutesAgo: 540 },
      emotion: "anxiety",
      hashtags: ["study", "anxiety"],
      body: "Everyone in the library seems to be typing so confidently. I have been moving the same paragraph up and down for an hour, like furniture.",
      empathyCount: 3,
      comments: [
        {
          authorId: "dalpaengi",
          body: "저도 오늘 같은 쪽만 한 시간 봤어요. 우리 둘 다 자리는 지켰네요.",
        },
        {
          authorId: "moss",
          body: "At least half of them are typing messages about how they can't concentrate.",
        },
        {
          authorId: "sunny",
          body: "Some people have real problems. Maybe you just aren't cut out for it.",
          reports: [{ reporterId: "paper-boat", reason: "harassment" }],
        },
      ],
    },
    {
      writtenAt: { daysAgo: 3, time: "14:15" },
      emotion: "tired",
      hashtags: ["study"],
      body: "Not sad, not anxious. Just a phone on four percent.",
      empathyCount: 1,
    },
    {
      writtenAt: { daysAgo: 6, time: "11:30" },
      emotion: "anxiety",
      hashtags: ["panic", "study"],
      body: "Had to leave a seminar when the room went far away and my hands started buzzing. A classmate I barely know came out, sat on the stairs with me and talked about her allotment until it passed. I know a lot about leeks now.",
      empathyCount: 2,
      comments: [
        {
          authorId: "mina",
          body: "Everyone deserves a leek person. I hope the rest of the day was soft.",
        },
      ],
    },
    {
      writtenAt: { daysAgo: 10, time: "20:45" },
      emotion: "anger",
      hashtags: ["family", "study"],
      body: '"So when do you finish?" I don\'t know, Uncle. When do you finish asking?',
      empathyCount: 1,
    },
    {
      writtenAt: { daysAgo: 16, time: "16:20" },
      emotion: "calm",
      hashtags: ["small_wins"],
      body: "Took a whole day off, on purpose, decided in advance. It feels completely different from a day lost to dread, even though I spent both on the same sofa.",
    },
    {
      writtenAt: { daysAgo: 23, time: "23:10" },
      emotion: "lonely",
      hashtags: ["study"],
      body: "Friends from school are buying sofas and having babies. I have a lanyard and 41,000 words. I did choose this. Some nights I need reminding.",
      empathyCount: 1,
    },
  ],
  sessions: [{ meditationId: "slow-exhale", time: "12:00", daysAgoList: [2, 6] }],
};
