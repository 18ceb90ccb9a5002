import { fireEvent, screen } from "@testing-library/react-native";

import { RefusalError } from "@/lib/errors";
import { ACCENT_COLORS } from "@/ui/theme/colors";

import {
  advanceTime,
  enterText,
  getControl,
  killAndRelaunchApp,
  launchApp,
  pressControls,
  runAction,
} from "./support/appDriver";
import { buildDiaryEntry, MEMBER } from "./support/fixtures";

const MEMBER_WITH_REMINDER = { ...MEMBER, reminderTime: "21:00" };

function getStoredText({ storage }) {
  return [...storage.values.values()].join();
}

async function openSettings(documents = {}) {
  const services = await launchApp(documents);
  await pressControls("Menu", "Settings");
  return services;
}

describe("Welcome", () => {
  async function enterCredentials(email, password) {
    const services = await launchApp({ userId: null });
    await enterText("E-mail", email);
    await enterText("Password", password);
    return services;
  }

  it("signs in with a normalized e-mail address and opens the feed", async () => {
    const { auth } = await enterCredentials(" Mina@Example.com ", "secret");

    await pressControls("Sign in");

    expect(auth.signInWithEmail).toHaveBeenCalledWith({
      email: "mina@example.com",
      password: "secret",
    });
    expect(getControl("My interests")).toBeSelected();
  });

  it("shows a wrong password", async () => {
    const { auth } = await enterCredentials("mina@example.com", "secret");
    auth.signInWithEmail.mockRejectedValue(new RefusalError("wrong-credentials", "refused"));

    await pressControls("Sign in");

    expect(screen.getByRole("alert")).toHaveTextContent("Wrong e-mail or password.");
  });

  it("creates no account with a short password", async () => {
    const { auth } = await enterCredentials("mina@example.com", "secret");

    await pressControls("Create account", "Create account");

    expect(screen.getByRole("alert")).toHaveTextContent("Use at least 8 characters.");
    expect(auth.signUpWithEmail).not.toHaveBeenCalled();
  });

  it("sends a password reset to the typed address", async () => {
    const { auth } = await enterCredentials("mina@example.com", "");

    await pressControls("Forgot password?", "Send link");

    expect(auth.sendPasswordReset).toHaveBeenCalledWith("mina@example.com", "en");
    expect(screen.getByText("Check your inbox")).toBeOnTheScreen();
  });

  it("opens Onboarding after a first sign-in with a provider", async () => {
    await launchApp({ userId: null, user: null });

    await pressControls("Continue with Google");

    expect(screen.getByText("Make yourself at home")).toBeOnTheScreen();
  });
});

describe("Onboarding", () => {
  it("creates the user after the guidelines are accepted", async () => {
    const { callables } = await launchApp({ user: null });
    await enterText("Nickname", "mina");

    await pressControls("#music", "Continue", "I agree");

    expect(callables.createUser).toHaveBeenCalledWith({ nickname: "mina", interests: ["music"] });
    expect(getControl("My interests")).toBeSelected();
  });

  it("says that a nickname is taken", async () => {
    const { users } = await launchApp({ user: null });
    users.fetchNicknameReservation.mockResolvedValue({ userId: "juno" });

    await enterText("Nickname", "juno");
    await advanceTime(400);

    expect(screen.getByRole("alert")).toHaveTextContent("This nickname is taken.");
  });
});

describe("Settings", () => {
  it("changes the nickname on earlier posts", async () => {
    await openSettings({ entries: [buildDiaryEntry({ isLocked: false })] });
    await pressControls("Nickname");
    await enterText("Nickname", "firefly");

    await pressControls("Save", "Back");

    expect(screen.getByTestId("entry-card")).toHaveTextContent(/firefly/);
  });

  it("changes the interests", async () => {
    await openSettings();

    await pressControls("Interests", "#music", "#sleep", "Save");

    expect(screen.getByText("music")).toBeOnTheScreen();
  });

  it("keeps the chosen language after a restart", async () => {
    const services = await openSettings();
    await pressControls("Language", "한국어");

    await killAndRelaunchApp(services);

    expect(getControl("피드")).toBeSelected();
  });

  it("applies the chosen colour mode and accent", async () => {
    await openSettings();

    await pressControls("Dark", "Violet", "Back");

    expect(screen.getByText("Feed")).toHaveStyle({ color: ACCENT_COLORS.violet.dark.primary });
  });

  it("asks for the notification permission only when a reminder time is set", async () => {
    const { reminderScheduler } = await openSettings();

    await pressControls("Daily reminder");
    expect(reminderScheduler.requestPermission).not.toHaveBeenCalled();
    await pressControls("Save");

    expect(reminderScheduler.requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.getByText("Every day at 9:00 pm")).toBeOnTheScreen();
  });

  it("leaves the reminder off and explains why when the permission is refused", async () => {
    const { reminderScheduler } = await openSettings();
    reminderScheduler.hasPermission.mockResolvedValue(false);
    reminderScheduler.requestPermission.mockResolvedValue(false);

    await pressControls("Daily reminder", "Save");

    expect(getControl("Daily reminder")).not.toBeChecked();
    expect(screen.getByText("Notifications are off for Bandi")).toBeOnTheScreen();
  });

  it("reschedules the reminder at a changed hour", async () => {
    const { reminderScheduler } = await openSettings({ user: MEMBER_WITH_REMINDER });
    await pressControls("Reminder time");
    await runAction(() => fireEvent.changeText(screen.getByDisplayValue("21"), "7"));

    await pressControls("Save");

    expect(reminderScheduler.scheduleReminder.mock.lastCall[0].hour).toBe(7);
  });

  it("cancels a reminder that is turned off", async () => {
    const { reminderScheduler } = await openSettings({ user: MEMBER_WITH_REMINDER });

    await pressControls("Daily reminder");

    expect(reminderScheduler.cancelReminder).toHaveBeenCalledTimes(1);
  });
});

describe("the data on the phone", () => {
  async function storeDiaryAndDraft() {
    const services = await launchApp({ entries: [buildDiaryEntry()] });
    await pressControls("Write");
    await enterText("Your entry", "Half a thought");
    await pressControls("Close", "Menu", "Settings");
    await advanceTime(1000);
    expect(getStoredText(services)).toContain("A private line.");
    return services;
  }

  it("loses its caches but not its draft at sign-out", async () => {
    const services = await storeDiaryAndDraft();

    await pressControls("Sign out", "Sign out");
    await advanceTime(2000);

    expect(getStoredText(services)).not.toContain("A private line.");
    expect(getStoredText(services)).toContain("Half a thought");
    expect(services.mediaStore.clearCache).toHaveBeenCalledTimes(1);
  });

  it("is erased when the account is deleted", async () => {
    const services = await storeDiaryAndDraft();
    await pressControls("Delete account");
    await enterText("Password", "secret");

    await pressControls("Delete for good");
    await advanceTime(2000);

    expect(services.callables.deleteAccount).toHaveBeenCalledWith({ userId: MEMBER.id });
    expect(getStoredText(services)).not.toMatch(/A private line|Half a thought/);
  });

  it("is erased when the account is deleted on another phone", async () => {
    const services = await storeDiaryAndDraft();

    await runAction(() => services.updateDatabase({ user: null }));
    await advanceTime(2000);

    expect(getControl("Forgot password?")).toBeOnTheScreen();
    expect(getStoredText(services)).not.toMatch(/A private line|Half a thought/);
  });

  it("is kept when the password for a deletion is wrong", async () => {
    const services = await storeDiaryAndDraft();
    const refusal = new RefusalError("wrong-credentials", "refused");
    services.auth.reauthenticateWithPassword.mockRejectedValue(refusal);

    await pressControls("Delete account", "Delete for good");

    expect(services.callables.deleteAccount).not.toHaveBeenCalled();
    expect(getStoredText(services)).toContain("Half a thought");
  });
});
