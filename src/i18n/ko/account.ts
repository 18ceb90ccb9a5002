export const welcome = {
  signIn: "로그인",
  signUp: "가입하기",
  email: "이메일",
  password: "비밀번호",
  showPassword: "비밀번호 보기",
  hidePassword: "비밀번호 가리기",
  forgotPassword: "비밀번호를 잊으셨나요?",
  or: "또는",
  providers: {
    apple: "Apple로 계속하기",
    google: "Google로 계속하기",
  },
};

export const passwordReset = {
  title: "비밀번호 재설정",
  description: "새 비밀번호를 정할 수 있는 링크를 보내 드릴게요.",
  send: "링크 보내기",
  sentTitle: "메일함을 확인해 주세요",
  sentMessage: "{{email}} 계정이 있다면 링크가 곧 도착해요.",
};

export const onboarding = {
  title: "편하게 머물다 가세요",
  description: "다른 사람에게는 닉네임만 보여요.",
};

export const nickname = {
  label: "닉네임",
  hint: "2~16자",
  free: "사용할 수 있는 닉네임이에요",
  changeTitle: "닉네임 바꾸기",
  changeDescription: "예전 글과 댓글에도 새 닉네임이 보여요.",
};

export const interests = {
  title: "관심사",
  edit: "관심사 수정",
  prompt: "요즘 마음에 머무는 것은요?",
  description: "하나 이상 골라 주세요. 피드에 반영돼요.",
  addOwn: "직접 추가하기",
  suggestions: [
    "불안",
    "수면",
    "공황",
    "사랑",
    "가족",
    "직장",
    "음악",
    "애도",
    "작은성취",
    "공부",
    "반려동물",
  ],
};

export const guidelines = {
  title: "커뮤니티 약속",
  accept: "동의해요",
  topics: {
    kindness: {
      title: "다정하게 대해요",
      body: "힘든 날을 나누는 곳이에요. 모욕, 혐오, 괴롭힘은 안 돼요.",
    },
    safety: {
      title: "서로를 지켜요",
      body: "자해 방법, 의료 조언, 판매 글은 올리지 않아요.",
    },
    privacy: {
      title: "사생활을 존중해요",
      body: "여기서 읽은 이야기는 여기에만 남겨 두세요.",
    },
    reporting: {
      title: "걱정되면 알려 주세요",
      body: "운영자가 신고를 확인하고 글을 숨기거나 계정을 정지할 수 있어요.",
    },
  },
};

export const settings = {
  title: "설정",
  language: "언어",
  languages: {
    auto: "휴대폰 설정에 맞춤",
    en: "English",
    ko: "한국어",
  },
  appearance: "화면",
  colorModes: {
    light: "밝게",
    dark: "어둡게",
    auto: "자동",
  },
  accents: {
    green: "초록",
    blue: "파랑",
    violet: "보라",
    pink: "분홍",
    brown: "갈색",
  },
  signOut: "로그아웃",
  signOutTitle: "로그아웃할까요?",
  signOutMessage: "돌아오시면 일기가 그대로 있을 거예요.",
  unsyncedWarning_other:
    "{{count}}개 항목이 아직 동기화되지 않았어요. 여기서 다시 로그인할 때까지 이 휴대폰에만 남아요.",
  deleteAccount: "계정 삭제",
};

export const reminder = {
  title: "매일 알림",
  description: "하루를 돌아보도록 조용히 알려 드려요",
  time: "알림 시간",
  everyDayAt: "매일 {{time}}",
  permissionTitle: "반디의 알림이 꺼져 있어요",
  permissionDescription: "알림을 받으려면 휴대폰 설정에서 허용하거나 스위치를 다시 켜 주세요.",
  notificationTitle: "오늘 마음은 어떤가요?",
  notificationBody: "마음이 내키면 한두 줄이면 충분해요.",
};

export const appLock = {
  title: "앱 잠금",
  prompt: "일기 열기",
  lockedTitle: "반디가 잠겨 있어요",
  lockedDescription: "휴대폰의 생체 인증이나 암호로 열어 주세요.",
  open: "반디 열기",
};

export const deleteAccount = {
  title: "계정을 삭제할까요?",
  message: "일기, 글, 댓글, 와트가 영구히 삭제돼요. 일기를 간직하려면 먼저 내보내 주세요.",
  confirm: "영구 삭제",
  passwordHint: "본인 확인을 위해 비밀번호를 입력해 주세요.",
  providerHint: "본인 확인을 위해 한 번 더 로그인해요.",
};
