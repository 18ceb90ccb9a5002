export const app = {
  name: "Bandi",
  tagline: "A small light for heavy days.",
  home: "Home",
};

export const common = {
  add: "Add",
  back: "Back",
  cancel: "Cancel",
  characterCount: "{{length, number}} / {{maxLength, number}}",
  close: "Close",
  continue: "Continue",
  delete: "Delete",
  deleted: "Deleted",
  discard: "Discard",
  discardMessage: "What you changed here has not been saved.",
  discardTitle: "Discard your changes?",
  done: "Done",
  edit: "Edit",
  goBack: "Go back",
  loading: "Loading",
  menu: "Menu",
  minimize: "Minimise",
  next: "Next",
  none: "None",
  off: "Off",
  remove: "Remove {{name}}",
  retry: "Retry",
  save: "Save",
  saved: "Saved",
  showMore: "Show more",
};

export const tabs = {
  Feed: "Feed",
  Meditate: "Meditate",
  Sounds: "Sounds",
  Statistics: "Statistics",
  Profile: "Profile",
};

export const states = {
  offline: {
    title: "Needs a connection",
    description: "This will load as soon as you're back online.",
  },
  error: {
    title: "This didn't load",
    description: "It isn't anything you did. Please try again.",
  },
  crash: {
    title: "Something went wrong",
    description: "Nothing you wrote has been deleted. Please try again.",
  },
  offlineNotice: "Offline. Showing what was saved earlier.",
  refreshFailedNotice: "Couldn't refresh. Showing what was saved earlier.",
};

export const time = {
  justNow: "just now",
  minutesAgo: "{{minuteCount}} min ago",
  hoursAgo: "{{hourCount}} h ago",
  daysAgo_one: "{{count}} day ago",
  daysAgo_other: "{{count}} days ago",
  minutes: "{{minuteCount}} min",
};

/** Patterns for `format` of date-fns. */
export const datePatterns = {
  dateTime: "d MMM, h:mm aaa",
  day: "EEEE, d MMM",
  dayOfMonth: "d",
  dayWithYear: "d MMM yyyy",
  month: "MMMM",
  monthWithYear: "MMMM yyyy",
  time: "h:mm aaa",
  weekday: "EEE",
  weekdayInitial: "EEEEE",
};

export const emotions = {
  joy: "Joy",
  calm: "Calm",
  gratitude: "Gratitude",
  sadness: "Sadness",
  anxiety: "Anxiety",
  anger: "Anger",
  tired: "Tired",
  lonely: "Lonely",
};
