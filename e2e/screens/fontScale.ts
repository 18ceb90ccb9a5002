/**
 * Runs in the page. react-native-web has no text size setting, so this scales each text as a phone
 * would, honouring the `allowFontScaling` and `maxFontSizeMultiplier` props of its component.
 */
export function emulateFontScale(fontScale) {
  const scaledElements = new WeakSet();

  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
    let scale = fontScale;
    for (
      let fiber = element[fiberKey]?.return;
      fiber && typeof fiber.type !== "string";
      fiber = fiber.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      scale = allowFontScaling === false ? 1 : Math.min(scale, maxFontSizeMultiplier ?? scale);
    }
    return scale;
  }

  new MutationObserver(() => {
    const elements = [...document.querySelectorAll('[dir="auto"]')].filter(
      (element) => !scaledElements.has(element),
    );
    for (const element of elements) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = getScale(element);
      scaledElements.add(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}
