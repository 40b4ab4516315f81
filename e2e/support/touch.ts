const MOVE_COUNT = 12;

/**
 * Moves one finger per element of `paths` ({ from, to }) at the same time, as touch input of the
 * browser itself, which also scrolls natively.
 */
async function dragFingers(page, paths) {
  const session = await page.context().newCDPSession(page);
  const listTouchPoints = (progress) =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', listTouchPoints(0));
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex += 1) {
    await dispatchTouch('touchMove', listTouchPoints(moveIndex / MOVE_COUNT));
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

export function dragFinger(page, from, to) {
  return dragFingers(page, [{ from, to }]);
}

/** Changes the vertical distance of two fingers around `centre` from `fromSpan` to `toSpan`. */
export function pinchFingers(page, centre, fromSpan, toSpan) {
  return dragFingers(
    page,
    [-0.5, 0.5].map((side) => ({
      from: { x: centre.x, y: centre.y + side * fromSpan },
      to: { x: centre.x, y: centre.y + side * toSpan },
    })),
  );
}
