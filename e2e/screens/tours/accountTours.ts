import { answerPrompt } from "../../support/controls";
import { setAppState } from "../../support/lifecycle";
import { createAuthUser, createUser, PASSWORD } from "../../support/testData";

const DAYLIO_CSV = `full_date,time,mood,activities,note
2026-03-02,21:10,good,walk | friends,Dinner outside
2026-03-01,08:30,foggy,,
soon,09:00,bad,,`;

function createCsvFile(text) {
  return { name: "daylio.csv", mimeType: "text/csv", buffer: Buffer.from(text) };
}

async function chooseImportFile(tour, text) {
  const chooserPromise = tour.page.waitForEvent("filechooser");
  await tour.pressButton(tour.texts.transfer.chooseFile);
  await (await chooserPromise).setFiles(createCsvFile(text));
}

export async function captureWelcome(tour) {
  const { page, texts } = tour;
  await tour.captureScreen("welcome");
  await tour.signIn("mina@example.com", "not the password");
  await tour.captureScreen("welcome-error");
  await tour.pressButton(texts.welcome.forgotPassword);
  await tour.captureScreen("welcome-reset");
  await tour.pressButton(texts.passwordReset.send);
  await tour.captureAndGoBack("welcome-reset-sent");

  await tour.signIn((await createAuthUser()).email, PASSWORD);
  await tour.fillField(texts.nickname.label, "moss");
  await page.getByText(texts.refusals["nickname-taken"]).waitFor();
  await tour.captureScreen("onboarding-error");
  await tour.fillField(texts.nickname.label, "slow_morning");
  await page.getByRole("checkbox").nth(1).click();
  await page.getByText(texts.nickname.free).waitFor();
  await tour.captureScreen("onboarding");
  await tour.pressButton(texts.common.continue);
  await tour.captureScreen("onboarding-guidelines");
}

export async function captureCrisisHelp(tour) {
  const { texts } = tour;
  await tour.pressButton(texts.crisisHelp.link);
  await tour.captureScreen("crisis-help");
  await tour.page.getByRole("button", { name: /United States|대한민국/ }).click();
  await tour.captureAndGoBack("crisis-help-countries");
  await tour.pressButton(texts.crisisHelp.breatheTitle);
  await tour.page.getByText(texts.breathe.exhale.title).waitFor();
  await tour.captureScreen("breathe");
  await tour.pressButton(texts.breathe.skip);
  await tour.captureScreen("breathe-grounding");
  for (let index = 0; index < 5; index += 1) {
    await tour.pressButton(texts.common.next);
  }
  await tour.captureScreen("breathe-finished");
}

export async function captureSettings(tour) {
  const { page, texts } = tour;
  await tour.signIn((await createUser({ interests: ["sleep", "music"] })).email, PASSWORD);
  await tour.openDrawerItem(texts.help.title);
  await tour.captureAndGoBack("help");
  await tour.openDrawerItem(texts.about.title);
  await tour.captureAndGoBack("about");
  await tour.openDrawerItem(texts.settings.title);
  await tour.captureScreen("settings");

  const rowTitles = {
    nickname: texts.nickname.label,
    interests: texts.interests.title,
    language: texts.settings.language,
    "blocked-empty": texts.safety.blockedTitle,
    "muted-empty": texts.safety.mutedTitle,
    "sign-out": texts.settings.signOut,
    "delete-account": texts.settings.deleteAccount,
  };
  for (const [name, title] of Object.entries(rowTitles)) {
    await tour.pressButton(title);
    await tour.captureAndGoBack(`settings-${name}`);
  }

  for (const [name, answer] of Object.entries({ refused: "Don't allow", allowed: "Allow" })) {
    await page.getByRole("switch", { name: texts.reminder.title }).click();
    await tour.captureScreen("settings-reminder-time");
    await tour.pressButton(texts.common.save);
    await answerPrompt(page, answer);
    await tour.captureScreen(`settings-reminder-${name}`);
  }

  await page.getByRole("switch", { name: texts.appLock.title }).click();
  await answerPrompt(page, "Authenticate");
  await page.getByRole("switch", { name: texts.appLock.title, checked: true }).waitFor();
  await setAppState(page, "background");
  await tour.captureScreen("app-lock");
}

export async function captureTransfer(tour) {
  const { page, texts } = tour;
  await tour.signIn((await createUser()).email, PASSWORD);
  await tour.openDrawerItem(texts.settings.title);
  await tour.pressButton(texts.transfer.title);
  await tour.captureScreen("transfer");
  await chooseImportFile(tour, "year,mood\n2018,good");
  await tour.captureScreen("transfer-error");
  await chooseImportFile(tour, DAYLIO_CSV);
  await tour.captureScreen("transfer-preview");
  await tour.pressButton("foggy");
  await tour.captureScreen("transfer-mood");
  await page.getByRole("radio", { name: texts.emotions.tired }).click();
  await tour.pressButton(texts.transfer.import);
  await tour.captureScreen("transfer-summary");
}
