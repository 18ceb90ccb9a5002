export const app = {
  name: "반디",
  tagline: "무거운 날을 비추는 작은 불빛.",
  home: "홈",
};

export const common = {
  add: "추가",
  back: "뒤로",
  cancel: "취소",
  characterCount: "{{length, number}} / {{maxLength, number}}",
  close: "닫기",
  continue: "계속하기",
  delete: "삭제",
  deleted: "삭제했어요",
  discard: "버리기",
  discardMessage: "바꾼 내용이 아직 저장되지 않았어요.",
  discardTitle: "바꾼 내용을 버릴까요?",
  done: "완료",
  edit: "수정",
  goBack: "돌아가기",
  loading: "불러오는 중",
  menu: "메뉴",
  minimize: "작게 보기",
  next: "다음",
  none: "없음",
  off: "끔",
  remove: "{{name}} 빼기",
  retry: "다시 시도",
  save: "저장",
  saved: "저장했어요",
  showMore: "더 보기",
};

export const tabs = {
  Feed: "피드",
  Meditate: "명상",
  Sounds: "소리",
  Statistics: "통계",
  Profile: "프로필",
};

export const states = {
  offline: {
    title: "인터넷 연결이 필요해요",
    description: "다시 연결되면 바로 불러올게요.",
  },
  error: {
    title: "불러오지 못했어요",
    description: "잠깐 문제가 생겼어요. 다시 시도해 주세요.",
  },
  crash: {
    title: "문제가 생겼어요",
    description: "써 둔 글은 지워지지 않았어요. 다시 시도해 주세요.",
  },
  offlineNotice: "오프라인이에요. 저장해 둔 내용을 보여 드려요.",
  refreshFailedNotice: "새로 고치지 못했어요. 저장해 둔 내용을 보여 드려요.",
};

export const time = {
  justNow: "방금",
  minutesAgo: "{{minuteCount}}분 전",
  hoursAgo: "{{hourCount}}시간 전",
  daysAgo_other: "{{count}}일 전",
  minutes: "{{minuteCount}}분",
};

/** Patterns for `format` of date-fns. */
export const datePatterns = {
  dateTime: "M월 d일 a h:mm",
  day: "M월 d일 EEEE",
  dayOfMonth: "d",
  dayWithYear: "yyyy년 M월 d일",
  month: "M월",
  monthWithYear: "yyyy년 M월",
  time: "a h:mm",
  weekday: "EEE",
  weekdayInitial: "EEEEE",
};

export const emotions = {
  joy: "기쁨",
  calm: "평온",
  gratitude: "감사",
  sadness: "슬픔",
  anxiety: "불안",
  anger: "분노",
  tired: "지침",
  lonely: "외로움",
};
