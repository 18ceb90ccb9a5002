import { screen, within } from "@testing-library/react-native";
import times from "lodash/times";

import { ConnectionError } from "@/lib/errors";

import { enterText, getControl, launchApp, pressControls } from "./support/appDriver";
import { buildDiaryEntry, buildSession, getDates, GROUNDING, NOW } from "./support/fixtures";

const SAD_ENTRY = buildDiaryEntry({ body: "Grey morning", emotion: "sadness", ...getDates(2) });
const JOYFUL_ENTRY = buildDiaryEntry({ body: "First snow", emotion: "joy", ...getDates(10) });
const ENTRIES = [SAD_ENTRY, JOYFUL_ENTRY];

function buildDailyEntries(dayCount) {
  return times(dayCount, (daysAgo) =>
    buildDiaryEntry({ body: `Day ${daysAgo}`, ...getDates(daysAgo) }),
  );
}

describe("Statistics", () => {
  it("counts only the last 7 days at first", async () => {
    await launchApp({ entries: ENTRIES });

    await pressControls("Statistics");

    expect(screen.getByLabelText("Sadness: 1 entry, 100%")).toBeOnTheScreen();
  });

  it("shows a tie over 30 days as a tie", async () => {
    await launchApp({ entries: ENTRIES });

    await pressControls("Statistics", "30 days");

    expect(screen.getByRole("img", { name: "Equally often: Joy, Sadness" })).toBeOnTheScreen();
  });

  it("shows insights after a week of entries", async () => {
    const sessions = times(3, (daysAgo) => buildSession(getDates(daysAgo)));
    await launchApp({ entries: buildDailyEntries(7), sessions });

    await pressControls("Statistics");

    expect(screen.getByText("With #sleep, you chose Calm in 7 of 7 entries.")).toBeOnTheScreen();
    expect(screen.getByText(/3 of 3 days with a meditation, and on 4 of 4/)).toBeOnTheScreen();
  });
});

describe("the calendar", () => {
  it("marks and lists a meditation", async () => {
    const session = buildSession({ meditationId: GROUNDING.id, startedAt: NOW, ...getDates(0) });
    await launchApp({ sessions: [session] });

    await pressControls("Profile");

    const day = getControl("Wednesday, 20 Jan · Meditated");
    expect(within(day).getByTestId("meditation-dot")).toBeOnTheScreen();
    expect(screen.getByText(GROUNDING.title)).toBeOnTheScreen();
  });

  it("opens an entry of a selected day", async () => {
    await launchApp({ entries: ENTRIES });

    await pressControls("Profile", "Monday, 18 Jan · Sadness", "Sadness · 7:00 pm");

    expect(screen.getByRole("heading", { name: "Diary" })).toBeOnTheScreen();
    expect(screen.getByText("Grey morning")).toBeOnTheScreen();
  });

  it("steps to the previous month", async () => {
    await launchApp();

    await pressControls("Profile", "Previous month");

    expect(screen.getByLabelText("1 Dec 2026")).toBeSelected();
  });

  it("selects the day of a cell in the year overview", async () => {
    await launchApp({ entries: ENTRIES });

    await pressControls("Profile", "Year in colours", "Sunday, 10 Jan · Joy");

    expect(getControl("Sunday, 10 Jan · Joy")).toBeSelected();
  });
});

describe("the search", () => {
  it("finds a text beyond the first page of the diary", async () => {
    await launchApp({ entries: buildDailyEntries(25) });
    await pressControls("Profile", "Search my diary");

    await enterText("Words or #hashtags", "day 24");

    expect(screen.getByTestId("entry-card")).toHaveTextContent(/Day 24/);
  });

  it("filters by emotion", async () => {
    await launchApp({ entries: ENTRIES });

    await pressControls("Profile", "Search my diary", "Joy");

    expect(screen.getByTestId("entry-card")).toHaveTextContent(/First snow/);
  });
});

describe("export and import", () => {
  const DAYLIO_CSV = [
    "full_date,date,weekday,time,mood,activities,note",
    "2026-04-18,18 April,Saturday,19:40,foggy,,Picnic",
    "someday,,,07:15,foggy,,Undated",
  ].join("\n");

  async function openTransfer(documents = {}) {
    const services = await launchApp(documents);
    await pressControls("Menu", "Settings", "Export or import my diary");
    return services;
  }

  async function pickFile(text) {
    const services = await openTransfer();
    const file = { name: "daylio.csv", byteCount: text.length, readText: async () => text };
    services.fileExchange.pickFile.mockResolvedValue(file);
    await pressControls("Choose a file");
    return services;
  }

  it("exports every page of the diary", async () => {
    const { fileExchange } = await openTransfer({ entries: buildDailyEntries(25) });

    await pressControls("Backup (JSON)");

    const [{ name, text }] = fileExchange.shareFile.mock.lastCall;
    expect(name).toBe("bandi-diary-2027-01-20.json");
    expect(JSON.parse(text).entries).toHaveLength(25);
  });

  it("imports only after an unknown mood is mapped", async () => {
    const { callables } = await pickFile(DAYLIO_CSV);
    expect(getControl("Import")).toBeDisabled();

    await pressControls("foggy", "Tired", "Import");

    expect(callables.importEntries.mock.lastCall[0].entries).toMatchObject([{ emotion: "tired" }]);
    expect(screen.getByText("1 entry imported")).toBeOnTheScreen();
  });

  it("lists a skipped row with its line and reason", async () => {
    await pickFile(DAYLIO_CSV);

    expect(screen.getByText("Line 3")).toBeOnTheScreen();
    expect(screen.getByText(/^The date can't be read/)).toBeOnTheScreen();
  });

  it("offers to continue an interrupted import", async () => {
    const { callables } = await pickFile(DAYLIO_CSV);
    callables.importEntries.mockRejectedValue(new ConnectionError("timeout"));

    await pressControls("foggy", "Tired", "Import");

    expect(screen.getByText(/^The import stopped/)).toBeOnTheScreen();
    expect(getControl("Import")).toBeEnabled();
  });

  it("refuses a CSV without a date column, and deletes its copy", async () => {
    const { fileExchange } = await pickFile("mood,note\nrad,Picnic");

    expect(screen.getByText(/^This CSV has no full_date column/)).toBeOnTheScreen();
    expect(fileExchange.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });
});
