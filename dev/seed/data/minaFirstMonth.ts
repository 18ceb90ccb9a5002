import type { SeedEntry } from "../seedTypes";

export const MINA_FIRST_MONTH: SeedEntry[] = [
  {
    writtenAt: { daysAgo: 32, time: "21:30" },
    emotion: "calm",
    hashtags: ["music"],
    body: "A busker was playing cello in the underpass. I let two buses go.",
  },
  {
    writtenAt: { daysAgo: 33, time: "18:55" },
    emotion: "anger",
    hashtags: ["work"],
    body: "A request marked urgent at five to six, from someone who had it all week.",
  },
  {
    writtenAt: { daysAgo: 34, time: "22:45" },
    emotion: "anxiety",
    hashtags: ["work"],
    body: "Checked one sent e-mail four times. It said the same thing each time.",
  },
  {
    writtenAt: { daysAgo: 37, time: "20:20" },
    emotion: "gratitude",
    hashtags: ["family"],
    body: "Dad came to fix the tap and stayed to fix three things that weren't broken.",
  },
  {
    writtenAt: { daysAgo: 38, time: "07:30" },
    emotion: "tired",
    hashtags: ["sleep"],
    body: "Five hours, in pieces. Going to ask very little of today.",
  },
  {
    writtenAt: { daysAgo: 39, time: "17:15" },
    emotion: "joy",
    hashtags: ["panic", "small_wins"],
    body: "Back to the same supermarket. Bought milk and one lemon, and stood in the queue like anybody.",
  },
  {
    writtenAt: { daysAgo: 41, time: "22:00" },
    emotion: "calm",
    hashtags: ["sleep"],
    body: "Unlocked the body scan with watts from writing in here. It felt like paying with pocket money.",
  },
  {
    writtenAt: { daysAgo: 42, time: "23:10" },
    emotion: "lonely",
    hashtags: [],
    body: 'Realised at bedtime that the only thing I said aloud today was "no bag, thanks."',
  },
  {
    writtenAt: { daysAgo: 43, time: "19:45" },
    emotion: "tired",
    hashtags: ["work"],
    body: "Smiled from nine to six. My face wants the evening off.",
  },
  {
    writtenAt: { daysAgo: 45, time: "15:30" },
    emotion: "gratitude",
    hashtags: ["therapy"],
    body: "The counsellor drew recovery as a scribble that drifts upwards. I asked if I could keep the paper.",
  },
  {
    writtenAt: { daysAgo: 46, time: "21:05" },
    emotion: "sadness",
    hashtags: ["panic"],
    body: "Flat all day after yesterday. The attack takes ten minutes and the shame takes much longer.",
  },
  {
    writtenAt: { daysAgo: 49, time: "18:30" },
    emotion: "joy",
    hashtags: ["pets"],
    body: "Dubu met a puppy and pretended to be too old for it for nearly a minute.",
  },
  {
    writtenAt: { daysAgo: 50, time: "08:45" },
    emotion: "anxiety",
    hashtags: ["work", "anxiety"],
    body: "Stomach in a knot before I'd even opened the laptop. Nothing is wrong. My body hasn't had the memo.",
  },
  {
    writtenAt: { daysAgo: 52, time: "16:00" },
    emotion: "anxiety",
    hashtags: ["therapy"],
    body: "First counselling appointment. Spent half of it apologising for taking up the appointment.",
  },
  {
    writtenAt: { daysAgo: 53, time: "07:15" },
    emotion: "tired",
    hashtags: ["sleep"],
    body: "Saw every hour on the clock. I've turned it to face the wall.",
  },
  {
    writtenAt: { daysAgo: 55, time: "21:40" },
    emotion: "sadness",
    hashtags: [],
    body: "I miss being someone who just went places.",
  },
  {
    writtenAt: { daysAgo: 56, time: "22:50" },
    emotion: "anxiety",
    hashtags: ["work", "sleep"],
    body: "Tomorrow's list keeps reading itself to me. Leaving it here: report, dentist, reply to Sora.",
  },
  {
    writtenAt: { daysAgo: 59, time: "20:10" },
    emotion: "tired",
    hashtags: ["work"],
    body: "Second day of writing. Not much to say, except that I'm worn out and I still showed up.",
  },
  {
    writtenAt: { daysAgo: 60, time: "22:20" },
    emotion: "anxiety",
    hashtags: ["panic"],
    body: "Starting this because I can't tell any more whether I'm getting better or worse. Maybe in two months I'll be able to see it.",
  },
];
