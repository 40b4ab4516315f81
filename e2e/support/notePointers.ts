import { PAGE_WIDTH } from '../../src/domain/notes/noteModels';

// Points are [x, y] in page units.

/** Returns `pointCount` evenly spaced points from `start` to `end`. */
export function interpolatePoints([startX, startY], [endX, endY], pointCount = 6) {
  return Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / (pointCount - 1);
    return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction];
  });
}

/** Returns a function that converts a page point to window coordinates, as the page now lies. */
async function createPointConverter(page) {
  const box = await page.getByTestId('note-page').boundingBox();
  const scale = box.width / PAGE_WIDTH;
  return ([x, y]) => ({ x: box.x + x * scale, y: box.y + y * scale });
}

/** Returns a stylus and fingers that send real input events. Each press locates the page anew. */
export async function createPointers(page) {
  const session = await page.context().newCDPSession(page);
  const touchPoints = new Map();
  let toWindowPoint;

  function dispatchPen(type, point, force) {
    return session.send('Input.dispatchMouseEvent', {
      ...toWindowPoint(point),
      type,
      force,
      pointerType: 'pen',
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: 1,
    });
  }

  function dispatchTouches(type, pointsById) {
    for (const [id, point] of Object.entries(pointsById)) {
      touchPoints.set(id, { id: Number(id), ...toWindowPoint(point) });
    }
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [...touchPoints.values()],
    });
  }

  const pen = {
    async press(point, pressure = 0.5) {
      toWindowPoint = await createPointConverter(page);
      await dispatchPen('mousePressed', point, pressure);
    },
    async move(points, pressure = 0.5) {
      for (const point of points) await dispatchPen('mouseMoved', point, pressure);
    },
    release: (point) => dispatchPen('mouseReleased', point, 0),
    async draw(points, pressure = 0.5) {
      toWindowPoint = await createPointConverter(page);
      await pen.trace(points, pressure);
    },
    /** Draws where the page lay at the last press, without running a locator in the page. */
    async trace(points, pressure = 0.5) {
      await dispatchPen('mousePressed', points[0], pressure);
      await pen.move(points.slice(1), pressure);
      await pen.release(points.at(-1));
    },
  };

  const fingers = {
    async press(pointsById) {
      toWindowPoint = await createPointConverter(page);
      await dispatchTouches('touchStart', pointsById);
    },
    move: (pointsById) => dispatchTouches('touchMove', pointsById),
    async releaseAll() {
      touchPoints.clear();
      await dispatchTouches('touchEnd', {});
    },
    async draw(points) {
      await fingers.press({ 1: points[0] });
      for (const point of points.slice(1)) await fingers.move({ 1: point });
      await fingers.releaseAll();
    },
  };

  return { pen, fingers };
}
