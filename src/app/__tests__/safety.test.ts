import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import {
  advanceTime,
  enterText,
  getControl,
  launchApp,
  pressControls,
  setOnline,
} from "./support/appDriver";
import { buildComment, buildDiaryEntry, buildPost, GROUNDING, MODERATOR } from "./support/fixtures";

const POST = buildPost();

describe("a member", () => {
  it("reports a post with a reason", async () => {
    const { callables } = await launchApp({ entries: [POST] });

    await pressControls("Post options", "Report this post", "Spam", "Send report");

    expect(callables.report).toHaveBeenCalledWith({
      targetType: "entry",
      targetId: POST.id,
      reason: "spam",
    });
  });

  it("sees no post of a blocked user until unblocking them", async () => {
    await launchApp({ entries: [POST] });

    await pressControls("Post options", "Block this person", "Block");
    expect(screen.getByText("No posts yet — write the first one")).toBeOnTheScreen();
    await pressControls("Menu", "Settings", "Blocked people", "Unblock", "Back", "Back");

    expect(screen.getByText("Awake again.")).toBeOnTheScreen();
  });

  it("sees no post with a muted word", async () => {
    await launchApp({ entries: [POST] });
    await pressControls("Menu", "Settings", "Muted words");
    await enterText("A word or #hashtag", "Awake");

    await pressControls("Add", "Back", "Back");

    expect(screen.getByText("No posts yet — write the first one")).toBeOnTheScreen();
  });

  it("sees their hidden post marked", async () => {
    await launchApp({ entries: [buildDiaryEntry({ isLocked: false, status: "hidden" })] });

    await pressControls("Profile", "My shared posts");

    expect(screen.getByText("Hidden after review")).toBeOnTheScreen();
  });

  it("has no Moderation, and reads no reports", async () => {
    const { moderation } = await launchApp();

    await pressControls("Menu");

    expect(screen.queryByText("Moderation")).not.toBeOnTheScreen();
    expect(moderation.fetchOpenReports).not.toHaveBeenCalled();
  });

  it.each(["Help", "About"])("reads in %s that Bandi is not medical care", async (screenName) => {
    await launchApp();

    await pressControls("Menu", screenName);

    expect(screen.getByText("Bandi is not medical care")).toBeOnTheScreen();
  });
});

describe("an offline visitor", () => {
  async function openCrisisHelp() {
    await launchApp({ userId: null });
    await setOnline(false);
    await pressControls("Need help right now?");
  }

  it("calls a helpline of another country", async () => {
    Linking.openURL.mockResolvedValue();
    await openCrisisHelp();

    await pressControls("United States", "South Korea", "Call Suicide prevention line, 109");

    expect(Linking.openURL).toHaveBeenLastCalledWith("tel:109");
  });

  it("is told the number on a device that cannot call", async () => {
    Linking.openURL.mockRejectedValue(new Error("no dialler"));
    await openCrisisHelp();

    await pressControls("Call Emergency services, 911");

    expect(screen.getByText(/Dial 911 from a phone/)).toBeOnTheScreen();
  });

  it("is guided through a minute of breathing, and then to grounding", async () => {
    await openCrisisHelp();
    await pressControls("Breathe with me");

    for (let breathIndex = 0; breathIndex < 6; breathIndex += 1) {
      expect(screen.getByText("Breathe in")).toBeOnTheScreen();
      await advanceTime(4000);
      expect(screen.getByText("Breathe out")).toBeOnTheScreen();
      await advanceTime(6000);
    }

    expect(screen.getByText("5 things you can see")).toBeOnTheScreen();
  });

  it("finishes the five grounding steps", async () => {
    await openCrisisHelp();
    await pressControls("Breathe with me", "Skip to grounding");

    await pressControls("Next", "Next", "Next", "Next", "Next");

    expect(screen.getByText("You are here")).toBeOnTheScreen();
  });
});

describe("a moderator", () => {
  const target = { targetType: "entry", targetId: POST.id };
  const report = {
    ...target,
    id: "report",
    entryId: POST.id,
    targetAuthorId: POST.authorId,
    reason: "self_harm_concern",
    createdAt: 1,
  };
  const account = { id: POST.authorId, nickname: "moss", isSuspended: false, hasRefundFlag: true };

  async function openModeration(documents = {}) {
    const services = await launchApp({ user: MODERATOR, accountFlags: [account], ...documents });
    await pressControls("Menu", "Moderation");
    return services;
  }

  it("hides a reported post", async () => {
    const { callables } = await openModeration({ entries: [POST], reports: [report] });
    expect(screen.getByTestId("moderation-card")).toHaveTextContent(/Check first.*Awake again/);

    await pressControls("Hide");

    expect(callables.resolveReports).toHaveBeenCalledWith({ ...target, action: "hide" });
  });

  it("suspends the author of a post that has since been locked", async () => {
    const { callables } = await openModeration({ reports: [report] });
    expect(screen.getByText(/its text can't be shown/)).toBeOnTheScreen();

    await pressControls("Account options", "Suspend");

    expect(callables.setUserSuspension).toHaveBeenCalledWith({
      userId: account.id,
      isSuspended: true,
    });
  });

  it("restores a hidden comment", async () => {
    const comment = buildComment(POST, { status: "hidden" });
    const commentTarget = { targetType: "comment", targetId: comment.id };
    const { callables } = await openModeration({
      comments: [comment],
      hiddenTargets: [{ ...report, ...commentTarget }],
    });

    await pressControls("Hidden", "Restore");

    expect(callables.resolveReports).toHaveBeenCalledWith({ ...commentTarget, action: "restore" });
  });

  it("clears a refund flag", async () => {
    const { callables } = await openModeration();

    await pressControls("Accounts", "moss", "Clear the flag");

    expect(callables.clearRefundFlag).toHaveBeenCalledWith({ userId: account.id });
  });

  it("adds a catalogue item", async () => {
    const { callables } = await openModeration();
    await pressControls("Catalogue", "Add an item", "Kind", "Nature");
    await enterText("Title in English", "Waves");
    await enterText("Title in Korean", "파도");
    await enterText("Duration in seconds", "90");
    await enterText("Audio file", "nature/waves.m4a");

    await pressControls("Save");

    expect(callables.saveMeditation.mock.calls).toMatchObject([
      [{ title: "Waves", kind: "nature", genre: "nature", durationSec: 90 }],
    ]);
    expect(getControl("Add an item")).toBeOnTheScreen();
  });

  it("cannot put a price on a meditation for panic", async () => {
    const { callables } = await openModeration();
    await pressControls("Catalogue", GROUNDING.title);
    await enterText("Price in watts", "20");

    await pressControls("Save");

    expect(screen.getByText("Help with panic is always free.")).toBeOnTheScreen();
    expect(callables.saveMeditation).not.toHaveBeenCalled();
  });
});
