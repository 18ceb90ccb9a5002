import type { SeedUser } from "../seedTypes";

export const SAEBYEOK: SeedUser = {
  id: "saebyeok",
  nickname: "새벽산책",
  interests: ["공황", "수면", "불안"],
  joinedDaysAgo: 85,
  sharedEntries: [
    {
      writtenAt: { minutesAgo: 17 },
      emotion: "gratitude",
      hashtags: ["공황", "작은성취"],
      body: "버스에서 갑자기 숨이 막혀 내릴까 말까 하고 있는데, 옆자리 할머니가 말없이 창문을 조금 열어 주셨다. 그 한 뼘 바람 덕분에 끝까지 갔다. 할머니는 그냥 더우셨던 걸지도 모르지만.",
      empathyCount: 5,
      comments: [
        {
          authorId: "radio",
          body: "한 뼘 바람이라는 말이 참 좋네요. 끝까지 간 건 새벽산책 님이에요.",
        },
        { authorId: "dalpaengi", body: "읽는데 저도 숨이 쉬어졌어요." },
      ],
    },
    {
      writtenAt: { daysAgo: 1, time: "04:20" },
      emotion: "tired",
      hashtags: ["수면", "불안"],
      body: "또 네 시에 깼다. 지금 자면 몇 시간 잘 수 있는지 계산하는 건 그만두기로 했다. 누워만 있어도 몸은 쉬는 거라고 믿어 본다.",
      empathyCount: 2,
      comments: [
        { authorId: "night-shift", body: "Awake with you, from the ward. Lying still does count." },
      ],
    },
    {
      writtenAt: { daysAgo: 4, time: "15:10" },
      emotion: "anxiety",
      hashtags: ["공황"],
      body: "내일 치과 예약. 치료보다 의자에서 꼼짝 못 하는 게 더 무섭다. 힘들면 손을 들겠다고 미리 말해 두려고 한다. 그 말을 하는 연습부터 하는 중.",
      empathyCount: 2,
      comments: [
        {
          authorId: "mina",
          body: "I told mine beforehand, and she said that half her patients do. Good luck tomorrow.",
        },
      ],
    },
    {
      writtenAt: { daysAgo: 8, time: "06:30" },
      emotion: "calm",
      hashtags: ["수면", "산책"],
      body: "잠이 안 와서 그냥 나와 걸었다. 떡집에는 벌써 김이 오르고 있었다. 이 시간에 깨어 있는 게 나 혼자가 아니라는 게 이상하게 위로가 됐다.",
      empathyCount: 1,
    },
    {
      writtenAt: { daysAgo: 13, time: "21:00" },
      emotion: "joy",
      hashtags: ["공황", "작은성취"],
      body: "반년 만에 터널이 있는 길로 운전했다. 돌아가면 40분, 터널로 가면 12분. 남은 28분으로 아이스크림을 사 먹었다.",
      empathyCount: 1,
    },
    {
      writtenAt: { daysAgo: 25, time: "22:15" },
      emotion: "sadness",
      hashtags: ["공황", "가족"],
      body: "마음을 굳게 먹으면 된다는 아빠의 말. 걱정해서 하는 말인 건 안다. 그런데 나는 매일 아침 이미 있는 힘껏 굳게 먹고 나간다.",
    },
  ],
  sessions: [{ meditationId: "panic-grounding", time: "15:20", daysAgoList: [4, 13] }],
};
