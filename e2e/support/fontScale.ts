/**
 * Imitates the system font size setting, which a browser lacks, by scaling the preview's text. It is
 * stricter than a device: it ignores `maxFontSizeMultiplier`, and `fontScale` stays 1.
 */
export function scaleFonts(page, scale) {
  return page.addInitScript((factor) => {
    const ICON_GLYPHS = /^[\p{Co}\s]*$/u;
    const scaledElements = new WeakSet();
    function scaleTextElements() {
      for (const element of document.querySelectorAll('div[dir], h1[dir], input')) {
        const isIcon = element.tagName !== 'INPUT' && ICON_GLYPHS.test(element.textContent);
        if (isIcon || scaledElements.has(element)) continue;
        scaledElements.add(element);
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    }
    new MutationObserver(scaleTextElements).observe(document, { childList: true, subtree: true });
  }, scale);
}

/** Returns the text of each match of `locator` that overflows its own box or the window's width. */
export function listOverflowingTexts(locator) {
  return locator.evaluateAll((elements) =>
    elements
      .filter(
        (element) =>
          element.scrollWidth > element.clientWidth ||
          element.getBoundingClientRect().right > innerWidth,
      )
      .map((element) => element.textContent),
  );
}
