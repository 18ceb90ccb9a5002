export const feed = {
  tabs: {
    interests: "My interests",
    all: "All",
  },
  checkIn: "How are you today?",
  write: "Write",
  empty: "No posts yet — write the first one",
  newPosts: "New posts",
  follow: "Follow",
  following: "Following",
};

export const entry = {
  postTitle: "Post",
  diaryTitle: "Diary",
  count_one: "{{count, number}} entry",
  count_other: "{{count, number}} entries",
  writeEntry: "Write an entry",
  options: "Post options",
  ownMenuTitle: "Your entry",
  empathy: "I feel this too · {{empathyCount}}",
  waitingToSync: "Waiting to sync",
  notSynced: "Only on this phone. {{cause}}",
  lock: "Lock",
  lockedToast: "Moved to your private diary",
  unlock: "Unlock and share",
  shareTitle: "Share this entry?",
  shareMessage:
    "Every member will be able to read it, under your nickname. You can lock it again at any time.",
  sharedToast: "Moved to your shared posts",
  deleteTitle: "Delete this entry?",
  deleteMessage:
    "Its text and comments are erased for good. Watts that it earned today are taken back.",
  unavailable: "This post is no longer available",
  unavailableDescription: "It may have been made private or removed.",
};

export const composer = {
  emotionPrompt: "How do you feel?",
  pastEmotionPrompt: "How did you feel?",
  changeDay: "Change day",
  chooseDay: "Which day is this about?",
  bodyLabel: "Your entry",
  bodyPlaceholder: "Whatever is on your mind. A line is enough.",
  hashtag: "Hashtag",
  addHashtag: "Add a hashtag",
  lockLabel: "Locked, so only you can read this",
  locked: "Locked",
  lockedDescription: "Only you can read this",
  shared: "Unlocked",
  sharedDescription: "Every member can read this",
  share: "Share",
  draftRestored: "This is the draft that you left unsaved.",
  discardDraft: "Discard draft",
  savedOffline: "Saved on this phone. It will sync when you're back online.",
  saveFailed: "Not saved, but your text is still here. {{cause}}",
  entryChanged:
    "This entry was changed or locked after you began editing. Your text is kept: check it and the lock before you save.",
};

export const profile = {
  tabs: {
    shared: "My shared posts",
    private: "My private diary",
  },
  empty: {
    shared: "You haven't shared anything yet",
    private: "Your diary starts with one line",
  },
};

export const calendar = {
  previousMonth: "Previous month",
  nextMonth: "Next month",
  previousYear: "Previous year",
  nextYear: "Next year",
  yearOverview: "Year in colours",
  emptyYear: "No entries in this year.",
  meditated: "Meditated",
  noEntry: "No entry",
  writeForDay: "Write about this day",
  loadFailed: "This month didn't load",
};

export const search = {
  title: "Search my diary",
  placeholder: "Words or #hashtags",
  loading: "Opening your diary: {{loadedCount, number}} of {{totalCount, number}}",
  empty: "Nothing found",
  emptyDescription: "Try other words, or clear a filter.",
};

export const statistics = {
  range: "{{dayCount}} days",
  empty: "Record an emotion to see your statistics",
  mostOften: "most often",
  tie: "A tie",
  summary: "Most often: {{names}}",
  tieSummary: "Equally often: {{names}}",
  emotionCount_one: "{{name}}: {{count}} entry, {{percentage}}%",
  emotionCount_other: "{{name}}: {{count}} entries, {{percentage}}%",
  dayByDay: "Day by day",
};

export const insights = {
  title: "In the last 30 days",
  hashtag:
    "With #{{hashtag}}, you chose {{emotion}} in {{emotionCount}} of {{entryCount}} entries.",
  withMeditation:
    "You felt mostly joy, calm or gratitude on {{positiveDayCount}} of {{dayCount}} days with a meditation,",
  withoutMeditation: "and on {{positiveDayCount}} of {{dayCount}} days without.",
  disclaimer: "These are counts, not causes.",
};
