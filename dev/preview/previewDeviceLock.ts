import type { DeviceLock } from "@/services/Services";

import { promptForChoice } from "../standIns/ChoicePrompt";

export const previewDeviceLock: DeviceLock = {
  isEnrolled: async () => true,
  authenticateOwner: (promptMessage) =>
    promptForChoice(promptMessage, ["Authenticate"]).then(
      () => true,
      () => false,
    ),
  // A browser has no app switcher.
  setAppSwitcherProtection: async () => {},
};
