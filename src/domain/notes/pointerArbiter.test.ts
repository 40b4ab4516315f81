import { createPointerArbiter } from './pointerArbiter';

const buildTouch = (id, x) => [{ id, x, y: 0 }];
const buildStylusPoint = (x) => ({ x, y: 0, pressure: 0.8 });

/** `strokes` receives the x values of each committed drag. */
function createArbiter({ isPalmRejectionEnabled = false } = {}) {
  const strokes = [];
  const movePinch = jest.fn();
  const arbiter = createPointerArbiter({
    isPalmRejectionEnabled: () => isPalmRejectionEnabled,
    startDrag({ x }) {
      const xValues = [x];
      return {
        move: (point) => xValues.push(point.x),
        commit: () => strokes.push(xValues),
        cancel() {},
      };
    },
    startPinch: () => movePinch,
  });
  return { ...arbiter, strokes, movePinch };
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
