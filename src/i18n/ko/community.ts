export const comments = {
  count_other: "댓글 {{count, number}}개",
  onlyYou: "지금은 나에게만 보여요.",
  emptyTitle: "아직 댓글이 없어요",
  emptyDescription: "다정한 한마디가 큰 힘이 돼요.",
  placeholder: "다정한 말을 남겨 주세요…",
  send: "보내기",
  options: "댓글 메뉴",
  ownMenuTitle: "내 댓글",
  editTitle: "댓글 수정",
  deleteTitle: "이 댓글을 삭제할까요?",
  deleteMessage: "영구히 지워져요. 오늘 이 댓글로 받은 와트는 회수돼요.",
};

export const activity = {
  title: "활동",
  description: "내 글에 달린 댓글",
  unreadLabel: "활동, 새 댓글 있음",
  new: "새 댓글",
  empty: "내 글에 달린 댓글이 여기에 보여요",
};

export const report = {
  title: {
    entry: "이 글 신고하기",
    comment: "이 댓글 신고하기",
  },
  description: "운영자가 확인해요. 작성자는 누가 신고했는지 알 수 없어요.",
  reasons: {
    self_harm_concern: "이 사람이 걱정돼요",
    harassment: "괴롭힘 또는 혐오",
    dangerous_advice: "위험한 조언",
    spam: "스팸",
    other: "그 밖의 이유",
  },
  send: "신고 보내기",
  sentToast: "고마워요. 운영자가 확인할게요.",
};

export const safety = {
  hiddenAfterReview: "검토 후 숨김 처리됨",
  hiddenHelpLink: "힘들다면 도움을 받을 수 있어요",
  block: "차단",
  blockPerson: "이 사람 차단하기",
  blockTitle: "{{nickname}} 님을 차단할까요?",
  blockMessage:
    "이 사람의 글과 댓글이 보이지 않고, 내 글에 반응을 남길 수 없게 돼요. 설정에서 해제할 수 있어요.",
  blockedToast: "{{nickname}} 님을 차단했어요",
  blockedTitle: "차단한 사람",
  unblock: "차단 해제",
  noBlocks: "차단한 사람이 없어요",
  noBlocksDescription: "글이나 댓글의 ··· 메뉴에서 차단할 수 있어요.",
  mutedTitle: "숨긴 단어",
  mutedDescription:
    "이 단어가 들어간 글과 댓글은 보이지 않아요. 해시태그만 숨기려면 #으로 시작해 주세요.",
  mutePlaceholder: "단어 또는 #해시태그",
  noMutedTerms: "숨긴 단어가 없어요",
};

export const moderation = {
  title: "운영",
  tabs: {
    reports: "신고",
    hidden: "숨김",
    accounts: "계정",
    catalogue: "콘텐츠",
  },
  actions: {
    hide: "숨기기",
    dismiss: "기각",
    restore: "복원",
  },
  checkFirst: "먼저 확인",
  hiddenAutomatically: "자동으로 숨김",
  lockedSince: "작성자가 글을 잠가서 내용을 볼 수 없어요.",
  accountOptions: "계정 메뉴",
  suspend: "정지하기",
  suspended: "정지됨",
  liftSuspension: "정지 해제",
  suspensionDescription:
    "정지된 회원은 비공개 일기는 쓸 수 있지만 공유, 댓글, 공감, 신고는 할 수 없어요.",
  refundFlag: "사용 후 환불",
  refundFlagDescription: "와트를 사용한 뒤에 구매가 환불되었어요.",
  clearRefundFlag: "표시 지우기",
  noReports: "처리할 신고가 없어요",
  noHiddenItems: "숨긴 글이 없어요",
  noFlaggedAccounts: "정지되거나 표시된 계정이 없어요",
};

export const catalogue = {
  add: "콘텐츠 추가",
  edit: "콘텐츠 수정",
  inactive: "비활성",
  title: "영어 제목",
  titleKo: "한국어 제목",
  kind: "종류",
  genre: "장르",
  guided: "가이드 명상",
  topic: "추천 상황",
  topics: {
    morning: "아침",
    evening: "저녁",
    body: "몸",
    panic: "공황",
    depression: "우울",
    self_compassion: "자기 자비",
    life: "삶 돌아보기",
    sleep: "수면",
  },
  cover: "표지",
  covers: {
    city: "도시",
    dawn: "새벽",
    dusk: "노을",
    forest: "숲",
    lake: "호수",
    night: "밤",
    rain: "비",
    waves: "파도",
  },
  composerName: "작곡가 (음악)",
  durationSec: "길이 (초)",
  priceWatts: "가격 (와트)",
  priceHint: "0(무료)부터 200까지",
  audioKey: "오디오 파일",
  audioKeyHint: "미디어 서버의 파일 경로",
  captions: "자막",
  captionsHint: "한 줄에 하나씩: 0:05 | 영어 | 한국어",
  isActive: "활성",
  isActiveHint: "비활성이어도 이미 연 회원은 계속 들을 수 있어요",
};
