// `scope` is a page or a locator. A string matches the whole name, and a pattern any part of it.

export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function getTab(scope, name) {
  return scope.getByRole("tab", { name, exact: true });
}

export function getRadio(scope, name) {
  return scope.getByRole("radio", { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole("textbox", { name, exact: true });
}

export function getHeading(scope, name) {
  return scope.getByRole("heading", { name, exact: true });
}

/** Ignores the screens that stay mounted under the current one. */
export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getBalanceButton(page) {
  return getButton(page, /^Balance: /);
}

export function getSheet(page) {
  return page.getByRole("dialog");
}

export async function pressButton(scope, name) {
  await getButton(scope, name).click();
}

export async function selectTab(scope, name) {
  await getTab(scope, name).click();
}

export async function confirmDialog(page, buttonName) {
  await pressButton(page.getByRole("alertdialog"), buttonName);
}

/** Answers the stand-in for a prompt of the system or a vendor. */
export async function answerPrompt(page, choice) {
  await pressButton(page.getByTestId("stand-in-prompt"), choice);
}

export async function openDrawerItem(page, title) {
  await pressButton(page, "Menu");
  await pressButton(page, new RegExp(`^${title}`));
}
