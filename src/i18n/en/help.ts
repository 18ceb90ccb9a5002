export const help = {
  title: "Help",
  contact: "Contact support",
  disclaimerTitle: "Bandi is not medical care",
  disclaimer:
    "It can't diagnose or treat anything, and nobody watches it for emergencies. A doctor or counsellor can help in ways that an app can't.",
  howItWorks: "How Bandi works",
  topics: {
    locking: {
      title: "Locked or shared",
      body: "Every entry starts locked. Unlock it to share it with members, and lock it again whenever you like.",
    },
    watts: {
      title: "Watts",
      body: "Earn 10 for the day's first entry, 2 for a comment and 5 for a meditation. Spend them to unlock meditations for good.",
    },
    offline: {
      title: "Without a connection",
      body: "You can still write, breathe, find help and play audio that you've played before. Entries sync when you're back online.",
    },
    filtering: {
      title: "Choose what you see",
      body: "Report or block from the ··· menu of any post or comment. Mute words and hashtags in Settings.",
    },
  },
};

export const about = {
  title: "About",
  version: "Version {{version}}",
  privacyTitle: "Privacy policy",
  privacy: {
    collection: {
      title: "What we keep",
      body: "Your e-mail address, nickname, interests and settings, what you write, your empathies, blocks and reports, and your meditation, watt and purchase records.",
    },
    visibility: {
      title: "Who sees it",
      body: "Members see your nickname, shared posts and comments. No member or moderator can open a locked entry.",
    },
    storage: {
      title: "Where it is stored",
      body: "On Google Firebase, encrypted in transit and at rest. It is not end-to-end encrypted, so those who run Bandi's servers have technical access.",
    },
    phone: {
      title: "What stays on your phone",
      body: "Drafts, searches, statistics, suggestions and the check for words of crisis never leave your phone.",
    },
    tracking: {
      title: "No ads, no tracking",
      body: "We use no analytics, and we never sell your data.",
    },
    deletion: {
      title: "Leaving",
      body: "Export your diary at any time. When you delete your account, your posts go at once and the rest within 30 days. Only purchase records are kept, for accounting.",
    },
  },
};

export const crisisHelp = {
  link: "Need help right now?",
  menuItem: "Get help now",
  title: "You don't have to get through this alone",
  description:
    "Someone is there to listen, day and night. If you are in danger right now, call {{emergencyNumber}}.",
  localEmergencyNumber: "your local emergency number",
  helplines: "Helplines",
  chooseCountry: "Choose a country",
  unknownRegion:
    "We have no helpline for your phone's region. Choose the country that you're in, or call your local emergency number.",
  emergency: "Emergency services",
  hours: "{{phoneNumber}} · 24 hours",
  call: "Call {{title}}, {{phoneNumber}}",
  cannotDial: "This device can't make calls. Dial {{phoneNumber}} from a phone.",
  breatheTitle: "Breathe with me",
  breatheDescription: "One minute. Works without a connection.",
  cardTitle: "That sounds really heavy",
  cardBody:
    "Keep writing if it helps. If you'd like to hear a voice, someone is there to listen right now.",
  cardAction: "Talk to someone",
};

export const breathe = {
  title: "Breathe",
  enableHaptics: "Turn vibration on",
  disableHaptics: "Turn vibration off",
  skip: "Skip to grounding",
  again: "Breathe again",
  inhale: {
    title: "Breathe in",
    hint: "Gently, through your nose",
  },
  exhale: {
    title: "Breathe out",
    hint: "Slowly, as if through a straw",
  },
  see: {
    title: "5 things you can see",
    hint: "Look around, and name them one by one.",
  },
  feel: {
    title: "4 things you can feel",
    hint: "The floor, your clothes, the air on your skin.",
  },
  hear: {
    title: "3 things you can hear",
    hint: "Near or far. Quiet sounds count too.",
  },
  smell: {
    title: "2 things you can smell",
    hint: "Or remember two smells that you like.",
  },
  taste: {
    title: "1 thing you can taste",
    hint: "A sip of water is enough.",
  },
  finished: {
    title: "You are here",
    hint: "Take as long as you need.",
  },
};
