import { RESIZE_SETTLE_MS } from '../../src/domain/scrollRestorer';

const SETTLE_DELAY_MS = 2 * RESIZE_SETTLE_MS;

/** Returns a handle of the scrolling view on display, once the screen's transition has ended. */
export async function findScrollView(page) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return page.waitForFunction(() =>
    [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].find(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' &&
        element.scrollHeight > element.clientHeight,
    ),
  );
}

export function getScrollOffset(scrollView) {
  return scrollView.evaluate((element) => element.scrollTop);
}

export function scrollBy(scrollView, distance) {
  return scrollView.evaluate(
    (element, [offsetChange, delayMs]) => {
      element.scrollTop += offsetChange;
      return new Promise((resolve) => setTimeout(resolve, delayMs));
    },
    [distance, SETTLE_DELAY_MS],
  );
}

/** Returns the label of the button in the row at the top edge of `list`. */
export function getTopRowLabel(list) {
  return list.evaluate((element) =>
    [...element.firstElementChild.children]
      .findLast((row) => row.offsetTop <= element.scrollTop)
      .querySelector('[role="button"]')
      .getAttribute('aria-label'),
  );
}

export async function resizeWindow(page, size) {
  await page.setViewportSize(size);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}
