import { isEntryPublic } from "@bandi/domain";

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../dev/backendConfig";
import { openSetting, signOut, submitCredentials, submitOnboarding } from "./support/account";
import {
  answerPrompt,
  confirmDialog,
  getBalanceButton,
  getButton,
  getField,
  getHeading,
  pressButton,
  selectTab,
} from "./support/controls";
import { findDocuments, readEntries } from "./support/database";
import { getCard } from "./support/entries";
import { expect, test } from "./support/fixtures";
import {
  launchApp,
  readStorage,
  restartApp,
  storeSignIn,
  waitForFeed,
  waitUntilStored,
} from "./support/lifecycle";
import { goOffline } from "./support/network";
import {
  createAuthUser,
  createEntry,
  createUniqueEmail,
  createUniqueName,
  createUser,
  PASSWORD,
} from "./support/testData";
import { auth } from "../dev/seed/adminApp";

const ONBOARDING_TITLE = "Make yourself at home";

async function readOutOfBandCodes() {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  return (await response.json()).oobCodes;
}

async function openOnboarding(page) {
  await storeSignIn(page, await createAuthUser());
  await page.goto("/");
}

test("sign-up leads through Onboarding to the Feed", async ({ page }) => {
  const nickname = createUniqueName("new");
  await page.goto("/");
  await selectTab(page, "Create account");

  await submitCredentials(page, { email: createUniqueEmail() }, "Create account");
  await getField(page, "Add your own").fill("#Night_Walks");
  await submitOnboarding(page, nickname);
  await pressButton(page, "I agree");

  await expect(getBalanceButton(page)).toHaveAccessibleName("Balance: 0 watts");
  expect(await findDocuments("users", "nickname", nickname)).toMatchObject([
    { interests: ["sleep", "night_walks"], role: "member" },
  ]);
});

test("an account that quit half-way resumes Onboarding", async ({ page }) => {
  await page.goto("/");

  await submitCredentials(page, await createAuthUser());

  await expect(getHeading(page, ONBOARDING_TITLE)).toBeVisible();
});

test("a nickname that is taken in NFC is refused in NFD", async ({ page }) => {
  const { nickname } = await createUser({ nickname: createUniqueName("공황") });
  await openOnboarding(page);

  await getField(page, "Nickname").fill(nickname.normalize("NFD"));

  await expect(page.getByRole("alert")).toHaveText("This nickname is taken.");
});

test("a nickname of Hangul fillers is refused", async ({ page }) => {
  await openOnboarding(page);

  await submitOnboarding(page, "\u3164\u3164\u3164");

  await expect(page.getByRole("alert")).toHaveText("A nickname can't have invisible characters.");
});

test("an e-mail address with capitals and spaces signs in", async ({ page, user }) => {
  await page.goto("/");

  await submitCredentials(page, { email: ` ${user.email.toUpperCase()} ` });

  await expect(getHeading(page, "How are you today?")).toBeVisible();
});

test("a sign-in survives a restart", async ({ page, user, post }) => {
  await page.goto("/");
  await submitCredentials(page, user);
  await waitForFeed(page);

  await restartApp(page);

  await expect(getCard(page, post.body)).toBeVisible();
});

test("a wrong password shows an error", async ({ page, user }) => {
  await page.goto("/");

  await submitCredentials(page, { email: user.email, password: "not the password" });

  await expect(page.getByRole("alert")).toHaveText("Wrong e-mail or password.");
});

test("signing in offline asks for a connection", async ({ page, user }) => {
  await page.goto("/");
  await expect(getField(page, "E-mail")).toBeVisible();
  await goOffline(page);

  await submitCredentials(page, user);

  await expect(page.getByRole("alert")).toHaveText("Needs a connection");
});

test("a password reset sends a link to the typed address", async ({ page, user }) => {
  await page.goto("/");
  await getField(page, "E-mail").fill(user.email);

  await pressButton(page, "Forgot password?");
  await pressButton(page, "Send link");

  await expect(getHeading(page, "Check your inbox")).toBeVisible();
  expect(await readOutOfBandCodes()).toContainEqual(
    expect.objectContaining({ email: user.email, requestType: "PASSWORD_RESET" }),
  );
});

for (const providerName of ["Apple", "Google"]) {
  test(`a sign-in with ${providerName} leads to Onboarding`, async ({ page }) => {
    await page.goto("/");

    await pressButton(page, `Continue with ${providerName}`);
    await answerPrompt(page, `${providerName.toLowerCase()}-user@example.com`);

    await expect(getHeading(page, ONBOARDING_TITLE)).toBeVisible();
  });
}

test("cancelling a provider's prompt is not an error", async ({ page }) => {
  await page.goto("/");

  await pressButton(page, "Continue with Google");
  await answerPrompt(page, "Cancel");

  await expect(getButton(page, "Continue with Google")).toBeEnabled();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("signing out removes the cached diary from the device", async ({ page, user }) => {
  const entry = await createEntry(user, { isLocked: true });
  await launchApp(page, user);
  await waitUntilStored(page, entry.body);

  await signOut(page);

  await expect(getButton(page, "Sign in")).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(entry.body);
});

test("deleting the account removes the login, the shared posts and the device's data", async ({
  page,
  user,
}) => {
  const entry = await createEntry(user, { hashtags: user.interests });
  await launchApp(page, user);
  await openSetting(page, "Delete account");
  await waitUntilStored(page, entry.body);

  await getField(page, "Password").fill(PASSWORD);
  await confirmDialog(page, "Delete for good");

  await expect(getButton(page, "Sign in")).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(user.id);
  await expect.poll(() => auth.getUsers([{ uid: user.id }])).toMatchObject({ users: [] });
  await expect.poll(async () => (await readEntries(user)).filter(isEntryPublic)).toEqual([]);
});
