import { createPointerArbiter } from './pointerArbiter';

const buildTouch = (id, x) => [{ id, x, y: 0 }];
const buildStylusPoint = (x) => ({ x, y: 0, pressure: 0.8 });

/** `strokes` receives the x values of each committed drag. */
function createArbiter({ isPalmRejectionEnabled = false } = {}) {
  const strokes = [];
  const movePinch = jest.fn();
  const handleTwoFingerTap = jest.fn();
  const arbiter = createPointerArbiter({
    isPalmRejectionEnabled: () => isPalmRejectionEnabled,
    getTime: () => Date.now(),
    handleTwoFingerTap,
    startDrag({ x }, canWrite) {
      if (!canWrite) return null;
      const xValues = [x];
      return {
        move: (point) => xValues.push(point.x),
        commit: () => strokes.push(xValues),
        cancel() {},
      };
    },
    startPinch: () => ({ move: movePinch, end() {} }),
  });
  return { ...arbiter, strokes, movePinch, handleTwoFingerTap };
}

test.each([true, false])(
  'a stylus that is also reported as a touch draws once (touch first: %s)',
  (isTouchFirst) => {
    const arbiter = createArbiter();
    const dispatchBoth = (...events) =>
      (isTouchFirst ? events : events.reverse()).forEach((dispatch) => dispatch());
    dispatchBoth(
      () => arbiter.pressTouches(buildTouch(0, 1)),
      () => arbiter.pressStylus(buildStylusPoint(1)),
    );
    dispatchBoth(
      () => arbiter.moveTouches(buildTouch(0, 2)),
      () => arbiter.moveStylus(buildStylusPoint(2)),
    );
    dispatchBoth(() => arbiter.releaseTouches(buildTouch(0, 2)), arbiter.releaseStylus);
    expect(arbiter.strokes).toEqual([[1, 2]]);
  },
);

test('a stylus discards the mark of a palm that landed first, even without palm rejection', () => {
  const arbiter = createArbiter();
  arbiter.pressTouches(buildTouch(0, 500));
  arbiter.pressStylus(buildStylusPoint(1));
  arbiter.moveTouches(buildTouch(0, 600));
  arbiter.releaseTouches(buildTouch(0, 600));
  arbiter.moveStylus(buildStylusPoint(2));
  arbiter.releaseStylus();
  expect(arbiter.strokes).toEqual([[1, 2]]);
});

test('a palm with two contacts does not move the page while the stylus writes', () => {
  const arbiter = createArbiter({ isPalmRejectionEnabled: true });
  arbiter.pressTouches([...buildTouch(0, 500), ...buildTouch(1, 550)]);
  arbiter.moveTouches(buildTouch(0, 505));
  arbiter.pressStylus(buildStylusPoint(1));
  arbiter.moveTouches(buildTouch(0, 700));
  expect(arbiter.movePinch).not.toHaveBeenCalled();
});

test('the finger that remains after a pinch draws nothing', () => {
  const arbiter = createArbiter();
  arbiter.pressTouches(buildTouch(0, 100));
  arbiter.pressTouches(buildTouch(1, 200));
  arbiter.releaseTouches(buildTouch(1, 200));
  arbiter.moveTouches(buildTouch(0, 300));
  arbiter.releaseTouches(buildTouch(0, 300));
  expect(arbiter.strokes).toEqual([]);
});

test.each([
  ['keeps a finger stroke', 200, [[100, 200]]],
  ['discards a stationary contact', 103, []],
])('a cancellation by the system %s', (_name, endX, expectedStrokes) => {
  const arbiter = createArbiter();
  arbiter.pressTouches(buildTouch(0, 100));
  arbiter.moveTouches(buildTouch(0, endX));
  arbiter.cancelTouches();
  expect(arbiter.strokes).toEqual(expectedStrokes);
});

test.each([
  ['keeps a long finger stroke', [200], [[100, 200]]],
  ['keeps a stroke that has returned to its start', [130, 100], [[100, 130, 100]]],
  ['discards the short mark that starts a pinch', [120], []],
])('a second finger %s', (_name, xValues, expectedStrokes) => {
  const arbiter = createArbiter();
  arbiter.pressTouches(buildTouch(0, 100));
  xValues.forEach((x) => arbiter.moveTouches(buildTouch(0, x)));
  arbiter.pressTouches(buildTouch(1, 500));
  expect(arbiter.strokes).toEqual(expectedStrokes);
});

describe('with palm rejection', () => {
  const buildTouches = (xById) =>
    Object.entries(xById).flatMap(([id, x]) => buildTouch(Number(id), x));
  const createRejectingArbiter = () => createArbiter({ isPalmRejectionEnabled: true });

  test.each([
    ['42 dp apart', 542, { 0: 490, 1: 553 }],
    ['42 dp apart that slide far', 542, { 0: 400, 1: 600 }],
    ['90 dp apart', 590, { 0: 479, 1: 611 }],
  ])('two contacts of a rolling palm, %s, do not zoom', (_name, secondX, endPositions) => {
    const arbiter = createRejectingArbiter();
    arbiter.pressTouches(buildTouches({ 0: 500, 1: secondX }));
    arbiter.moveTouches(buildTouches(endPositions));
    expect(arbiter.movePinch).not.toHaveBeenCalled();
  });

  test.each([0, 1000])(
    'a palm that landed %d ms earlier does not pair with a finger',
    (delayMs) => {
      const arbiter = createRejectingArbiter();
      arbiter.pressTouches(buildTouch(0, 700));
      jest.advanceTimersByTime(delayMs);
      arbiter.pressTouches(buildTouch(1, 200));
      arbiter.moveTouches(buildTouches({ 0: 705, 1: 100 }));
      expect(arbiter.movePinch).not.toHaveBeenCalled();
    },
  );

  test('two fingers pinch beside a resting palm', () => {
    const arbiter = createRejectingArbiter();
    arbiter.pressTouches(buildTouch(0, 700));
    arbiter.pressTouches(buildTouch(1, 200));
    arbiter.pressTouches(buildTouch(2, 300));
    arbiter.moveTouches(buildTouches({ 1: 150, 2: 350 }));
    expect(arbiter.movePinch).toHaveBeenLastCalledWith([
      expect.objectContaining({ x: 150 }),
      expect.objectContaining({ x: 350 }),
    ]);
  });

  test('a palm that touches briefly at two points is no two-finger tap', () => {
    const arbiter = createRejectingArbiter();
    const touches = buildTouches({ 0: 500, 1: 542 });
    arbiter.pressTouches(touches);
    arbiter.releaseTouches(touches);
    expect(arbiter.handleTwoFingerTap).not.toHaveBeenCalled();
  });
});

test.each([
  ['a quick touch', 100, 200, 1],
  ['a long press', 600, 200, 0],
  ['a quick pinch', 100, 260, 0],
])('two fingers in %s', (_name, durationMs, endX, expectedTapCount) => {
  const arbiter = createArbiter();
  arbiter.pressTouches(buildTouch(0, 100));
  arbiter.pressTouches(buildTouch(1, 200));
  jest.advanceTimersByTime(durationMs);
  arbiter.moveTouches(buildTouch(1, endX));
  arbiter.releaseTouches(buildTouch(0, 100));
  arbiter.releaseTouches(buildTouch(1, endX));
  expect(arbiter.handleTwoFingerTap).toHaveBeenCalledTimes(expectedTapCount);
  expect(arbiter.strokes).toEqual([]);
});
