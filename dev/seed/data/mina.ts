import type { SeedUser } from "../seedTypes";
import { MINA_FIRST_MONTH } from "./minaFirstMonth";
import { MINA_SECOND_MONTH } from "./minaSecondMonth";

export const MINA: SeedUser = {
  id: "mina",
  nickname: "quiet_river",
  interests: ["sleep", "panic", "small_wins", "music", "pets"],
  joinedDaysAgo: 60,
  sharedEntries: [
    {
      writtenAt: { daysAgo: 1, time: "20:35" },
      emotion: "joy",
      hashtags: ["panic", "small_wins"],
      body: "Sat through a whole haircut. Cape on, wet hair, no easy way out. The wave came at about minute ten, and I let it come and asked the stylist about her cat. I have a fringe now. I did not plan on the fringe.",
      empathyCount: 6,
      comments: [
        {
          authorId: "saebyeok",
          body: "미용실 의자, 저한테도 제일 어려운 곳이에요. 정말 대단해요.",
        },
        {
          authorId: "moss",
          body: "I've been cutting my own hair for a year for exactly this reason. You've made me think about booking.",
        },
        { authorId: "paper-boat", body: "The fringe is a medal. Wear it proudly." },
      ],
    },
    {
      writtenAt: { daysAgo: 3, time: "21:50" },
      emotion: "calm",
      hashtags: ["music"],
      body: "Took the laundry off the piano and played for twenty minutes. My left hand remembered a piece that I would have sworn I'd lost. I wonder what else is still in there, waiting to be asked.",
      empathyCount: 4,
      comments: [
        { authorId: "night-shift", body: "Hands keep things safe for us. What was the piece?" },
        {
          authorId: "mina",
          body: "A little Schumann one from when I was twelve. Wrong notes in all the same places.",
        },
        { authorId: "radio", body: "읽기만 해도 마음이 차분해지네요." },
      ],
    },
    {
      writtenAt: { daysAgo: 8, time: "22:10" },
      emotion: "gratitude",
      hashtags: ["family"],
      body: 'Finally told my mother about the panic attacks. She went quiet for so long that I checked the connection. Then she said, "I used to pull the car over." All these years, and neither of us knew.',
      empathyCount: 3,
      comments: [
        {
          authorId: "juniper",
          body: "What a thing to be handed. I'm glad you both said it out loud.",
        },
      ],
    },
    {
      writtenAt: { daysAgo: 15, time: "19:20" },
      emotion: "anxiety",
      hashtags: ["work", "anxiety"],
      body: 'My manager wrote "got a minute tomorrow?" and logged off. I have since been fired, lost the flat and moved back into my childhood bedroom. It is probably about a spreadsheet.',
      empathyCount: 2,
      comments: [
        { authorId: "theo", body: "That sentence should legally have to include the topic." },
        { authorId: "mina", body: "Update: it was about a spreadsheet." },
      ],
    },
    {
      writtenAt: { daysAgo: 24, time: "18:05" },
      emotion: "joy",
      hashtags: ["pets"],
      body: "Dubu found a stick twice his length and carried it the whole way home, hitting every lamp post. Never once considered a smaller stick.",
      empathyCount: 2,
    },
    {
      writtenAt: { daysAgo: 35, time: "21:15" },
      emotion: "calm",
      hashtags: ["sleep", "small_wins"],
      body: "One week with the phone charging in the kitchen. I still wake in the night, but now there is nothing to do about it, and apparently that is how you fall back asleep.",
      empathyCount: 1,
    },
    {
      writtenAt: { daysAgo: 47, time: "20:40" },
      emotion: "sadness",
      hashtags: ["panic"],
      body: "Left a full basket in the supermarket and walked out. It had been nineteen days and I'd started to believe I was done with this. Toast for dinner.",
      empathyCount: 2,
      comments: [
        {
          authorId: "juniper",
          body: "The nineteen days still happened. Nobody gets to take those back.",
        },
      ],
    },
    {
      writtenAt: { daysAgo: 58, time: "22:30" },
      emotion: "anxiety",
      hashtags: ["anxiety"],
      body: "First time leaving one of these unlocked. I look fine from the outside, and it takes most of what I have. That's all for now.",
      empathyCount: 1,
      comments: [{ authorId: "moderator", body: "Welcome. That is plenty for a first time." }],
    },
  ],
  lockedEntries: [...MINA_SECOND_MONTH, ...MINA_FIRST_MONTH],
  unlocks: [{ meditationId: "body-scan", unlockedAt: { daysAgo: 41, time: "21:40" } }],
  sessions: [
    { meditationId: "looking-back", time: "21:25", daysAgoList: [1, 2, 5, 8, 18, 26, 37, 55] },
    { meditationId: "gentle-start", time: "07:20", daysAgoList: [3, 6, 11, 13, 22, 27, 32] },
    { meditationId: "body-scan", time: "21:45", daysAgoList: [6, 14, 20, 35, 41] },
    { meditationId: "slow-exhale", time: "17:00", daysAgoList: [1, 9, 39] },
    { meditationId: "panic-grounding", time: "19:30", daysAgoList: [19, 47] },
    { meditationId: "soft-rain", time: "23:15", daysAgoList: [2, 24, 49] },
    { meditationId: "drifting-off", time: "23:00", daysAgoList: [30, 45, 56] },
  ],
};
