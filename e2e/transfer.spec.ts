import { readFile } from "node:fs/promises";

import { orderBy, pick } from "lodash";

import { openSetting } from "./support/account";
import { getRadio, getText, pressButton } from "./support/controls";
import { readEntries, readTransactions } from "./support/database";
import { getLocalTime, getTimestampDaysAgo } from "./support/dates";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";
import { createEntries, createEntry } from "./support/testData";

const DAYLIO_CSV = [
  "full_date,date,weekday,time,mood,activities,note_title,note",
  '2024-05-03,May 3,Friday,9:15 pm,good,reading | long walk,,"Finished the book, at last."',
  "2024-05-02,May 2,Thursday,7:05 am,foggy,,,",
  "someday,May 1,Wednesday,8:00 am,good,,,A row without a date.",
].join("\n");

async function openTransfer(page, user) {
  await launchApp(page, user);
  await openSetting(page, "Export or import my diary");
}

async function exportFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, buttonName),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), "utf8"),
  };
}

async function chooseFile(page, { name, text }) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, /^Choose a file/),
  ]);
  await fileChooser.setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(text) });
}

async function importDaylioCsv(page) {
  await chooseFile(page, { name: "daylio.csv", text: DAYLIO_CSV });
  await pressButton(page, /^foggy/);
  await getRadio(page, "Tired").click();
  await pressButton(page, "Import");
}

test("a backup imports into a new account with the same content, locked", async ({
  page,
  user,
  author,
}) => {
  const entries = await createEntries(author, [
    {
      body: '오늘은 "괜찮은" 하루 🌙\nSecond line',
      emotion: "gratitude",
      hashtags: ["공황", "sleep"],
      isLocked: true,
    },
    { body: "A shared post.", emotion: "anger", createdAt: getTimestampDaysAgo(400) },
  ]);
  const expectedEntries = orderBy(entries, "createdAt").map((entry) => ({
    ...pick(entry, ["body", "emotion", "hashtags", "createdAt", "localDate"]),
    isLocked: true,
  }));
  await openTransfer(page, author);
  const backup = await exportFile(page, /^Backup/);
  await openTransfer(page, user);

  await chooseFile(page, backup);
  await pressButton(page, "Import");

  await expect(getText(page, "2 entries imported")).toBeVisible();
  expect(await readEntries(user)).toMatchObject(expectedEntries);
});

test("the CSV export keeps a text that looks like a formula as text", async ({ page, user }) => {
  await createEntry(user, { body: "=1+1", isLocked: true });
  await openTransfer(page, user);

  const { text } = await exportFile(page, /^Spreadsheet/);

  expect(text).toContain(`"'=1+1"`);
  await expect(getText(page, "The file has 1 entry.")).toBeVisible();
});

test("a Daylio CSV imports locked, at its own times, and lists the skipped row", async ({
  page,
  user,
}) => {
  await openTransfer(page, user);

  await importDaylioCsv(page);

  await expect(getText(page, "2 entries imported")).toBeVisible();
  await expect(getText(page, "Line 4")).toBeVisible();
  await expect(getText(page, "The date can't be read · someday")).toBeVisible();
  const entries = await readEntries(user);
  expect(entries).toMatchObject([
    { localDate: "2024-05-02", isLocked: true, emotion: "tired", body: "Daylio: foggy" },
    {
      localDate: "2024-05-03",
      isLocked: true,
      hashtags: ["reading", "long_walk"],
      body: "Finished the book, at last.\n\nDaylio: good",
    },
  ]);
  expect(entries.map(({ createdAt }) => getLocalTime(createdAt))).toEqual(["07:05", "21:15"]);
  expect(await readTransactions(user)).toEqual([]);
});

test("importing a file again adds no duplicate", async ({ page, user }) => {
  await openTransfer(page, user);
  await importDaylioCsv(page);
  await pressButton(page, "Done");

  await importDaylioCsv(page);

  await expect(getText(page, "0 entries imported")).toBeVisible();
  expect(await readEntries(user)).toHaveLength(2);
});

test("a CSV without a full_date column is refused with the cause", async ({ page, user }) => {
  await openTransfer(page, user);

  await chooseFile(page, { name: "budget.csv", text: "item,price\ntea,3" });

  await expect(page.getByText("This CSV has no full_date column.")).toBeVisible();
});
