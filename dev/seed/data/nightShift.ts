import type { SeedUser } from "../seedTypes";

export const NIGHT_SHIFT: SeedUser = {
  id: "night-shift",
  nickname: "night_shift",
  interests: ["sleep", "work", "music"],
  joinedDaysAgo: 70,
  sharedEntries: [
    {
      writtenAt: { minutesAgo: 95 },
      emotion: "calm",
      hashtags: ["sleep", "music"],
      body: "Seven hours of sleep, in a row, all mine. Foil on the window, rain in my headphones, a note on the doorbell. I woke up and didn't hate anyone.",
      empathyCount: 4,
      comments: [
        {
          authorId: "saebyeok",
          body: "일곱 시간이라니, 제가 다 개운하네요. 오늘은 저도 빗소리 틀어 볼게요.",
        },
        { authorId: "paper-boat", body: "In a row! Show-off. So pleased for you." },
      ],
    },
    {
      writtenAt: { daysAgo: 1, time: "07:45" },
      emotion: "tired",
      hashtags: ["work", "sleep"],
      body: "Twelve hours on the ward, two people short. I sat in the car outside my own house for twenty minutes because nobody in the car needed anything.",
      empathyCount: 3,
      comments: [
        { authorId: "juniper", body: "The car minutes are real rest. Take all twenty." },
        { authorId: "mina", body: "I hope somebody brings you a cup of tea today without asking." },
      ],
    },
    {
      writtenAt: { daysAgo: 3, time: "06:50" },
      emotion: "gratitude",
      hashtags: ["work"],
      body: "A patient who hasn't said much all week caught my sleeve and asked whether I'd had my break. I hadn't. I went and had it.",
      empathyCount: 2,
    },
    {
      writtenAt: { daysAgo: 7, time: "13:20" },
      emotion: "sadness",
      hashtags: ["family", "work"],
      body: "Missed another school concert. She performed the whole thing for me in the kitchen, including the other children's parts and the applause.",
      empathyCount: 1,
      comments: [{ authorId: "moderator", body: "It sounds as if you got the best seat." }],
    },
    {
      writtenAt: { daysAgo: 12, time: "18:35" },
      emotion: "joy",
      hashtags: ["music"],
      body: "Dug out my old bass. I am dreadful. It's wonderful to do something where being dreadful harms no one.",
      empathyCount: 1,
    },
    {
      writtenAt: { daysAgo: 20, time: "09:10" },
      emotion: "calm",
      hashtags: ["work", "small_wins"],
      body: 'They asked me to cover an extra shift and I said, "I can\'t this time." No reason, no apology. The hospital is still standing.',
      empathyCount: 1,
    },
  ],
  sessions: [{ meditationId: "soft-rain", time: "09:00", daysAgoList: [1, 3, 4] }],
};
