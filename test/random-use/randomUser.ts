import { act, fireEvent, screen } from '@testing-library/react-native';
import groupBy from 'lodash/groupBy';
import sum from 'lodash/sum';
import times from 'lodash/times';
import { BackHandler, Dimensions } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { t } from '../../src/localization/translate';
import { advanceTime, changeAppState, killAndRestartApp, resizeWindow } from '../renderApp';
import { CONTENT_VERSIONS } from './randomContent';

const HOUR_MS = 3_600_000;
const CLOCK_OFFSETS_MS = [-48, -13, -1, 1, 13, 24, 24 * 9].map((hours) => hours * HOUR_MS);
/** The first falls within a transition, and the last outlasts the autosave and a notice. */
const PAUSES_MS = [50, 400, 400, 400, 6000];
/** Long enough for the next action to arrive during a transaction. */
const SLOW_STATEMENT_MS = 60;
const LOAD_TIMEOUT_MS = 30_000;
const TEXTS = [
  '',
  ' ',
  '2',
  'Stem',
  'expansion',
  '경화',
  'ㄱㅎ',
  `'"%_\\(`,
  '🦷',
  '긴 글 '.repeat(600),
];
const CONTROL_ROLES = /^(button|checkbox|link|radio|switch|tab)$/;

function getWindowSize() {
  const { width, height } = Dimensions.get('window');
  return { width, height };
}

function getLabel({ props }) {
  return props.accessibilityLabel ?? props['aria-label'] ?? props.testID ?? '';
}

function listControls() {
  return screen.queryAllByRole(CONTROL_ROLES, { disabled: false });
}

/** Returns a user whose `performAction` does one random thing to the app, and describes it. */
export function createRandomUser(services, random) {
  const { backupFiles, databaseFile } = services;
  const pickItem = (items) => items[Math.floor(random() * items.length)];
  const pressCounts = new Map();
  const layoutWidths = new WeakMap();
  const statementTimeoutIds = [];
  let backListeners = [];

  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    backListeners = [listener, ...backListeners];
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
  backupFiles.pickImport = async () => {
    backupFiles.selectFile(pickItem(backupFiles.sharedFiles)?.text ?? '{}');
    return backupFiles.pickedFile;
  };

  function pickWeighted(items, getWeight) {
    const weights = items.map(getWeight);
    let threshold = random() * sum(weights);
    return items.find((_, index) => (threshold -= weights[index]) <= 0);
  }

  /** Labels that differ only in their numbers are one kind, and rarely pressed kinds go first. */
  function pickControl() {
    const controls = listControls();
    if (controls.length === 0) throw new Error('The screen has no enabled control');
    const controlsByKind = groupBy(controls, (control) => getLabel(control).replace(/\d+/g, ''));
    const getPressCount = (kind) => pressCounts.get(kind) ?? 0;
    const kind = pickWeighted(Object.keys(controlsByKind), (key) => (1 + getPressCount(key)) ** -2);
    pressCounts.set(kind, getPressCount(kind) + 1);
    return pickItem(controlsByKind[kind]);
  }

  /** The taps land on one point, before the screen has rendered the first. */
  async function tapControl(tapCount) {
    const control = pickControl();
    const label = getLabel(control);
    const nativeEvent = { pageX: random() * 1e6, pageY: 0 };
    const guard = screen.UNSAFE_root.find(({ props }) => props.onStartShouldSetResponderCapture);
    await act(async () =>
      times(tapCount, () => {
        guard.props.onStartShouldSetResponderCapture({ nativeEvent });
        fireEvent.press(control);
      }),
    );
    return label;
  }

  /** The test renderer has no layout, so each view that asks for its size gets the window's. */
  async function layOutViews() {
    const layout = { x: 0, y: 0, ...getWindowSize() };
    const views = screen.UNSAFE_root.findAll(
      (view) =>
        view.type === 'View' && view.props.onLayout && layoutWidths.get(view) !== layout.width,
    );
    await act(async () => {
      for (const view of views) {
        layoutWidths.set(view, layout.width);
        view.props.onLayout({ nativeEvent: { layout }, persist() {} });
      }
    });
  }

  const listTextInputs = () => screen.queryAllByDisplayValue(/^/);

  const actions = {
    tap: { weight: 70, run: () => tapControl(1) },
    doubleTap: { weight: 12, run: () => tapControl(2) },
    type: {
      weight: 20,
      isAvailable: () => listTextInputs().length > 0,
      run() {
        const text = pickItem([...TEXTS, t('reset.confirmationWord')]);
        fireEvent.changeText(pickItem(listTextInputs()), text);
        return text.slice(0, 20);
      },
    },
    draw: {
      weight: 60,
      isAvailable: () => screen.queryByTestId('note-input'),
      async run() {
        const { onTouchesDown, onTouchesMove, onTouchesUp } = getByGestureTestId('touch').handlers;
        for (const onTouch of [onTouchesDown, onTouchesMove, onTouchesMove, onTouchesUp]) {
          const changedTouches = [{ id: 1, x: random() * 800, y: random() * 800 }];
          await act(async () => onTouch({ changedTouches }));
          await advanceTime(50);
        }
      },
    },
    pressBack: {
      weight: 3,
      run: () => act(async () => backListeners.some((listener) => listener())),
    },
    rotate: {
      weight: 3,
      run() {
        const { width, height } = getWindowSize();
        return resizeWindow({ width: height, height: width });
      },
    },
    changeClock: {
      weight: 3,
      async run() {
        jest.setSystemTime(Date.now() + pickItem(CLOCK_OFFSETS_MS));
        return new Date().toISOString();
      },
    },
    changeDeviceLanguage: {
      weight: 2,
      async run() {
        const languageCode = pickItem(['ko', 'en']);
        await changeAppState('background');
        services.getDeviceLanguageCode = () => languageCode;
        await changeAppState('active');
        return languageCode;
      },
    },
    fillDisk: { weight: 0.5, run: databaseFile.fillDisk },
    slowDisk: {
      weight: 2,
      run() {
        databaseFile.beforeStatement = () =>
          new Promise((resolve) =>
            statementTimeoutIds.push(setTimeout(resolve, SLOW_STATEMENT_MS)),
          );
      },
    },
    restoreDisk: { weight: 4, run: databaseFile.freeDisk },
    restart: {
      weight: 1,
      run() {
        statementTimeoutIds.splice(0).forEach(clearTimeout);
        databaseFile.killConnections();
        databaseFile.freeDisk();
        services.readContentFile = pickItem(CONTENT_VERSIONS);
        return killAndRestartApp(services, { window: getWindowSize() });
      },
    },
  };

  return {
    async performAction() {
      if (listControls().length === 0) await advanceTime(LOAD_TIMEOUT_MS);
      await layOutViews();
      const [name, { run }] = pickWeighted(
        Object.entries(actions),
        ([, { weight, isAvailable = () => true }]) => (isAvailable() ? weight : 0),
      );
      const detail = await run();
      await advanceTime(pickItem(PAUSES_MS));
      return typeof detail === 'string' ? `${name}: ${detail}` : name;
    },
  };
}
