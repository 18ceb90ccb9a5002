import { confirmDialog, getField, openDrawerItem, pressButton } from "./controls";
import { PASSWORD } from "./testData";

export async function submitCredentials(
  page,
  { email, password = PASSWORD },
  buttonName = "Sign in",
) {
  await getField(page, "E-mail").fill(email);
  await getField(page, "Password").fill(password);
  await pressButton(page, buttonName);
}

export async function submitOnboarding(page, nickname) {
  await getField(page, "Nickname").fill(nickname);
  await page.getByRole("checkbox", { name: "#sleep", exact: true }).click();
  await pressButton(page, "Continue");
}

export async function openSetting(page, title) {
  await openDrawerItem(page, "Settings");
  await pressButton(page, new RegExp(`^${title}`));
}

export async function signOut(page) {
  await openSetting(page, "Sign out");
  await confirmDialog(page, "Sign out");
}
