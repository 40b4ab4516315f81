import times from 'lodash/times';
import { createScrollRestorer, RESIZE_SETTLE_MS } from './scrollRestorer';

const PORTRAIT = { width: 400, height: 800 };
const LANDSCAPE = { width: 800, height: 400 };

/** Simulates a scroll view, which clamps its offset and reports that before its new layout. */
function createScrollView(contentHeight) {
  const restorer = createScrollRestorer();
  let viewport = PORTRAIT;
  const view = {
    restorer,
    offset: 0,
    scrollTo(offset) {
      view.offset = offset;
      restorer.recordScroll(offset, viewport);
    },
    resize(size, newContentHeight) {
      viewport = size;
      const maxOffset = Math.max(0, newContentHeight - size.height);
      if (view.offset > maxOffset) view.scrollTo(maxOffset);
      restorer.resizeViewport(size);
      restorer.resizeContent({ width: size.width, height: newContentHeight });
      jest.advanceTimersByTime(RESIZE_SETTLE_MS);
    },
  };
  restorer.attachScrollView(view.scrollTo);
  view.resize(PORTRAIT, contentHeight);
  return view;
}

test('returns to the offset after a layout in which the content does not scroll', () => {
  const view = createScrollView(1200);
  view.scrollTo(288);
  view.resize(LANDSCAPE, 380);
  view.resize(PORTRAIT, 1200);
  expect(view.offset).toBe(288);
});

test('returns to the offset after the viewport was taller for a while', () => {
  const view = createScrollView(1200);
  view.scrollTo(400);
  view.resize({ ...PORTRAIT, height: 860 }, 1200);
  view.resize(PORTRAIT, 1200);
  expect(view.offset).toBe(400);
});

test('follows a scroll that is made between two rotations', () => {
  const view = createScrollView(2000);
  view.scrollTo(1000);
  view.resize(LANDSCAPE, 1000);
  view.scrollTo(100);
  view.resize(PORTRAIT, 2000);
  expect(view.offset).toBe(200);
});

test('keeps the top row when the rows change height and the header does not', () => {
  const view = createScrollView(5300);
  const rows = times(50, (index) => ({ offsetTop: 300 + index * 100, offsetHeight: 100 }));
  rows.forEach(view.restorer.registerRow);
  view.scrollTo(300 + 20.5 * 100);
  rows.forEach((row, index) =>
    Object.assign(row, { offsetTop: 300 + index * 60, offsetHeight: 60 }),
  );
  view.resize(LANDSCAPE, 3300);
  expect(view.offset).toBe(300 + 20.5 * 60);
});
