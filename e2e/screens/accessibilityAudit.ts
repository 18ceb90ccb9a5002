import { AxeBuilder } from "@axe-core/playwright";

import { MIN_TOUCH_SIZE } from "../../src/ui/theme/metrics";

/** These rules concern a browser's keyboard focus, which a phone's screen reader does not use. */
const BROWSER_ONLY_RULES = ["aria-hidden-focus", "scrollable-region-focusable"];

/** The slider's web build drops the label and the value, which its native views do get. */
const BROWSER_ONLY_SELECTOR = '[role="slider"]';

const CONTROL_SELECTOR =
  'button, input, textarea, [role="button"], [role="checkbox"], [role="radio"], [role="switch"], [role="tab"]';

export async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(BROWSER_ONLY_RULES)
    .exclude(BROWSER_ONLY_SELECTOR)
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 160)}`),
    );
}

export function findSmallTouchTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            (element) =>
              `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth}×${element.offsetHeight}`,
          ),
      MIN_TOUCH_SIZE,
    );
}
