export const help = {
  title: "도움말",
  contact: "문의하기",
  disclaimerTitle: "반디는 의료 서비스가 아니에요",
  disclaimer:
    "진단이나 치료를 대신할 수 없고, 위급 상황을 지켜보는 사람도 없어요. 의사나 상담사는 앱이 줄 수 없는 도움을 줄 수 있어요.",
  howItWorks: "반디 사용법",
  topics: {
    locking: {
      title: "잠금과 공유",
      body: "모든 글은 잠긴 채로 시작해요. 잠금을 풀면 회원들과 공유되고, 언제든 다시 잠글 수 있어요.",
    },
    watts: {
      title: "와트",
      body: "하루의 첫 글은 10, 댓글은 2, 명상은 5와트를 받아요. 와트로 연 명상은 계속 들을 수 있어요.",
    },
    offline: {
      title: "인터넷이 없을 때",
      body: "글쓰기, 호흡, 도움 받기, 전에 들은 소리 재생은 그대로 할 수 있어요. 글은 다시 연결되면 동기화돼요.",
    },
    filtering: {
      title: "보고 싶은 것만 보기",
      body: "글이나 댓글의 ··· 메뉴에서 신고하거나 차단할 수 있어요. 단어와 해시태그는 설정에서 숨겨요.",
    },
  },
};

export const about = {
  title: "반디 소개",
  version: "버전 {{version}}",
  privacyTitle: "개인정보 처리방침",
  privacy: {
    collection: {
      title: "보관하는 정보",
      body: "이메일 주소, 닉네임, 관심사와 설정, 작성한 글, 공감·차단·신고 내역, 명상·와트·구매 기록을 보관해요.",
    },
    visibility: {
      title: "볼 수 있는 사람",
      body: "회원에게는 닉네임, 공유한 글, 댓글이 보여요. 잠근 글은 다른 회원도 운영자도 열 수 없어요.",
    },
    storage: {
      title: "저장되는 곳",
      body: "Google Firebase에 암호화해 전송하고 저장해요. 종단 간 암호화는 아니어서 서버 관리자는 기술적으로 접근할 수 있어요.",
    },
    phone: {
      title: "휴대폰에만 남는 것",
      body: "임시 글, 검색, 통계, 추천, 위기 표현 확인은 휴대폰 밖으로 나가지 않아요.",
    },
    tracking: {
      title: "광고와 추적이 없어요",
      body: "분석 도구를 쓰지 않고, 정보를 판매하지 않아요.",
    },
    deletion: {
      title: "떠날 때",
      body: "일기는 언제든 내보낼 수 있어요. 계정을 삭제하면 공유한 글은 바로, 나머지는 30일 안에 지워져요. 구매 기록만 회계를 위해 남아요.",
    },
  },
};

export const crisisHelp = {
  link: "지금 도움이 필요한가요?",
  menuItem: "지금 도움 받기",
  title: "혼자 견디지 않아도 괜찮아요",
  description:
    "밤낮없이 이야기를 들어 줄 사람이 있어요. 지금 위험하다면 {{emergencyNumber}}에 전화해 주세요.",
  localEmergencyNumber: "현지 긴급 번호",
  helplines: "상담 전화",
  chooseCountry: "국가 선택",
  unknownRegion:
    "휴대폰에 설정된 지역의 상담 전화 정보가 없어요. 지금 있는 국가를 고르거나 현지 긴급 번호로 전화해 주세요.",
  emergency: "긴급 신고",
  hours: "{{phoneNumber}} · 24시간",
  call: "{{title}} {{phoneNumber}}에 전화하기",
  cannotDial: "이 기기에서는 전화를 걸 수 없어요. 다른 전화로 {{phoneNumber}}에 걸어 주세요.",
  breatheTitle: "함께 호흡해요",
  breatheDescription: "1분이면 돼요. 인터넷 없이도 할 수 있어요.",
  cardTitle: "많이 힘드신 것 같아요",
  cardBody:
    "도움이 된다면 계속 써 주세요. 누군가의 목소리가 필요하다면 지금 들어 줄 사람이 있어요.",
  cardAction: "이야기 나누기",
};

export const breathe = {
  title: "호흡",
  enableHaptics: "진동 켜기",
  disableHaptics: "진동 끄기",
  skip: "감각 깨우기로 넘어가기",
  again: "다시 호흡하기",
  inhale: {
    title: "들이쉬어요",
    hint: "코로 부드럽게",
  },
  exhale: {
    title: "내쉬어요",
    hint: "빨대를 불듯 천천히",
  },
  see: {
    title: "보이는 것 5가지",
    hint: "주위를 둘러보고 하나씩 이름을 불러 보세요.",
  },
  feel: {
    title: "닿아 있는 것 4가지",
    hint: "바닥, 옷, 살갗에 닿는 공기를 느껴 보세요.",
  },
  hear: {
    title: "들리는 소리 3가지",
    hint: "가깝든 멀든, 작은 소리도 좋아요.",
  },
  smell: {
    title: "냄새 2가지",
    hint: "좋아하는 냄새를 떠올려도 좋아요.",
  },
  taste: {
    title: "맛 1가지",
    hint: "물 한 모금이면 충분해요.",
  },
  finished: {
    title: "지금, 여기에 있어요",
    hint: "필요한 만큼 머물러도 괜찮아요.",
  },
};
