import { fireEvent, screen } from "@testing-library/react-native";

import { ConnectionError, RefusalError } from "@/lib/errors";

import {
  enterText,
  getControl,
  killAndRelaunchApp,
  launchApp,
  pressControls,
  runAction,
  setAppState,
  writeEntry,
} from "./support/appDriver";
import { buildDiaryEntry } from "./support/fixtures";

describe("a new entry", () => {
  it("is saved locked, and shows its reward", async () => {
    const { callables } = await launchApp();

    await writeEntry("First line");

    expect(callables.createEntry.mock.calls).toMatchObject([
      [{ body: "First line", emotion: "calm", isLocked: true, localDate: "2027-01-20" }],
    ]);
    expect(screen.getByText("+10 watts for today's entry")).toBeOnTheScreen();
  });

  it("is shared with a confirmed, a suggested and an unconfirmed hashtag", async () => {
    const { callables } = await launchApp();
    await pressControls("Joy", "Hashtag", "#walks");
    await enterText("Your entry", "Sunlight");
    await enterText("Add a hashtag", "#Music");
    await pressControls("Add");
    await enterText("Add a hashtag", "love");

    await pressControls("Locked, so only you can read this", "Share");

    expect(callables.createEntry.mock.lastCall).toMatchObject([
      { emotion: "joy", hashtags: ["walks", "music", "love"], isLocked: false },
    ]);
  });

  it("is not sent without an emotion and a text", async () => {
    const { callables } = await launchApp();

    await pressControls("Write", "Save");

    expect(screen.getByRole("alert", { name: "Choose how you feel." })).toBeOnTheScreen();
    expect(screen.getByRole("alert", { name: "Write a few words first." })).toBeOnTheScreen();
    expect(callables.createEntry).not.toHaveBeenCalled();
  });

  it("keeps an invalid hashtag in its field, with the reason", async () => {
    await launchApp();
    await pressControls("Write", "Hashtag");
    await enterText("Add a hashtag", "a-b");

    await pressControls("Add");

    expect(screen.getByLabelText("Add a hashtag")).toHaveDisplayValue("a-b");
    expect(screen.getByText("Hashtags use only letters, digits and _.")).toBeOnTheScreen();
  });

  it("neither changes nor limits its text during input", async () => {
    await launchApp();
    await pressControls("Write");

    await enterText("Your entry", " 공화ㅇ ");

    expect(screen.getByLabelText("Your entry")).toHaveProp("value", " 공화ㅇ ");
    expect(screen.getByLabelText("Your entry")).not.toHaveProp("maxLength");
  });

  it("can be written for an earlier day", async () => {
    const { callables } = await launchApp();
    await pressControls("Calm", "Change day", "Monday, 18 Jan", "Write about this day");
    await enterText("Your entry", "Looking back");

    await pressControls("Save");

    expect(callables.createEntry.mock.lastCall[0].localDate).toBe("2027-01-18");
  });

  it("offers help for a crisis phrase, and can still be saved", async () => {
    const { callables } = await launchApp();
    await pressControls("Sadness");

    await enterText("Your entry", "죽고 싶다");
    expect(getControl("Talk to someone")).toBeOnTheScreen();
    await pressControls("Save");

    expect(callables.createEntry).toHaveBeenCalledTimes(1);
  });

  it("is followed by a free meditation after anxiety", async () => {
    const { audioPlayers } = await launchApp();
    await writeEntry("Racing heart", "Anxiety");

    await pressControls("If you'd like, this may help a little");

    expect(audioPlayers.main.source.uri).toBe("file:///grounding.m4a");
  });
});

describe("a draft", () => {
  it("returns after the Composer is closed", async () => {
    await launchApp();
    await pressControls("Write");
    await enterText("Your entry", "Half a thought");

    await pressControls("Close", "Write");

    expect(screen.getByLabelText("Your entry")).toHaveDisplayValue("Half a thought");
  });

  it("does not return after it is discarded", async () => {
    await launchApp();
    await pressControls("Write");
    await enterText("Your entry", "Half a thought");

    await pressControls("Close", "Write", "Discard draft", "Discard", "Write");

    expect(screen.getByLabelText("Your entry")).toHaveDisplayValue("");
  });

  it("survives a kill immediately after the app enters the background", async () => {
    const services = await launchApp();
    await pressControls("Tired", "Hashtag", "#walks", "Locked, so only you can read this");
    fireEvent.changeText(screen.getByLabelText("Your entry"), "Half a thought");

    await setAppState("background");
    await killAndRelaunchApp(services);
    await pressControls("Write");

    expect(screen.getByLabelText("Your entry")).toHaveDisplayValue("Half a thought");
    expect(getControl("Tired")).toBeChecked();
    expect(getControl("Remove #walks")).toBeOnTheScreen();
    expect(getControl("Locked, so only you can read this")).not.toBeChecked();
  });

  it("stays in the Composer when the storage is full", async () => {
    const { callables, storage } = await launchApp();
    storage.setItem.mockImplementation(async (key) => {
      if (key.includes("outbox")) {
        throw new Error("disk full");
      }
    });
    // redux-persist logs a failed write.
    const consoleError = jest.spyOn(console, "error").mockImplementation();

    await writeEntry("First line");
    consoleError.mockRestore();

    expect(screen.getByText(/^Not saved.*Free some space/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Your entry")).toHaveDisplayValue("First line");
    expect(callables.createEntry).not.toHaveBeenCalled();
  });

  it("survives the edit of an older entry", async () => {
    await launchApp({ entries: [buildDiaryEntry({ isLocked: false })] });
    await pressControls("Write");
    await enterText("Your entry", "Half a thought");
    await pressControls("Close", "Post options", "Edit");
    await enterText("Your entry", "Edited line");

    await pressControls("Share", "Write");

    expect(screen.getByLabelText("Your entry")).toHaveDisplayValue("Half a thought");
  });
});

describe("an edit of a shared entry", () => {
  const entry = buildDiaryEntry({ isLocked: false });

  async function startEdit() {
    const services = await launchApp({ entries: [entry] });
    await pressControls("Post options", "Edit");
    await enterText("Your entry", "Edited line");
    return services;
  }

  it("shows in the feed after saving", async () => {
    await startEdit();

    await pressControls("Share");

    expect(screen.getByRole("link", { name: "Edited line" })).toBeOnTheScreen();
  });

  it.each([
    ["timeout", new ConnectionError("timeout")],
    ["refusal", new RefusalError("stale-revision", "refused")],
  ])("keeps its text after a %s", async (_description, error) => {
    const { callables } = await startEdit();
    callables.updateEntry.mockRejectedValue(error);

    await pressControls("Share");

    expect(screen.getByText(/^Not saved, but your text is still here/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Your entry")).toHaveDisplayValue("Edited line");
  });

  it("does not publish an entry that was locked meanwhile", async () => {
    const { callables, updateDatabase } = await startEdit();

    await runAction(() => updateDatabase({ entries: [{ ...entry, isLocked: true, revision: 2 }] }));
    await pressControls("Save");

    expect(callables.updateEntry.mock.lastCall).toMatchObject([
      { body: "Edited line", isLocked: true, revision: 3 },
    ]);
  });
});
