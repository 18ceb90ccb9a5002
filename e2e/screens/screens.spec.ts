import { emulateFontScale } from "./fontScale";
import { ScreenTour } from "./ScreenTour";
import { test } from "../support/fixtures";
import * as accountTours from "./tours/accountTours";
import * as diaryTours from "./tours/diaryTours";
import * as meditationTours from "./tours/meditationTours";
import * as stateTours from "./tours/stateTours";
import { VARIANTS } from "./variants";

const TOURS = { ...accountTours, ...diaryTours, ...meditationTours, ...stateTours };

for (const variant of VARIANTS) {
  test.describe(variant.name, () => {
    // The seed dates its entries in this computer's time zone.
    test.use({ ...variant.options, timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });

    for (const [name, runTour] of Object.entries(TOURS)) {
      test(name, async ({ page, context }) => {
        test.slow();
        const devTools = await context.newCDPSession(page);
        await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: variant.insets });
        if (variant.fontScale !== 1) {
          await page.addInitScript(emulateFontScale, variant.fontScale);
        }
        await page.goto("/");

        await runTour(new ScreenTour(page, variant));
      });
    }
  });
}
