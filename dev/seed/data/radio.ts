import type { SeedUser } from "../seedTypes";

export const RADIO: SeedUser = {
  id: "radio",
  nickname: "퇴근길라디오",
  interests: ["직장", "음악", "사랑"],
  joinedDaysAgo: 72,
  sharedEntries: [
    {
      writtenAt: { minutesAgo: 62 },
      emotion: "tired",
      hashtags: ["직장", "음악"],
      body: '오늘 "넵"을 서른한 번 썼다. 집 앞에 다 와서도 듣던 노래가 안 끝나서 골목을 한 바퀴 더 돌았다. 그 3분이 오늘 유일하게 내 것이었다.',
      empathyCount: 3,
      comments: [
        { authorId: "dalpaengi", body: "내일은 좀 더 긴 노래로 골라 보세요. 고생 많으셨어요." },
      ],
    },
    {
      writtenAt: { minutesAgo: 780 },
      emotion: "joy",
      hashtags: ["사랑"],
      body: "지나가듯 말한 귤 얘기를 기억하고 한 봉지를 사 온 사람. 하얀 실까지 떼어서 건네준다. 사랑이 별건가 싶다.",
      empathyCount: 2,
      comments: [{ authorId: "moss", body: "Peeled and everything. That's the real thing." }],
    },
    {
      writtenAt: { daysAgo: 3, time: "19:15" },
      emotion: "anger",
      hashtags: ["직장"],
      body: "회의에서 내가 말했을 땐 조용하더니, 십 분 뒤 팀장님이 똑같이 말하자 다들 좋은 생각이란다. 화가 난다는 걸 인정하는 데 반나절이 걸렸다.",
      empathyCount: 2,
      comments: [
        {
          authorId: "mina",
          body: "This happened to me last week. It was a good idea when you said it.",
        },
      ],
    },
    {
      writtenAt: { daysAgo: 7, time: "21:45" },
      emotion: "anxiety",
      hashtags: ["직장", "불안"],
      body: "쉬는 날인데 메신저 알림 소리가 자꾸 들리는 것 같다. 확인해 보면 아무것도 없다. 휴대폰을 서랍에 넣고 나도 이불에 넣었다.",
      empathyCount: 1,
    },
    {
      writtenAt: { daysAgo: 15, time: "22:30" },
      emotion: "calm",
      hashtags: ["음악", "수면"],
      body: "불을 끄고 고등학생 때 듣던 앨범을 틀었다. 그때 걱정하던 일들이 하나도 기억나지 않는다. 지금 걱정도 그렇게 되겠지.",
    },
    {
      writtenAt: { daysAgo: 22, time: "18:05" },
      emotion: "gratitude",
      hashtags: ["직장", "작은성취"],
      body: '처음으로 정시에 "먼저 들어가겠습니다" 하고 일어났다. 옆자리 후배가 따라 일어나며 작게 고맙다고 했다.',
    },
  ],
};
