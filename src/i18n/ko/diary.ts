export const feed = {
  tabs: {
    interests: "내 관심사",
    all: "전체",
  },
  checkIn: "오늘 마음은 어떤가요?",
  write: "쓰기",
  empty: "아직 글이 없어요 — 첫 글을 남겨 보세요",
  newPosts: "새 글",
  follow: "팔로우",
  following: "팔로잉",
};

export const entry = {
  postTitle: "글",
  diaryTitle: "일기",
  count_other: "글 {{count, number}}개",
  writeEntry: "일기 쓰기",
  options: "글 메뉴",
  ownMenuTitle: "내 글",
  empathy: "나도 그래요 · {{empathyCount}}",
  waitingToSync: "동기화 대기 중",
  notSynced: "이 휴대폰에만 있어요. {{cause}}",
  lock: "잠그기",
  lockedToast: "비공개 일기로 옮겼어요",
  unlock: "잠금 풀고 공유하기",
  shareTitle: "이 글을 공유할까요?",
  shareMessage: "모든 회원이 내 닉네임과 함께 읽을 수 있어요. 언제든 다시 잠글 수 있어요.",
  sharedToast: "공유한 글로 옮겼어요",
  deleteTitle: "이 글을 삭제할까요?",
  deleteMessage: "글과 댓글이 영구히 지워져요. 오늘 이 글로 받은 와트는 회수돼요.",
  unavailable: "더 이상 볼 수 없는 글이에요",
  unavailableDescription: "비공개로 바뀌었거나 삭제되었을 수 있어요.",
};

export const composer = {
  emotionPrompt: "지금 마음은 어떤가요?",
  pastEmotionPrompt: "그날 마음은 어땠나요?",
  changeDay: "날짜 바꾸기",
  chooseDay: "어느 날의 이야기인가요?",
  bodyLabel: "글 내용",
  bodyPlaceholder: "마음에 있는 것을 적어 보세요. 한 줄이면 충분해요.",
  hashtag: "해시태그",
  addHashtag: "해시태그 추가",
  lockLabel: "나만 볼 수 있게 잠그기",
  locked: "잠금",
  lockedDescription: "나만 읽을 수 있어요",
  shared: "공개",
  sharedDescription: "모든 회원이 읽을 수 있어요",
  share: "공유",
  draftRestored: "저장하지 않고 남겨 둔 임시 글이에요.",
  discardDraft: "임시 글 버리기",
  savedOffline: "휴대폰에 저장했어요. 다시 연결되면 동기화돼요.",
  saveFailed: "저장하지 못했지만 글은 그대로 있어요. {{cause}}",
  entryChanged:
    "수정을 시작한 뒤에 이 글이 바뀌었거나 잠겼어요. 쓰던 내용은 그대로 있으니 저장하기 전에 내용과 잠금을 확인해 주세요.",
};

export const profile = {
  tabs: {
    shared: "공유한 글",
    private: "비공개 일기",
  },
  empty: {
    shared: "아직 공유한 글이 없어요",
    private: "일기는 한 줄에서 시작돼요",
  },
};

export const calendar = {
  previousMonth: "이전 달",
  nextMonth: "다음 달",
  previousYear: "이전 해",
  nextYear: "다음 해",
  yearOverview: "색으로 보는 한 해",
  emptyYear: "이 해에는 쓴 글이 없어요.",
  meditated: "명상함",
  noEntry: "기록 없음",
  writeForDay: "이날의 일기 쓰기",
  loadFailed: "이달의 기록을 불러오지 못했어요",
};

export const search = {
  title: "내 일기 검색",
  placeholder: "단어 또는 #해시태그",
  loading: "일기를 여는 중: {{loadedCount, number}} / {{totalCount, number}}",
  empty: "찾은 글이 없어요",
  emptyDescription: "다른 단어로 찾거나 필터를 꺼 보세요.",
};

export const statistics = {
  range: "{{dayCount}}일",
  empty: "감정을 기록하면 통계를 볼 수 있어요",
  mostOften: "가장 자주",
  tie: "공동 1위",
  summary: "가장 자주: {{names}}",
  tieSummary: "똑같이 자주: {{names}}",
  emotionCount_other: "{{name}}: {{count}}번, {{percentage}}%",
  dayByDay: "날짜별로",
};

export const insights = {
  title: "지난 30일 동안",
  hashtag:
    "#{{hashtag}} 글 {{entryCount}}개 중 {{emotionCount}}개에 ‘{{emotion}}’ 감정을 남겼어요.",
  withMeditation:
    "기쁨, 평온, 감사를 주로 느낀 날은 명상한 {{dayCount}}일 중 {{positiveDayCount}}일,",
  withoutMeditation: "명상하지 않은 {{dayCount}}일 중 {{positiveDayCount}}일이었어요.",
  disclaimer: "횟수를 센 것일 뿐, 원인을 뜻하지는 않아요.",
};
