export const comments = {
  count_one: "{{count, number}} comment",
  count_other: "{{count, number}} comments",
  onlyYou: "Only you can see these now.",
  emptyTitle: "No comments yet",
  emptyDescription: "A few kind words can mean a lot.",
  placeholder: "Say something kind…",
  send: "Send",
  options: "Comment options",
  ownMenuTitle: "Your comment",
  editTitle: "Edit your comment",
  deleteTitle: "Delete this comment?",
  deleteMessage: "It is erased for good. Watts that it earned today are taken back.",
};

export const activity = {
  title: "Activity",
  description: "Comments on your posts",
  unreadLabel: "Activity, new comments",
  new: "New",
  empty: "Comments on your posts will show here",
};

export const report = {
  title: {
    entry: "Report this post",
    comment: "Report this comment",
  },
  description: "A moderator will take a look. The author won't know who reported it.",
  reasons: {
    self_harm_concern: "Worried about this person",
    harassment: "Harassment or hate",
    dangerous_advice: "Dangerous advice",
    spam: "Spam",
    other: "Something else",
  },
  send: "Send report",
  sentToast: "Thank you. A moderator will take a look.",
};

export const safety = {
  hiddenAfterReview: "Hidden after review",
  hiddenHelpLink: "If things are hard, help is here",
  block: "Block",
  blockPerson: "Block this person",
  blockTitle: "Block {{nickname}}?",
  blockMessage:
    "You won't see their posts or comments, and they can't respond to your posts. You can undo this in Settings.",
  blockedToast: "{{nickname}} is blocked",
  blockedTitle: "Blocked people",
  unblock: "Unblock",
  noBlocks: "You haven't blocked anyone",
  noBlocksDescription: "You can block someone from the ··· menu of their post or comment.",
  mutedTitle: "Muted words",
  mutedDescription:
    "Posts and comments with these words stay out of your sight. Start with # to mute only a hashtag.",
  mutePlaceholder: "A word or #hashtag",
  noMutedTerms: "Nothing is muted",
};

export const moderation = {
  title: "Moderation",
  tabs: {
    reports: "Reports",
    hidden: "Hidden",
    accounts: "Accounts",
    catalogue: "Catalogue",
  },
  actions: {
    hide: "Hide",
    dismiss: "Dismiss",
    restore: "Restore",
  },
  checkFirst: "Check first",
  hiddenAutomatically: "Hidden automatically",
  lockedSince: "The author has since locked this entry, so its text can't be shown.",
  accountOptions: "Account options",
  suspend: "Suspend",
  suspended: "Suspended",
  liftSuspension: "Lift suspension",
  suspensionDescription:
    "A suspended member keeps their private diary, but can't share, comment, empathise or report.",
  refundFlag: "Refunded after spending",
  refundFlagDescription: "A purchase was refunded after its watts had been spent.",
  clearRefundFlag: "Clear the flag",
  noReports: "No open reports",
  noHiddenItems: "Nothing is hidden",
  noFlaggedAccounts: "No suspended or flagged accounts",
};

export const catalogue = {
  add: "Add an item",
  edit: "Edit item",
  inactive: "Inactive",
  title: "Title in English",
  titleKo: "Title in Korean",
  kind: "Kind",
  genre: "Genre",
  guided: "Guided meditation",
  topic: "Suggest for",
  topics: {
    morning: "Morning",
    evening: "Evening",
    body: "Body",
    panic: "Panic",
    depression: "Low mood",
    self_compassion: "Self-compassion",
    life: "Reflecting on life",
    sleep: "Sleep",
  },
  cover: "Cover",
  covers: {
    city: "City",
    dawn: "Dawn",
    dusk: "Dusk",
    forest: "Forest",
    lake: "Lake",
    night: "Night",
    rain: "Rain",
    waves: "Waves",
  },
  composerName: "Composer (for music)",
  durationSec: "Duration in seconds",
  priceWatts: "Price in watts",
  priceHint: "From 0, which is free, to 200",
  audioKey: "Audio file",
  audioKeyHint: "Its path on the media server",
  captions: "Captions",
  captionsHint: "One a line: 0:05 | English | Korean",
  isActive: "Active",
  isActiveHint: "An inactive item stays playable for those who unlocked it",
};
