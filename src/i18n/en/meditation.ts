export const meditation = {
  kinds: {
    daily: "Daily",
    deep: "Deep",
    sleep: "Sleep",
    music: "Music",
    nature: "Nature",
  },
  genres: {
    all: "All",
    new_age: "New age",
    hip_hop: "Hip-hop",
    nature: "Nature",
    sleep: "Sleep",
  },
  sections: {
    daily: {
      title: "Daily",
      description: "Look back on your day",
    },
    deep: {
      title: "Deep",
      description: "Reflect on your life",
    },
    sleep: {
      title: "Sleep & Music",
      description: "Wind down and drift off",
    },
  },
  dayPeriods: {
    morning: "For this morning",
    afternoon: "For this afternoon",
    evening: "For this evening",
    night: "For tonight",
  },
  loops: "loops",
  credit: "by {{composerName}}",
  unlocked: "Unlocked",
  empty: "Meditations are on their way",
  noSounds: "No sounds here yet",
  suggestion: "If you'd like, this may help a little",
  dismissSuggestion: "Not now",
};

export const unlock = {
  price: "Price",
  permanent: "yours for good",
  missingWatts:
    "You need {{missingWatts}} more. Writing, commenting and meditating all earn watts.",
  unlock: "Unlock",
  getWatts: "Get watts",
};

export const player = {
  play: "Play",
  pause: "Pause",
  playAgain: "Play again",
  stop: "Stop",
  skipBack: "Back 15 seconds",
  skipForward: "Forward 15 seconds",
  position: "Position",
  showCaptions: "Show captions",
  hideCaptions: "Hide captions",
  addSound: "Add a sound",
  backgroundSound: "Background sound",
  backgroundVolume: "Background volume",
  backgroundSoundError: "Couldn't play the background sound",
  error: "Couldn't play this — retry",
  ended: "Thank you for taking this time.",
  looping: "Plays until you stop it",
  minutesLeft: "{{minuteCount}} min left",
  finishToEarn: "finish to earn {{rewardAmount}} watts",
  completed: "Session complete",
  earned: "+{{earnedWatts}} watts",
};

export const sleepTimer = {
  title: "Sleep timer",
  endsAt: "Fades out at {{time}}",
  startsWithPlayback: "Starts when you play",
};

export const watts = {
  title: "Watts",
  unit_one: "watt",
  unit_other: "watts",
  amount_one: "{{count}} watt",
  amount_other: "{{count}} watts",
  balance: "Your balance",
  balanceLabel: "Balance: {{wattBalance}} watts",
  buy: "Buy {{packWatts}} watts · ₩{{amountKrw, number}}",
  buyingUnavailable: "Buying watts is not available. You can earn them every day.",
  purchaseResults: {
    paid: "{{packWatts}} watts added. Thank you!",
    pending: "Your watts will arrive as soon as the payment is confirmed.",
    failed: "The payment didn't go through.",
    refunded: "This payment was refunded.",
  },
  earnToday: "Earn today",
  ways: {
    entry: "Write",
    comment: "Comment",
    meditation: "Meditate",
  },
  progress: "{{rewardCount}} of {{dailyCap}}",
  history: "History",
  emptyHistory: "Your first entry earns your first watts",
  earned: {
    entry: "+{{earnedWatts}} watts for today's entry",
    comment: "+{{earnedWatts}} watts for your kind words",
    meditation: "+{{earnedWatts}} watts for meditating",
  },
  reversed: "Deleted. {{reversedWatts}} watts were taken back.",
  credits: {
    entry: "First entry of the day",
    comment: "Left a comment",
    meditation: "Finished a meditation",
    purchase: "Bought watts",
    refund: "Refund adjustment",
  },
  debits: {
    entry: "Deleted an entry",
    comment: "Deleted a comment",
    meditation: "Meditation reward taken back",
    unlock: "Unlocked",
    purchase: "Purchase taken back",
    refund: "Purchase refunded",
  },
};
