export const welcome = {
  signIn: "Sign in",
  signUp: "Create account",
  email: "E-mail",
  password: "Password",
  showPassword: "Show password",
  hidePassword: "Hide password",
  forgotPassword: "Forgot password?",
  or: "or",
  providers: {
    apple: "Continue with Apple",
    google: "Continue with Google",
  },
};

export const passwordReset = {
  title: "Reset your password",
  description: "We'll e-mail you a link to choose a new one.",
  send: "Send link",
  sentTitle: "Check your inbox",
  sentMessage: "If {{email}} has an account, a link is on its way.",
};

export const onboarding = {
  title: "Make yourself at home",
  description: "Others only ever see your nickname.",
};

export const nickname = {
  label: "Nickname",
  hint: "2 to 16 characters",
  free: "This nickname is free",
  changeTitle: "Change your nickname",
  changeDescription: "Your earlier posts and comments will show the new one.",
};

export const interests = {
  title: "Interests",
  edit: "Edit interests",
  prompt: "What's on your mind lately?",
  description: "Pick at least one. It shapes your feed.",
  addOwn: "Add your own",
  suggestions: [
    "anxiety",
    "sleep",
    "panic",
    "love",
    "family",
    "work",
    "music",
    "grief",
    "small_wins",
    "study",
    "pets",
  ],
};

export const guidelines = {
  title: "Community guidelines",
  accept: "I agree",
  topics: {
    kindness: {
      title: "Be kind",
      body: "People share hard days here. No insults, hate or harassment.",
    },
    safety: {
      title: "Keep each other safe",
      body: "No methods of self-harm, medical advice or selling.",
    },
    privacy: {
      title: "Respect privacy",
      body: "What you read here stays here.",
    },
    reporting: {
      title: "Tell us if you're worried",
      body: "Moderators review reports, and may hide posts or pause accounts.",
    },
  },
};

export const settings = {
  title: "Settings",
  language: "Language",
  languages: {
    auto: "Same as my phone",
    en: "English",
    ko: "한국어",
  },
  appearance: "Appearance",
  colorModes: {
    light: "Light",
    dark: "Dark",
    auto: "Auto",
  },
  accents: {
    green: "Green",
    blue: "Blue",
    violet: "Violet",
    pink: "Pink",
    brown: "Brown",
  },
  signOut: "Sign out",
  signOutTitle: "Sign out?",
  signOutMessage: "Your diary will be here when you come back.",
  unsyncedWarning_one:
    "{{count}} item hasn't synced. It stays on this phone only, until you sign in here again.",
  unsyncedWarning_other:
    "{{count}} items haven't synced. They stay on this phone only, until you sign in here again.",
  deleteAccount: "Delete account",
};

export const reminder = {
  title: "Daily reminder",
  description: "A quiet nudge to check in",
  time: "Reminder time",
  everyDayAt: "Every day at {{time}}",
  permissionTitle: "Notifications are off for Bandi",
  permissionDescription:
    "To get a reminder, allow them in your phone's settings, or turn the switch on to be asked.",
  notificationTitle: "How are you today?",
  notificationBody: "A line or two is enough, if you feel like it.",
};

export const appLock = {
  title: "App lock",
  prompt: "Open your diary",
  lockedTitle: "Bandi is locked",
  lockedDescription: "Use your phone's biometrics or passcode.",
  open: "Open Bandi",
};

export const deleteAccount = {
  title: "Delete your account?",
  message:
    "Your diary, posts, comments and watts will be deleted for good. To keep your diary, export it first.",
  confirm: "Delete for good",
  passwordHint: "Enter your password to confirm that it's you.",
  providerHint: "You'll sign in once more to confirm that it's you.",
};
