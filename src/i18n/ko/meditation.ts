export const meditation = {
  kinds: {
    daily: "데일리",
    deep: "깊은 명상",
    sleep: "수면",
    music: "음악",
    nature: "자연",
  },
  genres: {
    all: "전체",
    new_age: "뉴에이지",
    hip_hop: "힙합",
    nature: "자연",
    sleep: "수면",
  },
  sections: {
    daily: {
      title: "데일리",
      description: "하루를 돌아봐요",
    },
    deep: {
      title: "깊은 명상",
      description: "삶을 들여다봐요",
    },
    sleep: {
      title: "수면과 음악",
      description: "긴장을 풀고 잠들어요",
    },
  },
  dayPeriods: {
    morning: "오늘 아침에",
    afternoon: "오늘 오후에",
    evening: "오늘 저녁에",
    night: "오늘 밤에",
  },
  loops: "반복",
  credit: "{{composerName}} 작곡",
  unlocked: "열림",
  empty: "명상을 준비하고 있어요",
  noSounds: "아직 소리가 없어요",
  suggestion: "괜찮다면, 조금 도움이 될 거예요",
  dismissSuggestion: "다음에",
};

export const unlock = {
  price: "가격",
  permanent: "한 번 열면 계속",
  missingWatts: "{{missingWatts}}와트가 더 필요해요. 글, 댓글, 명상으로 모을 수 있어요.",
  unlock: "열기",
  getWatts: "와트 얻기",
};

export const player = {
  play: "재생",
  pause: "일시 정지",
  playAgain: "다시 듣기",
  stop: "정지",
  skipBack: "15초 뒤로",
  skipForward: "15초 앞으로",
  position: "재생 위치",
  showCaptions: "자막 보기",
  hideCaptions: "자막 숨기기",
  addSound: "배경음 더하기",
  backgroundSound: "배경음",
  backgroundVolume: "배경음 크기",
  backgroundSoundError: "배경음을 재생하지 못했어요",
  error: "재생하지 못했어요 — 다시 시도해 주세요",
  ended: "시간을 내어 주어서 고마워요.",
  looping: "멈출 때까지 재생돼요",
  minutesLeft: "{{minuteCount}}분 남음",
  finishToEarn: "끝까지 들으면 {{rewardAmount}}와트",
  completed: "명상 완료",
  earned: "+{{earnedWatts}}와트",
};

export const sleepTimer = {
  title: "수면 타이머",
  endsAt: "{{time}}에 서서히 꺼져요",
  startsWithPlayback: "재생하면 시작돼요",
};

export const watts = {
  title: "와트",
  unit_other: "와트",
  amount_other: "{{count}}와트",
  balance: "내 잔액",
  balanceLabel: "잔액: {{wattBalance}}와트",
  buy: "{{packWatts}}와트 구매 · ₩{{amountKrw, number}}",
  buyingUnavailable: "지금은 와트를 구매할 수 없어요. 매일 모을 수 있어요.",
  purchaseResults: {
    paid: "{{packWatts}}와트가 들어왔어요. 고마워요!",
    pending: "결제가 확인되는 대로 와트가 들어와요.",
    failed: "결제가 이루어지지 않았어요.",
    refunded: "환불된 결제예요.",
  },
  earnToday: "오늘 모으기",
  ways: {
    entry: "글쓰기",
    comment: "댓글",
    meditation: "명상",
  },
  progress: "{{rewardCount}} / {{dailyCap}}",
  history: "내역",
  emptyHistory: "첫 글을 쓰면 첫 와트를 받아요",
  earned: {
    entry: "오늘의 글로 +{{earnedWatts}}와트",
    comment: "다정한 댓글로 +{{earnedWatts}}와트",
    meditation: "명상으로 +{{earnedWatts}}와트",
  },
  reversed: "삭제했어요. {{reversedWatts}}와트가 회수되었어요.",
  credits: {
    entry: "하루의 첫 글",
    comment: "댓글 남김",
    meditation: "명상 완료",
    purchase: "와트 구매",
    refund: "환불 조정",
  },
  debits: {
    entry: "글 삭제",
    comment: "댓글 삭제",
    meditation: "명상 보상 회수",
    unlock: "명상 열기",
    purchase: "구매 취소",
    refund: "구매 환불",
  },
};
