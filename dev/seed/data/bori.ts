import type { SeedUser } from "../seedTypes";

export const BORI: SeedUser = {
  id: "bori",
  nickname: "보리누나",
  interests: ["반려동물", "애도", "가족"],
  joinedDaysAgo: 29,
  sharedEntries: [
    {
      writtenAt: { minutesAgo: 150 },
      emotion: "sadness",
      hashtags: ["반려동물", "애도"],
      body: "보리가 떠난 지 한 달. 아직도 현관문을 열 때 발밑을 조심한다. 몸이 기억하는 걸 굳이 고치고 싶지 않다.",
      empathyCount: 5,
      comments: [
        {
          authorId: "juniper",
          body: "I still buy the biscuits that Dad liked. Keep the habit for as long as you want it.",
        },
        { authorId: "saebyeok", body: "열네 해 동안 매일 마중 나왔으니까요. 천천히 하셔도 돼요." },
      ],
    },
    {
      writtenAt: { daysAgo: 2, time: "16:45" },
      emotion: "gratitude",
      hashtags: ["반려동물", "애도"],
      body: "동물병원에서 손편지가 왔다. 보리는 주사를 맞고도 꼬리를 흔들던 유일한 환자였다고. 나 말고도 보리를 기억하는 사람이 있다.",
      empathyCount: 3,
      comments: [{ authorId: "radio", body: "보리는 참 사랑 많은 친구였네요." }],
    },
    {
      writtenAt: { daysAgo: 5, time: "20:30" },
      emotion: "calm",
      hashtags: ["가족"],
      body: "엄마랑 말없이 콩나물을 다듬었다. 괜찮냐고 묻지 않아 줘서 오히려 괜찮아졌다.",
      empathyCount: 1,
    },
    {
      writtenAt: { daysAgo: 9, time: "18:20" },
      emotion: "lonely",
      hashtags: ["반려동물", "산책"],
      body: "저녁 여섯 시만 되면 할 일이 없다. 혼자 그 길을 걸어 봤는데 십 분밖에 안 걸렸다. 늘 사십 분 걸리던 길인데.",
      empathyCount: 1,
      comments: [
        {
          authorId: "mina",
          body: "All those stops for sniffing. I'll let my dog take as long as he likes tonight, for Bori.",
        },
      ],
    },
    {
      writtenAt: { daysAgo: 17, time: "14:00" },
      emotion: "anger",
      hashtags: ["애도"],
      body: '"또 한 마리 키우면 되지"라는 말을 오늘만 두 번 들었다. 나는 강아지가 필요한 게 아니라 보리가 보고 싶은 거다.',
      empathyCount: 1,
    },
    {
      writtenAt: { daysAgo: 21, time: "11:15" },
      emotion: "joy",
      hashtags: ["가족", "작은성취"],
      body: "조카가 보리 그림을 그려 줬다. 다리가 다섯 개길래 물어보니 하나는 꼬리란다. 오랜만에 소리 내서 웃었다.",
    },
  ],
};
