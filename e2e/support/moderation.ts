import { openDrawerItem, selectTab } from "./controls";
import { launchApp } from "./lifecycle";

export async function openModeration(page, moderator, tabName = "Reports") {
  await launchApp(page, moderator);
  await openDrawerItem(page, "Moderation");
  await selectTab(page, tabName);
}
