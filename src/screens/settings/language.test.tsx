import { screen } from '@testing-library/react-native';
import { answerQuestion, startSubjectSession } from '../../../test/practiceSteps';
import {
  changeAppState,
  killAndRestartApp,
  openTab,
  pressControl,
  renderApp,
  TABLET_LANDSCAPE_WINDOW,
  typeText,
} from '../../../test/renderApp';
import { buildQuestion } from '../../../test/testContent';

const KOREAN_DEVICE = { getDeviceLanguageCode: () => 'ko' };
const QUESTIONS = [
  buildQuestion(1, { ko: { stem: '옳은 것은?', explanation: '해설이다.' } }),
  buildQuestion(2),
];

function renderWideApp() {
  return renderApp({ window: TABLET_LANDSCAPE_WINDOW, content: { questions: QUESTIONS } });
}

async function chooseKorean() {
  await openTab('Settings');
  await pressControl('한국어', 'radio');
}

test.each([
  ['ko', '오답노트'],
  ['en', 'Wrong Notes'],
  ['ja', 'Wrong Notes'],
  [null, 'Wrong Notes'],
])('a device in %s shows "%s"', async (languageCode, tabName) => {
  await renderApp({ getDeviceLanguageCode: () => languageCode });
  expect(screen.getByRole('tab', { name: tabName })).toBeOnTheScreen();
});

test("follows a change of the device's language while it runs", async () => {
  const services = await renderApp();
  await changeAppState('background');
  Object.assign(services, KOREAN_DEVICE);
  await changeAppState('active');
  expect(screen.getByRole('tab', { name: '오답노트' })).toBeOnTheScreen();
});

test('the chosen language survives a restart', async () => {
  const services = await renderWideApp();
  await chooseKorean();
  await killAndRestartApp(services);
  expect(screen.getByRole('tab', { name: '오답노트' })).toBeOnTheScreen();
});

test('an answered question stays open through a change of language', async () => {
  await renderWideApp();
  await startSubjectSession();
  await answerQuestion(false);
  await chooseKorean();
  await openTab('문제');
  expect(screen.getByText('해설이다.')).toBeOnTheScreen();
});

test('an unsaved answer survives a change of language', async () => {
  const { databaseFile } = await renderWideApp();
  await startSubjectSession();
  databaseFile.fillDisk();
  await answerQuestion(false);
  await chooseKorean();
  databaseFile.freeDisk();
  await pressControl('다시 시도');
  expect(databaseFile.queryRows('SELECT id FROM attempts')).toHaveLength(1);
});

test('an answered question is shown in the other language with one tap', async () => {
  await renderWideApp();
  await startSubjectSession();
  await answerQuestion(true);
  await pressControl('Show in Korean');
  expect(screen.getByText('옳은 것은?')).toBeOnTheScreen();
});

test("a dialog's backdrop has a Korean label", async () => {
  await renderApp(KOREAN_DEVICE);
  await pressControl('전 과목 랜덤');
  await pressControl('창 닫기');
  expect(screen.queryByText('몇 문제를 풀까요?')).toBeNull();
});

test('the Korean reset is confirmed with a Korean word, in any normalization form', async () => {
  await renderApp(KOREAN_DEVICE);
  await pressControl('설정');
  await pressControl(/^모든 데이터 초기화/);
  await typeText('확인 문구 입력: 초기화', '초기화'.normalize('NFD'));
  await pressControl('모두 지우기');
  expect(screen.getByText('모든 데이터를 지웠어요')).toBeOnTheScreen();
});
