import { buildMeditation } from "../dev/documentBuilders";
import { getField, getHeading, pressButton, selectTab } from "./support/controls";
import { deleteDocument, findDocuments } from "./support/database";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";
import { openModeration } from "./support/moderation";
import { getTrack, playTrack } from "./support/player";
import { createUniqueName, createUnlock } from "./support/testData";
import { writeDocuments } from "../dev/seed/documentStore";

let title;

test.beforeEach(() => {
  title = createUniqueName("Quiet");
});

// Every member sees the catalogue, so an item must not outlive its test.
test.afterEach(async () => {
  for (const { id } of await findDocuments("meditations", "title", title)) {
    await deleteDocument("meditations", id);
    await deleteDocument("meditationAudio", id);
  }
});

test("a moderator adds a meditation, once its price is in range", async ({ page, moderator }) => {
  await openModeration(page, moderator, "Catalogue");
  await pressButton(page, "Add an item");
  await getField(page, "Title in English").fill(title);
  await getField(page, "Title in Korean").fill("고요한 시간");
  await getField(page, "Duration in seconds").fill("180");
  await getField(page, "Audio file").fill("slow-exhale.m4a");
  await getField(page, "Price in watts").fill("201");
  await pressButton(page, "Save");
  await expect(page.getByRole("alert")).toHaveText("Enter a whole number from 0 to 200.");

  await getField(page, "Price in watts").fill("200");
  await pressButton(page, "Save");

  await expect(getHeading(page, "Moderation")).toBeVisible();
  await pressButton(page, "Back");
  await selectTab(page, "Meditate");
  await expect(getTrack(page, title)).toHaveAccessibleName(`${title} 3 min 200 watts Daily`);
});

test("a deactivated meditation is listed and playable only for those who unlocked it", async ({
  page,
  user,
  moderator,
}) => {
  const meditation = buildMeditation({ title, durationSec: 180, priceWatts: 30 });
  await writeDocuments({
    meditations: [meditation],
    meditationAudio: [{ id: meditation.id, audioKey: "slow-exhale.m4a", captions: [] }],
  });
  await createUnlock(user, meditation.id);
  await openModeration(page, moderator, "Catalogue");

  await getTrack(page, title).click();
  await page.getByRole("switch", { name: "Active" }).click();
  await pressButton(page, "Save");

  await expect(getTrack(page, title)).toContainText("Inactive");
  await pressButton(page, "Back");
  await selectTab(page, "Meditate");
  await expect(getTrack(page, "Body scan")).toBeVisible();
  await expect(getTrack(page, title)).toBeHidden();
  await launchApp(page, user);
  await playTrack(page, "Meditate", title);
});
