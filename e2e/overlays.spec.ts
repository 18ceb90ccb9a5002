import { getButton, getSheet, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";

test("dragging a sheet's handle down dismisses the sheet", async ({ page }) => {
  await page.goto("/");
  await pressButton(page, "Forgot password?");

  await getSheet(page).hover({ position: { x: 195, y: 15 } });
  await page.mouse.down();
  await page.mouse.move(195, 820, { steps: 10 });
  await page.mouse.up();

  await expect(getSheet(page)).toHaveCount(0);
});

test("the closed drawer is hidden from screen readers", async ({ page, user }) => {
  await launchApp(page, user);

  await expect(getButton(page, "Settings")).toHaveCount(0);
});
