import { times } from "lodash";

import { getText } from "./support/controls";
import { readDocument } from "./support/database";
import { getCard, getCards, getEmpathyButton } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";
import { scrollUntilVisible } from "./support/lists";
import { createEntries } from "./support/testData";

test("empathy is counted, and can be taken back", async ({ page, user, post }) => {
  const empathyButton = getEmpathyButton(page);
  await launchApp(page, user);

  await empathyButton.click();

  await expect.poll(() => readDocument("entries", post.id)).toMatchObject({ empathyCount: 1 });
  await expect(empathyButton).toBeChecked();
  await expect(empathyButton).toHaveAccessibleName("I feel this too · 1");

  await empathyButton.click();

  await expect.poll(() => readDocument("entries", post.id)).toMatchObject({ empathyCount: 0 });
  await expect(empathyButton).not.toBeChecked();
  await expect(empathyButton).toHaveAccessibleName("I feel this too · 0");
});

test("empathy that the server refuses is rolled back", async ({ page, suspendedUser, post }) => {
  await launchApp(page, suspendedUser);

  await getEmpathyButton(getCard(page, post.body)).click();

  await expect(getText(page, "You can't do this right now.")).toBeVisible();
  await expect(getEmpathyButton(page)).not.toBeChecked();
  await expect(getEmpathyButton(page)).toHaveAccessibleName("I feel this too · 0");
});

test("no recycled card shows the empathy of the first card", async ({ page, user, author }) => {
  const posts = await createEntries(
    author,
    times(31, () => ({ hashtags: user.interests })),
  );
  await launchApp(page, user);
  await getEmpathyButton(getCard(page, posts[0].body)).check();

  await scrollUntilVisible(getCards(page), getCard(page, posts[30].body));

  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0);
});
