import { expect } from "@playwright/test";

import { getField, getSheet, pressButton } from "./controls";

export function getComments(page) {
  return page.getByTestId("comment");
}

export function getComment(page, body) {
  return getComments(page).filter({ has: page.getByText(body, { exact: true }) });
}

export function getCommentField(page) {
  return getField(page, "Say something kind…");
}

export async function submitComment(page, body) {
  await getCommentField(page).fill(body);
  await pressButton(page, "Send");
}

/** The field empties once the server has the comment. */
export async function postComment(page, body) {
  await submitComment(page, body);
  await expect(getCommentField(page)).toHaveValue("");
}

export async function chooseCommentAction(page, body, action) {
  await pressButton(getComment(page, body), "Comment options");
  await pressButton(getSheet(page), action);
}
