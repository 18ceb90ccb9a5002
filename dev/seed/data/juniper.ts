import type { SeedUser } from "../seedTypes";

export const JUNIPER: SeedUser = {
  id: "juniper",
  nickname: "juniper",
  interests: ["grief", "family", "plants"],
  joinedDaysAgo: 80,
  sharedEntries: [
    {
      writtenAt: { minutesAgo: 38 },
      emotion: "sadness",
      hashtags: ["grief", "family"],
      body: "Found a shopping list in Dad's coat. Batteries, onions, \"something for J.\" I will never know what it was going to be. I've decided that it was the list.",
      empathyCount: 6,
      comments: [
        { authorId: "bori", body: "마지막 문장에서 한참 멈춰 있었어요. 꼭 간직하세요." },
        {
          authorId: "theo",
          body: "He was thinking of you between the onions and the till. I'm so sorry.",
        },
        { authorId: "moss", body: "This made me ring my dad. Thank you." },
      ],
    },
    {
      writtenAt: { daysAgo: 1, time: "10:40" },
      emotion: "gratitude",
      hashtags: ["grief"],
      body: "My neighbour has never once asked how I'm holding up. She has just taken my bins out every week since the funeral. Today I got there first and took out hers.",
      empathyCount: 3,
      comments: [{ authorId: "night-shift", body: "That's a whole conversation, that is." }],
    },
    {
      writtenAt: { daysAgo: 4, time: "17:25" },
      emotion: "anger",
      hashtags: ["grief"],
      body: "Fourth call to the phone company. They still need to speak to the account holder. So would I.",
      empathyCount: 2,
      comments: [
        {
          authorId: "mina",
          body: "Oh, this is so unfair. I'm sorry that you have to keep saying it.",
        },
      ],
    },
    {
      writtenAt: { daysAgo: 9, time: "15:00" },
      emotion: "joy",
      hashtags: ["grief", "music"],
      body: "His terrible driving song came on in a cafe, and I laughed before I remembered to be sad. First time it has happened in that order.",
      empathyCount: 1,
    },
    {
      writtenAt: { daysAgo: 14, time: "08:15" },
      emotion: "calm",
      hashtags: ["plants"],
      body: "Repotted his tomatoes on the windowsill. Dirt under my nails, radio on, an hour in which I wasn't waiting for anything.",
    },
    {
      writtenAt: { daysAgo: 27, time: "21:30" },
      emotion: "tired",
      hashtags: ["grief", "sleep"],
      body: "Nobody told me that grief would be this physical. I slept ten hours and feel as if I've been carrying a wardrobe upstairs.",
      empathyCount: 1,
    },
  ],
};
