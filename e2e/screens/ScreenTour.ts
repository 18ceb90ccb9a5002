import { expect } from "@playwright/test";
import escapeRegExp from "lodash/escapeRegExp";

import { findAxeViolations, findSmallTouchTargets } from "./accessibilityAudit";
import { TEST_PASSWORD } from "../../dev/seed/testLogins";
import { getButton, getField, getTab } from "../support/controls";

/** Longer than any transition. Reanimated drives some from JavaScript, which Playwright cannot skip. */
const TRANSITION_DELAY_MS = 500;

/** Drives one page in the language of its variant, and captures and audits what it shows. */
export class ScreenTour {
  constructor(page, variant) {
    this.page = page;
    this.variant = variant;
    this.texts = variant.texts;
  }

  async signIn(email, password = TEST_PASSWORD) {
    await this.fillField(this.texts.welcome.email, email);
    await this.fillField(this.texts.welcome.password, password);
    await this.pressButton(this.texts.welcome.signIn);
  }

  /** Presses the first button whose name contains `text`, up to its first placeholder. */
  async pressButton(text) {
    await getButton(this.page, new RegExp(escapeRegExp(text.split("{{")[0])))
      .first()
      .click();
  }

  async selectTab(name) {
    await getTab(this.page, name).click();
  }

  async fillField(name, value) {
    await getField(this.page, name).fill(value);
  }

  async openDrawerItem(title) {
    await getButton(this.page, this.texts.common.menu).click();
    await getButton(this.page, new RegExp(`^${title}`))
      .first()
      .click();
  }

  async goBack() {
    const { back, close, minimize } = this.texts.common;
    // The top left corner is also clear of a sheet, whose backdrop is a Close button.
    await getButton(this.page, new RegExp(`^(${back}|${close}|${minimize})$`)).click({
      position: { x: 20, y: 20 },
    });
  }

  async scrollDown(distance) {
    const { width, height } = this.page.viewportSize();
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  async captureScreen(name) {
    await expect(this.page.getByRole("progressbar")).toHaveCount(0);
    await this.captureLoadingScreen(name);
  }

  async captureAndGoBack(name) {
    await this.captureScreen(name);
    await this.goBack();
  }

  async captureLoadingScreen(name) {
    await this.page.mouse.move(0, 0);
    await this.page.waitForTimeout(TRANSITION_DELAY_MS);
    await this.page.screenshot({ path: `screenshots/${this.variant.name}/${name}.png` });
    if (this.variant.isAudited) {
      expect.soft(await findAxeViolations(this.page), `axe violations in ${name}`).toEqual([]);
      expect.soft(await findSmallTouchTargets(this.page), `small targets in ${name}`).toEqual([]);
    }
  }
}
