import type { SeedUser } from "../seedTypes";

export const DALPAENGI: SeedUser = {
  id: "dalpaengi",
  nickname: "느린달팽이",
  interests: ["공부", "불안", "작은성취"],
  joinedDaysAgo: 64,
  sharedEntries: [
    {
      writtenAt: { minutesAgo: 320 },
      emotion: "anxiety",
      hashtags: ["공부", "불안"],
      body: "시험까지 40일. 책을 펴면 늦은 것 같고, 덮으면 더 늦는 것 같다. 일단 타이머를 25분만 맞췄다. 40일은 모르겠고 25분은 할 수 있으니까.",
      empathyCount: 3,
      comments: [
        { authorId: "paper-boat", body: "Setting mine for 25 too. See you at the break." },
        { authorId: "bori", body: "25분씩 가다 보면 도착해 있을 거예요. 밥은 꼭 챙겨 드세요." },
      ],
    },
    {
      writtenAt: { daysAgo: 2, time: "12:40" },
      emotion: "joy",
      hashtags: ["공부", "작은성취"],
      body: "세 번 연속 틀리던 유형을 오늘 처음 맞혔다. 독서실이라 소리는 못 지르고 발가락만 꼼지락거렸다.",
      empathyCount: 2,
      comments: [{ authorId: "saebyeok", body: "제가 대신 소리 질러 드릴게요. 와아!" }],
    },
    {
      writtenAt: { daysAgo: 5, time: "23:20" },
      emotion: "lonely",
      hashtags: ["공부"],
      body: "단체 대화방에 합격 소식이 올라왔다. 진심으로 축하한다고 썼고, 진심으로 조금 울었다. 둘 다 진심이었다.",
      empathyCount: 1,
      comments: [
        { authorId: "radio", body: "둘 다 진심일 수 있어요. 그 와중에 축하를 건넨 마음이 멋져요." },
      ],
    },
    {
      writtenAt: { daysAgo: 11, time: "07:35" },
      emotion: "gratitude",
      hashtags: ["가족", "공부"],
      body: '도시락 뚜껑에 아빠 글씨로 쪽지가 붙어 있었다. "안 돼도 우리 딸." 밥이 좀 짰다.',
      empathyCount: 1,
    },
    {
      writtenAt: { daysAgo: 19, time: "22:50" },
      emotion: "tired",
      hashtags: ["공부", "수면"],
      body: "오늘 공부한 시간 두 시간. 자책한 시간 여섯 시간. 내일은 자책이라도 좀 줄여 봐야지.",
    },
    {
      writtenAt: { daysAgo: 28, time: "17:10" },
      emotion: "calm",
      hashtags: ["산책"],
      body: "이어폰 없이 동네를 한 바퀴 돌았다. 외울 것이 하나도 없는 소리들이 좋았다.",
    },
  ],
};
