import { expect } from "@playwright/test";

import { getCard, getCards } from "./entries";

const SCROLL_OPTIONS = { intervals: [20], timeout: 60_000 };

/** Scrolls the list that holds `items`, and waits until it has drawn the new rows. */
export async function scrollList(items, distance = 600) {
  await items.first().evaluate(async (item, top) => {
    let scroller = item;
    while (getComputedStyle(scroller).overflowY !== "auto") {
      scroller = scroller.parentElement;
    }
    scroller.scrollTop += top;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, distance);
}

/** A virtual list draws only the rows near its viewport, so `target` may not exist at first. */
export async function scrollUntilVisible(items, target, distance) {
  await expect(async () => {
    if (!(await target.isVisible())) {
      await scrollList(items, distance);
    }
    expect(await target.isVisible(), `${target} is visible`).toBe(true);
  }).toPass(SCROLL_OPTIONS);
}

/** From top to bottom. The list recycles its cards, so the order of the elements differs. */
export function readDrawnBodies(page) {
  return getCards(page)
    .getByRole("link")
    .evaluateAll((links) =>
      links
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((link) => link.textContent),
    );
}

/** Scrolls down to the card with `lastBody`, and returns the body of each card on the way. */
export async function readBodiesUntil(page, lastBody) {
  const bodies = [];
  await expect(async () => {
    const drawnBodies = await readDrawnBodies(page);
    bodies.push(...drawnBodies.slice(drawnBodies.lastIndexOf(bodies.at(-1)) + 1));
    if (drawnBodies.length > 0 && !bodies.includes(lastBody)) {
      // Stopping at the last card that was read skips none, however slowly the list draws.
      await getCard(page, bodies.at(-1)).evaluate((card) => card.scrollIntoView());
    }
    expect(bodies).toContain(lastBody);
  }).toPass(SCROLL_OPTIONS);
  return bodies;
}
