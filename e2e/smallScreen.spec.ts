import { times } from "lodash";

import { getCommentField } from "./support/comments";
import { getButton } from "./support/controls";
import { getBodyField, openEntry, startEntry } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";

const THIRTY_LINES = times(30, (index) => `Line ${index + 1}`).join("\n");

/** A browser shows no keyboard, so the viewport shrinks by the height of one. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 568 - 260 };

test.use({ viewport: { width: 320, height: 568 } });

test("the Composer keeps its text field and Save in view with 30 lines", async ({ page, user }) => {
  await launchApp(page, user);
  await startEntry(page, THIRTY_LINES);
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await page.keyboard.type(".");

  await expect(getBodyField(page)).toBeInViewport();
  await expect(getButton(page, "Save")).toBeInViewport({ ratio: 1 });
});

test("the comment box and Send stay in view with 30 lines", async ({ page, user, post }) => {
  await launchApp(page, user);
  await openEntry(page, post.body);
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await getCommentField(page).fill(THIRTY_LINES);

  await expect(getCommentField(page)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, "Send")).toBeInViewport({ ratio: 1 });
});
