import type { SeedUser } from "../seedTypes";

export const THEO: SeedUser = {
  id: "theo",
  nickname: "half_moon",
  interests: ["love", "music", "small_wins"],
  joinedDaysAgo: 66,
  sharedEntries: [
    {
      writtenAt: { minutesAgo: 210 },
      emotion: "lonely",
      hashtags: ["love"],
      body: "Saw a dog in a raincoat and had the photo taken before I remembered that I don't send you things any more. So, everyone: there was a dog in a raincoat. It was yellow.",
      empathyCount: 4,
      comments: [
        { authorId: "paper-boat", body: "Thank you for the dog. Did it have a hood?" },
        { authorId: "theo", body: "It had a hood, with holes for the ears." },
        { authorId: "moss", body: "Please keep sending us the dogs." },
      ],
    },
    {
      writtenAt: { daysAgo: 2, time: "23:40" },
      emotion: "sadness",
      hashtags: ["love", "sleep"],
      body: "It's been a heavy week. I've stopped answering people, and I keep thinking that it wouldn't make much difference if I faded out for a while. I don't really know why I'm posting this.",
      empathyCount: 5,
      comments: [
        {
          authorId: "juniper",
          body: "It would make a difference. Is there someone who could be with you tonight? The helplines behind the help link are kind, too. I've rung one myself.",
        },
        {
          authorId: "night-shift",
          body: "I'm glad you posted it. Please tell one person near you what you told us.",
        },
        {
          authorId: "theo",
          body: "Rang my sister. She's coming over and staying a few days. Thank you both.",
        },
      ],
      reports: [{ reporterId: "juniper", reason: "self_harm_concern" }],
    },
    {
      writtenAt: { daysAgo: 6, time: "19:50" },
      emotion: "calm",
      hashtags: ["small_wins"],
      body: "Cooked a proper meal for one and ate it at the table. Still made too much rice. Tomorrow's me has been provided for.",
      empathyCount: 1,
    },
    {
      writtenAt: { daysAgo: 11, time: "22:05" },
      emotion: "anger",
      hashtags: ["love"],
      body: "The anger has finally turned up, three months late and with luggage. Honestly it makes a change from missing you.",
      empathyCount: 1,
    },
    {
      writtenAt: { daysAgo: 18, time: "12:30" },
      emotion: "joy",
      hashtags: ["music", "small_wins"],
      body: "Went to a gig alone. Stood where I liked, left when I liked, sang the wrong words next to a stranger who knew the same wrong words.",
    },
    {
      writtenAt: { daysAgo: 30, time: "20:25" },
      emotion: "gratitude",
      hashtags: ["family", "love"],
      body: "My sister has texted me a picture of her lunch every day since the breakup. No questions, just lunch. I've come to rely on those sandwiches.",
    },
  ],
};
